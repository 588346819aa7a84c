export function buildNotification(values = {}) {
  return {
    id: 'notification-1',
    employeeId: 'employee-1',
    category: 'schedule',
    title: 'New job',
    body: 'Gutter replacement',
    target: '/profile',
    read: false,
    createdAt: '2027-06-02T07:00:00.000Z',
    ...values,
  };
}
