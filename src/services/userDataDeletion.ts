import { hasApiStatus } from '../api/ApiError';
import type { HttpClient } from '../api/createApiClient';
import { sendRequest } from '../api/sendRequest';
import type { KeyValueStorage } from '../platform/storage';
import {
  PENDING_DELETION_TOKENS_KEY,
  type Stores,
  SUBSCRIPTION_KEY,
} from '../store/createStores';

// The subscription belongs to the app store account and is not cancelled.
const RETAINED_KEYS = [PENDING_DELETION_TOKENS_KEY, SUBSCRIPTION_KEY];

/** Erases the phone's data and queues the deletion of the server's rows. */
export function deleteLocalData(
  storage: KeyValueStorage,
  stores: Stores,
): void {
  const token = stores.session.getState()?.credentials?.token;
  if (token) {
    stores.pendingDeletionTokens.save([
      ...stores.pendingDeletionTokens.getState(),
      token,
    ]);
  }
  storage
    .getAllKeys()
    .filter(key => !RETAINED_KEYS.includes(key))
    .forEach(key => storage.remove(key));
  storage.compact();
  Object.values(stores).forEach(store => store.reload());
}

export async function deleteServerData(
  http: HttpClient,
  tokens: Stores['pendingDeletionTokens'],
): Promise<void> {
  for (const token of tokens.getState()) {
    try {
      await sendRequest(init => http.DELETE('/me', init), { token });
    } catch (error) {
      // Tokens never expire, so a 401 means that an earlier attempt succeeded.
      if (!hasApiStatus(error, 401)) {
        throw error;
      }
    }
    tokens.save(tokens.getState().filter(otherToken => otherToken !== token));
  }
}
