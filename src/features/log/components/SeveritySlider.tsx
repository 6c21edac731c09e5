import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getSeverityTone } from '../../../components/severityAppearance';
import { ThemedText } from '../../../components/ThemedText';
import { TouchTarget } from '../../../components/TouchTarget';
import { MAX_SEVERITY } from '../../../domain/diary/diary';
import { SEVERITY_LEVELS } from '../../../domain/diary/severity';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../../theme/dimensions';
import { toneColorNames } from '../../../theme/palette';
import { useTheme } from '../../../theme/useTheme';

const THUMB_SIZE = 24;

interface SeveritySliderProps {
  /** Null until the user sets it. */
  severity: number | null;
  onChange(severity: number): void;
}

/**
 * A slider over a row of numbered radio buttons. Screen readers get only the
 * buttons, since a slider cannot tell "not set" from 0.
 */
export function SeveritySlider({
  severity,
  onChange,
}: SeveritySliderProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { text, tint, graphic } = toneColorNames[getSeverityTone(severity)];
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.track}>
        <Slider
          testID="severity-slider"
          value={severity ?? 0}
          maximumValue={MAX_SEVERITY}
          step={1}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors[graphic]}
          minimumTrackTintColor={colors[graphic]}
          maximumTrackTintColor={colors.border}
          onValueChange={onChange}
          // Releasing the untouched thumb selects 0 without changing the value.
          onSlidingComplete={onChange}
          style={styles.slider}
        />
      </View>
      <View
        role="radiogroup"
        aria-label="Breakout severity"
        style={styles.levels}
      >
        {SEVERITY_LEVELS.map(({ label, description }, level) => {
          const isSelected = level === severity;
          return (
            <TouchTarget
              key={label}
              role="radio"
              label={`${level}, ${label}. ${description}`}
              aria-checked={isSelected}
              onPress={() => onChange(level)}
              style={styles.level}
            >
              <View
                style={[
                  styles.badge,
                  isSelected && { backgroundColor: colors[tint] },
                ]}
              >
                <ThemedText
                  variant="secondary"
                  weight={isSelected ? 'bold' : 'medium'}
                  color={isSelected ? text : 'mutedText'}
                  maxFontSizeMultiplier={1.4}
                >
                  {level}
                </ThemedText>
              </View>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { marginHorizontal: -spacing.sm },
  // Centres each stop of the thumb over its number.
  track: { marginHorizontal: (sizes.touchTarget - THUMB_SIZE) / 2 },
  slider: { height: sizes.touchTarget },
  levels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
  },
  level: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.transparent,
  },
}));
