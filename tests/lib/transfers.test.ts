import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { createApiClient } from '@/lib/api/client';
import { assertFileWithinLimit } from '@/lib/api/uploads';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function startUpload() {
  const sendRequest = jest.fn(() => new Promise(() => undefined));
  void createApiClient(sendRequest).upload('/media', { formData: new FormData() });
  return sendRequest.mock.calls[0][0];
}

it('aborts an upload after 60 seconds without progress', () => {
  const { signal } = startUpload();
  jest.advanceTimersByTime(60_000);
  expect(signal.aborted).toBe(true);
});

it('lets a slow upload run for as long as it progresses', () => {
  const { signal, onUploadProgress } = startUpload();
  for (let index = 0; index < 10; index++) {
    jest.advanceTimersByTime(50_000);
    onUploadProgress({ progress: index / 10 });
  }
  expect(signal.aborted).toBe(false);
});

it('accepts a file of 10,485,760 bytes', async () => {
  await expect(assertFileWithinLimit({ getByteSize: async () => 10_485_760 }, 'file')).resolves.toBeUndefined();
});

it('refuses a file of 10,485,761 bytes', async () => {
  await expect(assertFileWithinLimit({ getByteSize: async () => 10_485_761 }, 'file')).rejects.toThrow('10 MB');
});
