import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { ActionButton } from '../../../components/ActionButton';
import { RowSeparator } from '../../../components/RowGroup';
import { areListsEqual } from '../../../domain/products/ingredientEdits';
import type { Product } from '../../../domain/products/product';
import type {
  AnalyzedIngredient,
  ScoreResult,
} from '../../../domain/scoring/types';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/dimensions';
import type { IngredientDraft } from '../hooks/useIngredientDraft';
import { getIngredientStatus } from '../ingredientStatus';
import { DraftIngredientRow } from './DraftIngredientRow';

// With no threshold, the list's pan gesture blocks scrolling and swiping back.
const DRAG_ACTIVATION_DISTANCE = 8;

type ListItem = AnalyzedIngredient & { id: string };

interface DraftIngredientListProps {
  product: Product;
  draft: IngredientDraft;
  /** The score of `draft`. */
  result: ScoreResult;
  /** An index past the last row adds an ingredient. */
  onEditRow(index: number): void;
}

export function DraftIngredientList({
  product,
  draft,
  result,
  onEditRow,
}: DraftIngredientListProps): ReactElement {
  const styles = useStyles();
  const items = result.ingredients.map((ingredient, index): ListItem => ({
    ...ingredient,
    id: draft.rows[index]?.id ?? '',
  }));

  function moveItem({ text, position }: ListItem, offset: number): void {
    const newPosition = Math.min(Math.max(position + offset, 1), items.length);
    draft.moveRow(position - 1, newPosition - 1);
    AccessibilityInfo.announceForAccessibility(
      `${text}, position ${newPosition} of ${items.length}`,
    );
  }

  function renderRow({ item, drag, isActive }: RenderItemParams<ListItem>) {
    const index = item.position - 1;
    return (
      <DraftIngredientRow
        ingredient={item}
        status={getIngredientStatus(item, result)}
        category={product.category}
        isDragging={isActive}
        onDragStart={drag}
        onMove={offset => moveItem(item, offset)}
        onEdit={() => onEditRow(index)}
        onReplace={text => draft.replaceRow(index, [text])}
        onDelete={() => draft.replaceRow(index, [])}
      />
    );
  }

  const footer = (
    <View>
      <ActionButton
        label="Add ingredient"
        variant="plain"
        icon={Plus}
        onPress={() => onEditRow(items.length)}
        style={styles.action}
      />
      {!areListsEqual(draft.texts, product.ingredients) && (
        <>
          <RowSeparator />
          <ActionButton
            label="Revert to original"
            variant="plain"
            icon={RotateCcw}
            onPress={() => draft.replaceAll(product.ingredients)}
            style={styles.action}
          />
        </>
      )}
    </View>
  );

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderRow}
      onDragEnd={({ from, to }) => draft.moveRow(from, to)}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      initialNumToRender={20}
      ListFooterComponent={footer}
      containerStyle={styles.card}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: { justifyContent: 'flex-start' },
}));
