import { Injectable, signal } from '@angular/core';
import { App } from '@capacitor/app';

/** Whether the app is in front: false in a background tab, or while the phone shows another app. */
@Injectable({ providedIn: 'root' })
export class AppState {
  private readonly state = signal(!document.hidden);
  readonly inFront = this.state.asReadonly();

  constructor() {
    void App.addListener('appStateChange', ({ isActive }) => this.state.set(isActive));
  }

  /** Hears of links that bring the phone app to the front. On the web there are none. */
  whenOpenedByLink(listener: (url: string) => void): void {
    void App.addListener('appUrlOpen', ({ url }) => listener(url));
  }

  /** Android's Back button or gesture, which then does nothing by itself. */
  whenBackIsPressed(listener: () => void): void {
    void App.addListener('backButton', listener);
  }

  /** Returns to Android's home screen. The app stays alive, so work that is being sent can finish. */
  leave(): Promise<void> {
    return App.minimizeApp();
  }
}
