import { subDays } from 'date-fns';
import { SESSION_IDLE_DAYS } from '../modules/auth/sessions.ts';
import type { Task } from './task.ts';

export const deleteExpiredSessionsTask: Task = {
  name: 'delete-expired-sessions',
  schedule: '30 3 * * *',
  async run({ database, clock }) {
    const cutoff = subDays(clock.now(), SESSION_IDLE_DAYS).toISOString();
    await database.deleteFrom('sessions').where('expiresAt', '<', cutoff).execute();
    await database.deleteFrom('refreshTokens').where('createdAt', '<', cutoff).execute();
  },
};
