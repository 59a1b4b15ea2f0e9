import { inject, Injectable, Injector } from '@angular/core';
import { isPhoneApp } from '../providers/platform';
import { onSharedComputer } from './device-notes';
import type { KeyValue } from './key-value';

/** `answers` and `downloads` are wiped when a sign-in ends; `outbox` stays for the same person's next one. */
export type Area = 'answers' | 'downloads' | 'outbox';

/** Opens the device's storage for one owner: a person on a campus. */
@Injectable({ providedIn: 'root' })
export class Stores {
  private readonly injector = inject(Injector);
  private readonly opened = new Map<string, Promise<KeyValue>>();

  open(owner: string, area: Area): Promise<KeyValue> {
    const name = `${onSharedComputer() ? 'tab' : 'campus'}.${owner}.${area}`;
    const store = this.opened.get(name) ?? this.create(name, area);
    this.opened.set(name, store);
    // Its script may have failed to download, which the next attempt can put right.
    store.catch(() => this.opened.delete(name));
    return store;
  }

  private async create(name: string, area: Area): Promise<KeyValue> {
    if (onSharedComputer()) return new (await import('./tab-store')).TabStore(area === 'outbox' ? name : undefined);
    if (isPhoneApp()) {
      const [{ FileStore }, { DeviceFiles }] = await Promise.all([
        import('./file-store'),
        import('../providers/filesystem'),
      ]);
      return FileStore.open(this.injector.get(DeviceFiles), name);
    }
    // A browser that is not asked may evict the site's storage when space runs low. Some WebKits cannot be asked.
    void (navigator.storage as StorageManager | undefined)?.persist?.();
    const { Storage } = await import('@ionic/storage');
    return new Storage({ name }).create();
  }
}
