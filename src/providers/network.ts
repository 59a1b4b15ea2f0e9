import { Injectable, signal } from '@angular/core';
import { Network } from '@capacitor/network';

/** Whether the device has a network at all. The server may still be out of reach. */
@Injectable({ providedIn: 'root' })
export class DeviceNetwork {
  private readonly state = signal(navigator.onLine);
  readonly connected = this.state.asReadonly();

  constructor() {
    void Network.addListener('networkStatusChange', ({ connected }) => this.state.set(connected));
    void Network.getStatus().then(({ connected }) => this.state.set(connected));
  }
}
