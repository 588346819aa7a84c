import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { getEquipment, listEquipment } from './queries.ts';
import {
  createEquipmentSchema,
  equipmentDetailSchema,
  equipmentSchema,
  listEquipmentQuerySchema,
  updateEquipmentSchema,
} from './schemas.ts';
import { archiveEquipment, createEquipment, restoreEquipment, startMaintenance, updateEquipment } from './service.ts';

export const equipmentRoutes = [
  defineRoute({
    method: 'get',
    path: '/equipment',
    operationId: 'listEquipment',
    summary: 'List or search the equipment catalog',
    access: 'field',
    query: listEquipmentQuerySchema,
    response: createPageSchema(equipmentSchema),
    handle: ({ context, query }) => listEquipment(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/equipment/{id}',
    operationId: 'getEquipment',
    summary: 'Get an item with its booked dates',
    access: 'field',
    params: idParamsSchema,
    response: equipmentDetailSchema,
    handle: ({ context, params }) => getEquipment(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/equipment',
    operationId: 'createEquipment',
    summary: 'Add an item to the catalog',
    access: 'admin',
    kind: 'create',
    body: createEquipmentSchema,
    response: equipmentDetailSchema,
    handle: ({ context, body }) => createEquipment(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/equipment/{id}',
    operationId: 'updateEquipment',
    summary: 'Edit an item',
    access: 'admin',
    params: idParamsSchema,
    body: updateEquipmentSchema,
    response: equipmentDetailSchema,
    handle: ({ context, params, body }) => updateEquipment(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/equipment/{id}/archive',
    operationId: 'archiveEquipment',
    summary: 'Remove an item from the catalog and keep its history',
    access: 'admin',
    params: idParamsSchema,
    response: equipmentDetailSchema,
    handle: ({ context, params }) => archiveEquipment(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/equipment/{id}/restore',
    operationId: 'restoreEquipment',
    summary: 'Return an archived item to the catalog',
    access: 'admin',
    params: idParamsSchema,
    response: equipmentDetailSchema,
    handle: ({ context, params }) => restoreEquipment(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/equipment/{id}/start-maintenance',
    operationId: 'startMaintenance',
    summary: 'Put an item in maintenance',
    access: 'manager',
    params: idParamsSchema,
    response: equipmentDetailSchema,
    handle: ({ context, params }) => startMaintenance(context, params.id),
  }),
];
