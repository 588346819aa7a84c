import type { Context } from '../../src/context.ts';
import type { LeaveFields } from '../../src/modules/leave-requests/schemas.ts';
import {
  approveLeaveRequest,
  createLeaveRequest,
  rejectLeaveRequest,
} from '../../src/modules/leave-requests/service.ts';
import { approveTimesheets } from '../../src/modules/timesheets/service.ts';
import { addDaysToDate, getIsoWeekday, getToday, getWeekStart, listDates } from '../../src/time/calendar.ts';
import { createActorContext, type SampleCompany, type SampleEmployee, type SeedStep } from './sample-company.ts';

const WORKERS = ['foreman', 'roofer', 'apprentice', 'sales', 'manager', 'southForeman', 'southRoofer'] as const;

const SHIFTS = [
  { startTime: '07:30', endTime: '16:30', breakMinutes: 60 },
  { startTime: '07:30', endTime: '17:00', breakMinutes: 60 },
  { startTime: '08:00', endTime: '16:15', breakMinutes: 45 },
  { startTime: '07:00', endTime: '16:30', breakMinutes: 60 },
  { startTime: '07:30', endTime: '15:00', breakMinutes: 30 },
];

// Offsets in days from this week's Monday.
const FIRST_ENTRY_OFFSET = -21;
const APPROVED_WEEK_OFFSETS = [-21, -14];
const ROOFER_SICK_DAY_OFFSET = -5;
const APPRENTICE_MISSING_DAY_OFFSET = -4;

type GetDate = (dayOffset: number) => string;

export const seedHours: SeedStep = async (context, { employees }) => {
  const weekStart = getWeekStart(getToday(context));
  const getDate: GetDate = (dayOffset) => addDaysToDate(weekStart, dayOffset);
  await seedTimeEntries(context, employees, getDate);
  await seedLeave(context, employees, getDate);

  const { foreman, roofer, apprentice, sales } = employees;
  for (const dayOffset of APPROVED_WEEK_OFFSETS) {
    await approveTimesheets(createActorContext(context, employees.manager), {
      weekStart: getDate(dayOffset),
      timesheets: [foreman, roofer, apprentice, sales].map(({ id }) => ({ employeeId: id })),
    });
  }
};

/** Every weekday up to the day before yesterday, so that yesterday and today are left to log. */
async function seedTimeEntries(context: Context, employees: SampleCompany['employees'], getDate: GetDate) {
  const dates = listDates({ from: getDate(FIRST_ENTRY_OFFSET), to: addDaysToDate(getToday(context), -2) });
  const skippedDates: Partial<Record<string, string>> = {
    roofer: getDate(ROOFER_SICK_DAY_OFFSET),
    apprentice: getDate(APPRENTICE_MISSING_DAY_OFFSET),
  };
  const entries = WORKERS.flatMap((key, workerIndex) =>
    dates
      .filter((date) => getIsoWeekday(date) <= 5 && date !== skippedDates[key])
      .flatMap((date, dateIndex) => {
        const shift = SHIFTS[(dateIndex + workerIndex * (dateIndex % 3)) % SHIFTS.length];
        return shift ? { ...shift, employeeId: employees[key].id, date } : [];
      }),
  );
  await context.database.insertInto('timeEntries').values(entries).execute();
}

async function seedLeave(context: Context, employees: SampleCompany['employees'], getDate: GetDate) {
  const { foreman, roofer, sales, southForeman } = employees;
  const managerContext = createActorContext(context, employees.manager);
  const requestLeave = async (
    employee: SampleEmployee,
    [startOffset, endOffset]: [number, number],
    fields: Omit<LeaveFields, 'startDate' | 'endDate'>,
  ) => {
    const input = { ...fields, startDate: getDate(startOffset), endDate: getDate(endOffset) };
    return (await createLeaveRequest(createActorContext(context, employee), input)).record.id;
  };

  const sickDayId = await requestLeave(roofer, [ROOFER_SICK_DAY_OFFSET, ROOFER_SICK_DAY_OFFSET], { type: 'sick' });
  await approveLeaveRequest(managerContext, sickDayId);
  await approveLeaveRequest(managerContext, await requestLeave(sales, [16, 18], { type: 'paid' }));
  await approveLeaveRequest(managerContext, await requestLeave(foreman, [42, 46], { type: 'paid' }));
  const longWeekendId = await requestLeave(foreman, [25, 25], { type: 'unpaid', comment: 'Long weekend.' });
  await rejectLeaveRequest(
    managerContext,
    longWeekendId,
    'The scaffold comes down that day. The Friday after is fine.',
  );

  // These dates cover the moss treatment job, nine days from today, on every weekday.
  await requestLeave(roofer, [9, 16], { type: 'paid', comment: 'My sister’s wedding in Marseille.' });
  await requestLeave(foreman, [31, 31], { type: 'other', halfDay: true, comment: 'Dentist in the afternoon.' });
  await requestLeave(southForeman, [28, 32], { type: 'paid' });
}
