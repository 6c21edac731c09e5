import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import { radii, spacing } from '../../../theme/dimensions';
import { type Tone, toneColorNames } from '../../../theme/palette';
import { useTheme } from '../../../theme/useTheme';

interface LevelMeterProps {
  level: number;
  maxLevel: number;
  tone: Tone;
  label: string;
}

export function LevelMeter({
  level,
  maxLevel,
  tone,
  label,
}: LevelMeterProps): ReactElement {
  const { colors } = useTheme();
  const activeColor = colors[toneColorNames[tone].graphic];
  return (
    <View style={styles.meter}>
      <View style={styles.segments} aria-hidden>
        {Array.from({ length: maxLevel }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < level ? activeColor : colors.border },
            ]}
          />
        ))}
      </View>
      <ThemedText
        variant="caption"
        color="mutedText"
        isNumeric
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  segments: { flexDirection: 'row', gap: 3 },
  segment: { width: 10, height: 6, borderRadius: radii.round },
});
