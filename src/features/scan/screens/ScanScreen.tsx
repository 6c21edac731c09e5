import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function ScanScreen(): ReactElement {
  return <ScreenLayout title="Scan">{null}</ScreenLayout>;
}
