import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function FullBreakdownScreen(): ReactElement {
  return <ScreenLayout title="FullBreakdown">{null}</ScreenLayout>;
}
