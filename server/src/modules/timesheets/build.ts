import { hash } from 'node:crypto';
import type { RequestContext } from '../../context.ts';
import { addDaysToDate, getToday, getWeekStart, listDates, type DateRange } from '../../time/calendar.ts';
import { formatDateRange } from '../../time/format.ts';
import { loadWorkingDayPredicate } from '../company/working-days.ts';
import { loadReviewPermission } from '../employees/access.ts';
import { selectActiveLeave } from '../leave-requests/periods.ts';
import type { LeavePeriod } from '../leave-requests/schemas.ts';
import { sumMinutes, toHours } from '../time-entries/arithmetic.ts';
import { getOldestEditableDate } from '../time-entries/locks.ts';
import { listEntriesOfEmployees } from '../time-entries/queries.ts';
import type { TimeEntrySummary } from '../time-entries/schemas.ts';
import type { TimesheetEmployee } from './employees.ts';
import { listWeekEvents, type WeekEvent } from './history.ts';
import type { Timesheet, TimesheetDay } from './schemas.ts';

interface Week {
  weekStart: string;
  hasStarted: boolean;
  days: { date: string; isWorkingDay: boolean; isPast: boolean; isExpired: boolean }[];
}

interface EmployeeRecords {
  employee: TimesheetEmployee;
  isReviewable: boolean;
  entriesByDate: Map<string, TimeEntrySummary>;
  leavePeriods: LeavePeriod[];
  events: WeekEvent[];
}

export type EmployeeTimesheet = Timesheet & { employee: TimesheetEmployee };

export function expandToWeeks({ from, to }: DateRange): DateRange {
  return { from: getWeekStart(from), to: addDaysToDate(getWeekStart(to), 6) };
}

export function formatWeek(date: string): string {
  return formatDateRange(expandToWeeks({ from: date, to: date }));
}

/** One timesheet for each of `employees` and each week that `dateRange` touches, in that order. */
export async function buildTimesheets(
  context: RequestContext,
  employees: TimesheetEmployee[],
  dateRange: DateRange,
): Promise<EmployeeTimesheet[]> {
  if (employees.length === 0) return [];
  const employeeIds = employees.map(({ id }) => id);
  const weekRange = expandToWeeks(dateRange);

  const weeks = await listWeeks(context, weekRange);
  const canReview = await loadReviewPermission(context);
  const entries = groupByEmployee(await listEntriesOfEmployees(context, employeeIds, weekRange));
  const events = groupByEmployee(await listWeekEvents(context, employeeIds, weekRange));
  const leavePeriods = groupByEmployee(
    await selectActiveLeave(context, weekRange).where('employeeId', 'in', employeeIds).execute(),
  );

  return employees.flatMap((employee) => {
    const records: EmployeeRecords = {
      employee,
      isReviewable: canReview(employee),
      entriesByDate: new Map(entries.get(employee.id)?.map((entry) => [entry.date, entry])),
      leavePeriods: leavePeriods.get(employee.id) ?? [],
      events: events.get(employee.id) ?? [],
    };
    return weeks.map((week) => buildTimesheet(week, records));
  });
}

function groupByEmployee<Row extends { employeeId: string }>(rows: Row[]): Map<string, Row[]> {
  return Map.groupBy(rows, ({ employeeId }) => employeeId);
}

async function listWeeks(context: RequestContext, weekRange: DateRange): Promise<Week[]> {
  const isWorkingDay = await loadWorkingDayPredicate(context);
  const today = getToday(context);
  const oldestEditableDate = getOldestEditableDate(context);
  const days = listDates(weekRange).map((date) => ({
    date,
    isWorkingDay: isWorkingDay(date),
    isPast: date < today,
    isExpired: date < oldestEditableDate,
  }));
  return days
    .filter((_, index) => index % 7 === 0)
    .map(({ date }, weekIndex) => ({
      weekStart: date,
      hasStarted: date <= today,
      days: days.slice(weekIndex * 7, (weekIndex + 1) * 7),
    }));
}

function buildTimesheet(week: Week, records: EmployeeRecords): EmployeeTimesheet {
  const history = records.events.filter(({ weekStart }) => weekStart === week.weekStart);
  const status = history.at(-1)?.action ?? 'open';
  const isApproved = status === 'approved';

  const days = week.days.map(({ date, isWorkingDay, isPast, isExpired }): TimesheetDay => {
    const entry = records.entriesByDate.get(date) ?? null;
    const leave = records.leavePeriods.find(({ startDate, endDate }) => startDate <= date && date <= endDate) ?? null;
    const isMissing = isPast && needsEntry({ isWorkingDay, entry, leave });
    return { date, isWorkingDay, entry, leave, isMissing, lockReason: getLockReason(isExpired, isApproved) };
  });
  const minutes = sumMinutes(days.flatMap(({ entry }) => entry ?? []));

  return {
    employee: records.employee,
    team: records.employee.team,
    weekStart: week.weekStart,
    days,
    minutes,
    hours: toHours(minutes),
    missingDayCount: days.filter(({ isMissing }) => isMissing).length,
    isComplete: !days.some(needsEntry),
    status,
    history,
    version: computeVersion(days),
    allowedActions: records.isReviewable && week.hasStarted ? [isApproved ? 'reopen' : 'approve'] : [],
  };
}

function needsEntry({ isWorkingDay, entry, leave }: Pick<TimesheetDay, 'isWorkingDay' | 'entry' | 'leave'>): boolean {
  const isAwayAllDay = leave?.status === 'approved' && !leave.halfDay;
  return isWorkingDay && !entry && !isAwayAllDay;
}

/** `expired` takes precedence, because reopening the week would not unlock the day. */
function getLockReason(isExpired: boolean, isApproved: boolean): TimesheetDay['lockReason'] {
  if (isExpired) return 'expired';
  return isApproved ? 'approved' : null;
}

function computeVersion(days: TimesheetDay[]): string {
  const payrollValues = days.map(({ isWorkingDay, entry, leave }) => [
    entry && [entry.start, entry.end, entry.breakMinutes],
    isWorkingDay && leave?.status === 'approved' && leave.id,
  ]);
  return hash('sha256', JSON.stringify(payrollValues), 'base64url');
}
