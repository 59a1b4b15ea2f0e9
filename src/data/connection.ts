import { computed, inject, Injectable, signal } from '@angular/core';
import { DeviceNetwork } from '../providers/network';

@Injectable({ providedIn: 'root' })
export class Connection {
  private readonly network = inject(DeviceNetwork);
  /** Whether the last request was answered. */
  readonly serverAnswers = signal(true);
  readonly online = computed(() => this.network.connected() && this.serverAnswers());
}
