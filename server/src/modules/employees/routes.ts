import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { createEmployeeSchema, employeeSchema, listEmployeesQuerySchema } from './schemas.ts';
import { createEmployee, getEmployee, listEmployees } from './service.ts';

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
];
