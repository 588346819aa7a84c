import type { Task } from './task.ts';

export const equipmentReminderTasks: Task[] = [];
