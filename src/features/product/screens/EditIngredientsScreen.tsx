import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function EditIngredientsScreen(): ReactElement {
  return <ScreenLayout title="EditIngredients">{null}</ScreenLayout>;
}
