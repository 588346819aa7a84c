import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { getTimeEntry, listTimeEntries } from './queries.ts';
import {
  createTimeEntrySchema,
  listTimeEntriesQuerySchema,
  timeEntrySchema,
  updateTimeEntrySchema,
} from './schemas.ts';
import { createTimeEntry, deleteTimeEntry, updateTimeEntry } from './service.ts';

export const timeEntryRoutes = [
  defineRoute({
    method: 'get',
    path: '/time-entries',
    operationId: 'listTimeEntries',
    summary: "List my time entries, and my team's for a manager, latest first",
    access: 'field',
    query: listTimeEntriesQuerySchema,
    response: createPageSchema(timeEntrySchema),
    handle: ({ context, query }) => listTimeEntries(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/time-entries/{id}',
    operationId: 'getTimeEntry',
    summary: 'Get a time entry',
    access: 'field',
    params: idParamsSchema,
    response: timeEntrySchema,
    handle: ({ context, params }) => getTimeEntry(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/time-entries',
    operationId: 'createTimeEntry',
    summary: 'Log my hours for a day',
    access: 'field',
    kind: 'create',
    body: createTimeEntrySchema,
    response: timeEntrySchema,
    handle: ({ context, body }) => createTimeEntry(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/time-entries/{id}',
    operationId: 'updateTimeEntry',
    summary: 'Edit or move one of my unlocked time entries',
    access: 'field',
    params: idParamsSchema,
    body: updateTimeEntrySchema,
    response: timeEntrySchema,
    handle: ({ context, params, body }) => updateTimeEntry(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/time-entries/{id}',
    operationId: 'deleteTimeEntry',
    summary: 'Delete one of my unlocked time entries',
    access: 'field',
    params: idParamsSchema,
    handle: ({ context, params }) => deleteTimeEntry(context, params.id),
  }),
];
