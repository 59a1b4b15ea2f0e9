/** The server gave no usable answer: no network, a timeout, a fault of its own, or a Wi-Fi login page in its place. */
export class Offline extends Error {
  constructor() {
    super('Connect to continue.');
  }
}
