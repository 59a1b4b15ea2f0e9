import { Capacitor } from '@capacitor/core';

/** True in the Android and iOS apps, and false in any browser. Not for pages: they ask what the device can do. */
export function isPhoneApp(): boolean {
  return Capacitor.isNativePlatform();
}
