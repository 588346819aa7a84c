import { sendOpenRoofAlerts } from '../modules/open-roofs/alerts.ts';
import type { Task } from './task.ts';

/** The schedule checks every open roof. Marking a roof as open enqueues a check of its `jobId` at once. */
export const openRoofAlertTask: Task<{ jobId?: string }> = {
  name: 'open-roof-alerts',
  schedule: '*/15 * * * *',
  run: (context, { jobId }) => sendOpenRoofAlerts(context, jobId),
};

export const openRoofAlertTasks: Task[] = [openRoofAlertTask];
