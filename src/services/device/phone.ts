import { inject, provideEnvironmentInitializer, type EnvironmentProviders } from '@angular/core';
import { useChosenCollege } from '../../config/server';
import { followKeyboard } from '../../providers/keyboard';
import { DeviceFiles } from '../../providers/filesystem';
import { readNote, restoreNotes } from '../../storage/device-notes';
import { FileStore } from '../../storage/file-store';
import { BackButton } from './back-button';
import { SignOn } from '../accounts/sign-on';

/** What the Android and iOS apps do before they start, and the services that only they run. */
export async function preparePhone(): Promise<EnvironmentProviders> {
  await restoreNotes(await FileStore.open(new DeviceFiles(), 'notes'));
  useChosenCollege(readNote('college'));
  void followKeyboard();
  return provideEnvironmentInitializer(() => {
    inject(BackButton);
    // The phone may have closed the app while the sign-on provider's page was in front.
    inject(SignOn);
  });
}
