import type { Task } from './task.ts';

export const notificationEmailTasks: Task[] = [];
