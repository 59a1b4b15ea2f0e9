import { expect, test } from 'vitest';
import { groupsApi } from '#models/people/groups.api';
import { feeRunsApi, invoicesApi } from '#models/fees/invoices.api';
import { notificationsApi } from '#models/messages/notifications.api';
import { cardsApi } from '#models/fees/cards.api';
import { paymentsApi } from '#models/fees/payments.api';
import { accountOf, bill, startCardCampus, wait } from '../fees.testing';

test('voiding a run credits paid and overdue invoices, spares others, and lets the money count towards its correction', async () => {
  const { campus, stripe } = await startCardCampus({ now: '2027-03-01T10:00:00Z' });
  const { id: cohortId } = await campus.admin.call(groupsApi.create, { kind: 'cohorts', name: 'A' });
  const [paid, paying] = [await campus.person('student', { cohortId }), await campus.person('student', { cohortId })];
  const items = [{ label: 'Tuition', amount: 10_000 }];
  const plan = { name: 'Spring', cohortId, items, dueDates: ['2027-03-01', '2027-04-01'] };
  const { id } = await campus.admin.call(feeRunsApi.run, plan);
  await bill(campus, paying);
  const invoicesOf = async (student) => (await student.call(invoicesApi.list, {})).items;
  for (const invoice of await invoicesOf(paid))
    await campus.admin.call(paymentsApi.record, { id: invoice.id, method: 'cash' });

  campus.clock.set('2027-03-02T10:00:00Z');
  const { client_secret } = await paying.call(cardsApi.intent, { id: (await invoicesOf(paying))[1].id });
  expect((await campus.admin.call(feeRunsApi.list, {})).items).toMatchObject([{ invoices: 4, voidable: 1 }]);
  expect(await campus.admin.call(feeRunsApi.void, { id, reason: 'Wrong amount' })).toEqual({ voided: 1, credited: 3 });
  await wait(campus, 15);

  expect(stripe.account.intent(client_secret!).status).toBe('canceled');
  expect((await invoicesOf(paying)).map(({ status }) => status)).toEqual(['issued', 'void', 'paid']);
  expect((await invoicesOf(paid)).map(({ status }) => status)).toEqual(['paid', 'paid']);
  const wasTold = async (student) =>
    (await student.call(notificationsApi.list, {})).items.some(({ title }) => title === 'An invoice was cancelled');
  expect([await wasTold(paying), await wasTold(paid)]).toEqual([true, true]);
  await campus.admin.call(feeRunsApi.run, {
    ...plan,
    items: [{ label: 'Tuition', amount: 9000 }],
    dueDates: ['2027-04-01'],
  });
  expect(await accountOf(campus, paid.id)).toMatchObject({ owed: 0, credit: 1000 });
  expect(await accountOf(campus, paying.id)).toMatchObject({ owed: 59_000 });
});
