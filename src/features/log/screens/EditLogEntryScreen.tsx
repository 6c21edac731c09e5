import type { ReactElement } from 'react';
import { ScreenLayout } from '../../../components/ScreenLayout';

export function EditLogEntryScreen(): ReactElement {
  return <ScreenLayout title="EditLogEntry">{null}</ScreenLayout>;
}
