import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useMemo, useState } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { showToast } from '../../../components/ToastHost';
import {
  areListsEqual,
  createOverride,
  findListLimitError,
} from '../../../domain/products/ingredientEdits';
import { getIngredients, type Product } from '../../../domain/products/product';
import {
  getDisplayScore,
  scoreProduct,
} from '../../../domain/products/scoreProduct';
import { calculateScore } from '../../../domain/scoring/calculateScore';
import { useUnsavedChangesGuard } from '../../../hooks/useDiscardConfirmation';
import type { RootScreenProps } from '../../../navigation/routes';
import { DraftIngredientList } from '../components/DraftIngredientList';
import { DraftScoreCard } from '../components/DraftScoreCard';
import { IngredientSheet } from '../components/IngredientSheet';
import { StoredProductGuard } from '../components/StoredProductGuard';
import { useIngredientDraft } from '../hooks/useIngredientDraft';
import { useSaveProductEdit } from '../hooks/useSaveProductEdit';

function IngredientEditor({ product }: { product: Product }): ReactElement {
  const navigation = useNavigation();
  const draft = useIngredientDraft(getIngredients(product));
  const [editingIndex, setEditingIndex] = useState<number | null>(null);
  const isDirty = !areListsEqual(draft.texts, getIngredients(product));
  const disableGuard = useUnsavedChangesGuard(isDirty);
  const saveEdit = useSaveProductEdit(product);
  const result = useMemo(
    () => calculateScore({ ...product, ingredients: draft.texts }),
    [product, draft.texts],
  );

  async function saveDraft(): Promise<void> {
    if (!isDirty) {
      navigation.goBack();
      return;
    }
    const override = createOverride(product, draft.texts, new Date());
    // A catalogue list can be over the limits before the user edits it.
    const limitError = override && findListLimitError(override.ingredients);
    if (limitError) {
      showToast(limitError);
    } else if ((await saveEdit({ override })) === 'saved') {
      disableGuard();
      navigation.goBack();
      showToast(override ? 'Ingredients saved' : 'Original list restored');
    }
  }

  return (
    <ScreenLayout
      title="Edit ingredients"
      onBack={navigation.goBack}
      headerActions={
        <IconButton
          icon={Undo2}
          label="Undo"
          isDisabled={!draft.canUndo}
          onPress={draft.undo}
        />
      }
      isScrollable={false}
      footer={
        <ActionButton
          label="Save"
          onPress={() => {
            void saveDraft();
          }}
        />
      }
    >
      <DraftScoreCard
        score={getDisplayScore(result)}
        savedScore={getDisplayScore(scoreProduct(product))}
        isEdited={isDirty}
      />
      <DraftIngredientList
        product={product}
        draft={draft}
        result={result}
        onEditRow={setEditingIndex}
      />
      {editingIndex !== null && (
        <IngredientSheet
          ingredients={draft.texts}
          index={editingIndex}
          category={product.category}
          onSubmit={texts => draft.replaceRow(editingIndex, texts)}
          onClose={() => setEditingIndex(null)}
        />
      )}
    </ScreenLayout>
  );
}

export function EditIngredientsScreen({
  route,
}: RootScreenProps<'EditIngredients'>): ReactElement {
  return (
    <StoredProductGuard productId={route.params.productId}>
      {product => <IngredientEditor product={product} />}
    </StoredProductGuard>
  );
}
