import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { ThemedText } from '../../../components/ThemedText';
import type { LocalDate } from '../../../domain/diary/localDate';
import {
  type DiaryAnalysis,
  REQUIRED_CHECK_COUNT,
} from '../../../domain/triggers/analyzeDiary';
import { findLatestUncheckedDate } from '../../../domain/triggers/diaryRange';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/useTheme';

const STEPS = Array.from(
  { length: REQUIRED_CHECK_COUNT },
  (_, index) => index + 1,
);
/** Indexed by the number of missing Skin Checks, minus 1. */
const MISSING_CHECK_PHRASES = [
  'One more Skin Check',
  ...['Two', 'Three', 'Four', 'Five', 'Six'].map(
    word => `${word} more Skin Checks`,
  ),
  'A week of quick Skin Checks',
];

function ProgressSteps({ checkCount }: { checkCount: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${checkCount} of ${REQUIRED_CHECK_COUNT} Skin Checks done`}
      aria-valuemin={0}
      aria-valuemax={REQUIRED_CHECK_COUNT}
      aria-valuenow={checkCount}
      style={styles.steps}
    >
      {STEPS.map(step => (
        <View
          key={step}
          style={[styles.step, step <= checkCount && styles.completedStep]}
        >
          {step <= checkCount ? (
            <Check size={16} strokeWidth={2.5} color={colors.onAccent} />
          ) : (
            <ThemedText
              variant="caption"
              weight="semibold"
              color="mutedText"
              maxFontSizeMultiplier={1.3}
            >
              {step}
            </ThemedText>
          )}
        </View>
      ))}
    </View>
  );
}

interface CheckProgressStateProps {
  analysis: DiaryAnalysis;
  today: LocalDate;
  onOpenSkinCheck(date: LocalDate): void;
}

export function CheckProgressState({
  analysis: { missingCheckCount, range },
  today,
  onOpenSkinCheck,
}: CheckProgressStateProps): ReactElement {
  const nextDate = findLatestUncheckedDate(range) ?? today;
  const isTodayChecked = nextDate !== today;
  return (
    <EmptyState
      icon={ChartSpline}
      title={`Log ${REQUIRED_CHECK_COUNT} days to see triggers`}
      message={`${isTodayChecked ? 'Today’s is done. ' : ''}${MISSING_CHECK_PHRASES[missingCheckCount - 1]} and we can start comparing your skin with what you use.`}
    >
      <ProgressSteps checkCount={REQUIRED_CHECK_COUNT - missingCheckCount} />
      <ActionButton
        label={
          isTodayChecked ? 'Fill in an earlier day' : 'Do today’s Skin Check'
        }
        variant={isTodayChecked ? 'secondary' : 'primary'}
        onPress={() => onOpenSkinCheck(nextDate)}
      />
    </EmptyState>
  );
}

const useStyles = createThemedStyles(colors => ({
  steps: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    marginBottom: spacing.md,
  },
  step: {
    flex: 1,
    maxWidth: 32,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  completedStep: { backgroundColor: colors.accent },
}));
