/** Put in the page by `npm run phone -- --address`. */
const FIXED_ORIGIN = document.querySelector<HTMLMetaElement>('meta[name="campus-server"]')?.content;

/** Null on a phone that has yet to be told, and undefined in a browser. */
let chosenOrigin: string | null | undefined;

/** For a phone app, before it starts. */
export function useChosenCollege(origin: string | null): void {
  chosenOrigin = origin;
}

/** Whether the person says which college to use, as in a phone app that was not built for one. */
export function collegeIsChosen(): boolean {
  return chosenOrigin !== undefined && !FIXED_ORIGIN;
}

export function needsCollege(): boolean {
  return collegeIsChosen() && !chosenOrigin;
}

/** The origin of the college's server. In a browser it is the one that served the app. */
export function serverOrigin(): string {
  return FIXED_ORIGIN ?? chosenOrigin ?? location.origin;
}

export function apiUrl(path: string): string {
  return `${serverOrigin()}/api${path}`;
}
