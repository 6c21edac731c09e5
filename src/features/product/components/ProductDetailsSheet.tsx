import { zodResolver } from '@hookform/resolvers/zod';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { ActionButton } from '../../../components/ActionButton';
import { ModalSheet } from '../../../components/ModalSheet';
import { NoticeBanner } from '../../../components/NoticeBanner';
import type { Product } from '../../../domain/products/product';
import { productDetailsSchema } from '../../../domain/products/productForm';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useSaveProductEdit } from '../hooks/useSaveProductEdit';
import { ProductDetailsFields } from './ProductDetailsFields';
import { SugarsField } from './SugarsField';

interface ProductDetailsSheetProps {
  product: Product;
  onClose(): void;
}

export function ProductDetailsSheet({
  product,
  onClose,
}: ProductDetailsSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(productDetailsSchema),
    defaultValues: {
      name: product.name,
      brand: product.brand ?? '',
      category: product.category,
      sugarsText: product.sugars_g?.toString() ?? '',
    },
  });
  const { isDirty, errors } = form.formState;
  const confirmDiscard = useDiscardConfirmation(isDirty);
  const saveEdit = useSaveProductEdit(product);

  const submitForm = form.handleSubmit(async details => {
    const outcome = await saveEdit(details);
    if (outcome === 'saved') {
      onClose();
    } else if (outcome === 'failed') {
      // On a phone the sheet covers the toast that reports the failure.
      form.setError('root', {
        message: 'That didn’t save. Free up some space and try again.',
      });
    }
  });

  return (
    <ModalSheet title="Product details" onClose={() => confirmDiscard(onClose)}>
      <FormProvider {...form}>
        <ProductDetailsFields />
        <SugarsField />
      </FormProvider>
      {errors.root?.message && (
        <NoticeBanner icon={CircleAlert} message={errors.root.message} />
      )}
      <ActionButton label="Save" onPress={submitForm} />
    </ModalSheet>
  );
}
