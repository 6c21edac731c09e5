import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getScoreAppearance } from '../../../components/scoreAppearance';
import { ScoreRing } from '../../../components/ScoreRing';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { radii, spacing } from '../../../theme/dimensions';
import { toneColorNames } from '../../../theme/palette';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';
import { useTheme } from '../../../theme/useTheme';
import { formatDeduction } from '../flagPresentation';

/** A null score is an unrated one. */
interface DraftScoreCardProps {
  score: number | null;
  savedScore: number | null;
  isEdited: boolean;
}

function ScoreChange({ change }: { change: number }): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = toneColorNames[change > 0 ? 'friendly' : 'trigger'];
  return (
    <View style={[styles.change, { backgroundColor: colors[tint] }]}>
      <ThemedText
        variant="secondary"
        weight="bold"
        color={text}
        isNumeric
        maxFontSizeMultiplier={1.2}
      >
        {change > 0 ? `+${change}` : formatDeduction(-change)}
      </ThemedText>
    </View>
  );
}

function formatSubtitle(
  { score, savedScore, isEdited }: DraftScoreCardProps,
  isCompact: boolean,
) {
  if (score === null) {
    return getScoreAppearance(score).label;
  }
  if (!isEdited) {
    return 'Updates as you edit';
  }
  const previousText = `Was ${savedScore ?? 'unrated'}`;
  return isCompact ? previousText : `${previousText} · only you see this`;
}

export function DraftScoreCard(props: DraftScoreCardProps): ReactElement {
  const { score, savedScore, isEdited } = props;
  const { isCompact } = useLayoutConstraints();
  const change = score === null || savedScore === null ? 0 : score - savedScore;
  return (
    <SurfaceCard aria-live="polite" style={styles.card}>
      <ScoreRing score={score} size={54} />
      <View style={styles.texts}>
        <ThemedText weight="semibold" maxFontSizeMultiplier={1.3}>
          {isEdited ? 'With your edits' : 'Current score'}
        </ThemedText>
        <ThemedText
          variant="secondary"
          color="mutedText"
          maxFontSizeMultiplier={1.3}
        >
          {formatSubtitle(props, isCompact)}
        </ThemedText>
      </View>
      {change !== 0 && <ScoreChange change={change} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  change: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.round,
  },
});
