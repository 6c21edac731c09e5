import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function HowScoresWorkScreen(): ReactElement {
  return <ScreenLayout title="HowScoresWork">{null}</ScreenLayout>;
}
