import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiaryOfflineBanner } from '../../../components/DiaryOfflineBanner';
import { IconButton } from '../../../components/IconButton';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { formatDayTitle } from '../../../domain/diary/dateLabels';
import type { LogEntry } from '../../../domain/diary/diary';
import type { EntryKind } from '../../../domain/diary/entries';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { TabScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../theme/dimensions';
import { AddEntrySheet } from '../components/AddEntrySheet';
import { CalendarSheet } from '../components/CalendarSheet';
import { EntryGroup } from '../components/EntryGroup';
import { SkinCheckSection } from '../components/SkinCheckSection';
import { TextLink } from '../components/TextLink';
import { WeekStrip } from '../components/WeekStrip';
import { useDiaryDay } from '../hooks/useDiaryDay';
import { useRepeatSkincare } from '../hooks/useRepeatSkincare';
import { useSkinCheckFocus } from '../hooks/useSkinCheckFocus';
import { useViewedDate } from '../hooks/useViewedDate';

export function LogScreen(props: TabScreenProps<'Log'>): ReactElement {
  const { navigation, route } = props;
  const { date, today, selectDate } = useViewedDate(props);
  const { scrollRef, onContentAboveLayout } = useSkinCheckFocus(props);
  const { entries } = useDiaryDay(date);
  const repeatSkincare = useRepeatSkincare(date);
  const isOnline = useIsOnline();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [kindToAdd, setKindToAdd] = useState<EntryKind | null>(null);
  const isToday = date === today;

  // A tapped reminder must not land behind a sheet that was left open.
  if (route.params?.focus && (isCalendarOpen || kindToAdd)) {
    setIsCalendarOpen(false);
    setKindToAdd(null);
  }

  function openProductSource(routeName: 'LogSearch' | 'Capture'): void {
    setKindToAdd(null);
    navigation.navigate(routeName, { logDate: date });
  }

  const groupProps = {
    dayEntries: entries,
    onAdd: setKindToAdd,
    onEdit: (entry: LogEntry) =>
      navigation.navigate('EditLogEntry', { date, entryId: entry.id }),
  };
  return (
    <>
      <ScreenLayout
        title={formatDayTitle(date, today)}
        scrollRef={scrollRef}
        headerActions={
          <>
            <IconButton
              icon={Calendar}
              label="Choose a day"
              onPress={() => setIsCalendarOpen(true)}
            />
            <IconButton
              icon={Plus}
              label="Add to log"
              variant="primary"
              onPress={() => setKindToAdd('ate')}
            />
          </>
        }
      >
        <View onLayout={onContentAboveLayout} style={styles.day}>
          <WeekStrip selectedDate={date} today={today} onSelect={selectDate} />
          {!isOnline && <DiaryOfflineBanner />}
          <EntryGroup kind="ate" {...groupProps} />
          <EntryGroup
            kind="applied"
            action={
              repeatSkincare && (
                <TextLink
                  label={isToday ? 'Repeat yesterday' : 'Repeat day before'}
                  onPress={repeatSkincare}
                />
              )
            }
            {...groupProps}
          />
        </View>
        <SkinCheckSection date={date} isToday={isToday} />
      </ScreenLayout>
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={date}
          today={today}
          onClose={() => setIsCalendarOpen(false)}
          onSelect={selectedDate => {
            selectDate(selectedDate);
            setIsCalendarOpen(false);
          }}
        />
      )}
      {kindToAdd && (
        <AddEntrySheet
          date={date}
          today={today}
          initialKind={kindToAdd}
          onSearch={() => openProductSource('LogSearch')}
          onScan={() => openProductSource('Capture')}
          onClose={() => setKindToAdd(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ day: { gap: spacing.md } });
