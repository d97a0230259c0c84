import { photoUrlOf } from '@bike-repair/core/contract/photos';
import { exportMyData } from '@bike-repair/core/contract/privacy';
import { findUser } from '#features/accounts/index.ts';
import { loadOrder, viewOrder } from '#features/orders/index.ts';
import { jsonList, only, query, sql } from '#platform/database/query.ts';
import { route, type CallerContext } from '#platform/http/route.ts';

async function recordsOf({ db, caller: { id } }: CallerContext): Promise<object> {
  const theirOrders = sql`select id from orders where "customerId" = ${id}`;
  const photoUrl = sql`${photoUrlOf('')} || "photoId" as "photoUrl"`;
  const rows = await query(
    db,
    sql`select
      ${jsonList(sql`select id, label, type, brand, ${photoUrl}
        from bikes where "ownerId" = ${id} order by sequence`)} as bikes,
      ${jsonList(sql`select id, line, "postalCode", city, country, lat, lng, "accessNotes"
        from addresses where "ownerId" = ${id} order by sequence`)} as addresses,
      ${jsonList(sql`select ${photoUrlOf('')} || id as url, iso("createdAt") as "createdAt"
        from photos where "ownerId" = ${id} order by 2`)} as photos,
      ${jsonList(sql`select "orderId", "from", text, photos, iso("sentAt") as "sentAt" from messages
        where "orderId" in (${theirOrders}) and not internal order by sequence`)} as messages,
      ${jsonList(sql`select "orderId", description, answer, iso("createdAt") as "createdAt"
        from damage_reports where "orderId" in (${theirOrders}) order by sequence`)} as "damageReports",
      ${jsonList(sql`select "orderId", title, body, iso("createdAt") as "createdAt"
        from notifications where "userId" = ${id} order by sequence`)} as notifications`,
  );
  return only(rows);
}

/** The orders that they placed, also if they have since become staff and see others. */
async function ordersOf(context: CallerContext) {
  const caller = { ...context.caller, role: 'customer' as const };
  const ids = await context
    .db('orders')
    .where({ customerId: caller.id })
    .orderBy('number')
    .pluck<string[]>('id');
  const orders = [];
  // One at a time, to leave the pool's connections to other requests.
  for (const id of ids) orders.push(viewOrder(await loadOrder({ ...context, caller }, id), caller));
  return orders;
}

export const exportRoute = route(exportMyData, async (context) => {
  const data = {
    exportedAt: context.clock.now(),
    account: await findUser(context, context.caller.id),
    ...(await recordsOf(context)),
    orders: await ordersOf(context),
  };
  return { bytes: Buffer.from(JSON.stringify(data, null, 2)), fileName: 'my-data.json' };
});
