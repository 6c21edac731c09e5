import { hasApiStatus } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import type { OverrideRequest } from '../api/types';
import {
  getIngredients,
  hasUserContent,
  type Product,
} from '../domain/products/product';
import type { ProductStore } from '../store/productStore';

function createOverrideRequest(product: Product): OverrideRequest {
  const { name, brand, category, barcode } = product;
  return {
    ingredients: getIngredients(product),
    editedAt: product.updatedAt,
    ...(product.source !== 'catalogue' && { name, brand, category, barcode }),
  };
}

async function uploadOverride(
  api: ApiClient,
  { records, pendingUploadIds }: ProductStore,
  id: string,
): Promise<void> {
  const product = records.get(id);
  if (product && hasUserContent(product)) {
    await api.putOverride(id, createOverrideRequest(product));
  } else {
    await api.deleteOverride(id);
  }
  // An edit made during the request stays queued.
  if (records.get(id) === product) {
    pendingUploadIds.save(
      pendingUploadIds.getState().filter(otherId => otherId !== id),
    );
  }
}

/** An id leaves the queue only when the server has its latest state. */
export async function uploadOverrides(
  api: ApiClient,
  products: ProductStore,
): Promise<void> {
  for (const id of products.pendingUploadIds.getState()) {
    // Deleting all data empties the queue while this loop is suspended.
    if (!products.pendingUploadIds.getState().includes(id)) {
      continue;
    }
    try {
      await uploadOverride(api, products, id);
    } catch (error) {
      // A refused override stays queued without blocking the others.
      if (!hasApiStatus(error, 400)) {
        throw error;
      }
    }
  }
}
