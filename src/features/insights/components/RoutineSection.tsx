import type { ReactElement } from 'react';
import { Footnote } from '../../../components/Footnote';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import type { SuspectList } from '../../../domain/triggers/findSuspects';
import { getFactorIcon, getFactorTitle } from '../suspectAppearance';
import { ExpandableRows } from './ExpandableRows';

export function RoutineSection({
  routineFactors,
}: Pick<SuspectList, 'routineFactors'>): ReactElement | null {
  if (routineFactors.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Part of your routine" />
      <ExpandableRows
        collapsedCount={3}
        rows={routineFactors.map(({ factor, isDaily }) => (
          <ListRow
            key={factor.key}
            title={getFactorTitle(factor)}
            subtitle={`Used ${isDaily ? 'every day' : 'most days'}, can’t compare yet`}
            decoration={<IconTile icon={getFactorIcon(factor)} />}
          />
        ))}
      />
      <Footnote>
        A comparison needs some days without it, a few in a row.
      </Footnote>
    </>
  );
}
