import { DAY, HOUR } from './lifetimes';

export const UPLOADS = {
  /** A file that no record holds is deleted once it is this old. A phone may upload and then lose its signal for days. */
  unattachedSeconds: 7 * DAY,
  /** What one person may have uploaded and not attached, so that nobody can fill the disk unseen. */
  unattachedBytes: 2 * 1024 ** 3,
  /** Bytes outlive their row by this long, for a backup or a download that began before the row went. */
  deletedBytesSeconds: 6 * HOUR,
  /** How long an upload in parts can be taken up again. Shorter than the life of a file that is not attached. */
  resumableSeconds: 3 * DAY,
  unfinishedSeconds: HOUR,
  nameLength: 200,
} as const;
