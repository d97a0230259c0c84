import { exportMyData } from '@bike-repair/core/contract/privacy';
import Download from 'lucide-react-native/icons/download';
import { call } from '@/platform/api/client';
import { newKey } from '@/platform/api/idempotency-keys';
import { useTask } from '@/platform/api/use-command';
import { saveDownload } from '@/platform/downloads';
import { useLanguage } from '@/platform/language';
import { Row } from '@/ui/list';
import { ErrorNotice } from '@/ui/notice';
import { messages } from './messages';

const saveMyData = () =>
  saveDownload({
    // A new id each time, since the data changes.
    id: newKey(),
    fileName: 'my-data.json',
    mediaType: exportMyData.download,
    fetchBytes: () => call(exportMyData, {}),
  });

export function ExportRow() {
  const { t } = useLanguage();
  const { run, busy, error } = useTask(saveMyData);
  return (
    <Row
      role="button"
      icon={Download}
      title={t(messages.export)}
      subtitle={t(busy ? messages.exporting : messages.exportText)}
      onPress={run}
    >
      <ErrorNotice error={error} />
    </Row>
  );
}
