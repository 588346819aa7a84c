import { randomUUID } from 'node:crypto';
import { createFormatters } from '../../lib/dates/formatters';
import { getDate, pressButton } from './actions';
import { COMPANY_TIME_ZONE } from './system';

export function createEquipment(admin, values = {}) {
  return admin.post('/equipment', {
    name: 'Slate cutter',
    reference: `CUT-${randomUUID().slice(0, 4).toUpperCase()}`,
    category: 'Tools',
    ...values,
  });
}

/** Presses the days, which must ascend, on a calendar that shows the current month. */
export async function pickCalendarDays(page, dayOffsets) {
  const today = getDate();
  const locale = await page.evaluate(() => navigator.language);
  const { formatDate } = createFormatters({ locale, uses24HourClock: true, timeZone: COMPANY_TIME_ZONE, today });
  let month = today.slice(0, 7);
  for (const date of dayOffsets.map((dayOffset) => getDate(dayOffset))) {
    if (!date.startsWith(month)) await pressButton(page, 'Next month');
    month = date.slice(0, 7);
    await page.getByRole('checkbox', { name: formatDate(date, 'long'), exact: true }).click();
  }
}

export async function fillIncidentForm(page, severity, description) {
  await page.getByRole('combobox', { name: 'Severity' }).selectOption(severity);
  await page.getByRole('textbox', { name: 'What happened?' }).fill(description);
}
