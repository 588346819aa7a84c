import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { listLeaveRequestsToReview } from '../leave-requests/queries.ts';
import { leavePageQuerySchema, leaveRequestDetailSchema } from '../leave-requests/schemas.ts';
import { approvalCountsSchema } from './schemas.ts';
import { getApprovalCounts } from './service.ts';

export const approvalRoutes = [
  defineRoute({
    method: 'get',
    path: '/approvals',
    operationId: 'getApprovalCounts',
    summary: 'Count the requests that wait for my review',
    access: 'manager',
    response: approvalCountsSchema,
    handle: ({ context }) => getApprovalCounts(context),
  }),
  defineRoute({
    method: 'get',
    path: '/approvals/leave-requests',
    operationId: 'listLeaveRequestsToReview',
    summary: 'List the leave requests that wait for my review, soonest first',
    access: 'manager',
    query: leavePageQuerySchema,
    response: createPageSchema(leaveRequestDetailSchema),
    handle: ({ context, query }) => listLeaveRequestsToReview(context, query),
  }),
];
