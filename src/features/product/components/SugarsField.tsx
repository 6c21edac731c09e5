import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ThemedText } from '../../../components/ThemedText';
import type { ProductDetailsInput } from '../../../domain/products/productForm';
import { spacing } from '../../../theme/dimensions';
import { FormTextField } from './FormTextField';

/** Renders nothing for skincare, whose score ignores sugars. */
export function SugarsField(): ReactElement | null {
  const category = useWatch<ProductDetailsInput, 'category'>({
    name: 'category',
  });
  return category === 'skincare' ? null : (
    <FormTextField
      name="sugarsText"
      label={`Sugars per 100 ${category === 'drink' ? 'ml' : 'g'}`}
      placeholder="Optional"
      hint="In the nutrition table, under “of which sugars”."
      inputMode="decimal"
      trailing={
        <ThemedText color="mutedText" style={styles.unit}>
          g
        </ThemedText>
      }
    />
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: spacing.lg },
});
