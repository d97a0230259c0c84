import type Stripe from 'stripe';
import type { Connect } from './payment-provider.ts';
import { inAccount } from './stripe-objects.ts';

type Accounts = Pick<Connect, 'openAccount' | 'onboardingLink' | 'accountState' | 'registerDomain'>;

export const stripeAccounts = (stripe: Stripe): Accounts => ({
  async openAccount({ id, name, country }) {
    const account = await stripe.accounts.create({
      country: country.toUpperCase(),
      business_profile: { name },
      // The workshop is the seller: it has Stripe's dashboard, pays the fees and answers disputes.
      controller: {
        stripe_dashboard: { type: 'full' },
        fees: { payer: 'account' },
        losses: { payments: 'stripe' },
      },
      metadata: { workshopId: id },
    });
    return account.id;
  },

  async onboardingLink(account, returnUrl) {
    const link = await stripe.accountLinks.create({
      account,
      type: 'account_onboarding',
      return_url: returnUrl,
      refresh_url: returnUrl,
    });
    return link.url;
  },

  async accountState(id) {
    const account = await stripe.accounts.retrieve(id);
    if (account.charges_enabled) return 'ready';
    const moreIsDue = (account.requirements?.currently_due ?? []).length > 0;
    return account.details_submitted && !moreIsDue ? 'in_review' : 'incomplete';
  },

  async registerDomain(account, domain) {
    const named = { domain_name: domain };
    const known = await stripe.paymentMethodDomains.list(named, inAccount(account));
    if (known.data.length === 0)
      await stripe.paymentMethodDomains.create(named, inAccount(account));
  },
});
