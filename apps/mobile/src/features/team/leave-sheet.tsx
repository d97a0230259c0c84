import { leaveTeam } from '@bike-repair/core/contract/team';
import { router } from 'expo-router';
import { sendCommand } from '@/platform/api/use-command';
import { useLanguage } from '@/platform/language';
import { updateUser } from '@/platform/session';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { messages } from './messages';

export function LeaveSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLanguage();
  async function leave() {
    await updateUser(await sendCommand(leaveTeam, {}));
    router.dismissTo('/orders');
  }
  return (
    <ConfirmSheet
      danger
      title={t(messages.leave)}
      text={t(messages.leaveText)}
      confirmLabel={t(messages.leave)}
      onConfirm={leave}
      onClose={onClose}
    />
  );
}
