import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { exportTimesheets } from './export.ts';
import {
  approvalResultSchema,
  approveTimesheetsSchema,
  exportTimesheetsQuerySchema,
  listTimesheetsQuerySchema,
  ownTimesheetQuerySchema,
  ownTimesheetSchema,
  reopenTimesheetSchema,
  timesheetSchema,
} from './schemas.ts';
import { approveTimesheets, getOwnTimesheet, listTimesheets, reopenTimesheet } from './service.ts';

export const timesheetRoutes = [
  defineRoute({
    method: 'get',
    path: '/timesheets',
    operationId: 'listTimesheets',
    summary: "List my team's timesheets, one for each employee and week that the dates touch",
    access: 'manager',
    query: listTimesheetsQuerySchema,
    response: createPageSchema(timesheetSchema),
    handle: ({ context, query }) => listTimesheets(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/timesheets/own',
    operationId: 'getOwnTimesheet',
    summary: 'Get my timesheet for a week',
    access: 'field',
    query: ownTimesheetQuerySchema,
    response: ownTimesheetSchema,
    handle: ({ context, query }) => getOwnTimesheet(context, query.date),
  }),
  defineRoute({
    method: 'get',
    path: '/timesheets/export',
    operationId: 'exportTimesheets',
    summary: "Download my team's payroll CSV",
    access: 'manager',
    kind: 'file',
    query: exportTimesheetsQuerySchema,
    handle: ({ context, query }) => exportTimesheets(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/timesheets/approve',
    operationId: 'approveTimesheets',
    summary: 'Approve and lock a week for one or more employees',
    access: 'manager',
    body: approveTimesheetsSchema,
    response: approvalResultSchema,
    handle: ({ context, body }) => approveTimesheets(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/timesheets/reopen',
    operationId: 'reopenTimesheet',
    summary: 'Reopen an approved week',
    access: 'manager',
    body: reopenTimesheetSchema,
    response: timesheetSchema,
    handle: ({ context, body }) => reopenTimesheet(context, body),
  }),
];
