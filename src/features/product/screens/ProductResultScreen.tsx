import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function ProductResultScreen(): ReactElement {
  return <ScreenLayout title="ProductResult">{null}</ScreenLayout>;
}
