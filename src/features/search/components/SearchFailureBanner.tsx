import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { NoticeBanner } from '../../../components/NoticeBanner';
import type { SearchFailure } from '../hooks/useProductSearch';

const failureMessages: Record<SearchFailure, string> = {
  offline: 'You’re offline. Showing products saved on this phone.',
  unreachable: 'Can’t reach Porelight. Showing products saved on this phone.',
  slow: 'Search is taking too long. Showing products saved on this phone.',
  rateLimited: 'That’s a lot of searches. Showing saved products for a moment.',
  serverError:
    'Search has a problem on our side. Showing products saved on this phone.',
};

interface SearchFailureBannerProps {
  failure: SearchFailure;
  onRetry?(): void;
}

export function SearchFailureBanner({
  failure,
  onRetry,
}: SearchFailureBannerProps): ReactElement {
  const isOffline = failure === 'offline';
  return (
    <NoticeBanner
      icon={isOffline || failure === 'unreachable' ? WifiOff : CloudAlert}
      message={failureMessages[failure]}
      actionLabel="Try again"
      onPress={isOffline ? undefined : onRetry}
    />
  );
}
