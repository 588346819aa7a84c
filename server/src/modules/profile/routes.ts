import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { employeeSchema } from '../employees/schemas.ts';
import { getEmployee } from '../employees/service.ts';

const profileSchema = z.object({ ...employeeSchema.shape, emailDigestEnabled: z.boolean() }).meta({ id: 'Profile' });

export const profileRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getProfile',
    summary: 'Get the signed-in employee',
    access: 'field',
    response: profileSchema,
    handle: ({ context }) => getEmployee(context, context.actor.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateProfile',
    summary: 'Switch the e-mail digest on or off',
    access: 'field',
    body: z.object({ emailDigestEnabled: z.boolean() }),
    response: profileSchema,
    async handle({ context, body }) {
      await context.database.updateTable('employees').set(body).where('id', '=', context.actor.id).execute();
      return getEmployee(context, context.actor.id);
    },
  }),
];
