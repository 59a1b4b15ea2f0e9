import type { Injector } from '@angular/core';
import { ToastController } from '@ionic/angular/toast-controller';

export type ToastTone = 'plain' | 'bad';

/** What may stand at the foot of the screen. An open dialog hides the page's bars. */
const PAGE_BARS = 'app-tab-bar, app-page > .foot, app-list > .bulk';
const DIALOG_BARS = 'ion-modal.show-modal:not(.overlay-hidden) :is(.ion-page, .dialog-foot)';
const TOAST_ROOM_PX = 96;

/** The lowest line that a toast can stand on without hiding a bar. */
function floorAboveBars(): number {
  return [...document.querySelectorAll(document.querySelector(DIALOG_BARS) ? DIALOG_BARS : PAGE_BARS)]
    .map((bar) => bar.getBoundingClientRect())
    .filter(({ top }) => top > TOAST_ROOM_PX)
    .sort((a, b) => b.bottom - a.bottom)
    .reduce((floor, { top, bottom }) => (bottom > floor - TOAST_ROOM_PX ? Math.min(floor, top) : floor), innerHeight);
}

/** Ionic measures an anchor only once, and a toast often appears just as a dialog closes or the page changes. */
function keepAboveBars(toast: HTMLIonToastElement): void {
  const floor = floorAboveBars();
  toast.style.height = `${floor}px`;
  toast.classList.toggle('raised', floor < innerHeight);
  if (toast.isConnected) requestAnimationFrame(() => keepAboveBars(toast));
}

export async function createToast(injector: Injector, message: string, tone: ToastTone): Promise<HTMLIonToastElement> {
  const toast = await injector.get(ToastController).create({
    message,
    ...(tone === 'bad'
      ? { duration: 10_000, color: 'danger', buttons: [{ text: 'Dismiss', role: 'cancel' }] }
      : { duration: 3_500, cssClass: 'passing' }),
  });
  if (tone === 'plain') toast.addEventListener('click', () => void toast.dismiss());
  keepAboveBars(toast);
  return toast;
}
