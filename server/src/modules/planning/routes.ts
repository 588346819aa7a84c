import { defineRoute } from '../../http/route.ts';
import {
  conflictListSchema,
  conflictPreviewSchema,
  crewAvailabilityQuerySchema,
  crewAvailabilitySchema,
  listConflictsQuerySchema,
  previewConflictsSchema,
} from './schemas.ts';
import { listConflicts, listCrewAvailability, previewConflicts } from './service.ts';

export const planningRoutes = [
  defineRoute({
    method: 'get',
    path: '/planning/conflicts',
    operationId: 'listConflicts',
    summary: 'List weather, crew and equipment conflicts',
    access: 'manager',
    query: listConflictsQuerySchema,
    response: conflictListSchema,
    handle: ({ context, query }) => listConflicts(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/planning/preview',
    operationId: 'previewConflicts',
    summary: 'List the conflicts that a new or edited job would have, without saving it',
    access: 'manager',
    body: previewConflictsSchema,
    response: conflictPreviewSchema,
    handle: ({ context, body }) => previewConflicts(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/planning/availability',
    operationId: 'listCrewAvailability',
    summary: 'List the active employees, and whether each is free for a period',
    access: 'manager',
    query: crewAvailabilityQuerySchema,
    response: crewAvailabilitySchema,
    handle: ({ context, query }) => listCrewAvailability(context, query),
  }),
];
