import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { defineArchiveRoutes } from '../directory/archive.ts';
import { directoryQuerySchema } from '../directory/schemas.ts';
import { legalEntitySchema, createLegalEntitySchema, updateLegalEntitySchema } from './schemas.ts';
import { createLegalEntity, getLegalEntity, listLegalEntities, updateLegalEntity } from './service.ts';

export const legalEntityRoutes = [
  defineRoute({
    method: 'get',
    path: '/legal-entities',
    operationId: 'listLegalEntities',
    summary: 'List or search legal entities',
    access: 'field',
    query: directoryQuerySchema,
    response: createPageSchema(legalEntitySchema),
    handle: ({ context, query }) => listLegalEntities(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/legal-entities/{id}',
    operationId: 'getLegalEntity',
    summary: 'Get a legal entity',
    access: 'field',
    params: idParamsSchema,
    response: legalEntitySchema,
    handle: ({ context, params }) => getLegalEntity(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/legal-entities',
    operationId: 'createLegalEntity',
    summary: 'Create a legal entity',
    access: 'admin',
    kind: 'create',
    body: createLegalEntitySchema,
    response: legalEntitySchema,
    handle: ({ context, body }) => createLegalEntity(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/legal-entities/{id}',
    operationId: 'updateLegalEntity',
    summary: 'Edit a legal entity',
    access: 'admin',
    params: idParamsSchema,
    body: updateLegalEntitySchema,
    response: legalEntitySchema,
    handle: ({ context, params, body }) => updateLegalEntity(context, params.id, body),
  }),
  ...defineArchiveRoutes({
    table: 'legalEntities',
    collectionPath: '/legal-entities',
    typeName: 'LegalEntity',
    response: legalEntitySchema,
    getRecord: getLegalEntity,
  }),
];
