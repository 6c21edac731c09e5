import type { ReactElement } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { TagLabel } from '../../../components/TagLabel';
import type { Suspect } from '../../../domain/triggers/findSuspects';
import { useLayoutConstraints } from '../../../theme/useLayoutConstraints';
import { formatLift, formatList } from '../insightsText';
import {
  formatEvidence,
  getFactorIcon,
  getFactorTitle,
  getMarkAppearance,
} from '../suspectAppearance';
import { LiftValue } from './LiftValue';

const MAX_NAMED_COMPANION_COUNT = 2;

/** Names the first companions; the suspect's sheet names them all. */
function formatCompanions({ companions }: Suspect): string {
  const names = companions
    .slice(0, MAX_NAMED_COMPANION_COUNT)
    .map(getFactorTitle);
  const otherCount = companions.length - names.length;
  return `With ${formatList(otherCount > 0 ? [...names, `${otherCount} more`] : names)}`;
}

export function SuspectRow({
  suspect,
  onPress,
}: {
  suspect: Suspect;
  onPress(): void;
}): ReactElement {
  const { factor, companions, lift, isSignificant } = suspect;
  const { isCompact } = useLayoutConstraints();
  const mark = getMarkAppearance(suspect);
  return (
    <ListRow
      title={getFactorTitle(factor)}
      subtitle={
        formatEvidence(suspect, isCompact) +
        (companions.length > 0 ? `\n${formatCompanions(suspect)}` : '')
      }
      tag={<TagLabel {...mark} />}
      decoration={<IconTile icon={getFactorIcon(factor)} tone={mark.tone} />}
      trailing={
        <LiftValue lift={lift} caption="lift" isSignificant={isSignificant} />
      }
      accessibilityDetail={`Lift ${formatLift(lift)}, ${mark.label}`}
      onPress={onPress}
    />
  );
}
