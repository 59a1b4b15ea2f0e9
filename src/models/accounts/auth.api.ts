import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { email, nothing, text, token } from '../base/fields';
import { institution } from '../people/institution';
import { newPassword, signedInUser } from '../people/user';
import { EVERYONE } from '../access/who';

const typedPassword = z.string().check(z.minLength(1), z.maxLength(128));

/**
 * The browser app sets `cookie`, and gets its refresh token in an HttpOnly cookie instead of the reply. With `shared`,
 * the sign-in is a short one, for a computer that others use.
 */
export const delivery = { cookie: z.optional(z.boolean()), shared: z.optional(z.boolean()) };

/** Asked again before a change to how someone signs in. Left out by those who have no password. */
export const confirmation = { password: z.optional(typedPassword) };

/** Six digits from an app, or a recovery code, however it was spaced or capitalised. */
export const oneTimeCode = z.string().check(
  z.maxLength(100),
  z.overwrite((code) =>
    code
      .normalize('NFKC')
      .replace(/[\s\p{Pd}]/gu, '')
      .toLowerCase(),
  ),
  z.minLength(1),
);

export const signedIn = z.object({
  accessToken: z.string(),
  refreshToken: z.optional(z.string()),
  /** Sent back with later sign-ins to this account, so that a stranger's failures do not delay this device. */
  deviceToken: z.string(),
  mustChangePassword: z.boolean(),
  /** Present while the person's role requires two-step codes and they have none. */
  mustSetUpTwoStep: z.optional(z.boolean()),
  user: signedInUser,
  campusId: z.string(),
  institution,
});
export type SignedIn = z.output<typeof signedIn>;

const signInRoute = { method: 'POST', who: 'public', offline: 'online', tags: [], reply: signedIn } as const;

export const authApi = {
  campus: {
    method: 'GET',
    path: '/campus',
    summary: 'What the sign-in screen needs; the institution is null until set-up',
    who: 'public',
    offline: 'cache',
    tags: ['institution'],
    input: nothing,
    reply: z.object({
      campusId: z.nullable(z.string()),
      institution: z.nullable(institution),
      sendsMail: z.boolean(),
      /** The name of the single sign-on provider. */
      signOn: z.optional(z.string()),
      passkeys: z.optional(z.boolean()),
      demo: z.boolean(),
    }),
  },
  setup: {
    ...signInRoute,
    path: '/setup',
    summary: 'Create the institution and its first administrator',
    status: 201,
    input: z.object({
      token,
      institution,
      admin: z.object({ name: text(), email, password: newPassword }),
      ...delivery,
    }),
  },
  login: {
    ...signInRoute,
    path: '/auth/login',
    summary: 'Sign in; answers 401 code_required if a two-step code is needed',
    input: z.object({
      email,
      password: typedPassword,
      code: z.optional(oneTimeCode),
      deviceToken: z.optional(token),
      ...delivery,
    }),
  },
  refresh: {
    ...signInRoute,
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens; after a lost reply, repeat it with the same random attempt',
    input: z.object({ refreshToken: z.optional(token), attempt: z.optional(z.uuid()), ...delivery }),
  },
  changePassword: {
    ...signInRoute,
    path: '/auth/change-password',
    summary: 'Change the password and end all other sign-ins',
    who: EVERYONE,
    whileRestricted: 'password',
    input: z.object({ currentPassword: typedPassword, newPassword, ...delivery }),
  },
  requestReset: {
    ...signInRoute,
    path: '/auth/reset',
    summary: 'Mail a reset link; the reply is the same for unknown addresses',
    input: z.object({ email }),
    reply: nothing,
  },
  checkLink: {
    ...signInRoute,
    path: '/auth/check-link',
    summary: 'Whether a reset or invitation link still works, without using it; 422 if not',
    input: z.object({ token }),
    reply: nothing,
  },
  setPassword: {
    ...signInRoute,
    path: '/auth/set-password',
    summary: 'Choose a password with a reset or invitation link, then sign in with it',
    input: z.object({ token, newPassword }),
    reply: z.object({ email }),
  },
  logout: {
    ...signInRoute,
    path: '/auth/logout',
    summary: 'End a sign-in and unbind its push token',
    input: z.object({ refreshToken: z.optional(token), ...delivery }),
    reply: nothing,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in person',
    who: EVERYONE,
    offline: 'cache',
    tags: ['people', 'institution'],
    input: nothing,
    reply: z.object({ user: signedInUser, institution }),
  },
} satisfies Api;
