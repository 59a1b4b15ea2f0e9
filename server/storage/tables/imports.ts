/** What each `sourcedId` of a OneRoster set became, so that a later set or a delta finds the same record. */
export interface ImportsTables {
  oneRosterUsers: { source: string; userId: string };
  oneRosterClasses: { source: string; courseId: string };
}
