import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import type { HelpfulIngredient } from '../../../domain/scoring/types';

export function HelpfulList({
  ingredients,
}: {
  ingredients: HelpfulIngredient[];
}): ReactElement {
  return (
    <>
      <SectionHeader title="May help" />
      <RowGroup>
        {ingredients.map(({ key, name, benefit }) => (
          <ListRow
            key={key}
            title={name}
            subtitle={benefit}
            decoration={<IconTile icon={Sparkles} tone="friendly" />}
          />
        ))}
      </RowGroup>
    </>
  );
}
