import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { productCategoryAppearances } from '../../../components/scoreAppearance';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ThemedText } from '../../../components/ThemedText';
import { productCategorySchema } from '../../../domain/products/product';
import type { ProductDetailsInput } from '../../../domain/products/productForm';
import { spacing } from '../../../theme/dimensions';
import { FormTextField } from './FormTextField';

const categoryOptions = productCategorySchema.options.map(value => ({
  value,
  label: productCategoryAppearances[value].label,
}));

/** The name, brand and category fields of the enclosing FormProvider. */
export function ProductDetailsFields(): ReactElement {
  const { setFocus, setValue } = useFormContext<ProductDetailsInput>();
  const { field } = useController<ProductDetailsInput, 'category'>({
    name: 'category',
  });
  return (
    <>
      <FormTextField
        name="name"
        label="Name"
        placeholder="What’s it called?"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('brand')}
      />
      <FormTextField
        name="brand"
        label="Brand"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View style={styles.field}>
        <ThemedText variant="secondary" weight="semibold" style={styles.label}>
          Category
        </ThemedText>
        <SegmentedControl
          label="Category"
          options={categoryOptions}
          value={field.value}
          onChange={value =>
            setValue('category', value, {
              shouldDirty: true,
              shouldTouch: true,
            })
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: spacing.xs },
});
