import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { TextField } from '../../../components/TextField';
import { ThemedText } from '../../../components/ThemedText';
import { PRESET_TAGS } from '../../../domain/diary/severity';
import { addTypedTag, MAX_TAG_LENGTH } from '../../../domain/diary/skinCheck';
import { useToday } from '../../../hooks/useToday';
import { useDaysSnapshot } from '../hooks/useDaysSnapshot';
import { TagChips } from './TagChips';

const RECENT_DAY_COUNT = 60;

interface TagsSheetProps {
  tags: string[];
  onChange(tags: string[]): void;
  onClose(): void;
}

/** Offers the preset tags and the user's recent ones. Closing keeps typed text. */
export function TagsSheet({
  tags,
  onChange,
  onClose,
}: TagsSheetProps): ReactElement {
  const recentDays = useDaysSnapshot(useToday(), RECENT_DAY_COUNT);
  const knownTags = [
    ...PRESET_TAGS,
    ...recentDays.flatMap(day => day.skinCheck.tags),
  ];
  const [text, setText] = useState('');

  function submitText(): void {
    if (text !== '') {
      onChange(addTypedTag(tags, text, knownTags));
      setText('');
    }
  }

  function handleClose(): void {
    submitText();
    onClose();
  }

  return (
    <ModalSheet title="Tags" onClose={handleClose}>
      <ThemedText variant="secondary" color="mutedText">
        Note what else was going on. Insights shows how your skin differed on
        those days.
      </ThemedText>
      <TagChips
        offeredTags={knownTags}
        selectedTags={tags}
        onChange={onChange}
      />
      <TextField
        label="Your own tag"
        placeholder="Such as swimming"
        value={text}
        maxLength={MAX_TAG_LENGTH}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitText}
        trailing={
          <IconButton
            icon={Plus}
            label="Add tag"
            variant="plain"
            isDisabled={text.trim() === ''}
            onPress={submitText}
          />
        }
      />
      <ActionButton label="Done" onPress={handleClose} />
    </ModalSheet>
  );
}
