import { statusNames } from '@bike-repair/core/messages/statuses';
import { isFinal, type Status } from '@bike-repair/core/rules/order';
import { useLanguage } from '@/platform/language';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/tokens';
import { messages } from './messages';

function toneOf(status: Status): Tone {
  if (status === 'delivered' || status === 'collected') return 'good';
  return isFinal(status) ? 'muted' : 'accent';
}

export function StatusBadge({ order }: { order: { status: Status; closeReason: string | null } }) {
  const { t } = useLanguage();
  // A lost or abandoned bicycle ends as `collected`, which it was not.
  if (order.closeReason) return <Badge label={t(messages.closed)} />;
  return <Badge label={t(statusNames[order.status])} tone={toneOf(order.status)} />;
}
