import { findJobs } from '@bike-repair/core/contract/board';
import { useEffect, useState } from 'react';
import { useLanguage } from '@/platform/language';
import { Column } from '@/ui/layout';
import { Section } from '@/ui/list';
import { PagedList } from '@/ui/paged-list';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { JobRow } from './job-row';
import { messages } from './messages';

const typingPauseMs = 300;

/** What the server finds among the jobs that have left the board. It is asked when typing pauses. */
export function FinishedJobs({ search }: { search: string }) {
  const { t } = useLanguage();
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(search), typingPauseMs);
    return () => clearTimeout(timer);
  }, [search]);

  if (settled !== search) return null;
  return (
    <Column style={{ paddingVertical: space.xl }}>
      <Section title={t(messages.finished)}>
        <PagedList
          transient
          endpoint={findJobs}
          input={{ query: { search, only: 'finished', limit: search ? 5 : 20 } }}
          row={(job) => <JobRow job={job} />}
          empty={<Text color="muted">{t(messages.noneFinished)}</Text>}
        />
      </Section>
    </Column>
  );
}
