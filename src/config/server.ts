import { isPhoneApp } from '../providers/platform';
import { readNote } from '../storage/device-notes';

/** Put in the page by `npm run phone -- --address`. */
const FIXED_ORIGIN = document.querySelector<HTMLMetaElement>('meta[name="campus-server"]')?.content;

/** Whether the person says which college to use, as in a phone app that was not built for one. */
export function collegeIsChosen(): boolean {
  return isPhoneApp() && !FIXED_ORIGIN;
}

export function needsCollege(): boolean {
  return collegeIsChosen() && !readNote('college');
}

/** The origin of the college's server. In a browser it is the one that served the app. */
export function serverOrigin(): string {
  return FIXED_ORIGIN ?? (isPhoneApp() ? readNote('college') : null) ?? location.origin;
}

export function apiUrl(path: string): string {
  return `${serverOrigin()}/api${path}`;
}
