const SCRIPT = '/ngsw-worker.js';

/** After one failed download, Angular's worker saves nothing more and serves no new page until it is started again. */
export async function hasWorkerGivenUp(): Promise<boolean> {
  const registration = await navigator.serviceWorker.getRegistration('/');
  if (!registration) return true;
  if (!navigator.serviceWorker.controller || registration.installing || registration.waiting) return false;
  const report = await (await fetch('/ngsw/state')).text();
  return /^Driver state: (?!NORMAL)/m.test(report);
}

/**
 * A browser starts a worker afresh only for a script with another address. The usual address is then put back, as each
 * page asks for it. The saved files stay, so the downloads go on from where they stopped.
 */
export async function restartWorker(): Promise<void> {
  await navigator.serviceWorker.register(`${SCRIPT}?restart=${Date.now()}`);
  await navigator.serviceWorker.register(SCRIPT);
}
