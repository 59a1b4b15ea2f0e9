import type { Generated } from 'kysely';
import type { Role } from '#models/access/roles';

export interface SecurityTables {
  twoSteps: {
    userId: string;
    key: string;
    /** The half-minute of the last code that was accepted. No code up to it works again. */
    lastStep: number;
    since: string;
  };
  recoveryCodes: { userId: string; codeHash: string };
  /** The roles that must use two-step codes. */
  twoStepRoles: { requiredRole: Role };
  passkeys: {
    id: Generated<string>;
    userId: string;
    /** Both in base64url. */
    credentialKey: string;
    publicKey: string;
    counter: number;
    /** Of the device that it was added on. */
    name: string;
    createdAt: string;
    /** No challenge from before this works again. */
    usedAt: string | null;
  };
  signOnLinks: {
    userId: string;
    issuer: string;
    subject: string;
    /** What the provider called the account when it was linked. Only ever shown. */
    label: string;
    linkedAt: string;
    /** Stands for a visit to the provider, while the person finds their two-step code. */
    ticketHash: string | null;
    ticketUntil: string | null;
  };
}
