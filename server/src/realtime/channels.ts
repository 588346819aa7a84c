import { conversationUpdateChannel, messageReadChannel } from '../modules/conversations/events.ts';
import { messageChannel } from '../modules/messages/events.ts';
import { notificationChannel } from '../modules/notifications/events.ts';
import type { EventChannel } from './events.ts';

export const eventChannels: EventChannel[] = [
  messageChannel,
  messageReadChannel,
  conversationUpdateChannel,
  notificationChannel,
];
