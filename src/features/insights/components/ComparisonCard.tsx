import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { TagLabel } from '../../../components/TagLabel';
import { ThemedText } from '../../../components/ThemedText';
import { MAX_SEVERITY } from '../../../domain/diary/diary';
import { formatCount } from '../../../domain/formatCount';
import type {
  GroupSummary,
  SeverityComparison,
} from '../../../domain/triggers/exposureWindow';
import type { Suspect } from '../../../domain/triggers/findSuspects';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/dimensions';
import type { ColorName } from '../../../theme/palette';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';
import { useTheme } from '../../../theme/useTheme';
import {
  formatEvidence,
  getFactorIcon,
  getMarkAppearance,
} from '../suspectAppearance';
import { LiftValue } from './LiftValue';

interface MeanBarProps {
  label: string;
  group: GroupSummary;
  color: ColorName;
}

function MeanBar({
  label,
  group: { count, meanSeverity },
  color,
}: MeanBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const mean = meanSeverity.toFixed(1);
  const checkCount = formatCount(count, 'Skin Check');
  return (
    <View
      accessible
      aria-label={`${label}: average severity ${mean} out of ${MAX_SEVERITY}, from ${checkCount}`}
      style={styles.meanBar}
    >
      <View style={styles.meanLine}>
        <View style={styles.meanLabels}>
          <ThemedText variant="secondary" weight="semibold">
            {label}
          </ThemedText>
          <ThemedText variant="caption" color="mutedText">
            {checkCount}
          </ThemedText>
        </View>
        <ThemedText weight="bold" isNumeric>
          {mean}
        </ThemedText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            {
              width: `${(100 * meanSeverity) / MAX_SEVERITY}%`,
              backgroundColor: colors[color],
            },
          ]}
        />
      </View>
    </View>
  );
}

interface ComparisonCardProps {
  suspect: Suspect;
  comparison: SeverityComparison;
}

/** The two averages behind a lift, and how far it can be trusted. */
export function ComparisonCard({
  suspect,
  comparison,
}: ComparisonCardProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useLayoutConstraints();
  const mark = getMarkAppearance(suspect);
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        {!isCompact && (
          <IconTile icon={getFactorIcon(suspect.factor)} tone={mark.tone} />
        )}
        <View style={styles.evidence}>
          <TagLabel {...mark} />
          <ThemedText variant="secondary" color="mutedText">
            {formatEvidence(suspect, isCompact)}
          </ThemedText>
        </View>
        <LiftValue
          lift={suspect.lift}
          caption="lift"
          isSignificant={suspect.isSignificant}
        />
      </View>
      <MeanBar
        label="1–2 days after"
        group={comparison.inside}
        color="triggerGraphic"
      />
      <MeanBar
        label="Other days"
        group={comparison.outside}
        color="neutralGraphic"
      />
      <ThemedText variant="secondary" color="mutedText">
        {suspect.isSignificant
          ? 'Your skin was worse after this more often than chance would explain. That isn’t proof, but it’s worth mentioning to a GP or dermatologist.'
          : 'A gap this size can come from skin’s everyday ups and downs. Keep logging before you give anything up.'}
      </ThemedText>
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  evidence: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
  meanBar: { gap: 6 },
  meanLine: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  meanLabels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  track: {
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  bar: { height: '100%', borderRadius: radii.round },
}));
