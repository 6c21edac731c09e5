import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/dimensions';
import { toneColorNames } from '../theme/palette';
import { useTheme } from '../theme/useTheme';
import { getScoreAppearance } from './scoreAppearance';
import { ThemedText } from './ThemedText';

interface ScoreChipProps {
  /** Null for an unrated product. */
  score: number | null;
  hasStrongClogger?: boolean;
}

export function ScoreChip({
  score,
  hasStrongClogger = false,
}: ScoreChipProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = toneColorNames[getScoreAppearance(score).tone];
  return (
    <View style={styles.container}>
      {hasStrongClogger && <TriangleAlert size={16} color={colors.trigger} />}
      <View style={[styles.chip, { backgroundColor: colors[tint] }]}>
        <ThemedText
          weight="bold"
          color={text}
          isNumeric
          maxFontSizeMultiplier={1.3}
        >
          {score ?? '?'}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  chip: {
    minWidth: 44,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});
