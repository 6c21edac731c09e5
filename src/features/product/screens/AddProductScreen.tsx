import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { ScreenLayout } from '../../../components/ScreenLayout';
import {
  newProductSchema,
  parseSugars,
} from '../../../domain/products/productForm';
import { useUnsavedChangesGuard } from '../../../hooks/useDiscardConfirmation';
import { useOpenProduct } from '../../../hooks/useOpenProduct';
import { useServices } from '../../../hooks/useServices';
import type { RootScreenProps } from '../../../navigation/routes';
import { trySave } from '../../../services/trySave';
import { IngredientsTextField } from '../components/IngredientsTextField';
import { PhotographPrompt } from '../components/PhotographPrompt';
import { ProductDetailsFields } from '../components/ProductDetailsFields';
import { SugarsField } from '../components/SugarsField';

export function AddProductScreen({
  navigation,
  route: { params = {} },
}: RootScreenProps<'AddProduct'>): ReactElement {
  const { barcode, logDate } = params;
  const { products } = useServices().stores;
  const openProduct = useOpenProduct();
  const form = useForm({
    resolver: zodResolver(newProductSchema),
    defaultValues: {
      name: params.name ?? '',
      brand: params.brand ?? '',
      category: params.category ?? 'food',
      ingredientsText: '',
      sugarsText: '',
    },
  });
  const { isDirty, touchedFields } = form.formState;
  const disableGuard = useUnsavedChangesGuard(isDirty);
  const isCategoryChosen = Boolean(params.category ?? touchedFields.category);

  const submitForm = form.handleSubmit(fields =>
    trySave(() => {
      const product = products.createProduct({
        ...fields,
        source: 'manual',
        barcode: barcode ?? null,
      });
      disableGuard();
      Keyboard.dismiss();
      openProduct(product, { logDate, action: 'replace' });
    }),
  );

  async function openCamera(): Promise<void> {
    const { name, brand, category, sugarsText } = form.getValues();
    // The photographed product takes these values, so they must be valid too.
    const isValid = await form.trigger(
      name.trim() ? ['name', 'brand', 'sugarsText'] : ['brand', 'sugarsText'],
      { shouldFocus: true },
    );
    if (isValid) {
      Keyboard.dismiss();
      navigation.navigate('Capture', {
        barcode,
        logDate,
        name,
        brand,
        category: isCategoryChosen ? category : undefined,
        sugars_g: parseSugars(sugarsText),
      });
    }
  }

  return (
    <ScreenLayout
      title="Add product"
      onBack={navigation.goBack}
      footer={<ActionButton label="Save" onPress={submitForm} />}
    >
      {barcode && <PhotographPrompt barcode={barcode} onPress={openCamera} />}
      <FormProvider {...form}>
        <ProductDetailsFields />
        <IngredientsTextField shouldInferCategory={!isCategoryChosen} />
        {!barcode && <PhotographPrompt onPress={openCamera} />}
        <SugarsField />
      </FormProvider>
    </ScreenLayout>
  );
}
