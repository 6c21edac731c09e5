import { ApiError } from '../api/ApiError';
import type { AuthenticatedSender, HttpClient } from '../api/createApiClient';
import { sendRequest } from '../api/sendRequest';
import type { Stores } from '../store/createStores';

export interface Authentication {
  /** Returns the stored token, signing in first when there is none. */
  getToken(): Promise<string>;
  /** Sends a request with the token, renewing it once after a 401. */
  send: AuthenticatedSender;
}

export function createAuthentication(
  http: HttpClient,
  {
    session,
    pendingDeletionTokens,
  }: Pick<Stores, 'session' | 'pendingDeletionTokens'>,
  createDeviceId: () => string,
): Authentication {
  const signInsByDeviceId = new Map<string, Promise<string>>();

  function getDeviceId(): string {
    const storedDeviceId = session.getState()?.deviceId;
    if (storedDeviceId) {
      return storedDeviceId;
    }
    const deviceId = createDeviceId();
    session.save({ deviceId, credentials: null });
    return deviceId;
  }

  async function signIn(deviceId: string): Promise<string> {
    const credentials = await sendRequest(init =>
      http.POST('/auth/anonymous', { ...init, body: { deviceId } }),
    );
    if (session.getState()?.deviceId !== deviceId) {
      // The user deleted their data during the request, so its user goes too.
      pendingDeletionTokens.save([
        ...pendingDeletionTokens.getState(),
        credentials.token,
      ]);
      throw new ApiError('cancelled');
    }
    session.save({ deviceId, credentials });
    return credentials.token;
  }

  /** Concurrent callers share one sign-in request. */
  async function getValidToken(
    deviceId: string,
    rejectedToken?: string,
  ): Promise<string> {
    const currentSession = session.getState();
    if (currentSession?.deviceId !== deviceId) {
      // A request of a deleted user must not be repeated as the next user.
      throw new ApiError('cancelled');
    }
    const storedToken = currentSession.credentials?.token;
    if (storedToken && storedToken !== rejectedToken) {
      return storedToken;
    }
    const pendingSignIn =
      signInsByDeviceId.get(deviceId) ??
      signIn(deviceId).finally(() => signInsByDeviceId.delete(deviceId));
    signInsByDeviceId.set(deviceId, pendingSignIn);
    return pendingSignIn;
  }

  return {
    getToken: () => getValidToken(getDeviceId()),
    async send(request, options) {
      const deviceId = getDeviceId();
      const token = await getValidToken(deviceId);
      try {
        return await sendRequest(request, { ...options, token });
      } catch (error) {
        if (!(error instanceof ApiError) || error.status !== 401) {
          throw error;
        }
        return sendRequest(request, {
          ...options,
          token: await getValidToken(deviceId, token),
        });
      }
    },
  };
}
