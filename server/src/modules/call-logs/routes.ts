import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { getCallLog, listCallLogs } from './queries.ts';
import { callLogSchema, createCallLogSchema, listCallLogsQuerySchema, updateCallLogSchema } from './schemas.ts';
import { createCallLog, deleteCallLog, updateCallLog } from './service.ts';

export const callLogRoutes = [
  defineRoute({
    method: 'get',
    path: '/call-logs',
    operationId: 'listCallLogs',
    summary: 'List own and managed call logs, newest first',
    access: 'field',
    query: listCallLogsQuerySchema,
    response: createPageSchema(callLogSchema),
    handle: ({ context, query }) => listCallLogs(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/call-logs/{id}',
    operationId: 'getCallLog',
    summary: 'Get a call log',
    access: 'field',
    params: idParamsSchema,
    response: callLogSchema,
    handle: ({ context, params }) => getCallLog(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/call-logs',
    operationId: 'createCallLog',
    summary: 'Log a call',
    access: 'sales',
    kind: 'create',
    body: createCallLogSchema,
    response: callLogSchema,
    handle: ({ context, body }) => createCallLog(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/call-logs/{id}',
    operationId: 'updateCallLog',
    summary: 'Edit an own call log',
    access: 'sales',
    params: idParamsSchema,
    body: updateCallLogSchema,
    response: callLogSchema,
    handle: ({ context, params, body }) => updateCallLog(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/call-logs/{id}',
    operationId: 'deleteCallLog',
    summary: 'Delete an own call log',
    access: 'sales',
    params: idParamsSchema,
    handle: ({ context, params }) => deleteCallLog(context, params.id),
  }),
];
