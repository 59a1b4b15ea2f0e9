import type { SignedIn } from '#models/accounts/auth.api';
import { Refusal } from '#models/base/refusal';
import { DAY, LIFETIMES } from '../../config/lifetimes';
import { lockName, lockRow } from '../../data/query/locks';
import {
  advanceSignIn,
  deleteSignIn,
  deleteSignInsOf,
  findSignIn,
  insertSignIn,
  lastAttemptHash,
  type SignIn,
} from '../../data/accounts/sign-ins';
import { digest, randomToken, sameSecret } from '../../providers/accounts/tokens';
import type { PublicContext, SystemContext, SystemTx, Tx } from '../engine/context';
import type { Runtime } from '../engine/runtime';
import { secondsBetween } from '../engine/time';
import { tell, transact } from '../engine/transaction';
import { deleteFeeds } from '../../data/timetable/calendar-feeds';

// A sign-in is a random secret that only its device holds. The refresh token carries the secret, the access token
// its hash, and the database the hash of that. So neither a copy of the database nor an access token yields more.
const proofOf = digest;
const storedFormOf = (secret: string): string => digest(proofOf(secret));

export const signInEnded = (): Refusal => new Refusal(401, 'unauthorized', 'Sign in to continue.');
export const accountInactive = (): Refusal =>
  new Refusal(403, 'inactive', 'This account has been deactivated. Ask an administrator.');

/** The app takes this for being offline, and stays signed in. */
const clockInDoubt = (): Refusal =>
  new Refusal(503, 'unavailable', "The server's clock has just changed. Try again in a minute.", undefined, 60);

/** Browsers can bring back a closed session, so the server too keeps a shared computer's sign-in short. */
export function hasExpired(signIn: Pick<SignIn, 'startedAt' | 'refreshedAt' | 'shared'>, now: string): boolean {
  const [idle, whole] = signIn.shared
    ? [LIFETIMES.idleSharedSignIn, LIFETIMES.sharedSignIn]
    : [LIFETIMES.idleSignIn, LIFETIMES.signIn];
  return secondsBetween(signIn.refreshedAt, now) >= idle || secondsBetween(signIn.startedAt, now) >= whole;
}

export interface Delivery {
  cookie?: boolean;
  shared?: boolean;
}

/** Gives the new sign-in's secret. */
export async function createSignIn(tx: SystemTx, userId: string, userAgent: string, shared = false): Promise<string> {
  const secret = randomToken();
  const times = { createdAt: tx.now, refreshedAt: tx.now };
  await insertSignIn(tx.db, { userId, proofHash: storedFormOf(secret), generation: 0, userAgent, shared, ...times });
  return secret;
}

export function accessTokenFor({ signer, clock }: Runtime, userId: string, secret: string): string {
  const exp = Math.floor(Date.parse(clock()) / 1000) + LIFETIMES.accessToken;
  return signer.signAccess({ sub: userId, proof: proofOf(secret), exp });
}

export function deviceTokenFor({ signer }: Runtime, email: string, device: string): string {
  return `${device}.${signer.mac('device', `${email} ${device}`)}`;
}

export async function startSignIn(tx: Tx<PublicContext>, userId: string, delivery: Delivery): Promise<SignedIn> {
  const secret = await createSignIn(tx, userId, tx.http.header('user-agent')?.slice(0, 300) ?? '', delivery.shared);
  const signIn = await findSignIn(tx.db, storedFormOf(secret));
  if (!signIn) throw signInEnded();
  tx.runtime.log.info({ userId }, 'Signed in');
  return issueTokens(tx, signIn, secret, delivery);
}

/** The sign-in behind an access token, and when that token stops working. */
export async function authenticate(runtime: Runtime, token: string): Promise<{ signIn: SignIn; expiresInMs: number }> {
  const claims = runtime.signer.verifyAccess(token);
  const expiresInMs = claims ? claims.exp * 1000 - Date.parse(runtime.clock()) : 0;
  // One that would last for days was made while the clock was wrong.
  const signIn =
    claims && expiresInMs > 0 && expiresInMs < DAY * 1000 && (await findSignIn(runtime.database, digest(claims.proof)));
  if (!signIn) throw signInEnded();
  if (!signIn.user.active) throw accountInactive();
  return { signIn, expiresInMs };
}

