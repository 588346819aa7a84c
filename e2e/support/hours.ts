import { addDaysToDate, getWeekRange } from '../../lib/dates/calendar';
import { getDate } from './actions';

export const FULL_DAY_SHIFT = { start: '07:30', end: '16:30', breakMinutes: 60 };

/** The date `dayOffset` days from the Monday of last week. */
export function getLastWeekDate(dayOffset = 0) {
  return addDaysToDate(getWeekRange(getDate(-7)).from, dayOffset);
}

/** Logs 8 hours on the first `dayCount` days of last week. */
export async function logLastWeek(employee, dayCount = 5) {
  for (let dayOffset = 0; dayOffset < dayCount; dayOffset++) {
    await employee.post('/time-entries', { ...FULL_DAY_SHIFT, date: getLastWeekDate(dayOffset) });
  }
}

export function requestLeave(employee, values = {}) {
  return employee.post('/leave-requests', { type: 'paid', startDate: getDate(10), endDate: getDate(14), ...values });
}
