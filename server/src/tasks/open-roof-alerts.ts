import type { Task } from './task.ts';

export const openRoofAlertTasks: Task[] = [];
