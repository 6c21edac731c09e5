import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { bandAppearances } from '../../../components/scoreAppearance';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { MAX_SCORE } from '../../../domain/scoring/calculateScore';
import type { FlagGroup } from '../../../domain/scoring/groupFlags';
import type { ScoreResult } from '../../../domain/scoring/types';
import { radii, spacing } from '../../../theme/dimensions';
import { toneColorNames } from '../../../theme/palette';
import { useTheme } from '../../../theme/useTheme';
import { formatRecognizedCount, getPointsTone } from '../flagPresentation';

interface ScoreBarProps {
  result: ScoreResult;
  groups: FlagGroup[];
}

/** A solid segment for the score, then an outlined one for each deduction. */
function ScoreBar({ result, groups }: ScoreBarProps): ReactElement {
  const { colors } = useTheme();
  const scoreColor =
    colors[toneColorNames[bandAppearances[result.band].tone].graphic];
  const segments = [
    { key: 'score', size: result.score, fill: scoreColor, line: scoreColor },
    ...groups.map(({ category, points }) => {
      const { tint, graphic } = toneColorNames[getPointsTone(points)];
      const [fill, line] = [colors[tint], colors[graphic]];
      return { key: category, size: points, fill, line };
    }),
  ].filter(({ size }) => size > 0);
  return (
    <View style={styles.bar} aria-hidden>
      {segments.map(({ key, size, fill, line }) => (
        <View
          key={key}
          style={[
            styles.segment,
            { flex: size, backgroundColor: fill, borderColor: line },
          ]}
        />
      ))}
    </View>
  );
}

export function BreakdownSummary({
  productName,
  result,
  groups,
}: ScoreBarProps & { productName: string }): ReactElement {
  const deduction = groups.reduce((total, { points }) => total + points, 0);
  const band = bandAppearances[result.band];
  const isRated = result.band !== 'unrated';
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <ThemedText weight="semibold" style={styles.name}>
          {productName}
        </ThemedText>
        {isRated ? (
          <View accessible style={styles.equation}>
            <ThemedText variant="secondary" color="mutedText" isNumeric>
              {`${MAX_SCORE} − ${deduction} ${deduction > MAX_SCORE ? '→' : '='}`}
            </ThemedText>
            <ThemedText
              variant="heading"
              color={toneColorNames[band.tone].text}
              isNumeric
            >
              {result.score}
            </ThemedText>
          </View>
        ) : (
          <ThemedText variant="secondary" weight="semibold" color="mutedText">
            {band.label}
          </ThemedText>
        )}
      </View>
      {isRated && <ScoreBar result={result} groups={groups} />}
      <ThemedText variant="caption" color="mutedText">
        {formatRecognizedCount(result)}
        {deduction > MAX_SCORE && ' · Scores stop at 0'}
      </ThemedText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { flexShrink: 1, maxWidth: '100%' },
  equation: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: {
    minWidth: 12,
    height: 12,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
