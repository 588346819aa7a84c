import { sql } from 'kysely';
import { defineRoute } from '../../http/route.ts';
import { z } from 'zod';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server reaches its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handle({ context }) {
      await sql`select 1`.execute(context.database);
      return { status: 'ok' as const };
    },
  }),
];
