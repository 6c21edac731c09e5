import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type CatalogueProduct = Schemas['CatalogueProduct'];
export type SearchResponse = Schemas['SearchResponse'];
export type OverrideRequest = Schemas['OverrideInputRequest'];
