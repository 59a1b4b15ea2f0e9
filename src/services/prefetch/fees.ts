import { accountsApi } from '#models/fees/accounts.api';
import { holdsApi } from '#models/fees/holds/holds.api';
import { invoicesApi } from '#models/fees/invoices.api';
import { paymentsApi, waysToPayApi } from '#models/fees/payments.api';
import type { Prefetch } from './step';

export const feesPrefetch: Prefetch[] = [
  {
    who: ['student'],
    async run(save, { id }) {
      const { items } = await save(invoicesApi.list, {});
      await Promise.all([
        save(accountsApi.read, { id }),
        save(holdsApi.ofStudent, { id }),
        save(invoicesApi.list, { status: 'unpaid' }),
        save(paymentsApi.list, {}),
        save(waysToPayApi.read, {}),
        ...items.map(({ id }) => save(invoicesApi.read, { id })),
      ]);
    },
  },
  { who: ['fees'], run: (save) => Promise.all([save(invoicesApi.list, {}), save(invoicesApi.balance, {})]) },
];
