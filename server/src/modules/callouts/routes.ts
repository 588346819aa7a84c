import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { getCallout, listCallouts } from './queries.ts';
import { calloutSchema, createCalloutSchema, listCalloutsQuerySchema, updateCalloutSchema } from './schemas.ts';
import { createCallout, updateCallout } from './service.ts';

export const calloutRoutes = [
  defineRoute({
    method: 'get',
    path: '/callouts',
    operationId: 'listCallouts',
    summary: 'List or search callouts, newest first',
    access: 'field',
    query: listCalloutsQuerySchema,
    response: createPageSchema(calloutSchema),
    handle: ({ context, query }) => listCallouts(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/callouts/{id}',
    operationId: 'getCallout',
    summary: 'Get a callout with its photos',
    access: 'field',
    params: idParamsSchema,
    response: calloutSchema,
    handle: ({ context, params }) => getCallout(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/callouts',
    operationId: 'createCallout',
    summary: 'Create a callout and attach its uploaded photos',
    access: 'field',
    kind: 'create',
    body: createCalloutSchema,
    response: calloutSchema,
    handle: ({ context, body }) => createCallout(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/callouts/{id}',
    operationId: 'updateCallout',
    summary: 'Edit a callout, as its author',
    access: 'field',
    params: idParamsSchema,
    body: updateCalloutSchema,
    response: calloutSchema,
    handle: ({ context, params, body }) => updateCallout(context, params.id, body),
  }),
];
