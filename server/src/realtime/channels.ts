import { notificationChannel } from '../modules/notifications/events.ts';
import type { EventChannel } from './events.ts';

export const eventChannels: EventChannel[] = [notificationChannel];
