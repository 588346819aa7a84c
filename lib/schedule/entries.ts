import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '../api/types';
import { countDaysBetween, isDateInRange, listDates, toMinutes, type DateRange } from '../dates/calendar';
import type { Formatters } from '../dates/formatters';
import { toLocalDate, toLocalTime } from '../dates/time-zone';

type Company = Pick<Schemas['Company'], 'timeZone' | 'workingDays' | 'workdayStart' | 'workdayEnd'>;

/** A job of at most 14 hours is one shift, whatever its hours. */
const MAX_SHIFT_MS = 14 * 60 * 60_000;

/** Wall-clock times of one day; `end` may be `24:00`. */
export interface TimeRange {
  start: string;
  end: string;
}

interface EntryFields {
  /** Unique for a record on a date. */
  id: string;
  recordId: string;
  date: string;
  /** Null for an entry that has no hours on `date`. */
  time: TimeRange | null;
  title: string;
  location: string;
  /** `Day 2 of 3`, for a job of several days. */
  dayLabel?: string;
  employees: Schemas['EmployeeSummary'][];
}

/** What one record occupies on one day. */
export type ScheduleEntry = EntryFields &
  ({ kind: 'job'; job: Schemas['Job'] } | { kind: Schemas['Appointment']['kind'] | 'leave' });

/** The entries within `range`, by date and start. Entries without hours come first in their day. */
export function buildEntries(schedule: Schemas['Schedule'], range: DateRange, company: Company): ScheduleEntry[] {
  const entries = [
    ...schedule.leave.flatMap((leave) => buildLeaveEntries(leave, schedule.employees, range)),
    ...schedule.jobs.flatMap((job) => buildJobEntries(job, range, company)),
    ...schedule.appointments.filter(({ date }) => isDateInRange(date, range)).map(buildAppointmentEntry),
  ];
  return entries.sort(compareEntries);
}

/** Leave covers its whole day. Entries that only touch `start` or `end` do not overlap. */
export function listOverlappingEntries(
  entries: ScheduleEntry[],
  { date, start, end }: TimeRange & { date: string },
): ScheduleEntry[] {
  const isOverlapping = ({ kind, time }: ScheduleEntry) =>
    time ? time.start < end && time.end > start : kind === 'leave';
  return entries.filter((entry) => entry.date === date && isOverlapping(entry));
}

export function formatEntryTime({ time, kind }: ScheduleEntry, { formatTime }: Formatters): string {
  if (time) return `${formatTime(time.start)}–${formatTime(time.end)}`;
  return kind === 'job' ? 'Non-working day' : 'Approved';
}

function compareEntries(left: ScheduleEntry, right: ScheduleEntry): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  const getStartMinutes = ({ time }: ScheduleEntry) => (time ? toMinutes(time.start) : -1);
  return getStartMinutes(left) - getStartMinutes(right);
}

function listSharedDates(left: DateRange, right: DateRange): string[] {
  const from = left.from > right.from ? left.from : right.from;
  const to = left.to < right.to ? left.to : right.to;
  return from <= to ? listDates({ from, to }) : [];
}

function buildLeaveEntries(
  { id, employeeId, startDate, endDate, halfDay }: Schemas['ScheduleLeave'],
  employees: Schemas['EmployeeSummary'][],
  range: DateRange,
): ScheduleEntry[] {
  return listSharedDates({ from: startDate, to: endDate }, range).map((date) => ({
    kind: 'leave',
    id: `${id}:${date}`,
    recordId: id,
    date,
    time: null,
    title: halfDay ? 'Half-day leave' : 'Leave',
    location: '',
    employees: employees.filter((employee) => employee.id === employeeId),
  }));
}

function buildAppointmentEntry(appointment: Schemas['Appointment']): ScheduleEntry {
  const { id, kind, date, start, end, title, location, clientName, attendees } = appointment;
  const owner = { id: appointment.ownerId, name: appointment.ownerName, photoUrl: appointment.ownerPhotoUrl };
  return {
    kind,
    id,
    recordId: id,
    date,
    time: { start, end },
    title,
    location: location || (clientName ?? ''),
    employees: [owner, ...attendees],
  };
}

function buildJobEntries(job: Schemas['Job'], range: DateRange, company: Company): ScheduleEntry[] {
  const { timeZone } = company;
  // A job that ends at midnight does not reach the next day.
  const jobDates = { from: toLocalDate(job.start, timeZone), to: toLocalDate(Date.parse(job.end) - 1, timeZone) };
  const jobTime = {
    start: toLocalTime(job.start, timeZone),
    end: toLocalTime(job.end, timeZone).replace('00:00', '24:00'),
  };
  const isOneShift = Date.parse(job.end) - Date.parse(job.start) <= MAX_SHIFT_MS;
  const workingHours = isOneShift ? { ...company, workdayStart: '00:00', workdayEnd: '24:00' } : company;
  const dayCount = countDaysBetween(jobDates.from, jobDates.to) + 1;

  return listSharedDates(jobDates, range).map((date) => ({
    kind: 'job',
    job,
    id: `${job.id}:${date}`,
    recordId: job.id,
    date,
    time: getWorkingTime(date, jobDates, jobTime, workingHours),
    title: job.title,
    location: job.address,
    dayLabel: dayCount > 1 ? `Day ${countDaysBetween(jobDates.from, date) + 1} of ${dayCount}` : undefined,
    employees: job.assignees,
  }));
}

/** A job of several days pauses outside the working hours, except a night job, which runs through midnight. */
function getWorkingTime(date: string, jobDates: DateRange, jobTime: TimeRange, company: Company): TimeRange | null {
  const { workingDays, workdayStart, workdayEnd } = company;
  const isFirstDay = date === jobDates.from;
  const isLastDay = date === jobDates.to;
  if (isFirstDay && isLastDay) return jobTime;
  if (isFirstDay) return { start: jobTime.start, end: jobTime.start < workdayEnd ? workdayEnd : '24:00' };
  if (isLastDay) return { start: jobTime.end > workdayStart ? workdayStart : '00:00', end: jobTime.end };
  return workingDays.includes(getISODay(parseISO(date))) ? { start: workdayStart, end: workdayEnd } : null;
}
