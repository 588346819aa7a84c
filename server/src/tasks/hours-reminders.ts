import type { Task } from './task.ts';

export const hoursReminderTasks: Task[] = [];
