import { aBooking } from '#test/orders.js';
import { aCustomer, aWorkshop } from '#test/people.js';
import { travel } from './journeys.js';

const ordersAtOnce = 16;

const several = (length, make) => Promise.all(Array.from({ length }, make));

/** Counts the orders off, and sets each fault going in the middle of its share of them. */
async function* amidFaults(orders, faults, findings) {
  let number = 0;
  const shares = Math.max(faults.length, 1);
  for (let share = 0; share < shares; share++) {
    while (number < (orders * (share + 0.3)) / shares) yield number++;
    const fault = faults[share]?.().catch((error) => findings.push(`No recovery: ${error}`));
    while (number < (orders * (share + 1)) / shares) yield number++;
    await fault;
    console.error(`${number} orders begun`);
  }
}

/** Takes the orders from booking to their end. Returns what each one's people were told. */
export async function runOrders(installation, { orders, faults }, { send, findings }) {
  const workshops = await several(11, () => aWorkshop(installation));
  const customers = await several(101, async () => {
    const customer = await aCustomer(installation);
    return { ...customer, booking: await aBooking(customer, workshops[0]) };
  });
  const numbers = amidFaults(orders, faults, findings);
  const journeys = [];

  await several(ordersAtOnce, async () => {
    for await (const number of numbers) {
      // An order that waits for a payment to settle makes room for the next.
      const waiting = Promise.withResolvers();
      const journey = travel({
        send,
        number,
        clock: installation.clock,
        customer: customers[number % customers.length],
        workshop: workshops[number % workshops.length],
        onWaiting: waiting.resolve,
      }).catch((error) => void findings.push(`Order ${number} got stuck: ${error.message}`));
      journeys.push(journey);
      await Promise.race([journey, waiting.promise]);
    }
  });
  return (await Promise.all(journeys)).filter(Boolean);
}
