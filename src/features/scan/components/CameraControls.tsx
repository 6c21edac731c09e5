import Flashlight from 'lucide-react-native/icons/flashlight';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchTarget } from '../../../components/TouchTarget';
import { radii, spacing } from '../../../theme/dimensions';
import { cameraColors } from '../cameraColors';
import type { PhotoSource } from '../scanMachine';
import { CameraButton } from './CameraButton';

interface CameraControlsProps {
  isCapturing: boolean;
  isTorchOn: boolean;
  onRequestPhoto(source: PhotoSource): void;
  onToggleTorch(): void;
}

export function CameraControls({
  isCapturing,
  isTorchOn,
  onRequestPhoto,
  onToggleTorch,
}: CameraControlsProps): ReactElement {
  return (
    <View style={styles.row}>
      <CameraButton
        icon={ImageIcon}
        label="Choose a photo"
        onPress={() => onRequestPhoto('library')}
      />
      <TouchTarget
        label="Take photo"
        aria-busy={isCapturing}
        onPress={() => onRequestPhoto('camera')}
        style={styles.shutter}
      >
        <View style={styles.shutterDisc}>
          {isCapturing && (
            <ActivityIndicator aria-hidden color={cameraColors.backdrop} />
          )}
        </View>
      </TouchTarget>
      <CameraButton
        icon={Flashlight}
        label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
        isHighlighted={isTorchOn}
        onPress={onToggleTorch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  shutter: {
    width: 78,
    height: 78,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: cameraColors.content,
  },
  shutterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: cameraColors.content,
  },
});
