import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function AddProductScreen(): ReactElement {
  return <ScreenLayout title="AddProduct">{null}</ScreenLayout>;
}
