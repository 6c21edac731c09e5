import Barcode from 'lucide-react-native/icons/barcode';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { Dispatch, ReactElement } from 'react';
import type { ScanEvent } from '../scanMachine';
import { CameraPill } from './CameraPill';

interface ScanHintProps {
  isLookingUp: boolean;
  offeredBarcode: string | null;
  dispatch: Dispatch<ScanEvent>;
}

/** The line under the viewfinder. It shows the most urgent message. */
export function ScanHint({
  isLookingUp,
  offeredBarcode,
  dispatch,
}: ScanHintProps): ReactElement {
  if (isLookingUp) {
    return (
      <CameraPill
        message="Finding the product…"
        action={{
          label: 'Cancel',
          onPress: () => dispatch({ type: 'dismissed' }),
        }}
      />
    );
  }
  if (offeredBarcode) {
    const onPress = () =>
      dispatch({ type: 'barcodeAccepted', barcode: offeredBarcode });
    return (
      <CameraPill
        icon={Barcode}
        message="Barcode in view"
        action={{ label: 'Look it up', onPress }}
      />
    );
  }
  return (
    <CameraPill icon={ShieldCheck} message="Photos are read, then discarded" />
  );
}
