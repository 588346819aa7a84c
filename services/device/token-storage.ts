import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '@/lib/auth/token-manager';

const STORAGE_KEY = 'tokens';

// The default accessibility would fail a refresh that completes just after the phone locks.
const getOptions = () => ({ keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });

export const deviceTokenStorage: TokenStorage = {
  load: () => SecureStore.getItemAsync(STORAGE_KEY, getOptions()),
  save: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, getOptions()),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, getOptions()),
};
