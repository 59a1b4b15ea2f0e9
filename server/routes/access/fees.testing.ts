import { accountsApi } from '#models/fees/accounts.api';
import { accountCardsApi, cardsApi } from '#models/fees/cards.api';
import { holdsApi } from '#models/fees/holds/holds.api';
import { creditNotesApi, invoicesApi } from '#models/fees/invoices.api';
import { paymentsApi } from '#models/fees/payments.api';
import { bill } from '../../services/fees/fees.testing';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /invoices': 'student fees desk',
    'GET /invoices/:id': 'student fees desk',
    'GET /invoices/:id/pdf': 'student fees desk',
    'GET /invoices/:id/receipt': 'student fees desk',
    'POST /invoices': 'fees',
    'PUT /invoices/:id': 'fees',
    'POST /invoices/:id/issue': 'fees',
    'POST /invoices/:id/void': 'fees',
    'POST /invoices/:id/extend': 'fees',
    'POST /invoices/:id/payments': 'fees desk',
    'POST /invoices/:id/payment-intent': 'student',
    'POST /invoices/:id/payment-check': 'student',
    'POST /invoices/:id/pay-link': 'student',
    'GET /pay': 'anyone',
    'POST /pay/payment-intent': 'anyone',
    'POST /pay/payment-check': 'anyone',
    'GET /fees/balance': 'student fees desk',
    'GET /fees/day-totals': 'fees desk',
    'GET /fees/ways-to-pay': 'student fees desk',
    'PUT /fees/ways-to-pay': 'fees',
    'GET /fee-runs': 'fees',
    'POST /fee-runs': 'fees',
    'POST /fee-runs/:id/void': 'fees',
    'POST /fee-runs/preview': 'fees',
    'GET /payments': 'student fees desk',
    'GET /payments/:id/receipt': 'student fees desk',
    'POST /payments/:id/reverse': 'fees',
    'POST /payments/:id/refunds': 'fees',
    'POST /payments/:id/release': 'fees',
    'POST /refunds/:id/reverse': 'fees',
    'GET /refunds': 'student fees',
    'GET /fees/payers': 'fees desk',
    'GET /students/:id/account': 'student fees desk',
    'GET /students/:id/statement': 'student fees desk',
    'POST /students/:id/use-credit': 'student fees desk',
    'POST /students/:id/payments': 'fees desk',
    'POST /students/:id/payment-intent': 'student',
    'POST /students/:id/payment-check': 'student',
    'POST /students/:id/pay-link': 'student',
    'GET /credit-notes/:id/pdf': 'student fees desk',
    'GET /students/:id/holds': 'student records exams fees desk',
    'POST /invoices/:id/credit-notes': 'fees',
    'POST /credit-notes/:id/cancel': 'fees',
    'GET /fees/test-money': 'fees',
    'POST /fees/test-money/reverse': 'fees',
    'GET /fee-heads': 'fees',
    'POST /fee-heads': 'fees',
    'PUT /fee-heads/:id': 'fees',
    'DELETE /fee-heads/:id': 'fees',
    'GET /standing-items': 'fees',
    'POST /standing-items': 'fees',
    'PUT /standing-items/:id': 'fees',
    'POST /standing-items/remove': 'fees',
    'POST /standing-items/import': 'fees',
    'GET /fees/late-fee': 'fees',
    'PUT /fees/late-fee': 'fees',
    'POST /fees/opening-balances': 'fees',
    'GET /holds': 'records exams fees',
    'PATCH /holds': 'records exams fees',
    'GET /hold-exceptions': 'records exams fees',
    'POST /hold-exceptions': 'records exams fees',
    'DELETE /hold-exceptions/:id': 'records exams fees',
    'POST /bank-statements': 'fees',
    'GET /bank-lines': 'fees',
    'POST /bank-lines/:id/post': 'fees',
    'POST /bank-lines/:id/ignore': 'fees',
    'POST /bank-lines/:id/reopen': 'fees',
    'GET /fees/day-book': 'fees',
    'GET /fees/defaulters': 'fees',
    'GET /fees/journal': 'fees',
    'GET /reports/fees': 'fees',
  },
  async strangers(campus) {
    const stranger = await campus.person('student');
    const { id, studentId } = await bill(campus, await campus.person('student'));
    const payment = await campus.admin.call(paymentsApi.record, { id, method: 'cash' });
    const routes = [invoicesApi.read, invoicesApi.pdf, invoicesApi.receipt, ...Object.values(cardsApi)];
    const note = await campus.admin.call(creditNotesApi.create, { id, amount: 1, reason: 'Rounding' });
    const ofAccount = [
      accountsApi.read,
      accountsApi.statement,
      accountsApi.useCredit,
      holdsApi.ofStudent,
      ...Object.values(accountCardsApi),
    ];
    return [
      ...routes.map((route) => [stranger, route, { id }]),
      ...ofAccount.map((route) => [stranger, route, { id: studentId, invoiceIds: [id] }]),
      [stranger, creditNotesApi.pdf, { id: note.id }],
      [stranger, paymentsApi.receipt, { id: payment.id }],
    ];
  },
};
