import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { NoticeBanner } from '../../../components/NoticeBanner';

/** Stays on screen, and shows inside a sheet, which covers a toast on a phone. */
export function SaveFailureBanner({
  onRetry,
}: {
  onRetry?(): void;
}): ReactElement {
  return (
    <NoticeBanner
      icon={CircleAlert}
      tone="trigger"
      message="Not saved. Your phone may be out of space."
      actionLabel="Try again"
      onPress={onRetry}
    />
  );
}
