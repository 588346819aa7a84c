import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { createIncidentSchema, incidentSchema, listIncidentsQuerySchema, updateIncidentSchema } from './schemas.ts';
import { createIncident, getIncident, listIncidents, resolveIncident, updateIncident } from './service.ts';

export const incidentRoutes = [
  defineRoute({
    method: 'get',
    path: '/incidents',
    operationId: 'listIncidents',
    summary: 'List incidents, newest first',
    access: 'field',
    query: listIncidentsQuerySchema,
    response: createPageSchema(incidentSchema),
    handle: ({ context, query }) => listIncidents(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/incidents/{id}',
    operationId: 'getIncident',
    summary: 'Get an incident',
    access: 'field',
    params: idParamsSchema,
    response: incidentSchema,
    handle: ({ context, params }) => getIncident(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/incidents',
    operationId: 'createIncident',
    summary: 'Report an incident; high severity takes the item out of service',
    access: 'field',
    kind: 'create',
    body: createIncidentSchema,
    response: incidentSchema,
    handle: ({ context, body }) => createIncident(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/incidents/{id}',
    operationId: 'updateIncident',
    summary: "Correct one's own open incident",
    access: 'field',
    params: idParamsSchema,
    body: updateIncidentSchema,
    response: incidentSchema,
    handle: ({ context, params, body }) => updateIncident(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/incidents/{id}/resolve',
    operationId: 'resolveIncident',
    summary: "Resolve an incident without changing the item's condition",
    access: 'manager',
    params: idParamsSchema,
    response: incidentSchema,
    handle: ({ context, params }) => resolveIncident(context, params.id),
  }),
];
