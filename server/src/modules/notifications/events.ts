import { z } from 'zod';
import type { EventChannel } from '../../realtime/events.ts';
import { notificationSchema } from './schemas.ts';

const eventSchema = z.object({ type: z.literal('notification.new'), notification: notificationSchema });

export const notificationChannel: EventChannel<typeof eventSchema> = {
  name: 'notification_new',
  eventSchema,
  async loadDeliveries({ database }, notificationIds) {
    const notifications = await database
      .selectFrom('notifications')
      .selectAll()
      .where('id', 'in', notificationIds)
      .execute();
    return notifications.map((notification) => ({
      employeeIds: [notification.employeeId],
      event: { type: 'notification.new', notification },
    }));
  },
};
