import { getWeekRange, listDates } from '@/lib/dates/calendar';

export function buildTimeEntry(values = {}) {
  return {
    id: 'entry-1',
    date: '2027-06-01',
    start: '07:30',
    end: '16:30',
    breakMinutes: 60,
    minutes: 480,
    hours: 8,
    ...values,
  };
}

/** The week of the test clock, 31 May to 6 June 2027. `daysByDate` overrides fields of single days. */
export function buildTimesheet({ daysByDate = {}, weekStart = '2027-05-31', ...values } = {}) {
  return {
    employee: { id: 'employee-1', name: 'Sam Rivière', photoUrl: null },
    team: 'North',
    weekStart,
    days: listDates(getWeekRange(weekStart)).map((date, index) => ({
      date,
      isWorkingDay: index < 5,
      entry: null,
      leave: null,
      isMissing: false,
      lockReason: null,
      ...daysByDate[date],
    })),
    minutes: 0,
    hours: 0,
    missingDayCount: 0,
    isComplete: false,
    status: 'open',
    history: [],
    version: 'version-1',
    allowedActions: [],
    lastEntry: null,
    ...values,
  };
}

export function buildLeaveRequest(values = {}) {
  return {
    id: 'leave-1',
    type: 'paid',
    startDate: '2027-06-08',
    endDate: '2027-06-11',
    halfDay: false,
    status: 'pending',
    employeeId: 'employee-1',
    employeeName: 'Sam Rivière',
    employeePhotoUrl: null,
    workingDayCount: 4,
    comment: '',
    reviewerId: null,
    reviewerName: null,
    reviewedAt: null,
    reason: null,
    createdAt: '2027-06-01T08:00:00.000Z',
    allowedActions: [],
    impact: null,
    ...values,
  };
}
