import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { radii, sizes, spacing } from '../theme/dimensions';
import type { ColorName } from '../theme/palette';
import { useTheme } from '../theme/useTheme';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

const variantColorNames = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'accentTint', content: 'accent' },
  plain: { background: 'transparent', content: 'accent' },
  destructive: { background: 'triggerTint', content: 'trigger' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variantColorNames;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ActionButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = variantColorNames[variant];
  return (
    <TouchTarget
      label={label}
      onPress={isLoading ? undefined : onPress}
      disabled={isDisabled}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {Icon && !isLoading && (
        <Icon size={isCompact ? 17 : 20} color={colors[content]} />
      )}
      <ThemedText
        variant={isCompact ? 'secondary' : 'section'}
        weight="semibold"
        color={content}
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
