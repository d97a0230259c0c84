import type { PushPayload } from '@bike-repair/core/contract/notifications';

export interface Push {
  notificationId: string;
  pushToken: string;
  payload: PushPayload;
}

/** `rejected` means that the token is dead; `failed` that another try may work. */
export type PushResult = 'sent' | 'rejected' | 'failed';

export interface PushSender {
  /** One result for each push, in order. A ticket's final result comes later, from `receipts`. */
  send(pushes: readonly Push[]): Promise<{ result: PushResult; ticket?: string }[]>;
  /** Leaves out the tickets that have no result yet. */
  receipts(tickets: readonly string[]): Promise<Map<string, PushResult>>;
}
