import { getSettings, type Gap } from '@bike-repair/core/contract/workshop-settings';
import { router } from 'expo-router';
import { useApi } from '@/platform/api/use-api';
import { useLanguage } from '@/platform/language';
import { useRole } from '@/platform/session';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { gapTexts, messages } from './messages';

const whereToMend = (gap: Gap) =>
  gap === 'prices' ? '/workshop/prices' : `/workshop/details?edit=${gap}`;

const costsBookings = (gap: Gap) => gap !== 'prices' && gap !== 'skills';

/** Shows a manager the next thing that the workshop lacks, or with `complete` all of them. */
export function SetupNotice({ complete }: { complete?: boolean }) {
  const { t } = useLanguage();
  const settings = useApi(getSettings, useRole() === 'manager' ? {} : null).data;
  if (!settings) return null;
  if (!settings.active) return <Notice tone="attention" text={t(messages.disabled)} />;

  const gaps = complete ? settings.missing : settings.missing.filter(costsBookings).slice(0, 1);
  const [first] = gaps;
  if (!first) return null;
  return (
    <Notice tone="attention" title={t(messages.finishSetup)} text={t(gapTexts[first].why)}>
      {gaps.flatMap((gap) => [
        gap !== first && (
          <Text key={`why ${gap}`} variant="small">
            {t(gapTexts[gap].why)}
          </Text>
        ),
        <Button
          key={gap}
          compact
          kind="quiet"
          label={t(gapTexts[gap].action)}
          onPress={() => router.push(whereToMend(gap))}
        />,
      ])}
    </Notice>
  );
}
