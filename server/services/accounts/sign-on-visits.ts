import { conflict, Refusal } from '#models/base/refusal';
import { PHONE_STATE_PREFIX, SIGN_ON_RETURN_PATH } from '#models/accounts/sign-on.api';
import { LIFETIMES } from '../../config/lifetimes';
import { OpenIdProvider, ProviderDown, type VisitChecks } from '../../providers/accounts/openid';
import { accountFromClaims, type OutsideAccount } from '../../providers/accounts/sign-on-claims';
import { randomToken } from '../../providers/accounts/tokens';
import type { SystemContext } from '../engine/context';
import { perRuntime, type Runtime } from '../engine/runtime';

// Nothing is stored for a visit to the provider, so any server process can finish it. The app keeps a random `flow`,
// and the state, nonce and PKCE verifier are keyed hashes of it. With a changed flow or purpose they no longer match.

/** A link is tied to the sign-in that gave the password for it. */
export type Purpose = 'sign in' | `link ${string}`;

export const signOnExpired = (): Refusal =>
  new Refusal(422, 'sign_on_failed', 'That sign-in took too long or could not be confirmed. Start again.');

export const providerOf = perRuntime(({ settings: { signOn, publicUrl } }) => {
  if (!signOn) throw conflict('no_sign_on', 'Single sign-on is not set up on this server.');
  return new OpenIdProvider(signOn, publicUrl + SIGN_ON_RETURN_PATH);
});

function checksFor({ signer }: Runtime, purpose: Purpose, flow: string): VisitChecks {
  const derive = (name: string): string => signer.mac(`sign-on ${name}`, `${purpose}\n${flow}`);
  const prefix = flow.endsWith('.phone') ? PHONE_STATE_PREFIX : '';
  return { state: prefix + derive('state'), nonce: derive('nonce'), verifier: derive('verifier') };
}

async function ask<Answer>(runtime: Runtime, question: (provider: OpenIdProvider) => Promise<Answer>): Promise<Answer> {
  const provider = providerOf(runtime);
  try {
    return await question(provider);
  } catch (err) {
    // Such as `invalid_client`, which tells an operator that the secret is wrong.
    const reason = String((err as { error?: unknown }).error ?? '').slice(0, 60);
    runtime.log.warn({ err, reason }, 'Single sign-on failed');
    if (!(err instanceof ProviderDown)) throw signOnExpired();
    throw new Refusal(503, 'sign_on_unreachable', 'Single sign-on cannot be reached just now. Try again shortly.');
  }
}

export async function beginVisit(
  { runtime, now }: SystemContext,
  purpose: Purpose,
  phone = false,
): Promise<{ url: string; flow: string }> {
  const flow = `${Date.parse(now) + LIFETIMES.signOnVisit * 1000}.${randomToken()}.${phone ? 'phone' : 'web'}`;
  return { flow, url: await ask(runtime, (provider) => provider.addressFor(checksFor(runtime, purpose, flow))) };
}

export async function finishVisit(
  { runtime, now, institution }: SystemContext,
  purpose: Purpose,
  { flow, response }: { flow: string; response: string },
): Promise<OutsideAccount> {
  const { rules } = providerOf(runtime).settings;
  if (!(Date.parse(now) < Number(flow.split('.')[0]))) throw signOnExpired();
  if (new URLSearchParams(response).get('error') === 'access_denied')
    throw new Refusal(422, 'sign_on_declined', 'Signing in was cancelled, or that account may not use the portal.');
  const claims = await ask(runtime, (provider) => provider.claimsFrom(response, checksFor(runtime, purpose, flow)));
  const account = accountFromClaims(rules, claims);
  if (!account) throw new Refusal(403, 'outside_account', `Choose the account that ${institution.name} gave you.`);
  return account;
}
