import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { deactivateEmployee, getHandover, reactivateEmployee } from './deactivation.ts';
import {
  createEmployeeSchema,
  employeeSchema,
  handoverSchema,
  listEmployeesQuerySchema,
  updateEmployeeSchema,
} from './schemas.ts';
import { createEmployee, getEmployee, listEmployees, updateEmployee } from './service.ts';

export const employeeRoutes = [
  defineRoute({
    method: 'get',
    path: '/employees',
    operationId: 'listEmployees',
    summary: 'List employees by name',
    access: 'field',
    query: listEmployeesQuerySchema,
    response: createPageSchema(employeeSchema),
    handle: ({ context, query }) => listEmployees(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/employees/{id}',
    operationId: 'getEmployee',
    summary: 'Get an employee',
    access: 'field',
    params: idParamsSchema,
    response: employeeSchema,
    handle: ({ context, params }) => getEmployee(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/employees',
    operationId: 'createEmployee',
    summary: 'Create an employee',
    access: 'admin',
    kind: 'create',
    body: createEmployeeSchema,
    response: employeeSchema,
    handle: ({ context, body }) => createEmployee(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/employees/{id}',
    operationId: 'updateEmployee',
    summary: 'Edit an employee',
    access: 'admin',
    params: idParamsSchema,
    body: updateEmployeeSchema,
    response: employeeSchema,
    handle: ({ context, params, body }) => updateEmployee(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/employees/{id}/handover',
    operationId: 'getEmployeeHandover',
    summary: 'List the unfinished jobs and open reservations of an employee',
    access: 'admin',
    params: idParamsSchema,
    response: handoverSchema,
    handle: ({ context, params }) => getHandover(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/employees/{id}/deactivate',
    operationId: 'deactivateEmployee',
    summary: 'Deactivate an employee and end their sessions',
    access: 'admin',
    params: idParamsSchema,
    response: employeeSchema,
    handle: ({ context, params }) => deactivateEmployee(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/employees/{id}/reactivate',
    operationId: 'reactivateEmployee',
    summary: 'Let a deactivated employee sign in again',
    access: 'admin',
    params: idParamsSchema,
    response: employeeSchema,
    handle: ({ context, params }) => reactivateEmployee(context, params.id),
  }),
];
