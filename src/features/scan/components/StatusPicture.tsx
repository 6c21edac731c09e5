import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GradientFill } from '../../../components/GradientFill';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/useTheme';
import { ScanIllustration } from './ScanIllustration';

interface StatusPictureProps {
  photoUri?: string;
  icon?: LucideIcon;
  children?: ReactNode;
}

/** Shows the user's photo or an illustration in the height that the status card leaves. */
export function StatusPicture({
  photoUri,
  icon: Icon,
  children,
}: StatusPictureProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      {photoUri ? (
        <Image
          source={{ uri: photoUri }}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <GradientFill color={colors.accentTint} direction="vertical" />
          <View style={styles.illustration}>
            <ScanIllustration />
          </View>
        </>
      )}
      {Icon && (
        <View style={styles.tile}>
          <Icon size={22} color={colors.accent} />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flex: 1,
    minHeight: 104,
    maxHeight: 600,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  illustration: {
    position: 'absolute',
    top: '10%',
    bottom: '10%',
    left: '14%',
    right: '14%',
  },
  tile: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    padding: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
}));
