import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { defineArchiveRoutes } from '../directory/archive.ts';
import { clientSchema, createClientSchema, listClientsQuerySchema, updateClientSchema } from './schemas.ts';
import { createClient, getClient, listClients, updateClient } from './service.ts';

export const clientRoutes = [
  defineRoute({
    method: 'get',
    path: '/clients',
    operationId: 'listClients',
    summary: 'List or search clients',
    access: 'field',
    query: listClientsQuerySchema,
    response: createPageSchema(clientSchema),
    handle: ({ context, query }) => listClients(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/clients/{id}',
    operationId: 'getClient',
    summary: 'Get a client',
    access: 'field',
    params: idParamsSchema,
    response: clientSchema,
    handle: ({ context, params }) => getClient(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/clients',
    operationId: 'createClient',
    summary: 'Create a client',
    access: 'admin',
    kind: 'create',
    body: createClientSchema,
    response: clientSchema,
    handle: ({ context, body }) => createClient(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/clients/{id}',
    operationId: 'updateClient',
    summary: 'Edit a client',
    access: 'admin',
    params: idParamsSchema,
    body: updateClientSchema,
    response: clientSchema,
    handle: ({ context, params, body }) => updateClient(context, params.id, body),
  }),
  ...defineArchiveRoutes({
    table: 'clients',
    collectionPath: '/clients',
    typeName: 'Client',
    response: clientSchema,
    getRecord: getClient,
  }),
];
