import * as v from 'valibot';
import { statuses } from '../rules/order.ts';
import { roles } from '../rules/roles.ts';
import { endpoint } from './endpoint.ts';
import { pageOf, paging, timestamp } from './fields.ts';

export const pushPayload = v.object({
  orderId: v.string(),
  status: v.picklist(statuses),
  title: v.string(),
  body: v.string(),
});
export type PushPayload = v.InferOutput<typeof pushPayload>;

const notification = v.object({
  id: v.string(),
  ...pushPayload.entries,
  read: v.boolean(),
  createdAt: timestamp,
});
export type Notification = v.InferOutput<typeof notification>;

export const listNotifications = endpoint({
  method: 'GET',
  path: '/api/notifications',
  summary: 'What the caller has been told, newest first',
  access: roles,
  query: v.object(paging),
  response: pageOf(notification),
});

export const readNotifications = endpoint({
  method: 'POST',
  path: '/api/notifications/read',
  summary: 'Mark all of the caller’s notifications as read',
  access: roles,
});
