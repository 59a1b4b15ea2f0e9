import { DAY, LIFETIMES } from '../config/lifetimes';
import { deleteExpiredPasswordLinks } from '../data/credentials';
import { deleteReceiptsBefore } from '../data/receipts';
import { deleteSignInsIdleSince } from '../data/sign-ins';
import { deleteFailuresBefore } from '../data/throttles';
import type { Job } from './jobs';
import { addSeconds } from './time';

export const forgetExpired: Job = {
  kind: 'housekeeping.expired',
  everySeconds: DAY,
  async run({ db, now }) {
    await deleteExpiredPasswordLinks(db, now);
    await deleteSignInsIdleSince(db, addSeconds(now, -LIFETIMES.idleSignIn));
    await deleteFailuresBefore(db, addSeconds(now, -LIFETIMES.failedAttempts));
    await deleteReceiptsBefore(db, addSeconds(now, -LIFETIMES.idempotencyReceipt));
  },
};
