import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import type { ScoreResult } from '../../../domain/scoring/types';
import { spacing } from '../../../theme/dimensions';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';
import { formatRecognizedCount } from '../flagPresentation';

function describeUnrated(result: ScoreResult): string {
  return result.ingredients.length === 0
    ? 'There are no ingredients to go on yet. Add them from the label to get a score.'
    : 'That’s too few for a fair score. Check the spelling in Edit ingredients, and that the category is right.';
}

function describeUnflagged(result: ScoreResult): string {
  return result.recognizedCount === result.ingredients.length
    ? 'We found nothing here that’s linked to acne. Everyone’s skin is different, so log it to see how yours responds.'
    : 'We found nothing linked to acne in the ingredients we know. The others aren’t scored.';
}

/** Explains an unrated or unflagged result; renders nothing for any other. */
export function ResultExplanation({
  result,
}: {
  result: ScoreResult;
}): ReactElement | null {
  const { isLargeText } = useLayoutConstraints();
  const isUnrated = result.band === 'unrated';
  if (!isUnrated && result.flags.length > 0) {
    return null;
  }
  const unknownRows = result.ingredients.filter(row => !row.isRecognized);
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && (
          <IconTile
            icon={isUnrated ? ScanSearch : ShieldCheck}
            tone={isUnrated ? 'neutral' : 'friendly'}
          />
        )}
        <View style={styles.titles}>
          <ThemedText role="heading" variant="section">
            {isUnrated ? 'No score yet' : 'Nothing to flag'}
          </ThemedText>
          <ThemedText variant="secondary" color="mutedText">
            {formatRecognizedCount(result)}
          </ThemedText>
        </View>
      </View>
      <ThemedText variant="secondary">
        {isUnrated ? describeUnrated(result) : describeUnflagged(result)}
      </ThemedText>
      {unknownRows.length > 0 && (
        <View style={styles.unknown}>
          <ThemedText variant="secondary" weight="semibold">
            Not recognised
          </ThemedText>
          <ThemedText variant="secondary" color="mutedText" numberOfLines={4}>
            {unknownRows.map(row => row.text).join(', ')}
          </ThemedText>
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  unknown: { gap: spacing.xxs },
});
