import { idParamsSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { unreadCountSchema } from '../notifications/schemas.ts';
import { countUnreadMessages, getConversation, listConversations } from './queries.ts';
import {
  addMembersSchema,
  conversationSchema,
  createConversationSchema,
  listConversationsQuerySchema,
  markReadSchema,
  renameConversationSchema,
} from './schemas.ts';
import { addGroupMembers, leaveGroup, markConversationRead, openConversation, renameGroup } from './service.ts';

export const conversationRoutes = [
  defineRoute({
    method: 'get',
    path: '/conversations',
    operationId: 'listConversations',
    summary: 'List or search my conversations, most recent first',
    access: 'field',
    query: listConversationsQuerySchema,
    response: createPageSchema(conversationSchema),
    handle: ({ context, query }) => listConversations(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/unread-count',
    operationId: 'countUnreadMessages',
    summary: 'Count my unread messages',
    access: 'field',
    response: unreadCountSchema,
    handle: ({ context }) => countUnreadMessages(context),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/{id}',
    operationId: 'getConversation',
    summary: 'Get a conversation',
    access: 'field',
    params: idParamsSchema,
    response: conversationSchema,
    handle: ({ context, params }) => getConversation(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations',
    operationId: 'openConversation',
    summary: 'Create a conversation, or return the one with the same members and title',
    access: 'field',
    kind: 'create',
    body: createConversationSchema,
    response: conversationSchema,
    handle: ({ context, body }) => openConversation(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/conversations/{id}',
    operationId: 'renameGroup',
    summary: 'Rename a group',
    access: 'field',
    params: idParamsSchema,
    body: renameConversationSchema,
    response: conversationSchema,
    handle: ({ context, params, body }) => renameGroup(context, params.id, body.title),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations/{id}/members',
    operationId: 'addGroupMembers',
    summary: 'Add members to a group',
    access: 'field',
    params: idParamsSchema,
    body: addMembersSchema,
    response: conversationSchema,
    handle: ({ context, params, body }) => addGroupMembers(context, params.id, body.memberIds),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations/{id}/leave',
    operationId: 'leaveGroup',
    summary: 'Leave a group',
    access: 'field',
    params: idParamsSchema,
    handle: ({ context, params }) => leaveGroup(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations/{id}/read',
    operationId: 'markConversationRead',
    summary: 'Advance my read cursor',
    access: 'field',
    params: idParamsSchema,
    body: markReadSchema,
    response: conversationSchema,
    handle: ({ context, params, body }) => markConversationRead(context, params.id, body.sequenceNumber),
  }),
];
