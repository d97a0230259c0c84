import { getPaymentAccount, startOnboarding } from '@bike-repair/core/contract/checkout';
import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import type { Account, Connect } from '#adapters/payments/payment-provider.ts';
import { findWorkshop } from '#features/workshops/index.ts';
import { workshopIdOf } from '#platform/auth/scope.ts';
import { only, query, sql } from '#platform/database/query.ts';
import { route, stagedRoute } from '#platform/http/route.ts';
import type { Services } from '#platform/services.ts';
import { askProvider } from './ask-provider.ts';
import { paymentProblems } from './messages.ts';

export async function accountToPayInto(services: Services, workshopId: string): Promise<Account> {
  if (!services.paymentProvider.connect) return null;
  const { paymentAccountId, paymentAccountReady } = await findWorkshop(services, workshopId);
  return paymentAccountReady ? paymentAccountId : refuse(paymentProblems.accountNotReady);
}

/** Asks for the account's state, since the events about it can come out of order. */
async function refreshAccount(services: Services, connect: Connect, account: string) {
  const state = await connect.accountState(account);
  await services
    .db('workshops')
    .where({ paymentAccountId: account })
    .update({ paymentAccountReady: state === 'ready' });

  const { protocol, hostname } = new URL(services.config.publicUrl);
  if (state === 'ready' && protocol === 'https:') await connect.registerDomain(account, hostname);
  return state;
}

export async function syncAccount(services: Services, account: string): Promise<void> {
  const { connect } = services.paymentProvider;
  const isOurs = await services
    .db('workshops')
    .where({ paymentAccountId: account })
    .first<object | undefined>('id');
  if (connect && isOurs) await refreshAccount(services, connect, account);
}

export async function forgetAccount({ db }: Services, account: string): Promise<void> {
  await db('workshops')
    .where({ paymentAccountId: account })
    .update({ paymentAccountId: null, paymentAccountReady: false });
}

async function accountOf(services: Services, connect: Connect, workshopId: string) {
  const workshop = await findWorkshop(services, workshopId);
  if (workshop.paymentAccountId) return workshop.paymentAccountId;
  const opened = await connect.openAccount(workshop);
  // Where two managers start at once, the first account counts for both.
  const saved = await query<{ account: string }>(
    services.db,
    sql`update workshops set "paymentAccountId" = coalesce("paymentAccountId", ${opened})
      where id = ${workshopId} returning "paymentAccountId" as account`,
  );
  return only(saved).account;
}

export const accountRoutes = [
  route(getPaymentAccount, async (context) => {
    const { connect } = context.paymentProvider;
    if (!connect) return { state: 'not_needed' as const };
    const { paymentAccountId: account } = await findWorkshop(context, workshopIdOf(context.caller));
    if (!account) return { state: 'missing' as const };
    return { state: await askProvider(context, () => refreshAccount(context, connect, account)) };
  }),

  // Never committed as an answer: the link works once, so a repeat needs a new one.
  stagedRoute(startOnboarding, (context) => {
    const connect = context.paymentProvider.connect ?? refuse(problems.notFound);
    return askProvider(context, async () => {
      const account = await accountOf(context, connect, workshopIdOf(context.caller));
      const settingsPage = `${context.config.publicUrl}/workshop/details`;
      return { url: await connect.onboardingLink(account, settingsPage) };
    });
  }),
];
