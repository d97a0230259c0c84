import type { Opening } from '@bike-repair/core/contract/workshops';
import { useLanguage } from '@/platform/language';
import { Badge } from '@/ui/badge';
import { messages } from './messages';

export function OpeningBadge({ opening: { openNow, opensAt, closesAt } }: { opening: Opening }) {
  const { t, formats } = useLanguage();
  const isToday = (time: string) => formats.day(time) === formats.day(new Date());
  if (openNow) {
    const label =
      closesAt && isToday(closesAt) ? messages.openUntil(formats.time(closesAt)) : messages.openNow;
    return <Badge tone="good" label={t(label)} />;
  }
  if (!opensAt) return <Badge label={t(messages.noFixedHours)} />;
  return (
    <Badge
      label={t(messages.opens((isToday(opensAt) ? formats.time : formats.dayAndTime)(opensAt)))}
    />
  );
}
