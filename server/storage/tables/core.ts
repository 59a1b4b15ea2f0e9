import type { Generated } from 'kysely';
import type { AuditKind } from '#models/operations/audit';
import type { Accent } from '#models/people/institution';
import type { Topic } from '#models/messages/topics';

export interface CoreTables {
  migrations: { name: string };
  /** In the database, so that every process shares them. A backup leaves them out. */
  secrets: { name: string; value: string };
  /** One row, with id 1, once the campus is set up. */
  institution: {
    id: string;
    campusId: string;
    name: string;
    timeZone: string;
    currency: string;
    accent: Accent;
    attendanceThreshold: number | null;
  };
  signIns: {
    id: Generated<string>;
    userId: string;
    proofHash: string;
    /** Counts the refreshes. Only the newest refresh token is good. */
    generation: number;
    /** Of the random value that the device sent with the last refresh, by which a repeat of it is known. */
    attemptHash: string | null;
    userAgent: string;
    /** Made on a computer that others use. */
    shared: Generated<boolean>;
    createdAt: string;
    refreshedAt: string;
  };
  /** `purpose` is null for a link that 1.0.0 made. */
  passwordLinks: { tokenHash: string; userId: string; expiresAt: string; purpose: 'resetLink' | 'invitation' | null };
  throttles: { key: string; failures: number; lastFailedAt: string };
  preferences: { userId: string; json: string };
  /** `bodyHash` is null for one that 1.0.0 stored. */
  receipts: { userId: string; requestHash: string; bodyHash: string | null; reply: string; createdAt: string };
  auditLog: {
    id: Generated<string>;
    at: string;
    /** Null when the server acted by itself. No foreign key: the log outlives what it names. */
    actorId: string | null;
    kind: AuditKind;
    action: string;
    recordId: string | null;
    /** The person whom the change concerns. */
    personId: string | null;
    summary: string;
    search: string;
    details: string | null;
  };
  jobs: {
    id: Generated<string>;
    kind: string;
    payload: string;
    /** While a job with this key waits, another is not added. */
    onceKey: string | null;
    /** When it is due; while it runs, when its lease ends; null once it has failed for good. */
    runAt: string | null;
    attempts: number;
    lastError: string | null;
    /** For a recurring job, when it last succeeded. */
    createdAt: string;
  };
  notices: {
    id: Generated<string>;
    topic: Topic;
    title: string;
    body: string;
    link: string;
    onceKey: string | null;
    createdAt: string;
  };
  inbox: { userId: string; noticeId: string; readAt: string | null };
}
