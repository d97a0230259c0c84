import type { Answer, Endpoint, Input } from '@bike-repair/core/contract/endpoint';
import { Fragment, useState, type ReactNode } from 'react';
import { useApi } from '@/platform/api/use-api';
import { useLanguage } from '@/platform/language';
import { useTopIsDrawn } from './below-the-fold';
import { Button } from './button';
import { Rule } from './layout';
import { common } from './messages';
import { PlainView } from './plain';
import { Pending } from './states';

type ItemOf<E extends Endpoint> = Answer<E> extends { items: (infer Item)[] } ? Item : never;

interface Props<E extends Endpoint> {
  endpoint: E;
  input: Input<E>;
  row: (item: ItemOf<E>) => ReactNode;
  empty: ReactNode;
  /** For what is not worth keeping on the device, such as search results. */
  transient?: boolean;
}

const screenful = 9;

/** A list that the server gives a page at a time. Each page renders the next, when asked. */
export function PagedList<E extends Endpoint>({
  endpoint,
  input,
  row,
  empty,
  transient,
}: Props<E>) {
  const { t } = useLanguage();
  const [more, setMore] = useState(false);
  const drawn = useTopIsDrawn() ? undefined : screenful;
  const query = useApi(endpoint, input, { transient });
  const page = query.data as
    { items: (ItemOf<E> & { id: string })[]; next: string | null } | undefined;
  if (!page) return <Pending query={query} />;
  if (page.items.length === 0) return empty;

  const nextInput = {
    ...input,
    query: { ...(input as { query?: object }).query, cursor: page.next },
  };
  return (
    <PlainView>
      {page.items.slice(0, drawn).map((item) => (
        <Fragment key={item.id}>
          <Rule />
          {row(item)}
        </Fragment>
      ))}
      {page.next && more ? (
        <PagedList
          endpoint={endpoint}
          input={nextInput}
          row={row}
          empty={null}
          transient={transient}
        />
      ) : (
        <Rule />
      )}
      {page.next && !more && !drawn ? (
        <Button kind="quiet" label={t(common.showMore)} onPress={() => setMore(true)} />
      ) : null}
    </PlainView>
  );
}
