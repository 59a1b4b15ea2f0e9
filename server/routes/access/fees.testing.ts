import { invoicesApi } from '#models/fees/invoices.api';
import { cardsApi, paymentsApi } from '#models/fees/payments.api';
import { bill } from '../../services/fees/fees.testing';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /invoices': 'student admin',
    'GET /invoices/:id': 'student admin',
    'GET /invoices/:id/pdf': 'student admin',
    'GET /invoices/:id/receipt': 'student admin',
    'POST /invoices': 'admin',
    'PUT /invoices/:id': 'admin',
    'POST /invoices/:id/issue': 'admin',
    'POST /invoices/:id/void': 'admin',
    'POST /invoices/:id/extend': 'admin',
    'POST /invoices/:id/payments': 'admin',
    'POST /invoices/:id/payment-intent': 'student',
    'POST /invoices/:id/payment-check': 'student',
    'POST /invoices/:id/pay-link': 'student',
    'GET /pay': 'anyone',
    'POST /pay/payment-intent': 'anyone',
    'POST /pay/payment-check': 'anyone',
    'GET /fees/balance': 'student admin',
    'GET /fees/day-totals': 'admin',
    'GET /fees/ways-to-pay': 'student admin',
    'PUT /fees/ways-to-pay': 'admin',
    'GET /fee-runs': 'admin',
    'POST /fee-runs': 'admin',
    'POST /fee-runs/:id/void': 'admin',
    'POST /fee-runs/preview': 'admin',
    'GET /payments': 'student admin',
    'GET /payments/:id/receipt': 'student admin',
    'POST /payments/:id/reverse': 'admin',
    'POST /payments/:id/refunds': 'admin',
    'POST /payments/:id/withdraw-refund': 'admin',
    'POST /refunds/:id/reverse': 'admin',
    'GET /refunds': 'student admin',
    'GET /reports/fees': 'admin',
  },
  async strangers(campus) {
    const stranger = await campus.person('student');
    const { id } = await bill(campus, await campus.person('student'));
    const payment = await campus.admin.call(paymentsApi.record, { id, method: 'cash' });
    const routes = [invoicesApi.read, invoicesApi.pdf, invoicesApi.receipt, ...Object.values(cardsApi)];
    return [...routes.map((route) => [stranger, route, { id }]), [stranger, paymentsApi.receipt, { id: payment.id }]];
  },
};
