import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { getMaintenanceRecord, getMaintenanceSummary, listMaintenanceRecords } from './queries.ts';
import {
  createMaintenanceRecordSchema,
  listMaintenanceRecordsQuerySchema,
  maintenanceRecordSchema,
  maintenanceSummarySchema,
  updateMaintenanceRecordSchema,
} from './schemas.ts';
import { createMaintenanceRecord, updateMaintenanceRecord } from './service.ts';

export const maintenanceRecordRoutes = [
  defineRoute({
    method: 'get',
    path: '/maintenance-records',
    operationId: 'listMaintenanceRecords',
    summary: 'List maintenance records, latest first',
    access: 'field',
    query: listMaintenanceRecordsQuerySchema,
    response: createPageSchema(maintenanceRecordSchema),
    handle: ({ context, query }) => listMaintenanceRecords(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/maintenance-records/{id}',
    operationId: 'getMaintenanceRecord',
    summary: 'Get a maintenance record',
    access: 'field',
    params: idParamsSchema,
    response: maintenanceRecordSchema,
    handle: ({ context, params }) => getMaintenanceRecord(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/maintenance-records',
    operationId: 'createMaintenanceRecord',
    summary: 'Record maintenance and return the item to service',
    access: 'manager',
    kind: 'create',
    body: createMaintenanceRecordSchema,
    response: maintenanceRecordSchema,
    handle: ({ context, body }) => createMaintenanceRecord(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/maintenance-records/{id}',
    operationId: 'updateMaintenanceRecord',
    summary: 'Correct a maintenance record',
    access: 'manager',
    params: idParamsSchema,
    body: updateMaintenanceRecordSchema,
    response: maintenanceRecordSchema,
    handle: ({ context, params, body }) => updateMaintenanceRecord(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/maintenance-summary',
    operationId: 'getMaintenanceSummary',
    summary: 'Count open incidents and items due for maintenance',
    access: 'manager',
    response: maintenanceSummarySchema,
    handle: ({ context }) => getMaintenanceSummary(context),
  }),
];
