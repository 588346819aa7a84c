import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';
import { ApiError, hasErrorStatus } from '../api/errors';
import type { Schemas } from '../api/types';
import { parseStoredJson } from '../storage/stored-json';

const EXPIRY_MARGIN_MS = 30_000;

type TokenPair = Schemas['TokenPair'];

export interface TokenStorage {
  load(): Promise<string | null>;
  save(value: string): Promise<void>;
  clear(): Promise<void>;
}

interface TokenManagerOptions {
  getStorage(): TokenStorage;
  requestTokens(refreshToken: string): Promise<TokenPair>;
  /** Called when the server refuses the refresh token. A connection error never ends a session. */
  onSessionRefused(error: ApiError): void;
}

const storedTokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export class TokenManager {
  private tokens: TokenPair | null = null;
  private pendingRefresh: Promise<string> | null = null;
  /** The phone's clock minus the server's, so that a wrong clock does not make every token look expired. */
  private clockOffsetMs = 0;

  constructor(private readonly options: TokenManagerOptions) {}

  /** Returns whether tokens were stored. */
  async restoreTokens(): Promise<boolean> {
    this.tokens = parseStoredJson(storedTokensSchema, await this.options.getStorage().load());
    return this.tokens !== null;
  }

  async saveTokens(tokens: TokenPair): Promise<void> {
    this.tokens = tokens;
    this.clockOffsetMs = Date.now() - (jwtDecode(tokens.accessToken).iat ?? 0) * 1000;
    await this.options.getStorage().save(JSON.stringify(tokens));
  }

  /** Returns the refresh token that was cleared. */
  async clearTokens(): Promise<string | undefined> {
    const refreshToken = this.tokens?.refreshToken;
    this.tokens = null;
    this.pendingRefresh = null;
    await this.options.getStorage().clear();
    return refreshToken;
  }

  /** The current access token, which may have expired. */
  peekAccessToken(): string | undefined {
    return this.tokens?.accessToken;
  }

  async getAccessToken(): Promise<string> {
    const { accessToken } = this.requireTokens();
    const expiryTime = (jwtDecode(accessToken).exp ?? 0) * 1000 + this.clockOffsetMs;
    return expiryTime - Date.now() > EXPIRY_MARGIN_MS ? accessToken : this.replaceAccessToken(accessToken);
  }

  /** Concurrent callers share one refresh. */
  async replaceAccessToken(rejectedToken: string): Promise<string> {
    const tokens = this.requireTokens();
    // A request of the previous employee must not be retried as the current one.
    if (jwtDecode(rejectedToken).sub !== jwtDecode(tokens.accessToken).sub) throw createSignedOutError();
    if (tokens.accessToken !== rejectedToken) return tokens.accessToken;

    this.pendingRefresh ??= this.refreshTokens(tokens).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async refreshTokens(previousTokens: TokenPair): Promise<string> {
    try {
      const tokens = await this.options.requestTokens(previousTokens.refreshToken);
      if (this.tokens !== previousTokens) throw createSignedOutError();
      await this.saveTokens(tokens);
      return tokens.accessToken;
    } catch (error) {
      // The code tells the server's refusal from a 401 or 403 of a proxy or captive portal.
      const isRefused = hasErrorStatus(error, 401, 403) && ['unauthorized', 'staff_only'].includes(error.code);
      if (isRefused && this.tokens === previousTokens) this.options.onSessionRefused(error);
      throw error;
    }
  }

  private requireTokens(): TokenPair {
    if (!this.tokens) throw createSignedOutError();
    return this.tokens;
  }
}

function createSignedOutError(): ApiError {
  return new ApiError('response', 401, { code: 'unauthorized', message: 'Your session has ended. Sign in again.' });
}
