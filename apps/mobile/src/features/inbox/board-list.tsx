import type { JobCard } from '@bike-repair/core/contract/board';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useTask } from '@/platform/api/use-command';
import { useLanguage } from '@/platform/language';
import { Column, Rule } from '@/ui/layout';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { FinishedJobs } from './finished-jobs';
import { JobRow } from './job-row';
import { LaneCounts } from './lane-counts';
import { LaneHeading } from './lane-heading';
import type { Lane, LaneName } from './lanes';
import { messages } from './messages';

interface Props {
  lanes: Lane[];
  search: string;
  notices: ReactNode;
  onRefresh: () => Promise<unknown>;
}

const keyOf = (item: Lane | JobCard) => ('jobs' in item ? item.name : item.id);
const renderItem = ({ item }: { item: Lane | JobCard }) =>
  'jobs' in item ? <LaneHeading lane={item} /> : <JobRow job={item} />;

/** The board as one list, of which only the rows in view are drawn. A search looks in every lane. */
export function BoardList({ lanes, search, notices, onRefresh }: Props) {
  const { t } = useLanguage();
  const refresh = useTask(onRefresh);
  const [chosen, setChosen] = useState<LaneName>();
  const shown = search ? undefined : chosen;
  const items = lanes
    .filter(({ name, jobs }) => jobs.length > 0 && (!shown || name === shown))
    .flatMap((lane) => [lane, ...lane.jobs]);

  const header = (
    <Column>
      {notices}
      <LaneCounts lanes={lanes} shown={shown} onShow={setChosen} />
    </Column>
  );
  const empty =
    search || shown ? (
      <Text color="muted" role="status" style={{ paddingVertical: space.l }}>
        {t(search ? messages.noMatch : messages.nothingHere)}
      </Text>
    ) : (
      <EmptyState icon={Inbox} title={t(messages.noJobs)} text={t(messages.noJobsText)} />
    );

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ItemSeparatorComponent={Rule}
      ListHeaderComponent={search ? undefined : header}
      ListEmptyComponent={empty}
      ListFooterComponent={search ? <FinishedJobs search={search} /> : undefined}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
    />
  );
}
