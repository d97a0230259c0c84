import { addDays, fromWorkshopTime, workshopDate } from '@bike-repair/core/rules/calendar';
import { jsonList, sql, type Sql } from '#platform/database/query.ts';
import type { Services } from '#platform/services.ts';

interface Day {
  date: string;
  from: Date;
  until: Date;
  isToday: boolean;
}

/** A day by the workshop's wall clock: today, unless a date is given. */
export function workshopDay({ clock }: Services, asked?: string): Day {
  const today = workshopDate(clock.now());
  const date = asked ?? today;
  const [from, until] = [fromWorkshopTime(date), fromWorkshopTime(addDays(date, 1))];
  return { date, from, until, isToday: date === today };
}

/** Today also has what is overdue or under way, and what was finished today, whenever it was due. */
const onDay = ({ from, until, isToday }: Day) => sql`(
  (l."end" > ${from} and l.start < ${until} and l.state <> 'cancelled')
  or (l."endedAt" >= ${from} and l."endedAt" < ${until})
  or (l.state in ('scheduled', 'under_way') and ${isToday}
    and (l.start < ${until} or l.state = 'under_way')))`;

/** A driver's `stops` as one column, in time order. */
export const stopsColumn = (driverId: Sql, workshopId: string, day: Day): Sql =>
  sql`${jsonList(sql`select l.id, l.kind, l.state, l."driverId", l."orderId",
      iso(l.start) as start, iso(l."end") as "end", iso(l."endedAt") as "endedAt",
      o.number as "orderNumber", o.bike, o.contact - 'email' as contact, a.address - 'distanceKm' as address
    from legs l join orders o on o.id = l."orderId",
      lateral (select case l.kind when 'pickup' then o."pickupAddress" else o."returnAddress" end) a(address)
    where l."driverId" = ${driverId} and o."workshopId" = ${workshopId} and ${onDay(day)}
      and a.address is not null
    order by l.start, l."end", l.sequence`)} as stops`;
