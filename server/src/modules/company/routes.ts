import { defineRoute } from '../../http/route.ts';
import { companySchema, updateCompanySchema } from './schemas.ts';
import { getCompany, updateCompany } from './service.ts';

export const companyRoutes = [
  defineRoute({
    method: 'get',
    path: '/company',
    operationId: 'getCompany',
    summary: 'Get the company settings',
    access: 'field',
    response: companySchema,
    handle: ({ context }) => getCompany(context),
  }),
  defineRoute({
    method: 'patch',
    path: '/company',
    operationId: 'updateCompany',
    summary: 'Edit the company settings',
    access: 'admin',
    body: updateCompanySchema,
    response: companySchema,
    handle: ({ context, body }) => updateCompany(context, body),
  }),
];
