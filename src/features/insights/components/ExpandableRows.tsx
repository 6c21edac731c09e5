import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { FadeInView } from '../../../components/FadeInView';
import { RowGroup } from '../../../components/RowGroup';

interface ExpandableRowsProps {
  rows: ReactElement[];
  collapsedCount: number;
}

/** A RowGroup that starts with `collapsedCount` rows and a button for the rest. */
export function ExpandableRows({
  rows,
  collapsedCount,
}: ExpandableRowsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = rows.length - collapsedCount;
  const fadingRows = rows.map((row, index) => (
    <FadeInView key={row.key} index={index}>
      {row}
    </FadeInView>
  ));
  // The button is as tall as a row, so it never replaces a single row.
  if (hiddenCount <= 1) {
    return <RowGroup>{fadingRows}</RowGroup>;
  }
  return (
    <RowGroup>
      {isExpanded ? fadingRows : fadingRows.slice(0, collapsedCount)}
      <ActionButton
        label={isExpanded ? 'Show fewer' : `Show ${hiddenCount} more`}
        variant="plain"
        isCompact
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </RowGroup>
  );
}
