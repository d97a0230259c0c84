import * as v from 'valibot';
import { say } from '../contract/validation.ts';
import { settingMessages } from '../messages/workshop-settings.ts';

/** Reads `7,5` as it reads `7.5`. For small numbers only: amounts have thousands, and `parseAmount`. */
export const decimalText = v.pipe(
  v.string(),
  v.transform((typed) => typed.trim().replace(',', '.')),
  v.regex(/^[+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?$/i, say(settingMessages.number)),
  v.transform(Number),
);
