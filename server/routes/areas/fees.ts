import { collectionApi, feeRunsApi, invoicesApi } from '#models/fees/invoices.api';
import { cardsApi, payLinkApi, paymentsApi, refundsApi, waysToPayApi } from '#models/fees/payments.api';
import { REQUESTS } from '../../config/requests';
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
import { serve, type Area } from '../area';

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
    app.post<{ Body: Buffer | undefined }>(
      '/webhooks/stripe',
      { bodyLimit: REQUESTS.webhookBytes },
      async ({ body = Buffer.alloc(0), headers }) => {
        await receiveWebhook(await systemContext(runtime), body, String(headers['stripe-signature']));
        return {};
      },
    );
  },
};
