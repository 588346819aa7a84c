import { sendNotifications } from '../../src/modules/notifications/send.ts';
import { testServer } from '../support/test-server.ts';

export function notifyEmployee(employee, values = {}, context = testServer.context) {
  return sendNotifications(context, {
    employeeIds: [employee.id],
    category: 'schedule',
    title: 'New job',
    body: 'Today',
    target: '/',
    ...values,
  });
}
