import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function SettingsScreen(): ReactElement {
  return <ScreenLayout title="Settings">{null}</ScreenLayout>;
}
