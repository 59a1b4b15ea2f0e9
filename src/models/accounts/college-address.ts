import * as z from 'zod/mini';

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;

function urlOf(typed: string): URL | undefined {
  try {
    const url = new URL(HAS_SCHEME.test(typed) ? typed : `https://${typed}`);
    // An e-mail address would otherwise pass as a user at the mail domain.
    return url.username || url.password || !/^[\w.:[\]-]+$/.test(url.host) ? undefined : url;
  } catch {
    return undefined;
  }
}

/** A portal's origin, from its name as people type it or from any link into it. */
export const collegeAddress = z.string().check(
  z.trim(),
  z.refine((typed) => urlOf(typed) !== undefined, 'Enter a web address, such as portal.college.edu.'),
  z.refine(
    (typed) => (urlOf(typed)?.protocol ?? 'https:') === 'https:',
    'The app needs a secure address, which starts with https://.',
  ),
  z.overwrite((typed) => urlOf(typed)?.origin ?? typed),
);
