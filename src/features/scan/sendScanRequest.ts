import { normalizeBarcode } from '../../domain/barcodes/normalizeBarcode';
import { parseIngredientList } from '../../domain/ingredients/parseIngredientList';
import type { Product } from '../../domain/products/product';
import type { Services } from '../../services/createServices';
import { classifyScanError } from './classifyScanError';
import type { ScanFailure, ScanRequest } from './scanMachine';

export type ScanResult =
  | { kind: 'product'; product: Product }
  | { kind: 'unknownBarcode'; barcode: string }
  | { kind: 'label'; ingredients: string[] };

type ScanResponse = ScanResult | { kind: 'failure'; failure: ScanFailure };

/** Never rejects. */
export async function sendScanRequest(
  request: ScanRequest,
  services: Services,
  signal: AbortSignal,
): Promise<ScanResponse> {
  try {
    if (request.kind === 'barcode') {
      const { barcode } = request;
      const product = await findProduct(barcode, services, signal);
      return product
        ? { kind: 'product', product }
        : { kind: 'unknownBarcode', barcode };
    }
    const names = await services.api.readLabel(request.photo, signal);
    const ingredients = parseIngredientList(names.join(', '));
    return ingredients.length > 0
      ? { kind: 'label', ingredients }
      : { kind: 'failure', failure: 'unreadable' };
  } catch (error) {
    return { kind: 'failure', failure: classifyScanError(error) };
  }
}

/** Prefers the user's own product, then the catalogue, then a stored copy. */
async function findProduct(
  barcode: string,
  { api, stores }: Services,
  signal: AbortSignal,
): Promise<Product | undefined> {
  const storedProducts = stores.products.records
    .getAll()
    .filter(product => normalizeBarcode(product.barcode ?? '') === barcode);
  const ownProduct = storedProducts.find(
    ({ source }) => source !== 'catalogue',
  );
  if (ownProduct) {
    return ownProduct;
  }
  const [storedCopy] = storedProducts;
  try {
    const catalogueProduct = await api.getProductByBarcode(barcode, signal);
    return catalogueProduct
      ? stores.products.convertCatalogueProduct(catalogueProduct)
      : storedCopy;
  } catch (error) {
    if (storedCopy) {
      return storedCopy;
    }
    throw error;
  }
}
