import { defineRoute } from '../../http/route.ts';
import { homeSchema } from './schemas.ts';
import { getHome } from './service.ts';

export const homeRoutes = [
  defineRoute({
    method: 'get',
    path: '/home',
    operationId: 'getHome',
    summary: 'Get everything on the Home screen except the weather',
    access: 'field',
    response: homeSchema,
    handle: ({ context }) => getHome(context),
  }),
];
