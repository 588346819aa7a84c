import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { getJob, listJobs } from './queries.ts';
import { createJobSchema, jobSchema, listJobsQuerySchema, rescheduleJobSchema, updateJobSchema } from './schemas.ts';
import { createJob, rescheduleJob, updateJob } from './service.ts';
import { changeJobStatus } from './status.ts';

const STATUS_ROUTES = [
  { action: 'start', access: 'field', summary: 'Start a planned job, as an assignee or a manager' },
  { action: 'complete', access: 'field', summary: 'Complete a job in progress, as an assignee or a manager' },
  { action: 'cancel', access: 'manager', summary: 'Cancel a job and its reservations that have not started' },
  { action: 'reopen', access: 'manager', summary: 'Return a done job to in progress, or a cancelled job to planned' },
] as const;

export const jobRoutes = [
  defineRoute({
    method: 'get',
    path: '/jobs',
    operationId: 'listJobs',
    summary: 'List or search jobs',
    access: 'field',
    query: listJobsQuerySchema,
    response: createPageSchema(jobSchema),
    handle: ({ context, query }) => listJobs(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/jobs/{id}',
    operationId: 'getJob',
    summary: 'Get a job',
    access: 'field',
    params: idParamsSchema,
    response: jobSchema,
    handle: ({ context, params }) => getJob(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/jobs',
    operationId: 'createJob',
    summary: 'Create a job',
    access: 'manager',
    kind: 'create',
    body: createJobSchema,
    response: jobSchema,
    handle: ({ context, body }) => createJob(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/jobs/{id}',
    operationId: 'updateJob',
    summary: 'Edit or assign a job; new dates follow the rules of rescheduleJob',
    access: 'manager',
    params: idParamsSchema,
    body: updateJobSchema,
    response: jobSchema,
    handle: ({ context, params, body }) => updateJob(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/jobs/{id}/reschedule',
    operationId: 'rescheduleJob',
    summary: 'Move a job and its reservations, or respond 409 and change nothing',
    access: 'manager',
    params: idParamsSchema,
    body: rescheduleJobSchema,
    response: jobSchema,
    handle: ({ context, params, body }) => rescheduleJob(context, params.id, body),
  }),
  ...STATUS_ROUTES.map(({ action, access, summary }) =>
    defineRoute({
      method: 'post',
      path: `/jobs/{id}/${action}`,
      operationId: `${action}Job`,
      summary,
      access,
      params: idParamsSchema,
      response: jobSchema,
      handle: ({ context, params }) => changeJobStatus(context, params.id, action),
    }),
  ),
];
