import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { ActionButton } from '../../../components/ActionButton';
import { ActionRow } from '../../../components/ActionRow';
import { RowGroup } from '../../../components/RowGroup';
import { formatDayTitle } from '../../../domain/diary/dateLabels';
import type { LogEntry } from '../../../domain/diary/diary';
import {
  servingsTextSchema,
  stepServings,
} from '../../../domain/diary/servings';
import {
  getTimestampDate,
  getTimestampTime,
} from '../../../domain/diary/timestamp';
import { parseDecimal } from '../../../domain/parseDecimal';
import { useUnsavedChangesGuard } from '../../../hooks/useDiscardConfirmation';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { trySave } from '../../../services/trySave';
import { useDeleteEntry } from '../hooks/useDeleteEntry';
import { NumberStepper } from './NumberStepper';
import { SaveFailureBanner } from './SaveFailureBanner';

const formSchema = z.object({ time: z.string(), servings: servingsTextSchema });

/** Edits the time and servings of `entry`, and leaves the route when done. */
export function EntryForm({ entry }: { entry: LogEntry }): ReactElement {
  const navigation = useNavigation();
  const { stores, platform } = useServices();
  const today = useToday();
  const deleteEntry = useDeleteEntry();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      time: getTimestampTime(entry.at),
      servings: String(entry.servings),
    },
  });
  const time = useController({ control, name: 'time' }).field;
  const servings = useController({ control, name: 'servings' }).field;
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);

  function handleWriteResult(isSaved: boolean): void {
    setHasSaveFailed(!isSaved);
    if (isSaved) {
      disableGuard();
      navigation.goBack();
    }
  }

  function handleServingsStep(direction: 1 | -1): void {
    const currentServings = parseDecimal(servings.value) ?? entry.servings;
    servings.onChange(String(stepServings(currentServings, direction)));
  }

  const submitForm = handleSubmit(changes =>
    handleWriteResult(trySave(() => stores.diary.updateEntry(entry, changes))),
  );

  return (
    <>
      <RowGroup>
        <ActionRow
          icon={Clock}
          title="Time"
          subtitle={formatDayTitle(getTimestampDate(entry.at), today)}
          trailing={
            <platform.TimePicker
              accessibilityLabel="Time"
              value={time.value}
              onChange={time.onChange}
            />
          }
        />
      </RowGroup>
      {entry.kind === 'ate' && (
        <NumberStepper
          label="Servings"
          inputMode="decimal"
          value={servings.value}
          error={formState.errors.servings?.message}
          onChangeText={servings.onChange}
          onStep={handleServingsStep}
          onSubmitEditing={submitForm}
        />
      )}
      {hasSaveFailed && <SaveFailureBanner />}
      <ActionButton label="Save" onPress={submitForm} />
      <ActionButton
        label="Delete entry"
        icon={Trash}
        variant="destructive"
        onPress={() => handleWriteResult(deleteEntry(entry))}
      />
    </>
  );
}
