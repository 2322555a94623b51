import type { components } from './generated/schema.js';

/** The component schemas of openapi.yaml, e.g. `Schemas['Alarm']`. */
export type Schemas = components['schemas'];
