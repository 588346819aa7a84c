import axios, { type AxiosRequestConfig } from 'axios';
import { ApiError, hasErrorStatus, toApiError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

export type SendRequest = (config: AxiosRequestConfig) => Promise<unknown>;

interface TransportOptions {
  getBaseUrl(): string;
  /** Reports after each request whether the server was reached. */
  onReachability(isReachable: boolean): void;
}

/** Sends a request without credentials, and rejects with an ApiError. */
export function createTransport({ getBaseUrl, onReachability }: TransportOptions): SendRequest {
  return async (config) => {
    try {
      const response = await axios.request({ timeout: REQUEST_TIMEOUT_MS, ...config, baseURL: getBaseUrl() });
      onReachability(true);
      return response.data;
    } catch (cause) {
      const error = toApiError(cause);
      if (error instanceof ApiError && error.kind !== 'timeout') onReachability(error.kind === 'response');
      throw error;
    }
  };
}

interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  replaceAccessToken(rejectedToken: string): Promise<string>;
}

/** Adds the bearer token, and retries once with a new one after a 401. */
export function addAuthorization(sendRequest: SendRequest, tokenSource: AccessTokenSource): SendRequest {
  return async (config) => {
    const sendWithToken = (token: string) =>
      sendRequest({ ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } });
    const accessToken = await tokenSource.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (!hasErrorStatus(error, 401)) throw error;
      return sendWithToken(await tokenSource.replaceAccessToken(accessToken));
    }
  };
}
