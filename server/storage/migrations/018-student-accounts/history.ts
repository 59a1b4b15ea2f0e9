import { sql } from 'kysely';
import type { Db } from '../../database';
import { runAll } from './tables';

const least = (a: string, b: string): string => `(case when ${a} < ${b} then ${a} else ${b} end)`;
/** All that 1.0.0 billed is under the first fee head. */
const general = (amount: string): string => `'{"1":' || cast(${amount} as text) || '}'`;
const NO_ID = 'cast(null as bigint)';
const NO_TEXT = 'cast(null as text)';

const KEPT = '(payments.amount - payments.refunded - payments.reversed)';
/** It pays its invoice. A reversed payment was also marked as surplus. */
const SETTLES = `(payments."receiptNumber" is not null and not payments.surplus)`;

const BALANCES = [
  `update payments set "recordedOn" = "receivedOn",
    "studentId" = (select "studentId" from invoices where invoices.id = payments."invoiceId"),
    mode = case when method = 'card' and "receiptNumber" is not null then 'unknown' end,
    reversal = case when reversed = 0 then null when method = 'card' then 'dispute' else 'bounced' end,
    held = case when "receiptNumber" is null or ${KEPT} <= 0 then 0
      when surplus then ${KEPT} else ${least('"stillOwed"', KEPT)} end`,
  `update payments set unspent = held where held > 0`,
  `update refunds set "madeGood" = amount where "paymentId" in (select id from payments where surplus)`,
  `insert into settlements ("invoiceId", "paymentId", amount)
    select "invoiceId", id, ${KEPT} - held from payments where ${SETTLES}`,
  `update invoices set credited = total - (select sum(amount) from settlements where "invoiceId" = invoices.id)
    where id in (select "invoiceId" from payments where ${SETTLES} and refunded + held > 0)`,
  `update invoices set heads = ${general('total - credited')},
    outstanding = case when state = 'issued' then total else 0 end`,
  `insert into "cardIntentInvoices" ("invoiceId", "intentId") select "invoiceId", id from "cardIntents"`,
  `update "cardIntents" set
    "studentId" = (select "studentId" from invoices where invoices.id = "cardIntents"."invoiceId"),
    amount = (select total from invoices where invoices.id = "cardIntents"."invoiceId"),
    status = case
      when exists (select 1 from payments where payments."processorRef" = "cardIntents"."processorRef"
        and "receiptNumber" is not null) then 'succeeded'
      when "checkAt" is null then 'cancelled'
      when live is null then 'withdrawn'
      when "processorRef" is null then 'creating'
      when exists (select 1 from payments where payments."processorRef" = "cardIntents"."processorRef"
        and payments.status = 'pending') then 'sent'
      else 'open' end`,
];

const OF_PAYMENTS = `from payments join invoices on invoices.id = payments."invoiceId"`;
const OF_REFUNDS = `${OF_PAYMENTS} join refunds on refunds."paymentId" = payments.id`;
const STANDS = `refunds.status <> 'failed'`;

interface Source {
  kind: string;
  day: string;
  amount: string;
  heads?: string;
  number?: string;
  description: string;
  method?: string;
  invoiceId?: string;
  paymentId?: string;
  refundId?: string;
  recordedBy?: string;
  from: string;
}

const ofPayment = { number: 'payments."receiptNumber"', method: 'payments.method', paymentId: 'payments.id' };
const ofRefund = { ...ofPayment, method: 'refunds.method', refundId: 'refunds.id', recordedBy: 'refunds."recordedBy"' };
const failedRefund = {
  day: `(select max("reversedOn") from refunds where "paymentId" = payments.id)`,
  from: `${OF_PAYMENTS} where ${SETTLES} and held > 0`,
};
/** What was refunded of a payment that then bounced. 1.0.0 never asked for it back, so a note on no invoice covers it. */
const FORGONE = `(-${KEPT} - (select coalesce(sum(earlier.amount), 0) from refunds as earlier
  where earlier."paymentId" = payments.id and earlier.status <> 'failed' and earlier.id < refunds.id))`;

