import { insertRow, testServer } from '../support/test-server.ts';
import { createEmployee } from './employees.ts';

/** Monday to Friday of the week before the test clock's default day. */
export const LAST_WEEK_DATES = ['2027-05-24', '2027-05-25', '2027-05-26', '2027-05-27', '2027-05-28'];

export async function createTeam() {
  return {
    employee: await createEmployee(),
    manager: await createEmployee({ name: 'Marc Lefèvre', role: 'manager' }),
  };
}

/** 8 hours on the day before the test clock's default day. */
export function createTimeEntry(employee, values = {}) {
  return insertRow('timeEntries', {
    employeeId: employee.id,
    date: '2027-06-01',
    startTime: '07:30',
    endTime: '16:30',
    breakMinutes: 60,
    ...values,
  });
}

export async function createTimeEntries(employee, dates, values = {}) {
  for (const date of dates) await createTimeEntry(employee, { ...values, date });
}

/** Pending paid leave from Tuesday 8 to Saturday 12 June 2027. */
export function createLeaveRequest(employee, values = {}) {
  return insertRow('leaveRequests', {
    employeeId: employee.id,
    type: 'paid',
    startDate: '2027-06-08',
    endDate: '2027-06-12',
    ...values,
  });
}

export function createDayOfLeave(employee, date, values = {}) {
  return createLeaveRequest(employee, { startDate: date, endDate: date, status: 'approved', ...values });
}

export function createTimesheetApproval(employee, reviewer, weekStart) {
  return insertRow('timesheetApprovals', {
    employeeId: employee.id,
    weekStart,
    approvedById: reviewer.id,
    approvedAt: testServer.now,
  });
}
