import type { ImageSource } from 'expo-image';
import { useState } from 'react';
import { getAppServices } from '@/services/app-services';
import { tokenManager } from '@/stores/api';
import { useOnResume } from '../use-on-resume';

export type MediaSize = 'thumbnail' | 'original';

/** An authorized expo-image source. A load that fails is retried with a fresh token, and again on reconnect. */
export function useMediaSource(url: string, size: MediaSize) {
  const [accessToken, setAccessToken] = useState(() => tokenManager.peekAccessToken());
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  useOnResume(() => setFailedUrl(null));

  async function handleError(): Promise<void> {
    const freshToken = await tokenManager.getAccessToken().catch(() => accessToken);
    if (freshToken === accessToken) setFailedUrl(url);
    else setAccessToken(freshToken);
  }

  const path = `${url}?size=${size}`;
  // The cacheKey leaves out the token, so a cached image survives a refresh and shows offline.
  const source: ImageSource = {
    uri: getAppServices().apiUrl + path,
    cacheKey: path,
    headers: { Authorization: `Bearer ${accessToken}` },
  };
  return { source, hasFailed: failedUrl === url, handleError };
}
