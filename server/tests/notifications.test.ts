import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../src/db/transaction.ts';
import { createEmployee } from './factories/employees.ts';
import { notifyEmployee } from './factories/notifications.ts';
import { listRows, requestAs, setUpTestServer, testServer } from './support/test-server.ts';
import { openSocket } from './support/test-socket.ts';

setUpTestServer();

describe('sendNotifications', () => {
  it('delivers notification.new to the socket of the recipient', async () => {
    const employee = await createEmployee();
    const { waitForEvent } = await openSocket(employee);
    await notifyEmployee(employee);
    expect(await waitForEvent('notification.new')).toMatchObject({ notification: { title: 'New job' } });
  });

  it('delivers nothing from a transaction that rolls back', async () => {
    const employee = await createEmployee();
    const { waitForEvent } = await openSocket(employee);
    const failingTransaction = runInTransaction(testServer.context, async (context) => {
      await notifyEmployee(employee, { title: 'Rolled back' }, context);
      throw new Error('Rollback');
    });
    await expect(failingTransaction).rejects.toThrow('Rollback');
    await notifyEmployee(employee, { title: 'Committed' });
    expect((await waitForEvent('notification.new')).notification.title).toBe('Committed');
  });

  it('stores one notification for each deduplicationKey', async () => {
    const employee = await createEmployee();
    await notifyEmployee(employee, { deduplicationKey: 'key' });
    await notifyEmployee(employee, { deduplicationKey: 'key' });
    expect(await listRows('notifications')).toHaveLength(1);
  });
});

describe('notification routes', () => {
  it('lists only the notifications of the caller', async () => {
    await notifyEmployee(await createEmployee());
    expect((await requestAs(await createEmployee({ role: 'admin' })).get('/notifications')).body.items).toEqual([]);
  });

  it('counts no unread notification after read-all', async () => {
    const employee = await createEmployee();
    await notifyEmployee(employee);
    await requestAs(employee).post('/notifications/read-all');
    expect((await requestAs(employee).get('/notifications/unread-count')).body).toEqual({ unreadCount: 0 });
  });

  it('returns 404 when marking the notification of another employee', async () => {
    await notifyEmployee(await createEmployee());
    const [{ id }] = await listRows('notifications');
    expect((await requestAs(await createEmployee()).post(`/notifications/${id}/read`)).status).toBe(404);
  });
});
