import { Fragment, type ReactElement } from 'react';
import { DiaryOfflineBanner } from '../../../components/DiaryOfflineBanner';
import { Footnote } from '../../../components/Footnote';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { LocalDate } from '../../../domain/diary/localDate';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenProduct } from '../../../hooks/useOpenProduct';
import { useToday } from '../../../hooks/useToday';
import type { TabScreenProps } from '../../../navigation/routes';
import { CheckProgressState } from '../components/CheckProgressState';
import { ExpandableRows } from '../components/ExpandableRows';
import { NoSuspectsState } from '../components/NoSuspectsState';
import { RoutineSection } from '../components/RoutineSection';
import { SuspectRow } from '../components/SuspectRow';
import { SuspectSheet } from '../components/SuspectSheet';
import { TagEffectSection } from '../components/TagEffectSection';
import { TrendCard } from '../components/TrendCard';
import { useInsightsSelection } from '../hooks/useInsightsSelection';

const RANGE_OPTIONS = ([7, 30, 90] as const).map(value => ({
  label: `${value} days`,
  value,
}));

export function InsightsScreen(
  props: TabScreenProps<'Insights'>,
): ReactElement {
  const { navigation } = props;
  const today = useToday();
  const isOnline = useIsOnline();
  const openProduct = useOpenProduct();
  const { analysis, selectedSuspect, selectRange, selectSuspect } =
    useInsightsSelection(props);
  const { dayCount, range, suspects, routineFactors } = analysis;
  const offlineBanner = !isOnline && <DiaryOfflineBanner />;

  function openDay(date: LocalDate): void {
    selectSuspect(null);
    navigation.navigate('Log', { date });
  }

  if (analysis.missingCheckCount > 0) {
    return (
      <ScreenLayout title="Insights">
        {offlineBanner}
        <CheckProgressState
          analysis={analysis}
          today={today}
          onOpenSkinCheck={date =>
            navigation.navigate('Log', { date, focus: 'skinCheck' })
          }
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout title="Insights">
      {offlineBanner}
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={selectRange}
      />
      {/* The key resets the selected day and the expanded lists. */}
      <Fragment key={dayCount}>
        <TrendCard range={range} onOpenDay={openDay} />
        <SectionHeader title="Suspected triggers" />
        {suspects.length === 0 ? (
          <NoSuspectsState
            analysis={analysis}
            onChangeRange={selectRange}
            onOpenLog={() => openDay(today)}
          />
        ) : (
          <ExpandableRows
            collapsedCount={3}
            rows={suspects.map(suspect => (
              <SuspectRow
                key={suspect.factor.key}
                suspect={suspect}
                onPress={() => selectSuspect(suspect.factor.key)}
              />
            ))}
          />
        )}
        <Footnote>
          {suspects.length > 0 &&
            'Lift is how much worse your skin was 1–2 days after. '}
          Triggers that take more than 2 days to show can be missed. These are
          correlations, not medical advice.
        </Footnote>
        <TagEffectSection range={range} />
        <RoutineSection routineFactors={routineFactors} />
      </Fragment>
      {selectedSuspect && (
        <SuspectSheet
          suspect={selectedSuspect}
          range={range}
          onOpenDay={openDay}
          onOpenProduct={openProduct}
          onClose={() => selectSuspect(null)}
        />
      )}
    </ScreenLayout>
  );
}
