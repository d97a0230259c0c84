import type { Feature } from '#platform/feature.ts';
import { sendReminders } from './send-reminders.ts';

export const reminders: Feature = { jobs: [sendReminders] };
