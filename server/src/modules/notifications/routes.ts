import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { listNotificationsQuerySchema, notificationSchema, unreadCountSchema } from './schemas.ts';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './service.ts';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: 'List my notifications, newest first',
    access: 'field',
    query: listNotificationsQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({ context, query }) => listNotifications(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'countUnreadNotifications',
    summary: 'Count my unread notifications',
    access: 'field',
    response: unreadCountSchema,
    handle: ({ context }) => countUnreadNotifications(context),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read-all',
    operationId: 'markAllNotificationsRead',
    summary: 'Mark all my notifications as read',
    access: 'field',
    handle: ({ context }) => markAllNotificationsRead(context),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/{id}/read',
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read',
    access: 'field',
    params: idParamsSchema,
    response: notificationSchema,
    handle: ({ context, params }) => markNotificationRead(context, params.id),
  }),
];
