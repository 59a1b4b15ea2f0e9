import { accountsApi } from '#models/fees/accounts.api';
import { accountCardsApi, cardsApi, payLinkApi, testMoneyApi } from '#models/fees/cards.api';
import { bankApi } from '#models/fees/bank/bank.api';
import { booksApi } from '#models/fees/books/books.api';
import { holdsApi } from '#models/fees/holds/holds.api';
import { collectionApi, creditNotesApi, feeRunsApi, invoicesApi } from '#models/fees/invoices.api';
import { paymentsApi, refundsApi, waysToPayApi } from '#models/fees/payments.api';
import { feeHeadsApi, feeRulesApi, standingApi } from '#models/fees/setup.api';
import { REQUESTS } from '../../config/requests';
import { systemContext } from '../../services/engine/context';
import { accountsHandlers } from '../../services/fees/accounts';
import { creditNotesHandlers } from '../../services/fees/billing/credit-notes';
import { feeHeadsHandlers } from '../../services/fees/billing/fee-heads';
import { feeRulesHandlers } from '../../services/fees/billing/fee-rules';
import { feeRunsHandlers } from '../../services/fees/billing/fee-runs';
import { invoicesHandlers } from '../../services/fees/billing/invoices';
import { chargeLateFees } from '../../services/fees/billing/late-fees';
import { feeReminders } from '../../services/fees/billing/reminders';
import { standingHandlers } from '../../services/fees/billing/standing-items';
import { bankHandlers } from '../../services/fees/bank/statements';
import { booksHandlers } from '../../services/fees/books/books';
import { collectionHandlers } from '../../services/fees/books/collection';
import { checkCards, checkCardsNow } from '../../services/fees/cards/checks';
import { copyRefundsAndDisputesJob, receiveWebhook, sweepRefundsAndDisputes } from '../../services/fees/cards/events';
import { accountCardsHandlers, cardsHandlers, payLinkHandlers } from '../../services/fees/cards/paying';
import { askToReverseTestMoney, learnCardModes, testMoneyHandlers } from '../../services/fees/cards/test-money';
import { holdsHandlers } from '../../services/fees/holds/rules';
import { paymentsHandlers, waysToPayHandlers } from '../../services/fees/payments';
import { refundsHandlers } from '../../services/fees/refunds';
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
    ...serve(accountsApi, accountsHandlers),
    ...serve(accountCardsApi, accountCardsHandlers),
    ...serve(testMoneyApi, testMoneyHandlers),
    ...serve(creditNotesApi, creditNotesHandlers),
    ...serve(feeHeadsApi, feeHeadsHandlers),
    ...serve(standingApi, standingHandlers),
    ...serve(feeRulesApi, feeRulesHandlers),
    ...serve(holdsApi, holdsHandlers),
    ...serve(bankApi, bankHandlers),
    ...serve(booksApi, booksHandlers),
    ...serve(collectionApi, collectionHandlers),
  ],
  jobs: [
    feeReminders,
    checkCards,
    checkCardsNow,
    copyRefundsAndDisputesJob,
    sweepRefundsAndDisputes,
    chargeLateFees,
    learnCardModes,
    askToReverseTestMoney,
  ],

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
