import { sendDigests, sendSafetyEmails } from '../modules/notifications/emails.ts';
import type { Task } from './task.ts';

export const sendDigestsTask: Task = {
  name: 'send-digests',
  schedule: '* * * * *',
  run: sendDigests,
};

export const sendSafetyEmailsTask: Task<{ notificationIds: string[] }> = {
  name: 'send-safety-emails',
  run: (context, { notificationIds }) => sendSafetyEmails(context, notificationIds),
};

export const notificationEmailTasks: Task[] = [sendDigestsTask, sendSafetyEmailsTask];
