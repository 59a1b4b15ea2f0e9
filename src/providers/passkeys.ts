import { isPhoneApp } from './platform';

/** The phone apps run at an origin of their own, for which no passkey of the portal's can be used. */
export function deviceHasPasskeys(): boolean {
  return !isPhoneApp() && 'PublicKeyCredential' in globalThis;
}

/** Takes and gives WebAuthn's JSON. Undefined if the person backs out, or the device has no passkey to offer. */
export async function askAuthenticator(task: 'create' | 'get', options: string): Promise<string | undefined> {
  const { startAuthentication, startRegistration } = await import('@simplewebauthn/browser');
  try {
    const ask = task === 'create' ? startRegistration : startAuthentication;
    return JSON.stringify(await ask({ optionsJSON: JSON.parse(options) as never }));
  } catch (error) {
    if (error instanceof Error && ['NotAllowedError', 'AbortError'].includes(error.name)) return undefined;
    throw error;
  }
}
