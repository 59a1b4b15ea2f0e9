export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
/** How far the clocks of several servers may differ. */
export const CLOCK_SLACK_SECONDS = MINUTE;

/** In seconds. */
export const LIFETIMES = {
  accessToken: 15 * MINUTE,
  idleSignIn: 30 * DAY,
  signIn: 90 * DAY,
  /** On a shared computer. An open app refreshes with each access token. */
  idleSharedSignIn: 30 * MINUTE,
  sharedSignIn: 12 * HOUR,
  passkeyChallenge: 5 * MINUTE,
  /** How long a replaced refresh token still works, for a client that lost the reply and named no attempt. */
  refreshGrace: MINUTE,
  /** How long a new sign-in stands in for the password of someone who has none. */
  freshSignIn: 10 * MINUTE,
  signOnVisit: 15 * MINUTE,
  signOnTicket: 5 * MINUTE,
  resetLink: HOUR,
  invitation: 30 * DAY,
  temporaryPassword: 30 * DAY,
  /** Longer than a sign-in, since a queued write may wait out a vacation. */
  storedReply: 120 * DAY,
  failedAttempts: DAY,
  /** Over a year, so that last year's can be looked up. What it told of stays in its own record. */
  notification: 400 * DAY,
} as const;
