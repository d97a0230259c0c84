import type { Status } from '@bike-repair/core/rules/order';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/platform/language';
import { Icon } from '@/ui/icon';
import { Inline } from '@/ui/layout';
import { themed } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { messages } from './messages';

const stages = [
  {
    name: messages.booked,
    icon: CalendarCheck,
    statuses: ['requested', 'accepted', 'pickup_scheduled', 'picked_up'],
  },
  { name: messages.arrived, icon: Store, statuses: ['at_workshop'] },
  { name: messages.quoted, icon: FileText, statuses: ['quote_sent', 'awaiting_return_choice'] },
  {
    name: messages.repaired,
    icon: Wrench,
    statuses: ['in_repair', 'ready', 'ready_for_collection', 'out_for_delivery'],
  },
  { name: messages.returned, icon: House, statuses: ['delivered', 'collected'] },
];

/** The way there and back as five stops. An order that was called off has none. */
export function Stages({ status }: { status: Status }) {
  const { t } = useLanguage();
  const styles = useStyles();
  const reached = stages.findIndex(({ statuses }) => statuses.includes(status));
  const current = stages[reached];
  if (!current) return null;
  return (
    <Inline
      gap="xs"
      role="img"
      aria-label={t(messages.stage(t(current.name), reached + 1, stages.length))}
    >
      {stages.map(({ name, icon }, index) => (
        <Fragment key={name.en}>
          {index > 0 && <View style={[styles.road, index <= reached && styles.travelled]} />}
          <View
            style={[
              styles.stop,
              index < reached && styles.passed,
              index === reached && styles.here,
            ]}
          >
            <Icon
              glyph={icon}
              size={18}
              color={index === reached ? 'onAccent' : index < reached ? 'accent' : 'outline'}
            />
          </View>
        </Fragment>
      ))}
    </Inline>
  );
}

const useStyles = themed((colors) => ({
  stop: {
    width: 34,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.oval,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  passed: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  here: { borderColor: colors.accent, backgroundColor: colors.accent },
  road: { flex: 1, height: 1, backgroundColor: colors.hairline },
  travelled: { height: 2, backgroundColor: colors.accent },
}));
