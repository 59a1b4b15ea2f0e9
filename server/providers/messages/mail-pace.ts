/** Someone is waiting for an `urgent` message, such as a reset link. Invitations are `bulk`. */
export type Urgency = 'urgent' | 'bulk';

/** A little over a minute, since the server's minute and ours do not start together. */
const WINDOW_MS = 62_000;
/** Bulk mail is spread over the minute in this many parts, so that the connection is never idle long enough to close. */
const PARTS = 5;
const URGENT_SHARE = 1 / 6;

/** Keeps to a number of messages a minute, of which a share is always left for the urgent. */
export class MailPace {
  private sent: number[] = [];
  private refusedAt = -Infinity;

  constructor(
    private readonly perMinute: number,
    private readonly nowMs: () => number,
  ) {}

  hasRoomFor(urgency: Urgency): boolean {
    if (urgency === 'urgent') return this.sentWithin(WINDOW_MS).length < this.perMinute;
    const most = this.perMinute - Math.ceil(this.perMinute * URGENT_SHARE);
    return (
      !this.isWithin(this.refusedAt, WINDOW_MS) &&
      this.sentWithin(WINDOW_MS).length < most &&
      this.sentWithin(WINDOW_MS / PARTS).length < most / PARTS
    );
  }

  count(): void {
    this.sent = [...this.sentWithin(WINDOW_MS), this.nowMs()];
  }

  backOff(): void {
    this.refusedAt = this.nowMs();
  }

  private sentWithin(ms: number): number[] {
    return this.sent.filter((at) => this.isWithin(at, ms));
  }

  /** Either way, so that a clock which is set back stops nothing. */
  private isWithin(at: number, ms: number): boolean {
    return Math.abs(this.nowMs() - at) < ms;
  }
}
