import { Injectable } from '@angular/core';

/** Keeps the app's open browser tabs from working against each other. */
@Injectable({ providedIn: 'root' })
export class Tabs {
  private readonly channel = new BroadcastChannel('campus');

  /** Runs `work` once no tab, this one included, is running work of the same name. */
  async alone<T>(name: string, work: () => Promise<T>): Promise<T> {
    return navigator.locks.request(`campus.${name}`, work);
  }

  tellOthers(news: 'outbox'): void {
    this.channel.postMessage(news);
  }

  whenTold(news: 'outbox', listener: () => void): void {
    this.channel.addEventListener('message', ({ data }) => data === news && listener());
  }
}