/** In the order that they take within a day. Void invoices were in no figure, and have no entries. */
const SOURCES: Source[] = [
  {
    kind: 'charge',
    day: '"issuedOn"',
    amount: 'total',
    heads: general('total'),
    number: 'number',
    description: 'title',
    invoiceId: 'invoices.id',
    from: `from invoices where state in ('issued', 'paid')`,
  },
  {
    ...ofPayment,
    kind: 'payment',
    day: '"receivedOn"',
    amount: '-payments.amount',
    heads: `case when ${SETTLES} then ${general('payments.amount')} else '{}' end`,
    description: `coalesce(reference, '')`,
    recordedBy: 'payments."recordedBy"',
    from: `${OF_PAYMENTS} where "receiptNumber" is not null`,
  },
  ...[
    { size: 'refunds.amount', invoiceId: 'invoices.id', where: SETTLES },
    { size: least('refunds.amount', FORGONE), invoiceId: NO_ID, where: `reversed > 0 and ${FORGONE} > 0` },
  ].map(({ size, invoiceId, where }) => ({
    kind: 'credit-note',
    day: '"refundedOn"',
    amount: `-${size}`,
    heads: general(size),
    description: 'refunds.reason',
    invoiceId,
    refundId: 'refunds.id',
    recordedBy: 'refunds."recordedBy"',
    from: `${OF_REFUNDS} where ${STANDS} and ${where}`,
  })),
  {
    ...failedRefund,
    kind: 'credit-note',
    amount: '-held',
    heads: general('held'),
    description: `'A refund that did not reach the card'`,
    invoiceId: 'invoices.id',
  },
  { ...failedRefund, kind: 'settlement', amount: '0', heads: general('-held'), description: `''` },
  {
    ...ofRefund,
    kind: 'refund',
    day: '"refundedOn"',
    amount: 'refunds.amount',
    heads: `case when ${STANDS} and ${SETTLES} then ${general('-refunds.amount')} else '{}' end`,
    description: 'refunds.reason',
    from: OF_REFUNDS,
  },
  {
    ...ofRefund,
    kind: 'refund-undone',
    day: 'coalesce(refunds."reversedOn", "refundedOn")',
    amount: '-refunds.amount',
    description: `coalesce(refunds.failure, '')`,
    from: `${OF_REFUNDS} where not ${STANDS}`,
  },
  {
    ...ofPayment,
    kind: 'reversal',
    day: 'payments."reversedOn"',
    amount: 'reversed',
    heads: `case when ${KEPT} < 0 then ${general(KEPT)} else '{}' end`,
    description: `coalesce(payments.failure, '')`,
    from: `${OF_PAYMENTS} where reversed > 0`,
  },
];

function selectOf(source: Source, turn: number): string {
  const { kind, day, amount, heads = `'{}'`, number = NO_TEXT, description, method = NO_TEXT, from } = source;
  const { invoiceId = NO_ID, paymentId = NO_ID, refundId = NO_ID, recordedBy = NO_ID } = source;
  return `select ${turn} as turn, invoices."studentId", invoices."cohortId", ${day} as day, '${kind}' as kind,
    ${amount} as amount, ${heads} as heads, ${number} as number, ${description} as description, ${method} as method,
    ${invoiceId} as "invoiceId", ${paymentId} as "paymentId", ${refundId} as "refundId", ${recordedBy} as "recordedBy"
    ${from}`;
}

const IN_ORDER = 'order by day, turn, "refundId", "paymentId", "invoiceId"';
const OTHERS = `"studentId", "cohortId", day, kind, amount, heads, description, method, "invoiceId", "paymentId",
  "refundId", "recordedBy"`;

const ENTRIES = [
  `insert into "accountEntries" (number, ${OTHERS})
    select case when kind <> 'credit-note' then number
      else 'CRN-' || substr(cast(1000000 + row_number() over (partition by kind ${IN_ORDER}) as text), 2) end, ${OTHERS}
    from (${SOURCES.map(selectOf).join(' union all ')}) as history ${IN_ORDER}`,
  `insert into "feeCounters" (series, last) select 'credit-note', count(*) from "accountEntries" where kind = 'credit-note'`,
];

async function nameTermsOfRuns(db: Db): Promise<void> {
  const { rows } = await sql<{ id: string; terms: string }>`select id, terms from "feeRuns"`.execute(db);
  for (const { id, terms } of rows) {
    const [due] = (JSON.parse(terms) as { dueDates: string[] }).dueDates;
    await sql`update "feeRuns" set "termId" = (select id from terms where start <= ${due} and "end" >= ${due}
      order by start desc, id desc limit 1) where id = ${id}`.execute(db);
  }
}

/** Writes the entries that lead to what 1.0.0 stored, so that every student owes what they owed. */
export async function enterHistory(db: Db): Promise<void> {
  await runAll(db, [...BALANCES, ...ENTRIES]);
  await nameTermsOfRuns(db);
}
