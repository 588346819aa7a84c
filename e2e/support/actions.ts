import { createRequire } from 'node:module';
import path from 'node:path';
import { addDaysToDate } from '../../lib/dates/calendar';
import { toLocalDate } from '../../lib/dates/time-zone';
import { COMPANY_TIME_ZONE } from './system';

const requireServerPackage = createRequire(path.join(__dirname, '../../server/package.json'));

/** The date `dayOffset` days from today in the company time zone. */
export function getDate(dayOffset = 0) {
  return addDaysToDate(toLocalDate(Date.now(), COMPANY_TIME_ZONE), dayOffset);
}

export function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

/** Sets a DatePickerField or TimePickerField through the preview's picker. */
export async function pickDateTime(page, label, value) {
  await pressButton(page, new RegExp(`^${label}`));
  await page.getByRole('dialog').locator('input').fill(value);
  await pressButton(page, 'Done');
}

/** Presses a button that opens the camera, gallery or document picker, and returns `files` from it. */
export async function chooseFiles(page, buttonName, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles(files);
}

export async function createPhotoFile({ width = 1200, height = 900, background = '#B5532A' } = {}) {
  const buffer = await requireServerPackage('sharp')({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Presses a button that opens the share sheet, and returns the preview's download. */
export async function receiveSharedFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return download;
}

/** Fails every API request while the preview's own files still load, so that a reload is a cold start offline. */
export async function setApiReachable(system, page, isReachable) {
  const pattern = `${system.apiUrl}/**`;
  await (isReachable ? page.unroute(pattern) : page.route(pattern, (route) => route.abort('internetdisconnected')));
}

/** The browser's picker always reports the permission as granted, so its file input throws Android's refusal. */
export function denyCamera(page) {
  return page.evaluate(() => {
    HTMLInputElement.prototype.dispatchEvent = () => {
      throw Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    };
  });
}
