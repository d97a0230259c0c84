import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { useLanguage } from '@/platform/language';
import { Text } from '@/ui/text';
import { messages } from './messages';

const minuteMs = 60_000;
const thisMinute = () => Math.floor(Date.now() / minuteMs) * minuteMs;

function everyMinute(tick: () => void) {
  const timer = setInterval(tick, minuteMs);
  return () => clearInterval(timer);
}

function ageText(minutes: number) {
  if (minutes < 60) return messages.minutes(minutes);
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? messages.hours(hours) : messages.days(Math.floor(hours / 24));
}

/** How long a job has waited. It keeps counting on a board that is left open. */
export function Age({ since }: { since: string }) {
  const { t } = useLanguage();
  const now = useSyncExternalStore(everyMinute, thisMinute);
  const minutes = Math.max(0, dayjs(now).diff(since, 'minute'));
  const overADay = minutes >= 24 * 60;
  return (
    <Text
      variant={overADay ? 'label' : 'small'}
      color={overADay ? 'ink' : 'muted'}
      style={{ flexShrink: 0 }}
    >
      {t(ageText(minutes))}
    </Text>
  );
}
