import uuid from 'react-native-uuid';
import { z } from 'zod/v3';
import type { CatalogueProduct } from '../api/types';
import { parseIngredientList } from '../domain/ingredients/parseIngredientList';
import { type Product, productSchema } from '../domain/products/product';
import { createRecordStore, type RecordStore } from './recordStore';
import { createValueStore, type ValueStore } from './valueStore';
import type { VersionedStorage } from './versionedStorage';

const MAX_RECENT_COUNT = 20;

export type ProductDraft = Pick<
  Product,
  | 'source'
  | 'barcode'
  | 'name'
  | 'brand'
  | 'category'
  | 'ingredients'
  | 'sugars_g'
>;

export interface ProductStore {
  records: RecordStore<Product>;
  /** Most recently viewed first. */
  recentIds: ValueStore<string[]>;
  /** Products whose latest user edit the server has not acknowledged. */
  pendingUploadIds: ValueStore<string[]>;
  /** Converts a server response, with the user's override. Stores nothing. */
  convertCatalogueProduct(catalogueProduct: CatalogueProduct): Product;
  /** Stores `product` for offline use and moves it to the top of recentIds. */
  recordView(product: Product): void;
  createProduct(draft: ProductDraft): Product;
  /** Applies a user edit and queues its upload. */
  updateProduct(
    id: string,
    changes: Partial<ProductDraft & Pick<Product, 'override'>>,
  ): Product;
  deleteProduct(id: string): void;
  reload(): void;
}

function removeId(ids: string[], id: string): string[] {
  return ids.filter(otherId => otherId !== id);
}

export function createProductStore(storage: VersionedStorage): ProductStore {
  const records = createRecordStore(storage, 'product', productSchema);
  const idsSchema = z.array(z.string());
  const recentIds = createValueStore(
    storage,
    'recentProductIds',
    idsSchema,
    [],
  );
  const pendingUploadIds = createValueStore(
    storage,
    'pendingUploadIds',
    idsSchema,
    [],
  );

  // Callers queue first: a crash between the two writes then costs a redundant
  // upload and never a lost one.
  function queueUpload(id: string): void {
    pendingUploadIds.save([...removeId(pendingUploadIds.getState(), id), id]);
  }

  return {
    records,
    recentIds,
    pendingUploadIds,
    convertCatalogueProduct({ ingredientsText, ...fields }) {
      const storedProduct = records.get(fields.id);
      const now = new Date().toISOString();
      return {
        ...fields,
        source: 'catalogue',
        ingredients: parseIngredientList(ingredientsText),
        override: storedProduct?.override ?? null,
        createdAt: storedProduct?.createdAt ?? now,
        updatedAt: storedProduct?.updatedAt ?? now,
      };
    },
    recordView(product) {
      const storedProduct = records.get(product.id);
      if (product.source === 'catalogue' && product !== storedProduct) {
        // `product` may predate the user's latest edit, which must be kept.
        const { override, updatedAt } = storedProduct ?? product;
        records.save(product.id, { ...product, override, updatedAt });
      }
      recentIds.save(
        [product.id, ...removeId(recentIds.getState(), product.id)].slice(
          0,
          MAX_RECENT_COUNT,
        ),
      );
    },
    createProduct(draft) {
      const now = new Date().toISOString();
      const product: Product = {
        ...draft,
        id: uuid.v4(),
        dataSource: null,
        productType: null,
        override: null,
        glycemicLoad: null,
        isGlycemicLoadEstimated: false,
        createdAt: now,
        updatedAt: now,
      };
      // A scan is not an edit: the server gets a label only once it is changed.
      if (draft.source !== 'label') {
        queueUpload(product.id);
      }
      records.save(product.id, product);
      return product;
    },
    updateProduct(id, changes) {
      const product = records.get(id);
      if (!product) {
        throw new Error(`No stored product has id "${id}"`);
      }
      const updatedProduct = {
        ...product,
        ...changes,
        updatedAt: new Date().toISOString(),
      };
      queueUpload(id);
      records.save(id, updatedProduct);
      return updatedProduct;
    },
    deleteProduct(id) {
      queueUpload(id);
      records.remove(id);
      recentIds.save(removeId(recentIds.getState(), id));
    },
    reload() {
      records.reload();
      recentIds.reload();
      pendingUploadIds.reload();
    },
  };
}
