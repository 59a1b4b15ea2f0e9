import { invoicesApi } from '#models/fees/invoices.api';
import { paymentsApi, refundsApi, waysToPayApi } from '#models/fees/payments.api';
import type { Prefetch } from './step';

export const feesPrefetch: Prefetch[] = [
  {
    who: ['student'],
    async run(save) {
      const { items } = await save(invoicesApi.list, {});
      const saveInvoice = async (id: string): Promise<void> => {
        const { payments } = await save(invoicesApi.read, { id });
        if (payments.some(({ refunded }) => refunded > 0)) await save(refundsApi.list, { invoiceId: id });
      };
      await Promise.all([
        save(invoicesApi.balance, {}),
        save(invoicesApi.list, { status: 'unpaid' }),
        save(paymentsApi.list, {}),
        save(waysToPayApi.read, {}),
        ...items.map(({ id }) => saveInvoice(id)),
      ]);
    },
  },
  { who: ['fees'], run: (save) => Promise.all([save(invoicesApi.list, {}), save(invoicesApi.balance, {})]) },
];
