import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function LogScreen(): ReactElement {
  return <ScreenLayout title="Log">{null}</ScreenLayout>;
}
