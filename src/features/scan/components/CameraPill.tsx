import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { TouchTarget } from '../../../components/TouchTarget';
import { radii, sizes, spacing } from '../../../theme/dimensions';
import { cameraColors } from '../cameraColors';

const MAX_FONT_SCALE = 1.3;

interface CameraPillProps {
  /** A spinner replaces a missing icon. */
  icon?: LucideIcon;
  message: string;
  action?: { label: string; onPress(): void };
}

export function CameraPill({
  icon: Icon,
  message,
  action,
}: CameraPillProps): ReactElement {
  return (
    <View style={styles.pill}>
      {Icon ? (
        <Icon size={16} color={cameraColors.content} />
      ) : (
        <ActivityIndicator aria-hidden color={cameraColors.content} />
      )}
      <ThemedText
        aria-live="polite"
        variant="secondary"
        weight="medium"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </ThemedText>
      {action && (
        <TouchTarget
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <ThemedText
            variant="secondary"
            weight="semibold"
            color="accent"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {action.label}
          </ThemedText>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: cameraColors.pill,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
