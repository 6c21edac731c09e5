import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function SearchScreen(): ReactElement {
  return <ScreenLayout title="Search">{null}</ScreenLayout>;
}
