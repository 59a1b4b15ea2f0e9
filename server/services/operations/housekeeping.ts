import { DAY, LIFETIMES } from '../../config/lifetimes';
import { deleteExpiredPasswordLinks } from '../../data/accounts/credentials';
import { deleteStoredRepliesBefore } from '../../data/engine/idempotency';
import { deleteSignInsIdleSince } from '../../data/accounts/sign-ins';
import { deleteFailuresBefore } from '../../data/engine/throttles';
import type { Job } from '../engine/jobs';
import { addSeconds } from '../engine/time';
import { deleteNoticesBefore } from '../../data/messages/notices';

export const forgetExpired: Job = {
  kind: 'housekeeping.expired',
  everySeconds: DAY,
  async run({ db, settledNow: now }) {
    await deleteExpiredPasswordLinks(db, now);
    await deleteSignInsIdleSince(db, addSeconds(now, -LIFETIMES.idleSignIn));
    await deleteFailuresBefore(db, addSeconds(now, -LIFETIMES.failedAttempts));
    await deleteStoredRepliesBefore(db, addSeconds(now, -LIFETIMES.storedReply));
    await deleteNoticesBefore(db, addSeconds(now, -LIFETIMES.notification));
  },
};
