import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../../components/TextField';
import type { NewProductInput } from '../../../domain/products/productForm';

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  name: keyof NewProductInput;
}

/** A TextField bound to a field of the enclosing FormProvider. */
export function FormTextField({
  name,
  ...fieldProps
}: FormTextFieldProps): ReactElement {
  const { field, fieldState } = useController<NewProductInput>({ name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
