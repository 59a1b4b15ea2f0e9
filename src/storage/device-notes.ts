import { Injectable } from '@angular/core';
import type { SignedIn } from '#models/accounts/auth.api';
import type { Accent } from '#models/people/institution';
import type { Preferences } from '#models/accounts/preferences';
import type { KeyValue } from './key-value';

export type Account = Pick<SignedIn, 'user' | 'campusId' | 'institution' | 'mustChangePassword' | 'mustSetUpTwoStep'>;

export interface SignOnVisit {
  purpose: 'sign-in' | 'link';
  flow: string;
  /** The screen to open afterwards. */
  next: string;
}

interface Notes {
  account: Account;
  /** The origin of the server that a phone app was pointed at. */
  college: string;
  /** Also read by `public/first-paint.js`. */
  look: Pick<Preferences, 'theme' | 'textScale'> & { accent: Accent };
  /** Someone signed out, and the server has not heard of it yet. */
  revocationDue: true;
  /** Names a refresh whose reply has yet to come, so that the server can tell its repeat from a stolen token. */
  refreshAttempt: string;
  /** By a hash of the e-mail address, so that a shared phone holds no list of who used it. */
  deviceTokens: Record<string, string>;
  /** Here, since a phone may close the app while the provider's page is in front. */
  signOnVisit: SignOnVisit;
}

const PREFIX = 'campus.';
const SHARED = `${PREFIX}shared`;
/** It names nobody, and the server should hear of it even if the tab is closed first. */
const ALWAYS_KEPT: keyof Notes = 'revocationDue';

/** Then all that the app knows of the person lives in this tab, and goes with it. */
export function onSharedComputer(): boolean {
  return sessionStorage.getItem(SHARED) !== null;
}

function storageFor(name: keyof Notes): Storage {
  return onSharedComputer() && name !== ALWAYS_KEPT ? sessionStorage : localStorage;
}

let phoneCopy: KeyValue | undefined;
let copying: Promise<unknown> = Promise.resolve();

/** A phone may evict its web view's storage, so there the notes are also a file, which is put back at each start. */
export async function restoreNotes(store: KeyValue): Promise<void> {
  const notes = await store.get<Record<string, string>>('all');
  localStorage.clear();
  for (const [key, value] of Object.entries(notes ?? {})) localStorage.setItem(key, value);
  phoneCopy = store;
}

export function readNote<Name extends keyof Notes>(name: Name): Notes[Name] | null {
  return JSON.parse(storageFor(name).getItem(PREFIX + name) ?? 'null') as Notes[Name] | null;
}

/** The few small facts that are needed before the first paint, and so must be read without waiting. */
@Injectable({ providedIn: 'root' })
export class DeviceNotes {
  get<Name extends keyof Notes>(name: Name): Notes[Name] | null {
    return readNote(name);
  }

  set<Name extends keyof Notes>(name: Name, value: Notes[Name] | null): void {
    if (value === null) storageFor(name).removeItem(PREFIX + name);
    else storageFor(name).setItem(PREFIX + name, JSON.stringify(value));
    if (!phoneCopy) return;
    copying = phoneCopy.set('all', Object.fromEntries(Object.entries(localStorage)));
    // Only a caller that waits for `saved` hears of a failure. The next change writes every note again.
    copying.catch(() => undefined);
  }

  /** Only while nobody is signed in. */
  setSharedComputer(isShared: boolean): void {
    if (isShared) sessionStorage.setItem(SHARED, 'true');
    else for (const key of [SHARED, `${PREFIX}look`]) sessionStorage.removeItem(key);
  }

  /** Settles once every change so far would survive the app being closed. */
  async saved(): Promise<void> {
    await copying;
  }

  whenAnotherTabChanges(name: keyof Notes, listener: () => void): void {
    addEventListener('storage', ({ key }) => {
      if (key === null || key === PREFIX + name) listener();
    });
  }
}
