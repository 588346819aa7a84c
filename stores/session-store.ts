import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { z } from 'zod';
import { create } from 'zustand';
import type { Schemas } from '@/lib/api/types';
import { ROLES } from '@/lib/auth/roles';
import { createEmitter } from '@/lib/emitter';
import { parseStoredJson } from '@/lib/storage/stored-json';
import { CACHE_DIRECTORY, CACHE_KEY_PREFIX } from '@/lib/storage/types';
import { getAppServices } from '@/services/app-services';
import { anonymousApi, api, sessionRefusals, tokenManager } from './api';
import { queryClient } from './query-client';

const ACCOUNT_KEY = `${CACHE_KEY_PREFIX}account`;

export interface Account {
  profile: Schemas['Profile'];
  company: Schemas['Company'];
}

interface SessionState {
  account: Account | null;
  /** The server's reason for ending the last session. */
  endedSessionMessage?: string;
}

const storedAccountSchema = z.object({
  profile: z.looseObject({ id: z.string(), name: z.string(), role: z.enum(ROLES) }),
  company: z.looseObject({ timeZone: z.string() }),
});

export const useSessionStore = create<SessionState>(() => ({ account: null, endedSessionMessage: undefined }));

/** A store that holds an employee's data in memory subscribes to reset itself. */
export const sessionEnds = createEmitter();

sessionRefusals.subscribe((error) => void endSession(error.message));

/** Needs no connection, even when the access token has expired. */
export async function restoreSession(): Promise<void> {
  const [hasTokens, storedAccount] = await Promise.all([
    tokenManager.restoreTokens(),
    AsyncStorage.getItem(ACCOUNT_KEY),
  ]);
  const account = hasTokens ? (parseStoredJson(storedAccountSchema, storedAccount) as Account | null) : null;
  useSessionStore.setState({ account });
}

export async function startSession(tokens: Schemas['TokenPair']): Promise<void> {
  // A response of the previous session may have been cached after that session ended.
  await clearCaches();
  await tokenManager.saveTokens(tokens);
  await storeAccount(await fetchAccount());
}

export async function refreshAccount(): Promise<Account> {
  const account = await fetchAccount();
  if (useSessionStore.getState().account?.profile.id === account.profile.id) await storeAccount(account);
  return account;
}

export async function signOut(): Promise<void> {
  const refreshToken = await endSession();
  // Offline, the server's session is left to expire; the phone no longer holds its tokens.
  if (refreshToken) anonymousApi.post('/auth/sign-out', { body: { refreshToken } }).catch(() => undefined);
}

async function fetchAccount(): Promise<Account> {
  const [profile, company] = await Promise.all([api.get('/me'), api.get('/company')]);
  return { profile, company };
}

async function storeAccount(account: Account): Promise<void> {
  const accountJson = JSON.stringify(account);
  if (accountJson === JSON.stringify(useSessionStore.getState().account)) return;
  useSessionStore.setState({ account, endedSessionMessage: undefined });
  await AsyncStorage.setItem(ACCOUNT_KEY, accountJson);
}

async function endSession(message?: string): Promise<string | undefined> {
  useSessionStore.setState({ account: null, endedSessionMessage: message });
  sessionEnds.emit();
  const refreshToken = await tokenManager.clearTokens();
  await clearCaches();
  return refreshToken;
}

async function clearCaches(): Promise<void> {
  queryClient.clear();
  const cacheKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CACHE_KEY_PREFIX));
  await Promise.all([
    ...cacheKeys.map((key) => AsyncStorage.removeItem(key)),
    getAppServices().fileStorage.deleteDirectory(CACHE_DIRECTORY),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
