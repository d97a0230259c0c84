import { listPrices } from '@bike-repair/core/contract/price-list';
import { completeNames, type WrittenNames } from '@bike-repair/core/rules/price-names';
import { findWorkshop } from '#features/workshops/index.ts';
import { query, sql } from '#platform/database/query.ts';
import { route } from '#platform/http/route.ts';

export const priceRoutes = [
  route(listPrices, async (context) => {
    const prices = await query<{ id: string; names: WrittenNames; amountOre: number }>(
      context.db,
      sql`select id, names, "amountOre" from prices where "workshopId" = ${context.params.id} order by sequence`,
    );
    // An unknown workshop is a 404, not an empty list.
    if (prices.length === 0) await findWorkshop(context, context.params.id);
    const items = prices.map((price) => ({ ...price, names: completeNames(price.names) }));
    return { items, next: null };
  }),
];
