import { defineRoute } from '../../http/route.ts';
import { companySchema } from './schemas.ts';
import { getCompany } from './service.ts';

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
];
