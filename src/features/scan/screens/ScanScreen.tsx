import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import type { CameraHandle } from '../../../platform/camera';
import { darkTheme, ThemeOverrideContext } from '../../../theme/useTheme';
import { CameraAccessView } from '../components/CameraAccessView';
import { CameraView } from '../components/CameraView';
import { FailureView } from '../components/FailureView';
import { ReadingView } from '../components/ReadingView';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useScanMachine } from '../hooks/useScanMachine';
import { useScanNavigation } from '../hooks/useScanNavigation';
import { getPhoto } from '../scanMachine';

/** Serves both the Scan tab and the pushed Capture route. */
export function ScanScreen(): ReactElement {
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const access = useCameraAccess(isVisible);
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { mode, goBack, openResult, openManualEntry } = useScanNavigation();
  const [state, dispatch] = useScanMachine(cameraRef, openResult);

  const photo = getPhoto(state);
  const isCameraCovered = photo !== null || state.status === 'failed';
  const dismiss = () => dispatch({ type: 'dismissed' });
  const choosePhoto = () =>
    dispatch({ type: 'photoRequested', source: 'library' });

  useAndroidBack(isCameraCovered, dismiss);
  useEffect(() => {
    if (!isFocused) {
      dispatch({ type: 'reset' });
      setIsTorchOn(false);
    }
  }, [isFocused, dispatch]);

  return (
    <ThemeOverrideContext value={darkTheme}>
      <View style={styles.screen}>
        {isFocused && <StatusBar barStyle="light-content" />}
        {/* The camera stays mounted while covered, so that a retake starts quickly. */}
        <View aria-hidden={isCameraCovered} style={styles.screen}>
          {access.status === 'granted' && (
            <CameraView
              cameraRef={cameraRef}
              mode={mode}
              state={state}
              dispatch={dispatch}
              isActive={isVisible && !isCameraCovered}
              isTorchOn={isTorchOn}
              onTorchChange={setIsTorchOn}
              onUnavailable={access.reportUnavailable}
              onBack={goBack}
            />
          )}
          {access.status !== null && access.status !== 'granted' && (
            <CameraAccessView
              status={access.status}
              isImporting={state.status === 'capturing'}
              onRequestAccess={access.requestAccess}
              onChoosePhoto={choosePhoto}
              onBack={goBack}
            />
          )}
        </View>
        {state.status === 'pending' && photo && (
          <ReadingView photoUri={photo.previewUri} onCancel={dismiss} />
        )}
        {state.status === 'failed' && (
          <FailureView
            failure={state.failure}
            photoUri={photo?.previewUri}
            hasCamera={access.status === 'granted'}
            onRetry={() => dispatch({ type: 'retried' })}
            onDismiss={dismiss}
            onChoosePhoto={choosePhoto}
            onTypeIngredients={() =>
              openManualEntry(
                state.request?.kind === 'barcode'
                  ? state.request.barcode
                  : undefined,
              )
            }
          />
        )}
      </View>
    </ThemeOverrideContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
});
