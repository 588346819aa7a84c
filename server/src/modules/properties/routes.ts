import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { defineArchiveRoutes } from '../directory/archive.ts';
import { propertySchema, createPropertySchema, listPropertiesQuerySchema, updatePropertySchema } from './schemas.ts';
import { createProperty, getProperty, listProperties, updateProperty } from './service.ts';

export const propertyRoutes = [
  defineRoute({
    method: 'get',
    path: '/properties',
    operationId: 'listProperties',
    summary: 'List or search properties',
    access: 'field',
    query: listPropertiesQuerySchema,
    response: createPageSchema(propertySchema),
    handle: ({ context, query }) => listProperties(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/properties/{id}',
    operationId: 'getProperty',
    summary: 'Get a property',
    access: 'field',
    params: idParamsSchema,
    response: propertySchema,
    handle: ({ context, params }) => getProperty(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/properties',
    operationId: 'createProperty',
    summary: 'Create a property',
    access: 'admin',
    kind: 'create',
    body: createPropertySchema,
    response: propertySchema,
    handle: ({ context, body }) => createProperty(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/properties/{id}',
    operationId: 'updateProperty',
    summary: 'Edit a property',
    access: 'admin',
    params: idParamsSchema,
    body: updatePropertySchema,
    response: propertySchema,
    handle: ({ context, params, body }) => updateProperty(context, params.id, body),
  }),
  ...defineArchiveRoutes({
    table: 'properties',
    collectionPath: '/properties',
    typeName: 'Property',
    response: propertySchema,
    getRecord: getProperty,
  }),
];
