import type { Dispatch, ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../hooks/useServices';
import type { CameraHandle } from '../../../platform/camera';
import { cameraColors } from '../cameraColors';
import { useBarcodeDetection } from '../hooks/useBarcodeDetection';
import type { ScanMode } from '../hooks/useScanNavigation';
import { useViewfinderBounds } from '../hooks/useViewfinderBounds';
import type { ScanEvent, ScanState } from '../scanMachine';
import { CameraControls } from './CameraControls';
import { type CameraInstructions, CameraOverlay } from './CameraOverlay';
import { FocusArea } from './FocusArea';
import { ScanHint } from './ScanHint';

const instructionsByMode: Record<ScanMode, CameraInstructions> = {
  any: {
    title: 'Point at a barcode or label',
    subtitle: 'Barcodes scan by themselves',
  },
  newProduct: {
    title: 'Point at the ingredients',
    subtitle: 'Fill the frame and hold still',
  },
  nextPhoto: {
    title: 'Turn the pack a little',
    subtitle: 'Keep part of the last photo in view',
  },
};

interface CameraViewProps {
  cameraRef: RefObject<CameraHandle | null>;
  mode: ScanMode;
  state: ScanState;
  dispatch: Dispatch<ScanEvent>;
  isActive: boolean;
  isTorchOn: boolean;
  onTorchChange(isOn: boolean): void;
  onUnavailable(): void;
  onBack?(): void;
}

export function CameraView({
  cameraRef,
  mode,
  state,
  dispatch,
  isActive,
  isTorchOn,
  onTorchChange,
  onUnavailable,
  onBack,
}: CameraViewProps): ReactElement {
  const { Preview } = useServices().platform.camera;
  const isRetake = state.status === 'ready' && state.isRetake;
  const isLookingUp =
    state.status === 'pending' && state.request.kind === 'barcode';
  const [viewfinderBounds, viewfinderHandlers] = useViewfinderBounds();
  const { offeredBarcode, acceptBarcode, handleFrame } = useBarcodeDetection({
    isReady: isActive && mode === 'any' && state.status === 'ready',
    isAutomatic: !isRetake,
    viewfinderBounds,
    onAccept: barcode => dispatch({ type: 'barcodeAccepted', barcode }),
  });

  function handleTorchUnavailable() {
    onTorchChange(false);
    showToast('The torch isn’t available. Try moving to brighter light.');
  }

  return (
    <View style={styles.container}>
      <FocusArea onFocusAt={point => cameraRef.current?.focusAt(point)}>
        <Preview
          ref={cameraRef}
          isActive={isActive}
          isTorchOn={isTorchOn}
          onBarcodeDetected={handleFrame}
          onUnavailable={onUnavailable}
          onTorchUnavailable={handleTorchUnavailable}
        />
      </FocusArea>
      <CameraOverlay
        instructions={
          instructionsByMode[isRetake && mode === 'any' ? 'newProduct' : mode]
        }
        isLookingUp={isLookingUp}
        viewfinderHandlers={viewfinderHandlers}
        onBack={onBack}
        hint={
          <ScanHint
            isLookingUp={isLookingUp}
            offeredBarcode={offeredBarcode}
            onLookUp={acceptBarcode}
            onCancel={() => dispatch({ type: 'dismissed' })}
          />
        }
        controls={
          <CameraControls
            isCapturing={state.status === 'capturing'}
            isTorchOn={isTorchOn}
            onRequestPhoto={source =>
              dispatch({ type: 'photoRequested', source })
            }
            onToggleTorch={() => onTorchChange(!isTorchOn)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: cameraColors.backdrop,
  },
});
