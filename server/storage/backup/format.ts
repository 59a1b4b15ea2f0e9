import * as z from 'zod/mini';

/** An archive holds, in order: this, `tables/<name>/<page>.json`, `fonts/<name>`, `files/<key>`, and its seal. */
export const MANIFEST = 'manifest.json';

export const manifest = z.object({
  product: z.literal('campus-portal'),
  version: z.string(),
  college: z.string(),
  takenAt: z.string(),
  migrations: z.array(z.string()),
  /** The highest id ever given out, by table. */
  lastIds: z.record(z.string(), z.int()),
});
export type Manifest = z.output<typeof manifest>;

export interface BackupContents extends Pick<Manifest, 'college' | 'takenAt'> {
  rows: number;
  files: number;
  /** Uploads that have a record and no bytes. */
  missingFiles: number;
}

/**
 * Never in a backup, and emptied by a restore, each before what it refers to: push tokens, sign-ins and the signing
 * key. So a copied archive lets nobody in, and a device that was signed out since does not come back.
 */
export const SIGN_IN_TABLES = ['devices', 'signIns', 'secrets'] as const;
