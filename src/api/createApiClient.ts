import type { Client } from 'openapi-fetch';
import type { Photo } from '../platform/photo';
import { hasApiStatus } from './ApiError';
import type { paths } from './schema.generated';
import type { RequestFunction, RequestOptions } from './sendRequest';
import type {
  CatalogueProduct,
  OverrideRequest,
  SearchResponse,
} from './types';

const LABEL_TIMEOUT_MS = 30_000;

export type HttpClient = Client<paths>;

export type AuthenticatedSender = <Data>(
  request: RequestFunction<Data>,
  options?: Omit<RequestOptions, 'token'>,
) => Promise<Data>;

export type SearchParameters =
  paths['/products/search']['get']['parameters']['query'];

export interface ApiClient {
  /** Resolves with null when the catalogue has no such barcode. */
  getProductByBarcode(
    barcode: string,
    signal?: AbortSignal,
  ): Promise<CatalogueProduct | null>;
  searchProducts(
    parameters: SearchParameters,
    signal?: AbortSignal,
  ): Promise<SearchResponse>;
  getAlternatives(
    id: string,
    signal?: AbortSignal,
  ): Promise<CatalogueProduct[]>;
  putOverride(id: string, body: OverrideRequest): Promise<void>;
  deleteOverride(id: string): Promise<void>;
  readLabel(photo: Photo, signal?: AbortSignal): Promise<string[]>;
}

export function createApiClient(
  http: HttpClient,
  send: AuthenticatedSender,
): ApiClient {
  return {
    async getProductByBarcode(barcode, signal) {
      try {
        return await send(
          init =>
            http.GET('/products', { ...init, params: { query: { barcode } } }),
          { signal },
        );
      } catch (error) {
        if (hasApiStatus(error, 404)) {
          return null;
        }
        throw error;
      }
    },
    searchProducts: (query, signal) =>
      send(
        init => http.GET('/products/search', { ...init, params: { query } }),
        { signal },
      ),
    async getAlternatives(id, signal) {
      const { results } = await send(
        init =>
          http.GET('/products/{id}/alternatives', {
            ...init,
            params: { path: { id } },
          }),
        { signal },
      );
      return results;
    },
    async putOverride(id, body) {
      await send(init =>
        http.PUT('/products/{id}/override', {
          ...init,
          params: { path: { id } },
          body,
        }),
      );
    },
    async deleteOverride(id) {
      await send(init =>
        http.DELETE('/products/{id}/override', {
          ...init,
          params: { path: { id } },
        }),
      );
    },
    async readLabel(photo, signal) {
      const formData = new FormData();
      formData.append('photo', photo.uploadPart as Blob);
      const { ingredients } = await send(
        init =>
          http.POST('/labels/read', {
            ...init,
            // The schema types a file as a string; bodySerializer sends the file.
            body: { photo: photo.previewUri },
            bodySerializer: () => formData,
          }),
        { signal, timeoutMs: LABEL_TIMEOUT_MS },
      );
      return ingredients;
    },
  };
}
