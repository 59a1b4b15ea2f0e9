import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Android's packager takes `x.js.gz` for a duplicate of `x.js`, and a web view must run no service worker. */
const FOR_BROWSERS = /(\.br|\.gz|ngsw\.json|-worker\.js|-sw\.js|worker-basic\.min\.js)$/;

/** No server sends a phone's pages, so their policy travels inside them. */
const POLICY = "script-src 'self' https://js.stripe.com https://*.js.stripe.com; object-src 'none'; base-uri 'self'";

/** Copies the built web app into the form that the phone projects carry. */
export async function bundleForPhones(folder: string, collegeOrigin?: string): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await cp('dist/app', folder, { recursive: true, filter: (file) => !FOR_BROWSERS.test(file) });
  const tags = [`<meta http-equiv="Content-Security-Policy" content="${POLICY}">`];
  if (collegeOrigin) tags.push(`<meta name="campus-server" content="${collegeOrigin}">`);
  const index = join(folder, 'index.html');
  await writeFile(index, (await readFile(index, 'utf8')).replace('<title>', `${tags.join('')}<title>`));
}
