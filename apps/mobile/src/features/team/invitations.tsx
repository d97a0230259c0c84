import { contactDetails } from '@bike-repair/core/contract/accounts';
import {
  acceptInvitation,
  declineInvitation,
  listMyInvitations,
  type Invitation,
} from '@bike-repair/core/contract/team';
import { teamRoleNames } from '@bike-repair/core/messages/workshop-settings';
import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import * as v from 'valibot';
import { useApi } from '@/platform/api/use-api';
import { sendCommand, useCommand } from '@/platform/api/use-command';
import { useForm } from '@/platform/form';
import { useLanguage } from '@/platform/language';
import { updateUser, useSession } from '@/platform/session';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { FormSheet } from '@/ui/form-sheet';
import { Inline } from '@/ui/layout';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { messages } from './messages';

/** The invitations that wait for the user's answer. Shows nothing when there are none. */
export function Invitations() {
  const invitations = useApi(listMyInvitations, {}, { transient: true }).data?.items ?? [];
  return invitations.map((invitation) => (
    <InvitationNotice key={invitation.id} invitation={invitation} />
  ));
}

function InvitationNotice({ invitation: { id, workshopName, role } }: { invitation: Invitation }) {
  const { t } = useLanguage();
  const [joining, setJoining] = useState(false);
  const decline = useCommand(declineInvitation);
  return (
    <Notice
      tone="attention"
      icon={UsersRound}
      title={t(messages.invitedBy(workshopName))}
      text={t(messages.yourRole(teamRoleNames[role]))}
    >
      <Inline wrap gap="l" style={{ marginTop: space.xs }}>
        <Button
          compact
          kind="secondary"
          label={t(messages.accept)}
          onPress={() => setJoining(true)}
        />
        <Button
          compact
          kind="quiet"
          label={t(messages.decline)}
          busy={decline.busy}
          onPress={() => decline.run({ params: { id } })}
        />
      </Inline>
      <ErrorNotice error={decline.error} />
      {joining && <JoinSheet id={id} title={workshopName} onClose={() => setJoining(false)} />}
    </Notice>
  );
}

function JoinSheet({ id, title, onClose }: { id: string; title: string; onClose: () => void }) {
  const { t } = useLanguage();
  const name = useSession((session) => session.user?.name ?? '');
  const form = useForm(v.pick(contactDetails, ['name']), { name }, async (body) => {
    await updateUser(await sendCommand(acceptInvitation, { params: { id }, body }));
    onClose();
    router.replace('/');
  });
  return (
    <FormSheet title={title} form={form} submitLabel={t(messages.join)} onClose={onClose}>
      <Text>{t(messages.joinText)}</Text>
      <FormField
        form={form}
        name="name"
        label={t(messages.name)}
        hint={t(messages.nameHint)}
        autoComplete="name"
      />
    </FormSheet>
  );
}
