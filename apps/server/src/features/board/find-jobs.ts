import { findJobs, getBoard, getJobByNumber } from '@bike-repair/core/contract/board';
import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import { searchPatterns } from '@bike-repair/core/rules/search';
import { newestFirst, toPage } from '#platform/database/paging.ts';
import { empty, sql } from '#platform/database/query.ts';
import { route } from '#platform/http/route.ts';
import { jobCards } from './job-cards.ts';

const searchedText = sql`concat_ws('|', o.number, o.contact ->> 'name', o.contact ->> 'phone',
  o.bike ->> 'label', o.bike ->> 'brand')`;

export const findJobRoutes = [
  route(getBoard, async (context) => ({
    items: await jobCards(context, sql`o."isOpen" order by o."waitingSince", o.number`),
  })),

  route(findJobs, async (context) => {
    const { search, only, ...paging } = context.query;
    const finished = only ? sql`and not o."isOpen"` : empty;
    const cards = await jobCards(
      context,
      sql`${searchedText} ~* all(${searchPatterns(search)}) ${finished}
        and ${newestFirst(sql`o.number`, paging)}`,
    );
    return toPage(cards, paging, (card) => card.number);
  }),

  route(getJobByNumber, async (context) => {
    const [card] = await jobCards(context, sql`o.number = ${context.params.number}`);
    return card ?? refuse(problems.notFound);
  }),
];
