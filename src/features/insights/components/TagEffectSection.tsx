import type { LucideIcon } from 'lucide-react-native';
import Brain from 'lucide-react-native/icons/brain';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Moon from 'lucide-react-native/icons/moon';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useMemo } from 'react';
import { Footnote } from '../../../components/Footnote';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { POOR_SLEEP_TAG, STRESS_TAG } from '../../../domain/diary/severity';
import type { DiaryRange } from '../../../domain/triggers/diaryRange';
import { MIN_GROUP_CHECK_COUNT } from '../../../domain/triggers/exposureWindow';
import {
  calculateTagEffects,
  PREMENSTRUAL_LABEL,
} from '../../../domain/triggers/tagEffects';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';
import { ExpandableRows } from './ExpandableRows';
import { LiftValue } from './LiftValue';

const TAG_ICONS = new Map<string, LucideIcon>([
  [STRESS_TAG, Brain],
  [POOR_SLEEP_TAG, Moon],
  [PREMENSTRUAL_LABEL, CalendarHeart],
]);

export function TagEffectSection({
  range,
}: {
  range: DiaryRange;
}): ReactElement {
  const tagEffects = useMemo(() => calculateTagEffects(range), [range]);
  const separator = useLayoutConstraints().isLargeText ? ',\n' : ', ';
  return (
    <>
      <SectionHeader title="Beyond products" />
      {tagEffects.length === 0 ? (
        <RowGroup>
          <ListRow
            title="Stress, sleep and your cycle"
            subtitle={`Add a tag to ${MIN_GROUP_CHECK_COUNT} Skin Checks, or note your cycle day, to see how your skin differs on those days.`}
            decoration={<IconTile icon={Tag} tone="accent" />}
          />
        </RowGroup>
      ) : (
        <>
          <ExpandableRows
            collapsedCount={4}
            rows={tagEffects.map(({ label, inside, outside, lift }) => (
              <ListRow
                key={label}
                title={label}
                subtitle={`${inside.meanSeverity.toFixed(1)} on ${inside.count} days${separator}${outside.meanSeverity.toFixed(1)} otherwise`}
                decoration={<IconTile icon={TAG_ICONS.get(label) ?? Tag} />}
                trailing={<LiftValue lift={lift} caption="severity" />}
              />
            ))}
          />
          <Footnote>
            Average severity on the days you tagged. A flare-up on those days
            may have nothing to do with what you ate or applied.
          </Footnote>
        </>
      )}
    </>
  );
}
