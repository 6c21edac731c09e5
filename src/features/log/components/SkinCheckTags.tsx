import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { TouchTarget } from '../../../components/TouchTarget';
import type { SkinCheck } from '../../../domain/diary/diary';
import type { LocalDate } from '../../../domain/diary/localDate';
import { POOR_SLEEP_TAG, STRESS_TAG } from '../../../domain/diary/severity';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../../theme/dimensions';
import { useTheme } from '../../../theme/useTheme';
import { CycleDaySheet } from './CycleDaySheet';
import { TagChips } from './TagChips';
import { TagsSheet } from './TagsSheet';

const INLINE_TAGS = [STRESS_TAG, POOR_SLEEP_TAG];

interface SkinCheckTagsProps {
  date: LocalDate;
  skinCheck: SkinCheck;
  onChange(changes: Partial<SkinCheck>): void;
}

export function SkinCheckTags({
  date,
  skinCheck: { tags, cycleDay },
  onChange,
}: SkinCheckTagsProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [openSheet, setOpenSheet] = useState<'cycleDay' | 'tags' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const changeTags = (nextTags: string[]) => onChange({ tags: nextTags });
  return (
    <>
      <TagChips
        offeredTags={INLINE_TAGS}
        selectedTags={tags}
        onChange={changeTags}
        leading={
          <ChoiceChip
            label={cycleDay === null ? 'Cycle day' : `Cycle day ${cycleDay}`}
            isSelected={cycleDay !== null}
            onPress={() => setOpenSheet('cycleDay')}
          />
        }
        trailing={
          <TouchTarget
            label="More tags"
            onPress={() => setOpenSheet('tags')}
            style={styles.moreTarget}
          >
            <View style={styles.moreChip}>
              <Plus size={16} color={colors.mutedText} />
            </View>
          </TouchTarget>
        }
      />
      {openSheet === 'tags' && (
        <TagsSheet tags={tags} onChange={changeTags} onClose={closeSheet} />
      )}
      {openSheet === 'cycleDay' && (
        <CycleDaySheet
          date={date}
          cycleDay={cycleDay}
          onClose={closeSheet}
          onSave={nextCycleDay => {
            onChange({ cycleDay: nextCycleDay });
            closeSheet();
          }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  moreTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.xs,
    // Uses the card's padding, so that the usual chips fit on one line.
    marginRight: -spacing.lg,
    padding: spacing.xs,
  },
  moreChip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
}));
