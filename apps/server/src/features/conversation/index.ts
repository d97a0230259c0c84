import type { Feature } from '#platform/feature.ts';
import { readRoutes } from './read-messages.ts';
import { sendMessageRoute } from './send-message.ts';

export { customerHasWritten } from './read-messages.ts';

export const conversation: Feature = { routes: [...readRoutes, sendMessageRoute] };
