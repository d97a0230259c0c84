import { getBoard, longestSearch } from '@bike-repair/core/contract/board';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Archive from 'lucide-react-native/icons/archive';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import { ScrollView } from 'react-native';
import { NewOrderSheet, type Decision } from '@/features/job';
import { ScanSheet, scanTitle, tagNumberIn } from '@/features/tags';
import { TransportAlerts } from '@/features/tracking';
import { useApi } from '@/platform/api/use-api';
import { useLanguage } from '@/platform/language';
import { IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Pending } from '@/ui/states';
import { TextField } from '@/ui/text-field';
import { BoardColumns } from './board-columns';
import { BoardList } from './board-list';
import { FinishedJobs } from './finished-jobs';
import { RowHandlers } from './job-row';
import { lanesOf } from './lanes';
import { messages } from './messages';

interface Props {
  /** Whether there is room for the lanes side by side. */
  wide: boolean;
  selectedId?: string | undefined;
  onOpen: (id: string) => void;
}

export function Board({ wide, selectedId, onOpen }: Props) {
  const { t } = useLanguage();
  const board = useApi(getBoard, {});
  const [typed, setTyped] = useState('');
  const [showsFinished, setShowsFinished] = useState(false);
  const [sheet, setSheet] = useState<Decision | 'scan'>();
  const search = useDeferredValue(typed.trim());
  const jobs = board.data?.items;
  const lanes = jobs && lanesOf(jobs, search);
  const closeSheet = () => setSheet(undefined);

  function openTypedNumber() {
    const job = jobs?.find(({ number }) => number === tagNumberIn(typed));
    if (!job) return;
    setTyped('');
    onOpen(job.id);
  }

  function content() {
    if (showsFinished) {
      return (
        <ScrollView keyboardShouldPersistTaps="handled">
          <FinishedJobs search={search} />
        </ScrollView>
      );
    }
    if (!lanes) return <Pending query={board} />;
    if (wide && !search && jobs.length > 0) {
      return (
        <>
          <TransportAlerts />
          <BoardColumns lanes={lanes} />
        </>
      );
    }
    return (
      <BoardList
        lanes={lanes}
        search={search}
        notices={<TransportAlerts />}
        onRefresh={board.refresh}
      />
    );
  }

  const actions = (
    <>
      <IconButton
        icon={showsFinished ? Inbox : Archive}
        label={t(showsFinished ? messages.inbox : messages.showFinished)}
        onPress={() => setShowsFinished(!showsFinished)}
      />
      <IconButton icon={ScanQrCode} label={t(scanTitle)} onPress={() => setSheet('scan')} />
    </>
  );
  return (
    <Screen
      title={t(messages.inbox)}
      subtitle={jobs && t(messages.openJobs(jobs.length))}
      actions={actions}
      scroll={false}
      wide
    >
      <TextField
        hideLabel
        icon={Search}
        label={t(messages.search)}
        placeholder={t(messages.searchBy)}
        inputMode="search"
        enterKeyHint="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxLength={longestSearch}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={openTypedNumber}
      />
      <RowHandlers value={{ selectedId, onOpen, onDecide: setSheet }}>{content()}</RowHandlers>
      {sheet === 'scan' && <ScanSheet onFound={onOpen} onClose={closeSheet} />}
      {sheet && sheet !== 'scan' && <NewOrderSheet {...sheet} onClose={closeSheet} />}
    </Screen>
  );
}
