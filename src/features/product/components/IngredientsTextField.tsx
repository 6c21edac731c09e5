import { type ReactElement, useEffect, useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { productCategoryAppearances } from '../../../components/scoreAppearance';
import { inferProductCategory } from '../../../domain/ingredients/inferCategory';
import {
  ingredientsTextSchema,
  type NewProductInput,
} from '../../../domain/products/productForm';
import { calculateScore } from '../../../domain/scoring/calculateScore';
import { formatRecognizedCount } from '../flagPresentation';
import { FormTextField } from './FormTextField';

/** Shows how the text was read, and can set the form's category from it. */
export function IngredientsTextField({
  shouldInferCategory,
}: {
  shouldInferCategory: boolean;
}): ReactElement {
  const { control, setValue } = useFormContext<NewProductInput>();
  const [text, category] = useWatch({
    control,
    name: ['ingredientsText', 'category'],
  });
  const ingredients = useMemo(
    () => ingredientsTextSchema.safeParse(text).data,
    [text],
  );

  useEffect(() => {
    if (ingredients && shouldInferCategory) {
      setValue('category', inferProductCategory(ingredients));
    }
  }, [ingredients, shouldInferCategory, setValue]);

  const hint = ingredients
    ? `${productCategoryAppearances[category].label} · ${formatRecognizedCount(calculateScore({ category, ingredients }))}`
    : 'In the label’s order, with commas or one to a line.';
  return (
    <FormTextField
      name="ingredientsText"
      label="Ingredients"
      placeholder="Paste or type the list"
      hint={hint}
      multiline
      autoCorrect={false}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 120, maxHeight: 200 },
});
