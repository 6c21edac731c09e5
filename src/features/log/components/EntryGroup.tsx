import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { FadeInView } from '../../../components/FadeInView';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import type { LogEntry } from '../../../domain/diary/diary';
import {
  calculateAverageScore,
  type EntryKind,
  selectEntries,
} from '../../../domain/diary/entries';
import { entryKindLabels } from '../entryKindLabels';
import { EntryRow } from './EntryRow';

interface EntryGroupProps {
  kind: EntryKind;
  /** All of the day's entries; the group shows those of `kind`. */
  dayEntries: LogEntry[];
  /** Replaces the average score in the header. */
  action?: ReactNode;
  onAdd(kind: EntryKind): void;
  onEdit(entry: LogEntry): void;
}

export function EntryGroup({
  kind,
  dayEntries,
  action,
  onAdd,
  onEdit,
}: EntryGroupProps): ReactElement {
  const { title, addLabel, addHint } = entryKindLabels[kind];
  const entries = selectEntries(dayEntries, kind);
  const averageScore = calculateAverageScore(entries);
  return (
    <>
      <SectionHeader
        title={title}
        detail={
          action || averageScore === null
            ? undefined
            : `Average ${Math.round(averageScore)}`
        }
        action={action}
      />
      <RowGroup>
        {entries.map((entry, index) => (
          <FadeInView key={entry.id} index={index}>
            <EntryRow entry={entry} onPress={() => onEdit(entry)} />
          </FadeInView>
        ))}
        {entries.length === 0 && (
          <ListRow
            title={addLabel}
            subtitle={addHint}
            leading={<IconTile icon={Plus} tone="accent" />}
            onPress={() => onAdd(kind)}
          />
        )}
      </RowGroup>
    </>
  );
}
