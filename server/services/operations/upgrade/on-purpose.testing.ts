// What an upgrade from 1.0.0 changes on purpose. An entry gives its reason, and the test that holds the new value.

/** A table or `table.column` whose values a migration moves or rewrites. */
export const RESHAPED: Record<string, string> = {
  'leaveRequests.days': 'Worked out from the dates, as the answers of /leave show.',
  'submissions.fileId': 'Moved to submissionFiles; the recorded answers hold each `fileId` and its bytes.',
};

/** A field of a stable reply, as `path field`: `/courses/:id sessions[].room`. It covers all that is inside the field. */
export const ANSWERED_DIFFERENTLY: Record<string, string> = {};
