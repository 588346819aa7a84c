import { defineRoute } from '../../http/route.ts';
import { scheduleQuerySchema, scheduleSchema } from './schemas.ts';
import { getSchedule } from './service.ts';

export const scheduleRoutes = [
  defineRoute({
    method: 'get',
    path: '/schedule',
    operationId: 'getSchedule',
    summary: 'Get the jobs, appointments and approved leave of the caller or their team',
    access: 'field',
    query: scheduleQuerySchema,
    response: scheduleSchema,
    handle: ({ context, query }) => getSchedule(context, query),
  }),
];
