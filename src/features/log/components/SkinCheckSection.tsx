import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatSeverity } from '../../../components/severityAppearance';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { TextField } from '../../../components/TextField';
import { ThemedText } from '../../../components/ThemedText';
import { MAX_NOTE_LENGTH, type SkinCheck } from '../../../domain/diary/diary';
import type { LocalDate } from '../../../domain/diary/localDate';
import { getSeverityDescription } from '../../../domain/diary/severity';
import { isSkinCheckEmpty } from '../../../domain/diary/skinCheck';
import { spacing } from '../../../theme/dimensions';
import { useSkinCheck } from '../hooks/useSkinCheck';
import { SaveFailureBanner } from './SaveFailureBanner';
import { SeveritySlider } from './SeveritySlider';
import { SkinCheckTags } from './SkinCheckTags';
import { TextLink } from './TextLink';

const NOTE_COUNTER_THRESHOLD = MAX_NOTE_LENGTH - 100;

function formatSaveStatus(skinCheck: SkinCheck): string {
  if (isSkinCheckEmpty(skinCheck)) {
    return 'Saves as you go';
  }
  return skinCheck.severity === null ? 'Saved, not rated yet' : 'Saved';
}

interface SkinCheckSectionProps {
  date: LocalDate;
  isToday: boolean;
}

export function SkinCheckSection({
  date,
  isToday,
}: SkinCheckSectionProps): ReactElement {
  const { skinCheck, hasUnsavedChanges, saveChanges } = useSkinCheck(date);
  const { severity, note } = skinCheck;
  return (
    <>
      <SectionHeader
        title="Skin Check"
        detail={hasUnsavedChanges ? undefined : formatSaveStatus(skinCheck)}
      />
      {hasUnsavedChanges && (
        <SaveFailureBanner onRetry={() => saveChanges({})} />
      )}
      {/* The key closes the sheets and the keyboard of the previous day. */}
      <SurfaceCard key={date} style={styles.card}>
        <View style={styles.line}>
          <ThemedText weight="semibold">
            {severity === null
              ? `How ${isToday ? 'is your skin today' : 'was your skin that day'}?`
              : formatSeverity(severity)}
          </ThemedText>
          {severity !== null && (
            <TextLink
              label="Reset"
              accessibilityLabel="Reset severity"
              onPress={() => saveChanges({ severity: null })}
            />
          )}
        </View>
        <ThemedText variant="secondary" color="mutedText">
          {severity === null
            ? 'Rate it from 0 (clear) to 5 (severe)'
            : getSeverityDescription(severity)}
        </ThemedText>
        <SeveritySlider
          severity={severity}
          onChange={level => saveChanges({ severity: level })}
        />
        <SkinCheckTags
          date={date}
          skinCheck={skinCheck}
          onChange={saveChanges}
        />
        <View style={styles.note}>
          <TextField
            label="Note"
            isLabelHidden
            placeholder="Add a note"
            multiline
            value={note}
            maxLength={MAX_NOTE_LENGTH}
            hint={
              note.length >= NOTE_COUNTER_THRESHOLD
                ? `${note.length} of ${MAX_NOTE_LENGTH} characters`
                : undefined
            }
            onChangeText={text => saveChanges({ note: text })}
          />
        </View>
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  note: { marginTop: spacing.xs },
});
