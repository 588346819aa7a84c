/** An empty Home on the test clock's default day. */
export function buildHome(values = {}) {
  return {
    date: '2027-06-02',
    jobs: [],
    upcomingJobs: [],
    callouts: [],
    appointments: [],
    followUps: [],
    roofChecks: [],
    hours: { date: '2027-06-02', todayHours: null, weekHours: 16.5 },
    approvals: { leaveRequestCount: 0, reservationCount: 0, totalCount: 0 },
    news: [],
    processesToConfirm: [],
    ...values,
  };
}
