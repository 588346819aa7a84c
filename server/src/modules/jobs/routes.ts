import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { getJob, listJobs } from './queries.ts';
import { jobSchema, listJobsQuerySchema } from './schemas.ts';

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
];
