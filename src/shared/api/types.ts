import type { components } from './generated/schema';

export type ApiSchemas = components['schemas'];
