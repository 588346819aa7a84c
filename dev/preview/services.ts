import type { AppServices } from '@/services/app-services';
import { PreviewDateTimePicker } from './date-time-picker';
import { fetchBlob, previewFileStorage } from './file-storage';

const TOKENS_KEY = 'preview:tokens';
/** End-to-end tests set this key, since each worker has its own server. */
const API_URL_KEY = 'preview:api-url';

/** Stand-ins for what a browser lacks. */
export function createPreviewServices(apiUrl: string): AppServices {
  // On a phone, a multiline input grows with its text.
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: 'textarea { field-sizing: content }' }),
  );
  return {
    apiUrl: localStorage.getItem(API_URL_KEY) ?? apiUrl,
    tokenStorage: {
      load: async () => localStorage.getItem(TOKENS_KEY),
      save: async (value) => localStorage.setItem(TOKENS_KEY, value),
      clear: async () => localStorage.removeItem(TOKENS_KEY),
    },
    fileStorage: previewFileStorage,
    DateTimePicker: PreviewDateTimePicker,
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
    },
    // A page cannot print to a file, so the document downloads as the HTML that a phone would print.
    printToPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
    async shareFile({ uri, fileName }) {
      const isHtml = (await fetchBlob(uri)).type === 'text/html';
      Object.assign(document.createElement('a'), {
        href: uri,
        download: isHtml ? `${fileName}.html` : fileName,
      }).click();
    },
  };
}
