import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { NoticeBanner } from './NoticeBanner';

export function DiaryOfflineBanner(): ReactElement {
  return (
    <NoticeBanner
      icon={WifiOff}
      message="You’re offline. Your log still works."
    />
  );
}
