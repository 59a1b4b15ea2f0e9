import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';

export interface StoredCredential {
  credentialKey: string;
  publicKey: string;
  counter: number;
}

type AcceptsChallenge = (challenge: string) => boolean;

const library = (): Promise<typeof import('@simplewebauthn/server')> => import('@simplewebauthn/server');
const fromBase64 = (text: string): Buffer<ArrayBuffer> => Buffer.from(text, 'base64url');
const CREDENTIAL_KEY = /^[\w-]{1,1400}$/;

/** The key of the passkey that an answer claims to come from. */
export function claimedKey(credential: string): string | undefined {
  try {
    const { id } = JSON.parse(credential) as { id: unknown };
    return typeof id === 'string' && CREDENTIAL_KEY.test(id) ? id : undefined;
  } catch {
    return undefined;
  }
}

/** The device must always check who is holding it, which is what lets a passkey stand for both steps. */
export class RelyingParty {
  private readonly rpID: string;

  constructor(private readonly origin: string) {
    this.rpID = new URL(origin).hostname;
  }

  async optionsToAdd(
    challenge: string,
    owner: { handle: string; email: string; name: string; college: string },
    existing: StoredCredential[],
  ): Promise<string> {
    const options = (await library()).generateRegistrationOptions({
      rpID: this.rpID,
      rpName: owner.college,
      userID: fromBase64(owner.handle),
      userName: owner.email,
      userDisplayName: owner.name,
      challenge,
      excludeCredentials: existing.map(({ credentialKey }) => ({ id: credentialKey })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    return JSON.stringify(await options);
  }

  async optionsToSignIn(challenge: string): Promise<string> {
    const { generateAuthenticationOptions } = await library();
    return JSON.stringify(
      await generateAuthenticationOptions({ rpID: this.rpID, challenge, userVerification: 'required' }),
    );
  }

  /** Undefined unless the answer is genuine. */
  async added(credential: string, accepts: AcceptsChallenge): Promise<StoredCredential | undefined> {
    const { verifyRegistrationResponse } = await library();
    try {
      const response = JSON.parse(credential) as RegistrationResponseJSON;
      const { registrationInfo } = await verifyRegistrationResponse({ response, ...this.expecting(accepts) });
      if (!registrationInfo || !CREDENTIAL_KEY.test(registrationInfo.credential.id)) return undefined;
      const { id, publicKey, counter } = registrationInfo.credential;
      return { credentialKey: id, publicKey: Buffer.from(publicKey).toString('base64url'), counter };
    } catch {
      return undefined;
    }
  }

  /** Gives the passkey's new count, if the answer is genuine. */
  async signed(credential: string, stored: StoredCredential, accepts: AcceptsChallenge): Promise<number | undefined> {
    const { verifyAuthenticationResponse } = await library();
    try {
      const { verified, authenticationInfo } = await verifyAuthenticationResponse({
        response: JSON.parse(credential) as AuthenticationResponseJSON,
        credential: { id: stored.credentialKey, publicKey: fromBase64(stored.publicKey), counter: stored.counter },
        ...this.expecting(accepts),
      });
      return verified ? authenticationInfo.newCounter : undefined;
    } catch {
      return undefined;
    }
  }

  private expecting(accepts: AcceptsChallenge): {
    expectedChallenge: AcceptsChallenge;
    expectedOrigin: string;
    expectedRPID: string;
    requireUserVerification: true;
  } {
    return {
      expectedChallenge: (encoded) => accepts(fromBase64(encoded).toString()),
      expectedOrigin: this.origin,
      expectedRPID: this.rpID,
      requireUserVerification: true,
    };
  }
}
