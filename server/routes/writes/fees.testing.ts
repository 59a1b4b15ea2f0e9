import type { ConsequencesTable, QueueTable } from '../writes.testing';

export const consequences: ConsequencesTable = {
  'POST /invoices': 'audited',
  'PUT /invoices/:id': 'audited',
  'POST /invoices/:id/issue': 'audited, tells student',
  'POST /invoices/:id/void': 'audited, tells student',
  'POST /invoices/:id/extend': 'audited, tells student',
  'POST /fee-runs/preview': 'silent',
  'POST /fee-runs': 'audited, tells student',
  'POST /fee-runs/:id/void': 'audited, tells student',
  'POST /invoices/:id/payments': 'audited, tells student',
  'POST /payments/:id/reverse': 'audited, tells student',
  'POST /payments/:id/refunds': 'audited, tells student',
  'POST /refunds/:id/reverse': 'audited, tells student',
  'POST /payments/:id/withdraw-refund': 'audited, tells student',
  'PUT /fees/ways-to-pay': 'audited',
  'POST /invoices/:id/payment-intent': 'audited?, tells author?',
  'POST /invoices/:id/payment-check': 'audited, tells author',
  'POST /invoices/:id/pay-link': 'silent',
  'POST /pay/payment-intent': 'silent',
  'POST /pay/payment-check': 'audited, tells student',
};

export const queue: QueueTable = {
  'POST /invoices': ['admin /fees', 'read'],
  'PUT /invoices/:id': ['admin /invoices/:id', 'read'],
  'PUT /fees/ways-to-pay': ['admin /fees', 'read'],
};
