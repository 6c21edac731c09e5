import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function PaywallScreen(): ReactElement {
  return <ScreenLayout title="Paywall">{null}</ScreenLayout>;
}
