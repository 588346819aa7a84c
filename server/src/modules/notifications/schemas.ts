import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';

export const notificationSchema = z
  .object({
    id: z.string(),
    employeeId: z.string(),
    category: z.enum(['schedule', 'callout', 'request', 'decision', 'reminder', 'message', 'news', 'safety']),
    title: z.string(),
    body: z.string(),
    target: z.string().describe('The path of the app screen to open.'),
    read: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notification' });

export const listNotificationsQuerySchema = createPageQuerySchema(z.tuple([instantSchema, idSchema]));

export const unreadCountSchema = z.object({ unreadCount: z.number() });

export type ListNotificationsQuery = z.output<typeof listNotificationsQuerySchema>;
