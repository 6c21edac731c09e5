import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { flagCategoryAppearances } from '../../../components/scoreAppearance';
import { ThemedText } from '../../../components/ThemedText';
import { TouchTarget } from '../../../components/TouchTarget';
import { formatCount } from '../../../domain/formatCount';
import type { FlagGroup } from '../../../domain/scoring/groupFlags';
import type { Flag } from '../../../domain/scoring/types';
import { sizes, spacing } from '../../../theme/dimensions';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';
import {
  formatDeduction,
  formatOrdinal,
  getPointsTone,
} from '../flagPresentation';
import { DeductionText } from './DeductionText';
import { RatingMeter } from './RatingMeter';

function formatFlagNote({ position, isHalved, reason }: Flag): string | null {
  if (position === null) {
    return reason;
  }
  return isHalved ? `${formatOrdinal(position)} · half weight` : null;
}

function FlagLine({ flag, onPress }: { flag: Flag; onPress(): void }) {
  const { isLargeText, isCompact } = useLayoutConstraints();
  const note = formatFlagNote(flag);
  const label = [
    flag.ingredient,
    flag.comedogenicRating !== null && `rated ${flag.comedogenicRating} of 5`,
    note,
    `minus ${formatCount(flag.points, 'point')}`,
  ];
  return (
    <TouchTarget
      label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.line, !isLargeText && styles.indented]}
    >
      <View style={[styles.lineBody, !isCompact && styles.inlineBody]}>
        <View style={styles.lineTexts}>
          <ThemedText variant="secondary">{flag.ingredient}</ThemedText>
          {note && (
            <ThemedText variant="caption" color="mutedText">
              {note}
            </ThemedText>
          )}
        </View>
        <RatingMeter flag={flag} />
      </View>
      <ThemedText
        variant="secondary"
        color="mutedText"
        isNumeric
        maxFontSizeMultiplier={1.4}
        style={styles.points}
      >
        {formatDeduction(flag.points)}
      </ThemedText>
    </TouchTarget>
  );
}

interface BreakdownSectionProps {
  group: FlagGroup;
  /** In an unrated result, a section without flags proves nothing. */
  isUnrated: boolean;
  onSelectFlag(flag: Flag): void;
}

export function BreakdownSection({
  group: { category, flags, points },
  isUnrated,
  onSelectFlag,
}: BreakdownSectionProps): ReactElement {
  const { isLargeText } = useLayoutConstraints();
  const { label, icon } = flagCategoryAppearances[category];
  const hasFlags = flags.length > 0;
  const emptyText = isUnrated ? 'Can’t tell' : 'None found';
  const summary = hasFlags
    ? `minus ${formatCount(points, 'point')}`
    : emptyText;
  return (
    <View>
      <View accessible role="heading" aria-label={`${label}, ${summary}`}>
        <ListRow
          title={label}
          subtitle={!hasFlags && isLargeText ? emptyText : undefined}
          leading={
            !isLargeText && (
              <IconTile
                icon={icon}
                tone={hasFlags ? getPointsTone(points) : 'neutral'}
                isSmall
              />
            )
          }
          trailing={
            hasFlags ? (
              <DeductionText points={points} />
            ) : (
              !isLargeText && (
                <ThemedText variant="secondary" color="mutedText">
                  {emptyText}
                </ThemedText>
              )
            )
          }
        />
      </View>
      {hasFlags && (
        <View style={styles.lines}>
          {flags.map(flag => (
            <FlagLine
              key={flag.key}
              flag={flag}
              onPress={() => onSelectFlag(flag)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { marginTop: -spacing.md, paddingBottom: spacing.xs },
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  // Aligns with the section's title, past its icon.
  indented: { paddingLeft: 60 },
  lineBody: { flex: 1 },
  inlineBody: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  lineTexts: { flexShrink: 1, maxWidth: '100%' },
  points: { minWidth: 30, textAlign: 'right' },
});
