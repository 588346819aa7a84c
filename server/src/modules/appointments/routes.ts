import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { getAppointment, listAppointments } from './queries.ts';
import {
  appointmentSchema,
  createAppointmentSchema,
  listAppointmentsQuerySchema,
  updateAppointmentSchema,
} from './schemas.ts';
import { createAppointment, deleteAppointment, updateAppointment } from './service.ts';

export const appointmentRoutes = [
  defineRoute({
    method: 'get',
    path: '/appointments',
    operationId: 'listAppointments',
    summary: 'List the appointments and meetings that the caller may see, by start',
    access: 'field',
    query: listAppointmentsQuerySchema,
    response: createPageSchema(appointmentSchema),
    handle: ({ context, query }) => listAppointments(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/appointments/{id}',
    operationId: 'getAppointment',
    summary: 'Get an appointment or meeting',
    access: 'field',
    params: idParamsSchema,
    response: appointmentSchema,
    handle: ({ context, params }) => getAppointment(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/appointments',
    operationId: 'createAppointment',
    summary: 'Create an appointment or meeting',
    access: 'sales',
    kind: 'create',
    body: createAppointmentSchema,
    response: appointmentSchema,
    handle: ({ context, body }) => createAppointment(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/appointments/{id}',
    operationId: 'updateAppointment',
    summary: 'Edit an appointment or meeting',
    access: 'sales',
    params: idParamsSchema,
    body: updateAppointmentSchema,
    response: appointmentSchema,
    handle: ({ context, params, body }) => updateAppointment(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/appointments/{id}',
    operationId: 'deleteAppointment',
    summary: 'Delete an appointment or meeting',
    access: 'sales',
    params: idParamsSchema,
    handle: ({ context, params }) => deleteAppointment(context, params.id),
  }),
];
