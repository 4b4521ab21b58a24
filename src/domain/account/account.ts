import type { Entitlement } from './entitlement';

export type Account = { id: string; email: string; entitlement: Entitlement };
