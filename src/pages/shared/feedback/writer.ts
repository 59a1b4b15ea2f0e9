import { Injectable, Injector, inject } from '@angular/core';
import type { Input, Reply, Route } from '#models/base/contract';
import { Api } from '../../../data/api';
import type { SendOptions } from '../../../data/outbox';
import type { Outcome } from '../../../data/outbox-sender';
import { Feedback, type RunOptions } from './feedback';

export interface WriteOptions<R extends Route> extends RunOptions<Reply<R>> {
  /** For a queued route: how the outbox names and sends it. The label is the route's summary unless given. */
  queue?: Partial<SendOptions<R>>;
}

/** Sends a screen's write as its route says, at once or through the outbox, and says what became of it. */
@Injectable({ providedIn: 'root' })
export class Writer {
  private readonly injector = inject(Injector);
  private readonly feedback = inject(Feedback);

  /** Loads the outbox ahead of need, in case the connection drops before the app is fully saved on the device. */
  async preload(): Promise<void> {
    await Promise.allSettled([import('../../../data/outbox')]);
  }

  /** Shows its refusal. Undefined if it failed or was not confirmed. */
  write<R extends Route>(
    route: R,
    input: Input<R>,
    options: WriteOptions<R> = {},
  ): Promise<Outcome<Reply<R>> | undefined> {
    return this.feedback.run(() => this.deliver(route, input, options), { confirm: options.confirm });
  }

  /** Throws its refusal, for a form to show. */
  async deliver<R extends Route>(
    route: R,
    input: Input<R>,
    { done, queue }: WriteOptions<R>,
  ): Promise<Outcome<Reply<R>>> {
    let outcome: Outcome<Reply<R>>;
    if (route.offline === 'queue') {
      // Loaded here, which keeps it off the sign-in screen.
      const { Outbox } = await import('../../../data/outbox');
      outcome = await this.injector.get(Outbox).send(route, input, { label: route.summary, ...queue });
    } else {
      outcome = { state: 'sent', reply: await this.injector.get(Api).call(route, input) };
    }
    if (outcome.state === 'sent') this.feedback.announce(done, outcome.reply);
    else void this.feedback.toast('Saved on this device. It will be sent when you are connected.');
    return outcome;
  }
}
