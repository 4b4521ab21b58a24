import type { components } from './generated/schema';

/** The request and response bodies of server/openapi.json. */
export type Schemas = components['schemas'];
