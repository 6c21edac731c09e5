import type { ReactElement } from 'react';
import { FadeInView } from '../../../components/FadeInView';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { flagCategoryAppearances } from '../../../components/scoreAppearance';
import { SectionHeader } from '../../../components/SectionHeader';
import { TagLabel } from '../../../components/TagLabel';
import { formatCount } from '../../../domain/formatCount';
import type { Flag } from '../../../domain/scoring/types';
import { getPointsTone } from '../flagPresentation';
import { DeductionText } from './DeductionText';

const MAX_VISIBLE_FLAG_COUNT = 5;

interface FlagListProps {
  /** In descending order of points. */
  flags: Flag[];
  onSelect(flag: Flag): void;
}

export function FlagList({ flags, onSelect }: FlagListProps): ReactElement {
  const visibleFlags = flags.slice(0, MAX_VISIBLE_FLAG_COUNT);
  const totalText = formatCount(flags.length, 'flag');
  return (
    <>
      <SectionHeader
        title="What matters"
        detail={
          visibleFlags.length < flags.length
            ? `${visibleFlags.length} of ${totalText}`
            : totalText
        }
      />
      <RowGroup>
        {visibleFlags.map((flag, index) => {
          const { icon, tagLabel } = flagCategoryAppearances[flag.category];
          return (
            <FadeInView key={flag.key} index={index}>
              <ListRow
                title={flag.ingredient}
                subtitle={flag.reason}
                tag={<TagLabel label={tagLabel} />}
                decoration={
                  <IconTile icon={icon} tone={getPointsTone(flag.points)} />
                }
                trailing={<DeductionText points={flag.points} />}
                accessibilityDetail={`${tagLabel}, minus ${formatCount(flag.points, 'point')}`}
                onPress={() => onSelect(flag)}
              />
            </FadeInView>
          );
        })}
      </RowGroup>
    </>
  );
}
