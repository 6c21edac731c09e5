import {
  type RouteProp,
  StackActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { showToast } from '../../../components/ToastHost';
import { useOpenProduct } from '../../../hooks/useOpenProduct';
import { useServices } from '../../../hooks/useServices';
import type {
  MainTabParams,
  NewProductParams,
  RootStackParams,
} from '../../../navigation/routes';
import { trySave } from '../../../services/trySave';
import { appendLabelPhoto, createLabelProduct } from '../saveLabel';
import type { ScanResult } from '../sendScanRequest';

/** `any` scans barcodes and labels. The other modes take label photos only. */
export type ScanMode = 'any' | 'newProduct' | 'nextPhoto';

interface ScanNavigation {
  mode: ScanMode;
  /** Undefined on the Scan tab. */
  goBack?(): void;
  openResult(result: ScanResult): void;
  openManualEntry(barcode?: string): void;
}

type ScanRoute =
  RouteProp<MainTabParams, 'Scan'> | RouteProp<RootStackParams, 'Capture'>;

/** Decides where a scan leads, from where the screen was opened. */
export function useScanNavigation(): ScanNavigation {
  const navigation = useNavigation();
  const route = useRoute<ScanRoute>();
  const { stores } = useServices();
  const openProduct = useOpenProduct();
  const isAboveAddProduct = useNavigationState(
    ({ routes }) =>
      routes[routes.findIndex(({ key }) => key === route.key) - 1]?.name ===
      'AddProduct',
  );
  const { appendToProductId, ...details } = route.params ?? {};
  const isPushed = route.name === 'Capture';
  const action = isPushed ? 'replace' : 'push';
  const { logDate } = details;

  function openManualEntry(barcode = details.barcode): void {
    if (appendToProductId) {
      navigation.dispatch(
        StackActions.replace('EditIngredients', {
          productId: appendToProductId,
        }),
      );
    } else if (isAboveAddProduct) {
      navigation.goBack();
    } else {
      const params: NewProductParams = { ...details, barcode };
      navigation.dispatch(StackActions[action]('AddProduct', params));
    }
  }

  function saveLabel(ingredients: string[]): void {
    const targetProduct =
      appendToProductId && stores.products.records.get(appendToProductId);
    if (targetProduct) {
      const message = appendLabelPhoto(stores, targetProduct, ingredients);
      navigation.goBack();
      showToast(message);
      return;
    }
    const product = createLabelProduct(stores, ingredients, details);
    if (isAboveAddProduct) {
      // The new product replaces the Add Product form as well as this screen.
      navigation.dispatch(StackActions.pop(2));
      openProduct(product, { logDate });
    } else {
      openProduct(product, { logDate, action });
    }
  }

  function openResult(result: ScanResult): void {
    switch (result.kind) {
      case 'product':
        return openProduct(result.product, { logDate, action });
      case 'unknownBarcode':
        return openManualEntry(result.barcode);
      case 'label':
        trySave(() => saveLabel(result.ingredients));
    }
  }

  function getMode(): ScanMode {
    if (appendToProductId) {
      return 'nextPhoto';
    }
    return isAboveAddProduct || details.barcode || details.name
      ? 'newProduct'
      : 'any';
  }

  return {
    mode: getMode(),
    goBack: isPushed ? navigation.goBack : undefined,
    openResult,
    openManualEntry,
  };
}
