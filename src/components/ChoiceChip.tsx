import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/dimensions';
import { useTheme } from '../theme/useTheme';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

interface ChoiceChipProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  /** Makes the chip a checkbox; leave it undefined for a plain action. */
  isSelected?: boolean;
}

/** The touch target is taller than the chip, so rows of chips need no gap. */
export function ChoiceChip({
  label,
  onPress,
  icon: Icon,
  isSelected,
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = isSelected ? 'accent' : 'mutedText';
  return (
    <TouchTarget
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon size={15} color={colors[contentColor]} />}
        <ThemedText
          variant="secondary"
          weight="semibold"
          color={contentColor}
          style={styles.label}
        >
          {label}
        </ThemedText>
      </View>
    </TouchTarget>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
