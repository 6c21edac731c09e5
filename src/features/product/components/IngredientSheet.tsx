import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { ModalSheet } from '../../../components/ModalSheet';
import { TextField } from '../../../components/TextField';
import {
  findNearMatch,
  suggestIngredientNames,
} from '../../../domain/ingredients/suggestIngredients';
import { findReplacementError } from '../../../domain/products/ingredientEdits';
import { ingredientsTextSchema } from '../../../domain/products/productForm';
import type { ProductCategory } from '../../../domain/scoring/types';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { sizes, spacing } from '../../../theme/dimensions';

const MAX_SUGGESTION_COUNT = 8;

function getSuggestions(text: string, category: ProductCategory) {
  const names = suggestIngredientNames(text, category, MAX_SUGGESTION_COUNT);
  const nearMatch = names.length === 0 && findNearMatch(text, category);
  return nearMatch
    ? [{ name: nearMatch, label: `Did you mean ${nearMatch}?` }]
    : names.map(name => ({ name, label: name }));
}

interface IngredientSheetProps {
  ingredients: string[];
  /** An index past the last row adds an ingredient. */
  index: number;
  category: ProductCategory;
  onSubmit(texts: string[]): void;
  onClose(): void;
}

/** Edits or adds one row. Text that holds several ingredients becomes several. */
export function IngredientSheet({
  ingredients,
  index,
  category,
  onSubmit,
  onClose,
}: IngredientSheetProps): ReactElement {
  const initialText = ingredients[index];
  const isNew = initialText === undefined;
  const [text, setText] = useState(initialText ?? '');
  const [error, setError] = useState<string>();
  const confirmDiscard = useDiscardConfirmation(text !== (initialText ?? ''));
  const deferredText = useDeferredValue(text);
  const suggestions = useMemo(
    () => getSuggestions(deferredText, category),
    [deferredText, category],
  );

  function submitText(submittedText: string): void {
    if (submittedText === initialText) {
      onClose();
      return;
    }
    const parsed = ingredientsTextSchema.safeParse(submittedText);
    if (!parsed.success) {
      setError(parsed.error.issues[0]?.message);
      return;
    }
    const limitError = findReplacementError(ingredients, index, parsed.data);
    if (limitError) {
      setError(limitError);
      return;
    }
    onSubmit(parsed.data);
    onClose();
  }

  return (
    <ModalSheet
      title={isNew ? 'Add ingredient' : 'Edit ingredient'}
      onClose={() => confirmDiscard(onClose)}
    >
      <TextField
        label="Ingredient"
        isLabelHidden
        placeholder="As it’s written on the label"
        hint="For more than one, put commas between them."
        error={error}
        value={text}
        onChangeText={newText => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={() => submitText(text)}
        submitBehavior="submit"
        returnKeyType="done"
        autoCorrect={false}
        autoFocus
      />
      {/* One scrolling line keeps the field and the button still while typing. */}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.suggestionBar}
        contentContainerStyle={styles.suggestions}
      >
        {suggestions.map(({ name, label }) => (
          <ChoiceChip
            key={name}
            label={label}
            onPress={() => submitText(name)}
          />
        ))}
      </ScrollView>
      <ActionButton
        label={isNew ? 'Add' : 'Done'}
        onPress={() => submitText(text)}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  suggestionBar: {
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  suggestions: {
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
