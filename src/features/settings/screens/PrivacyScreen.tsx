import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function PrivacyScreen(): ReactElement {
  return <ScreenLayout title="Privacy">{null}</ScreenLayout>;
}
