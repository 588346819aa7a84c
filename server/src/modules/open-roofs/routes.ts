import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { jobSchema } from '../jobs/schemas.ts';
import { markRoofCovered, markRoofOpen } from './service.ts';

export const openRoofRoutes = [
  defineRoute({
    method: 'post',
    path: '/jobs/{id}/open-roof',
    operationId: 'markRoofOpen',
    summary: "Mark a job's roof as open, or confirm that it still is",
    access: 'field',
    params: idParamsSchema,
    response: jobSchema,
    handle: ({ context, params }) => markRoofOpen(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/jobs/{id}/cover-roof',
    operationId: 'markRoofCovered',
    summary: "Mark a job's roof as covered, or confirm that it still is",
    access: 'field',
    params: idParamsSchema,
    response: jobSchema,
    handle: ({ context, params }) => markRoofCovered(context, params.id),
  }),
];
