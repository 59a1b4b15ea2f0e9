import { inject, Injectable, linkedSignal, signal } from '@angular/core';
import { DeviceNetwork } from '../providers/network';

@Injectable({ providedIn: 'root' })
export class Connection {
  /**
   * Whether the last request was answered. The device's word counts only until the next one, since Android calls a
   * network that reaches the campus but not the internet "disconnected".
   */
  readonly online = linkedSignal(inject(DeviceNetwork).connected);
  /** While a request waits for its turn at a busy server: the seconds until it is sent again. */
  readonly waitSeconds = signal<number | null>(null);
}
