export const HOME_KEY_PART = '["home"]';

/** A query reaches storage some time after it is rendered, so a test waits for its key before a cold start. */
export function waitForStoredKey(page, keyPart) {
  return page.waitForFunction((part) => Object.keys(localStorage).some((key) => key.includes(part)), keyPart);
}
