import { ERROR_TYPE_NAMES, ERROR_TYPES } from '../../domain/mistake';

export const ERROR_TYPE_CHOICES = ERROR_TYPES.map((id) => ({ id, name: ERROR_TYPE_NAMES[id] }));
