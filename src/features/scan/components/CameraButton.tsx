import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchTarget } from '../../../components/TouchTarget';
import { radii, sizes } from '../../../theme/dimensions';
import { cameraColors } from '../cameraColors';

interface CameraButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isHighlighted?: boolean;
}

export function CameraButton({
  icon: Icon,
  label,
  onPress,
  isHighlighted = false,
}: CameraButtonProps): ReactElement {
  return (
    <TouchTarget
      label={label}
      onPress={onPress}
      style={[styles.button, isHighlighted && styles.highlighted]}
    >
      <Icon
        size={22}
        color={isHighlighted ? cameraColors.backdrop : cameraColors.content}
      />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: cameraColors.control,
  },
  highlighted: { backgroundColor: cameraColors.content },
});
