import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/dimensions';
import { ThemedText } from './ThemedText';
import { TouchTarget } from './TouchTarget';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <ThemedText
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'text' : 'mutedText'}
                isCentered
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </ThemedText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: 15,
    backgroundColor: colors.fill,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.tile,
  },
  selected: {
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
