import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { listMessages } from './queries.ts';
import { createMessageSchema, listMessagesQuerySchema, messageSchema } from './schemas.ts';
import { sendMessage } from './send.ts';

export const messageRoutes = [
  defineRoute({
    method: 'get',
    path: '/messages',
    operationId: 'listMessages',
    summary: 'List the messages of one or all of my conversations',
    access: 'field',
    query: listMessagesQuerySchema,
    response: createPageSchema(messageSchema),
    handle: ({ context, query }) => listMessages(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/messages',
    operationId: 'sendMessage',
    summary: 'Send text, a photo or a file',
    access: 'field',
    kind: 'create',
    body: createMessageSchema,
    response: messageSchema,
    handle: ({ context, body }) => sendMessage(context, body),
  }),
];
