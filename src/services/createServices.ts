import { QueryClient } from '@tanstack/react-query';
import createClient from 'openapi-fetch';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type ApiClient, createApiClient } from '../api/createApiClient';
import type { paths } from '../api/schema.generated';
import { showToast } from '../components/ToastHost';
import type { AppDependencies } from '../platform/dependencies';
import { createStores, type Stores } from '../store/createStores';
import { createVersionedStorage } from '../store/versionedStorage';
import { createAuthentication } from './authentication';
import { createRetryingTask } from './retryingTask';
import { subscribeToForeground } from './subscribeToForeground';
import { uploadOverrides } from './uploadOverrides';
import { deleteServerData } from './userDataDeletion';

const QUERY_STALE_TIME_MS = 5 * 60_000;

export interface Services {
  api: ApiClient;
  platform: AppDependencies;
  queryClient: QueryClient;
  stores: Stores;
  onlineStatus: StoreApi<boolean>;
  /** When the store was last asked for the entitlement, whatever the outcome. */
  entitlementCheckTime: StoreApi<Date>;
  /** Starts sign-in, uploads and deletions. Returns a function that stops them. */
  startBackgroundSync(): () => void;
}

function reportUnreadableData(): void {
  // Stores load during rendering, when a toast cannot be shown yet.
  setTimeout(() =>
    showToast(
      'Some saved data couldn’t be opened. It has been set aside, and everything else is fine.',
    ),
  );
}

export function createServices(platform: AppDependencies): Services {
  const stores = createStores(
    createVersionedStorage(platform.storage, reportUnreadableData),
  );
  const http = createClient<paths>({
    baseUrl: platform.apiBaseUrl,
    fetch: platform.fetch,
  });
  const authentication = createAuthentication(
    http,
    stores,
    platform.createDeviceId,
  );
  const api = createApiClient(http, authentication.send);
  const onlineStatus = createStore<boolean>(() => true);

  function startBackgroundSync(): () => void {
    const syncTask = createRetryingTask(async () => {
      await deleteServerData(http, stores.pendingDeletionTokens);
      await authentication.getToken();
      await uploadOverrides(api, stores.products);
    });
    const cleanupFunctions = [
      platform.network.subscribe(isOnline => {
        onlineStatus.setState(isOnline, true);
        if (isOnline) {
          syncTask.schedule();
        }
      }),
      subscribeToForeground(syncTask.schedule),
      stores.products.pendingUploadIds.subscribe(syncTask.schedule),
      stores.pendingDeletionTokens.subscribe(syncTask.schedule),
      syncTask.stop,
    ];
    syncTask.schedule();
    return () => cleanupFunctions.forEach(cleanUp => cleanUp());
  }

  const queryClient = new QueryClient({
    defaultOptions: {
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: QUERY_STALE_TIME_MS,
      },
    },
  });
  return {
    api,
    platform,
    queryClient,
    stores,
    onlineStatus,
    entitlementCheckTime: createStore(() => new Date(0)),
    startBackgroundSync,
  };
}
