import type { Feature } from '#platform/feature.ts';
import { batchPushes } from './batch-pushes.ts';
import { checkReceipts } from './check-receipts.ts';
import { listRoutes } from './list-notifications.ts';
import { mailNotification } from './mail-notification.ts';
import { pushNotifications } from './push-notifications.ts';

export { pushTokenOf, setPushToken } from './devices.ts';
export { notify, type Notice } from './notify.ts';

export const notifications: Feature = {
  routes: listRoutes,
  jobs: [batchPushes, pushNotifications, checkReceipts, mailNotification],
};
