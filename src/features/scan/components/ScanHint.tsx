import Barcode from 'lucide-react-native/icons/barcode';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { CameraPill } from './CameraPill';

interface ScanHintProps {
  isLookingUp: boolean;
  offeredBarcode: string | null;
  onLookUp(barcode: string): void;
  onCancel(): void;
}

/** The line under the viewfinder. It shows the most urgent message. */
export function ScanHint({
  isLookingUp,
  offeredBarcode,
  onLookUp,
  onCancel,
}: ScanHintProps): ReactElement {
  if (isLookingUp) {
    return (
      <CameraPill
        message="Finding the product…"
        action={{ label: 'Cancel', onPress: onCancel }}
      />
    );
  }
  if (offeredBarcode) {
    return (
      <CameraPill
        icon={Barcode}
        message="Barcode in view"
        action={{
          label: 'Look it up',
          onPress: () => onLookUp(offeredBarcode),
        }}
      />
    );
  }
  return (
    <CameraPill icon={ShieldCheck} message="Photos are read, then discarded" />
  );
}
