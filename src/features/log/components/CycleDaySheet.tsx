import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { ActionButton } from '../../../components/ActionButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { ThemedText } from '../../../components/ThemedText';
import { addLocalDays, type LocalDate } from '../../../domain/diary/localDate';
import {
  CYCLE_LOOKBACK_DAY_COUNT,
  cycleDayTextSchema,
  stepCycleDay,
  suggestCycleDay,
} from '../../../domain/diary/skinCheck';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useDaysSnapshot } from '../hooks/useDaysSnapshot';
import { NumberStepper } from './NumberStepper';

const formSchema = z.object({ cycleDay: cycleDayTextSchema });

interface CycleDaySheetProps {
  date: LocalDate;
  cycleDay: number | null;
  onSave(cycleDay: number | null): void;
  onClose(): void;
}

export function CycleDaySheet({
  date,
  cycleDay,
  onSave,
  onClose,
}: CycleDaySheetProps): ReactElement {
  const previousDays = useDaysSnapshot(
    addLocalDays(date, -1),
    CYCLE_LOOKBACK_DAY_COUNT,
  );
  const suggestedDay =
    cycleDay === null
      ? suggestCycleDay(previousDays.map(day => day.skinCheck))
      : null;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { cycleDay: String(cycleDay ?? suggestedDay ?? 1) },
  });
  const { field, fieldState } = useController({ control, name: 'cycleDay' });
  const confirmDiscard = useDiscardConfirmation(formState.isDirty);
  const submitForm = handleSubmit(values => onSave(values.cycleDay));

  return (
    <ModalSheet title="Cycle day" onClose={() => confirmDiscard(onClose)}>
      <ThemedText variant="secondary" color="mutedText">
        Day 1 is the first day of your period. Insights uses it to tell your
        cycle apart from what you eat and apply.
      </ThemedText>
      <NumberStepper
        label="Day of your cycle"
        inputMode="numeric"
        value={field.value}
        hint={
          suggestedDay ? 'Counted on from the last day you noted' : undefined
        }
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onStep={direction =>
          field.onChange(
            String(stepCycleDay(Number(field.value) || 0, direction)),
          )
        }
        onSubmitEditing={submitForm}
      />
      <ActionButton label="Save" onPress={submitForm} />
      {cycleDay !== 1 && (
        <ActionButton
          label="My period started this day"
          variant="secondary"
          onPress={() => onSave(1)}
        />
      )}
      {cycleDay !== null && (
        <ActionButton
          label="Remove cycle day"
          variant="plain"
          isCompact
          onPress={() => onSave(null)}
        />
      )}
    </ModalSheet>
  );
}
