import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { RowGroup } from '../../../components/RowGroup';
import { flagCategoryAppearances } from '../../../components/scoreAppearance';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ThemedText } from '../../../components/ThemedText';
import { TouchTarget } from '../../../components/TouchTarget';
import type {
  EvidenceGrade,
  Flag,
  FlagSource,
} from '../../../domain/scoring/types';
import { useServices } from '../../../hooks/useServices';
import { sizes, spacing } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/useTheme';
import { describePointsCalculation, getPointsTone } from '../flagPresentation';
import { DeductionText } from './DeductionText';
import { LevelMeter } from './LevelMeter';
import { RatingMeter } from './RatingMeter';

const evidenceLevels: Record<
  EvidenceGrade,
  { level: number; label: string; summary: string }
> = {
  limited: {
    level: 1,
    label: 'Limited',
    summary: 'The studies are small, indirect or mixed.',
  },
  moderate: {
    level: 2,
    label: 'Moderate',
    summary: 'Several studies agree, but it isn’t proven.',
  },
  strong: {
    level: 3,
    label: 'Strong',
    summary: 'The effect is well established in people.',
  },
};

interface FactSectionProps {
  title: string;
  text: string;
  meter?: ReactNode;
  children?: ReactNode;
}

function FactSection({ title, text, meter, children }: FactSectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.sectionTitle}>
        <ThemedText role="heading" variant="secondary" weight="semibold">
          {title}
        </ThemedText>
        {meter}
      </View>
      <ThemedText variant="secondary" color="mutedText">
        {text}
      </ThemedText>
      {children}
    </View>
  );
}

function SourceLink({ source: { title, url } }: { source: FlagSource }) {
  const { colors } = useTheme();
  const { systemLinks } = useServices().platform;
  const [hasFailed, setHasFailed] = useState(false);
  if (url === null) {
    return (
      <ThemedText variant="secondary" color="mutedText">
        Source: {title}
      </ThemedText>
    );
  }
  return (
    <>
      <TouchTarget
        role="link"
        label={`Source: ${title}`}
        onPress={() => systemLinks.openUrl(url).catch(() => setHasFailed(true))}
        style={styles.link}
      >
        <ThemedText
          variant="secondary"
          weight="medium"
          color="accent"
          style={styles.linkText}
        >
          {title}
        </ThemedText>
        <ExternalLink size={16} color={colors.accent} />
      </TouchTarget>
      {hasFailed && (
        <ThemedText role="alert" variant="caption" color="mutedText" selectable>
          Couldn’t open the link. You can find it at {url}
        </ThemedText>
      )}
    </>
  );
}

interface FlagSheetProps {
  flag: Flag;
  onClose(): void;
}

export function FlagSheet({ flag, onClose }: FlagSheetProps): ReactElement {
  const category = flagCategoryAppearances[flag.category];
  const evidence = evidenceLevels[flag.evidence];
  const tone = getPointsTone(flag.points);
  return (
    <ModalSheet title={flag.ingredient} onClose={onClose}>
      <SurfaceCard tone={tone} isPadded={false}>
        <ListRow
          title={category.label}
          subtitle={flag.reason}
          decoration={<IconTile icon={category.icon} tone={tone} />}
          trailing={<DeductionText points={flag.points} />}
        />
      </SurfaceCard>
      <RowGroup>
        <FactSection title="What it is" text={flag.description} />
        {flag.labelName !== null && (
          <FactSection title="On this label" text={flag.labelName} />
        )}
        <FactSection
          title="Why it matters"
          text={flag.explanation}
          meter={<RatingMeter flag={flag} />}
        />
        <FactSection
          title="Evidence"
          text={evidence.summary}
          meter={
            <LevelMeter
              level={evidence.level}
              maxLevel={evidenceLevels.strong.level}
              tone="accent"
              label={evidence.label}
            />
          }
        >
          <SourceLink source={flag.source} />
        </FactSection>
        <FactSection
          title="How it was counted"
          text={describePointsCalculation(flag)}
        />
      </RowGroup>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  sectionTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    marginBottom: -6,
  },
  linkText: { flex: 1 },
});
