import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useBottomInset } from '../../../components/tabBarGeometry';
import { ThemedText } from '../../../components/ThemedText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { sizes, spacing } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/useTheme';
import { cameraColors } from '../cameraColors';
import type { ViewfinderLayoutHandlers } from '../hooks/useViewfinderBounds';
import { Viewfinder } from './Viewfinder';

export interface CameraInstructions {
  title: string;
  subtitle: string;
}

interface CameraOverlayProps {
  instructions: CameraInstructions;
  isLookingUp: boolean;
  viewfinderHandlers: ViewfinderLayoutHandlers;
  hint: ReactNode;
  controls: ReactNode;
  onBack?(): void;
}

/** Lays out everything above the camera image. Taps on empty areas pass through. */
export function CameraOverlay({
  instructions,
  isLookingUp,
  viewfinderHandlers,
  hint,
  controls,
  onBack,
}: CameraOverlayProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <View style={[styles.overlay, { paddingTop, paddingBottom }]}>
      <View style={styles.header}>
        {onBack && (
          <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
        )}
        {!isOnline && (
          <View style={styles.banner}>
            <NoticeBanner
              icon={WifiOff}
              message="You’re offline. New scans need a connection."
            />
          </View>
        )}
      </View>
      <View onLayout={viewfinderHandlers.onParentLayout} style={styles.body}>
        <View style={styles.instructions}>
          <ThemedText role="heading" variant="heading" isCentered>
            {instructions.title}
          </ThemedText>
          <ThemedText
            variant="secondary"
            isCentered
            maxFontSizeMultiplier={1.5}
          >
            {instructions.subtitle}
          </ThemedText>
        </View>
        <Viewfinder
          color={isLookingUp ? colors.accent : cameraColors.content}
          onLayout={viewfinderHandlers.onLayout}
        />
        <View style={styles.hint}>{hint}</View>
      </View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

// zIndex raises an element above the viewfinder's shadow.
const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  banner: { flex: 1 },
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  instructions: { zIndex: 1, gap: spacing.xs, pointerEvents: 'none' },
  hint: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  controls: { paddingBottom: spacing.xs },
});