export async function refreshSignIn(
  context: PublicContext,
  input: Delivery & { refreshToken?: string; attempt?: string },
): Promise<SignedIn> {
  const presented = readRefreshToken(context, input);
  if (!presented) throw signInEnded();
  const { secret, generation } = presented;
  const attemptHash = input.attempt ? digest(input.attempt) : null;

  // The refusal is thrown after the transaction, so that ending the sign-in is not rolled back.
  const renewed = await transact(context, async ({ db, now }) => {
    await lockName(db, storedFormOf(secret));
    const signIn = await findSignIn(db, storedFormOf(secret));
    if (!signIn) return undefined;
    if (!signIn.user.active) throw accountInactive();
    const idle = secondsBetween(signIn.refreshedAt, now);
    // It is not deleted here, so that it outlives a clock that is wrong for a while.
    if (hasExpired(signIn, now)) {
      if (context.runtime.clockHasLeapt()) throw clockInDoubt();
      return undefined;
    }
    if (generation === signIn.generation) {
      await advanceSignIn(db, signIn.id, { generation: generation + 1, attemptHash, refreshedAt: now });
      return { ...signIn, generation: generation + 1 };
    }
    if (generation === signIn.generation - 1) {
      // A device that lost the reply may be offline for hours. A copy of its token lacks the attempt, which came later.
      const isRepeat = attemptHash !== null && attemptHash === (await lastAttemptHash(db, signIn.id));
      if (isRepeat || Math.abs(idle) <= LIFETIMES.refreshGrace) return signIn;
    }
    // A token used twice may have been copied.
    await deleteSignIn(db, signIn.id);
    return undefined;
  });
  if (!renewed) throw signInEnded();
  return issueTokens(context, renewed, secret, input);
}

export async function endSignIn(tx: Tx<PublicContext>, input: Delivery & { refreshToken?: string }): Promise<void> {
  const presented = readRefreshToken(tx, input);
  const bearer = tx.runtime.signer.verifyAccess(tx.http.header('authorization')?.slice('Bearer '.length) ?? '');
  const proof = presented ? proofOf(presented.secret) : bearer?.proof;
  const signIn = proof && (await findSignIn(tx.db, digest(proof)));
  if (signIn) await deleteSignIn(tx.db, signIn.id);
  if (input.cookie) tx.http.setCookie(cookieName(tx), undefined, 0);
}

/** Has a person's open apps ask who they are, so that one whose sign-in has ended wipes its screens at once. */
export function recheckSignIns(tx: SystemTx, userId: string): void {
  tell(tx, { userIds: [userId] }, ['people']);
}

/** Orders sign-ins and changes of credentials. Not by the person's row, which a long import may hold. */
export function lockCredentials({ db }: SystemTx, userId: string): Promise<void> {
  return lockName(db, `credentials ${userId}`);
}

export async function endSignInsOf(tx: SystemTx, userId: string, exceptId?: string): Promise<void> {
  // A sign-in or a change of password that is under way would otherwise start a sign-in that this never sees.
  await lockRow(tx.db, 'users', userId);
  await lockCredentials(tx, userId);
  await deleteSignInsOf(tx.db, [userId], exceptId);
  // Any of them could have made a calendar link, which needs no sign-in.
  await deleteFeeds(tx.db, [userId]);
  recheckSignIns(tx, userId);
}

function issueTokens(context: PublicContext, signIn: SignIn, secret: string, { cookie }: Delivery): SignedIn {
  const { runtime, http } = context;
  const { user, campusId, institution, mustChangePassword } = signIn;
  const refreshToken = refreshTokenFor(runtime, secret, signIn.generation);
  if (cookie) http.setCookie(cookieName(context), refreshToken, signIn.shared ? undefined : LIFETIMES.idleSignIn);
  return {
    accessToken: accessTokenFor(runtime, user.id, secret),
    refreshToken: cookie ? undefined : refreshToken,
    deviceToken: deviceTokenFor(runtime, user.email, signIn.id),
    mustChangePassword,
    mustSetUpTwoStep: signIn.mustSetUpTwoStep || undefined,
    user,
    campusId,
    institution,
  };
}

function refreshTokenFor({ signer }: Runtime, secret: string, generation: number): string {
  return `${secret}.${generation}.${signer.mac('refresh', `${secret}.${generation}`)}`;
}

function readRefreshToken(
  context: PublicContext,
  { refreshToken, cookie }: Delivery & { refreshToken?: string },
): { secret: string; generation: number } | undefined {
  const token = refreshToken ?? (cookie ? context.http.cookie(cookieName(context)) : undefined) ?? '';
  const [secret = '', generation] = token.split('.');
  const genuine = sameSecret(token, refreshTokenFor(context.runtime, secret, Number(generation)));
  return genuine ? { secret, generation: Number(generation) } : undefined;
}

/** Cookies ignore ports, so the demo and a real campus on one machine need different names. */
function cookieName({ runtime }: SystemContext): string {
  return `refresh-${runtime.signer.mac('cookie', '').slice(0, 8)}`;
}
