import type { WorkshopSettings } from '@bike-repair/core/contract/workshop-settings';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTask } from '@/platform/api/use-command';
import { useLanguage } from '@/platform/language';
import { Button } from '@/ui/button';
import { Column, Inline, Panel } from '@/ui/layout';
import { common } from '@/ui/messages';
import { ErrorNotice, Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { messages } from './messages';
import { shareLink } from './share-link';

export function PublicLink({ settings: { id, publicLink } }: { settings: WorkshopSettings }) {
  const { t } = useLanguage();
  const [copied, setCopied] = useState(false);
  const share = useTask(async () => setCopied((await shareLink(publicLink)) === 'copied'));
  return (
    <Panel>
      <Inline top gap="m">
        <Column grow gap="xs">
          <Text variant="heading" level={2}>
            {t(messages.link)}
          </Text>
          <Text variant="small" color="muted">
            {t(messages.linkText)}
          </Text>
        </Column>
        <View aria-hidden>
          <QRCode value={publicLink} size={96} quietZone={space.s} />
        </View>
      </Inline>
      <Text selectable variant="small">
        {publicLink}
      </Text>
      <Inline wrap gap="l">
        <Button
          compact
          kind="secondary"
          icon={Share}
          label={t(messages.shareLink)}
          onPress={share.run}
        />
        <Button
          compact
          kind="quiet"
          label={t(messages.viewPage)}
          onPress={() => router.push(`/workshops/${id}`)}
        />
      </Inline>
      {copied && <Notice tone="good" text={t(common.linkCopied)} />}
      <ErrorNotice error={share.error} />
    </Panel>
  );
}
