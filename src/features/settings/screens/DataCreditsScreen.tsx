import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function DataCreditsScreen(): ReactElement {
  return <ScreenLayout title="DataCredits">{null}</ScreenLayout>;
}
