import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/dimensions';
import { SurfaceCard } from './SurfaceCard';

/** A card that separates its children with lines. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <SurfaceCard isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowSeparator />}
            {row}
          </Fragment>
        ))}
    </SurfaceCard>
  );
}

export function RowSeparator(): ReactElement {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles(colors => ({
  separator: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
}));
