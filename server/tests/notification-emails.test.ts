import { addMinutes } from 'date-fns';
import { describe, expect, it, vi } from 'vitest';
import { sendDigestsTask } from '../src/tasks/notification-emails.ts';
import { createConversation, createMessage, markRead } from './factories/conversations.ts';
import { createEmployee } from './factories/employees.ts';
import { notifyEmployee } from './factories/notifications.ts';
import { requestAs, runEnqueuedTasks, setNow, setUpTestServer, testServer, updateRow } from './support/test-server.ts';

setUpTestServer();

function runDigestAfter(minuteCount) {
  setNow(addMinutes(testServer.now, minuteCount));
  return sendDigestsTask.run(testServer.context, {});
}

function failNextMail() {
  vi.spyOn(testServer.context.mailer, 'send').mockRejectedValueOnce(new Error('SMTP is down'));
}

describe('digest', () => {
  it.each([
    [9, 0],
    [10, 1],
  ])('after %i minutes sends %i e-mails', async (minuteCount, expectedCount) => {
    await notifyEmployee(await createEmployee());
    await runDigestAfter(minuteCount);
    expect(testServer.sentMails).toHaveLength(expectedCount);
  });

  it('puts all unread notifications of an employee in one e-mail', async () => {
    const employee = await createEmployee();
    await notifyEmployee(employee);
    await runDigestAfter(1);
    await notifyEmployee(employee, { category: 'decision', title: 'Leave approved', body: 'Roof <B> & gutter #2' });
    await runDigestAfter(10);
    expect(testServer.sentMails).toEqual([
      {
        to: employee.email,
        subject: '2 updates are waiting in Ridgecap',
        text: expect.stringContaining('New job\nToday\n\nLeave approved\nRoof <B> & gutter #2'),
      },
    ]);
  });

  it('sends once across concurrent and later runs', async () => {
    await notifyEmployee(await createEmployee());
    await Promise.all([runDigestAfter(10), runDigestAfter(0)]);
    await runDigestAfter(60);
    expect(testServer.sentMails).toHaveLength(1);
  });

  it('omits a notification that was read', async () => {
    const employee = await createEmployee();
    await notifyEmployee(employee);
    await requestAs(employee).post('/notifications/read-all');
    await runDigestAfter(10);
    expect(testServer.sentMails).toEqual([]);
  });

  it.each(['news', 'safety'])('omits the category %s', async (category) => {
    await notifyEmployee(await createEmployee(), { category });
    await runDigestAfter(10);
    expect(testServer.sentMails).toEqual([]);
  });

  it.each([{ emailDigestEnabled: false }, { active: false }])('skips an employee with %o', async (values) => {
    await notifyEmployee(await createEmployee(values));
    await runDigestAfter(10);
    expect(testServer.sentMails).toEqual([]);
  });

  it('sends no backlog when the switch is turned on', async () => {
    const employee = await createEmployee({ emailDigestEnabled: false });
    await notifyEmployee(employee);
    await runDigestAfter(10);
    await updateRow('employees', employee.id, { emailDigestEnabled: true });
    await runDigestAfter(1);
    expect(testServer.sentMails).toEqual([]);
  });

  it('retries on the next run after an SMTP failure', async () => {
    await notifyEmployee(await createEmployee());
    failNextMail();
    await runDigestAfter(10);
    await runDigestAfter(1);
    expect(testServer.sentMails).toHaveLength(1);
  });

  it('sends a digest whose first send never returned', async () => {
    await notifyEmployee(await createEmployee());
    const sendStart = Promise.withResolvers();
    vi.spyOn(testServer.context.mailer, 'send').mockImplementationOnce(() => new Promise(() => sendStart.resolve()));
    void runDigestAfter(10);
    await sendStart.promise;
    await runDigestAfter(5);
    expect(testServer.sentMails).toHaveLength(1);
  });
});

describe('digest of a conversation', () => {
  it('contains no message text', async () => {
    const { conversation, sender } = await createConversation();
    await createMessage(sender, conversation, { text: 'The gate code is 4812' });
    await runDigestAfter(10);
    expect(testServer.sentMails[0].text).toMatch(/^Sam Rivière\nNew messages are waiting\.\n\nOpen Ridgecap/);
  });

  it('is not postponed by later messages', async () => {
    const { conversation, sender } = await createConversation();
    await createMessage(sender, conversation);
    await runDigestAfter(9);
    await createMessage(sender, conversation);
    await runDigestAfter(1);
    expect(testServer.sentMails).toHaveLength(1);
  });

  it('is not repeated while the conversation stays unread', async () => {
    const { conversation, sender } = await createConversation();
    await createMessage(sender, conversation);
    await runDigestAfter(10);
    await createMessage(sender, conversation);
    await runDigestAfter(10);
    expect(testServer.sentMails).toHaveLength(1);
  });

  it('is sent again for a message that follows a read', async () => {
    const { conversation, sender, recipient } = await createConversation();
    await createMessage(sender, conversation);
    await runDigestAfter(10);
    await markRead(recipient, conversation);
    await createMessage(sender, conversation);
    await runDigestAfter(10);
    expect(testServer.sentMails).toHaveLength(2);
  });

  it('is sent for a message that follows a read during the previous send', async () => {
    const { conversation, sender, recipient } = await createConversation();
    await createMessage(sender, conversation);
    vi.spyOn(testServer.context.mailer, 'send').mockImplementationOnce(async () => {
      await markRead(recipient, conversation);
      await createMessage(sender, conversation);
    });
    await runDigestAfter(10);
    await runDigestAfter(10);
    expect(testServer.sentMails).toHaveLength(1);
  });
});

describe('safety e-mail', () => {
  it('is sent at once with the digest switched off', async () => {
    const employee = await createEmployee({ emailDigestEnabled: false });
    await notifyEmployee(employee, { category: 'safety', title: 'Harness kit is out of service' });
    await runEnqueuedTasks();
    expect(testServer.sentMails).toMatchObject([
      { to: employee.email, subject: 'Safety alert: Harness kit is out of service' },
    ]);
  });

  it('reaches each recipient once when a retry follows an SMTP failure', async () => {
    const employees = [await createEmployee(), await createEmployee()];
    await notifyEmployee(employees[0], { category: 'safety', employeeIds: employees.map(({ id }) => id) });
    const [{ task, payload }] = testServer.enqueuedTasks;
    failNextMail();
    await expect(task.run(testServer.context, payload)).rejects.toThrow('1 of 2 safety e-mails failed');
    await task.run(testServer.context, payload);
    expect(testServer.sentMails.map(({ to }) => to).sort()).toEqual(employees.map(({ email }) => email).sort());
  });
});
