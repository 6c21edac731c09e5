import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { toggleTag } from '../../../domain/diary/skinCheck';

interface TagChipsProps {
  /** Shown whether selected or not, before any other selected tag. */
  offeredTags: readonly string[];
  selectedTags: string[];
  leading?: ReactNode;
  trailing?: ReactNode;
  onChange(tags: string[]): void;
}

export function TagChips({
  offeredTags,
  selectedTags,
  leading,
  trailing,
  onChange,
}: TagChipsProps): ReactElement {
  return (
    <View style={styles.chips}>
      {leading}
      {[...new Set([...offeredTags, ...selectedTags])].map(tag => (
        <ChoiceChip
          key={tag}
          label={tag}
          isSelected={selectedTags.includes(tag)}
          onPress={() => onChange(toggleTag(selectedTags, tag))}
        />
      ))}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
