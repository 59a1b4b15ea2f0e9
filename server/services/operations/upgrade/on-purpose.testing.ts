// What an upgrade from 1.0.0 changes on purpose. An entry gives its reason, and the test that holds the new value.

/** A table or `table.column` whose values a migration moves or rewrites. */
export const RESHAPED: Record<string, string> = {
  'payments.surplus': 'Became the amount `held`: fees/upgrade.test.ts',
  'payments.stillOwed': 'Became the amount `held`: fees/upgrade.test.ts',
  'refunds.madeGood': 'Also counts what was refunded of a surplus: fees/upgrade.test.ts',
  'cardIntents.live': 'Became `status`: fees/upgrade.test.ts',
  'cardIntents.invoiceId': 'Moved to cardIntentInvoices: fees/upgrade.test.ts',
  'leaveRequests.days': 'Worked out from the dates, as the answers of /leave show.',
  'submissions.fileId': 'Moved to submissionFiles; the recorded answers hold each `fileId` and its bytes.',
};

/** A field of a stable reply, as `path field`: `/courses/:id sessions[].room`. It covers all that is inside the field. */
export const ANSWERED_DIFFERENTLY: Record<string, string> = {
  '/preferences tiles': 'The default tiles gain the exam office’s: results/course/course-results.test.ts',
  ...Object.fromEntries([
    ...['surplus', 'stillOwed'].map((field) => [
      `/invoices/:id payments[].${field}`,
      'Became the amount `held`: fees/upgrade.test.ts',
    ]),
    ...[
      '/reports/fees totals.collected',
      '/reports/fees months[].collected',
      '/reports/fees cohorts[].collected',
      '/reports/fees [].Collected',
      '/dashboard collection.collected',
    ].map((field) => [field, 'What bounced is now apart, as `reversed`: fees/upgrade.test.ts']),
  ]),
};
