import { announceArticleTask } from './announce-article.ts';
import { deleteExpiredSessionsTask } from './delete-expired-sessions.ts';
import { deleteStoredFilesTask, deleteUnattachedUploadsTask } from './delete-unattached-uploads.ts';
import { geocodeAddressTask } from './geocode-address.ts';
import { geocodePropertiesTask } from './geocode-properties.ts';
import { equipmentReminderTasks } from './equipment-reminders.ts';
import { hoursReminderTasks } from './hours-reminders.ts';
import { notificationEmailTasks } from './notification-emails.ts';
import { openRoofAlertTasks } from './open-roof-alerts.ts';
import type { Task } from './task.ts';

export const tasks: Task[] = [
  announceArticleTask,
  deleteExpiredSessionsTask,
  deleteUnattachedUploadsTask,
  deleteStoredFilesTask,
  geocodeAddressTask,
  geocodePropertiesTask,
  ...equipmentReminderTasks,
  ...hoursReminderTasks,
  ...notificationEmailTasks,
  ...openRoofAlertTasks,
];
