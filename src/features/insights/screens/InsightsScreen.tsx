import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function InsightsScreen(): ReactElement {
  return <ScreenLayout title="Insights">{null}</ScreenLayout>;
}
