import { onlineManager } from '@tanstack/react-query';
import { createApiClient } from '@/lib/api/client';
import type { ApiError } from '@/lib/api/errors';
import { addAuthorization, createTransport, type SendRequest } from '@/lib/api/transport';
import { TokenManager } from '@/lib/auth/token-manager';
import { createEmitter } from '@/lib/emitter';
import { getAppServices } from '@/services/app-services';

const sendRequest: SendRequest = (config) => {
  const wasOnline = onlineManager.isOnline();
  return createTransport({
    getBaseUrl: () => getAppServices().apiUrl,
    onReachability(isReachable) {
      // A change of state during the request is newer than what the request shows.
      if (onlineManager.isOnline() === wasOnline) onlineManager.setOnline(isReachable);
    },
  })(config);
};

export const sessionRefusals = createEmitter<ApiError>();

/** For the `/auth` routes, which take no access token. */
export const anonymousApi = createApiClient(sendRequest);

export const tokenManager = new TokenManager({
  getStorage: () => getAppServices().tokenStorage,
  requestTokens: (refreshToken) => anonymousApi.post('/auth/refresh', { body: { refreshToken } }),
  onSessionRefused: sessionRefusals.emit,
});

export const api = createApiClient(addAuthorization(sendRequest, tokenManager));
