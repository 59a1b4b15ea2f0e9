import { collectionApi, feeRunsApi, invoicesApi } from '#models/fees/invoices.api';
import { cardsApi, payLinkApi, paymentsApi, refundsApi, waysToPayApi } from '#models/fees/payments.api';
import { systemContext } from '../../services/engine/context';
import { checkCards, checkCardsNow } from '../../services/fees/card-checks';
import { copyRefundsAndDisputesJob, receiveWebhook, sweepRefundsAndDisputes } from '../../services/fees/card-events';
import { cardsHandlers, payLinkHandlers } from '../../services/fees/cards';
import { collectionHandlers } from '../../services/fees/collection';
import { feeRunsHandlers } from '../../services/fees/fee-runs';
import { invoicesHandlers } from '../../services/fees/invoices';
import { paymentsHandlers, waysToPayHandlers } from '../../services/fees/payments';
import { refundsHandlers } from '../../services/fees/refunds';
import { feeReminders } from '../../services/fees/reminders';
import { standInOrigin } from '../../services/fees/stripe';
import { serve, type Area } from '../area';

const STRIPE_JS = ['https://js.stripe.com', 'https://*.js.stripe.com'];

export const fees: Area = {
  endpoints: [
    ...serve(invoicesApi, invoicesHandlers),
    ...serve(feeRunsApi, feeRunsHandlers),
    ...serve(paymentsApi, paymentsHandlers),
    ...serve(refundsApi, refundsHandlers),
    ...serve(waysToPayApi, waysToPayHandlers),
    ...serve(cardsApi, cardsHandlers),
    ...serve(payLinkApi, payLinkHandlers),
    ...serve(collectionApi, collectionHandlers),
  ],
  jobs: [feeReminders, checkCards, checkCardsNow, copyRefundsAndDisputesJob, sweepRefundsAndDisputes],

  mount(app, runtime) {
    // The signature is over the untouched bytes.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
    app.post<{ Body: Buffer | undefined }>('/webhooks/stripe', async ({ body = Buffer.alloc(0), headers }) => {
      await receiveWebhook(await systemContext(runtime), body, String(headers['stripe-signature']));
      return {};
    });
  },

  contentSources(settings): Record<string, string[]> {
    const standIn = standInOrigin(settings);
    if (standIn) return { 'script-src': [standIn], 'connect-src': [standIn] };
    if (!settings.stripe) return {};
    return {
      'script-src': STRIPE_JS,
      'frame-src': [...STRIPE_JS, 'https://hooks.stripe.com'],
      // The service worker fetches the page's scripts for it, and its own policy counts that as connecting.
      'connect-src': ['https://api.stripe.com', ...STRIPE_JS],
    };
  },
};
