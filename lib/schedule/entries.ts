import type { Schemas } from '../api/types';
import { countDaysBetween, isDateInRange, listDates, toMinutes, type DateRange } from '../dates/calendar';
import type { Formatters } from '../dates/formatters';
import { toLocalDate, toLocalTime } from '../dates/time-zone';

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
export function buildEntries(schedule: Schemas['Schedule'], range: DateRange, timeZone: string): ScheduleEntry[] {
  const entries = [
    ...schedule.leave.flatMap((leave) => buildLeaveEntries(leave, schedule.employees, range)),
    ...schedule.jobs.flatMap((job) => buildJobEntries(job, range, timeZone)),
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

function buildJobEntries(
  { workPeriods, ...job }: Schemas['ScheduleJob'],
  range: DateRange,
  timeZone: string,
): ScheduleEntry[] {
  // A job that ends at midnight does not reach the next day.
  const jobDates = { from: toLocalDate(job.start, timeZone), to: toLocalDate(Date.parse(job.end) - 1, timeZone) };
  const dayCount = countDaysBetween(jobDates.from, jobDates.to) + 1;

  return listSharedDates(jobDates, range).map((date) => {
    const period = workPeriods.find((candidate) => candidate.date === date);
    return {
      kind: 'job',
      job,
      id: `${job.id}:${date}`,
      recordId: job.id,
      date,
      time: period ? toTimeRange(period, timeZone) : null,
      title: job.title,
      location: job.address,
      dayLabel: dayCount > 1 ? `Day ${countDaysBetween(jobDates.from, date) + 1} of ${dayCount}` : undefined,
      employees: job.assignees,
    };
  });
}

function toTimeRange({ start, end }: Schemas['WorkPeriod'], timeZone: string): TimeRange {
  return { start: toLocalTime(start, timeZone), end: toLocalTime(end, timeZone).replace('00:00', '24:00') };
}
