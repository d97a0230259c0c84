import type { bookOrder } from '@bike-repair/core/contract/booking';
import { listPickupWindows } from '@bike-repair/core/contract/workshops';
import type { TimeSpan } from '@bike-repair/core/format';
import { limits } from '@bike-repair/core/limits';
import { toWorkshopTime } from '@bike-repair/core/rules/calendar';
import {
  earliestPickup,
  hasRoom,
  isValidWindow,
  windowsWithin,
} from '@bike-repair/core/rules/pickup-windows';
import {
  findWorkshop,
  offersPickup,
  scheduleFrom,
  type Schedule,
  type WorkshopRow,
} from '#features/workshops/index.ts';
import { query, sql } from '#platform/database/query.ts';
import { route, type Context } from '#platform/http/route.ts';
import type { Services } from '#platform/services.ts';
import { bookingWarnings, type Warning } from './messages.ts';

const offered = new WeakMap<Schedule, TimeSpan[]>();

function windowsOf(schedule: Schedule): TimeSpan[] {
  const windows =
    offered.get(schedule) ?? schedule.days.flatMap((day) => day.spans.flatMap(windowsWithin));
  offered.set(schedule, windows);
  return windows;
}

/** The windows of the orders that still wait to be picked up. */
const takenWindows = ({ db }: Services, workshop: WorkshopRow, after: string) =>
  query<TimeSpan>(
    db,
    sql`select "pickupWindowStart" as start, "pickupWindowEnd" as end from orders
      where "workshopId" = ${workshop.id} and "pickupWindowEnd" > ${after} and handover = 'pickup'
        and status in ('requested', 'accepted', 'pickup_scheduled')`,
  );

export const pickupWindowsRoute = route(listPickupWindows, async (context) => {
  const workshop = await findWorkshop(context, context.params.id);
  if (!workshop.bookable || !offersPickup(workshop)) return { items: [] };

  const now = context.clock.now();
  const earliest = earliestPickup(now);
  const latest = new Date(+now + limits.pickupDaysAhead * 86_400_000).toISOString();
  const cap = workshop.pickupsPerWindow;
  const taken = cap === null ? [] : await takenWindows(context, workshop, earliest);
  return {
    items: windowsOf(scheduleFrom(toWorkshopTime(now).date, workshop)).filter(
      (window) => window.start >= earliest && window.end <= latest && hasRoom(window, taken, cap),
    ),
  };
});

/** The window that the order gets. One that cannot be had costs the customer only the window. */
export async function claimWindow(
  context: Context<typeof bookOrder>,
  workshop: WorkshopRow,
): Promise<{ window?: TimeSpan; warning?: Warning }> {
  const { handover, pickupWindowStart: start, pickupWindowEnd: end } = context.body;
  if (handover !== 'pickup' || !(start ?? end)) return {};
  if (!start || !end) return { warning: bookingWarnings.windowInvalid };

  const window = { start, end };
  const { open } = scheduleFrom(toWorkshopTime(new Date(start)).date, workshop);
  if (!isValidWindow(window, open, context.clock.now()))
    return { warning: bookingWarnings.windowInvalid };
  if (workshop.pickupsPerWindow === null) return { window };

  // Held until the order is written, so that two customers cannot both take the last place.
  const [, taken] = await Promise.all([
    query(context.db, sql`select from workshops where id = ${workshop.id} for no key update`),
    takenWindows(context, workshop, start),
  ]);
  return hasRoom(window, taken, workshop.pickupsPerWindow)
    ? { window }
    : { warning: bookingWarnings.windowFull };
}
