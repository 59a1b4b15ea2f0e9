import { invoicesApi } from '#models/fees/invoices.api';
import { cardsApi, paymentsApi } from '#models/fees/payments.api';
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
    'POST /payments/:id/withdraw-refund': 'fees',
    'POST /refunds/:id/reverse': 'fees',
    'GET /refunds': 'student fees desk',
    'GET /reports/fees': 'fees',
  },
  async strangers(campus) {
    const stranger = await campus.person('student');
    const { id } = await bill(campus, await campus.person('student'));
    const payment = await campus.admin.call(paymentsApi.record, { id, method: 'cash' });
    const routes = [invoicesApi.read, invoicesApi.pdf, invoicesApi.receipt, ...Object.values(cardsApi)];
    return [...routes.map((route) => [stranger, route, { id }]), [stranger, paymentsApi.receipt, { id: payment.id }]];
  },
};
