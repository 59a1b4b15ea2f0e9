import { Injectable, Injector, inject } from '@angular/core';
import type { Input, Reply, Route } from '#models/base/contract';
import { Api } from '../../../data/api';
import type { SendOptions } from '../../../data/outbox';
import type { Outcome } from '../../../data/outbox-sender';
import { problemText } from './problem-text';
import type { Question } from './question';
import type { ToastTone } from './toast';

export interface RunOptions<Result> {
  confirm?: Question;
  /** The toast on success. */
  done?: string | ((result: Result) => string);
}

export interface WriteOptions<R extends Route> extends RunOptions<Reply<R>> {
  /** For a queued route: how the outbox names and sends it. The label is the route's summary unless given. */
  queue?: Partial<SendOptions<R>>;
}

/** Questions and toasts. Their code loads on first use, which keeps it off the sign-in screen. */
@Injectable({ providedIn: 'root' })
export class Feedback {
  private readonly injector = inject(Injector);
  private shown?: HTMLIonToastElement;

  /** Loads that code ahead of need, in case the connection drops before the app is fully saved on the device. */
  async preload(): Promise<void> {
    await Promise.allSettled([import('./toast'), import('./question-dialog'), import('../../../data/outbox')]);
  }

  async toast(message: string, tone: ToastTone = 'plain'): Promise<void> {
    const { createToast } = await import('./toast');
    const toast = await createToast(this.injector, message, tone);
    void this.shown?.dismiss();
    this.shown = toast;
    await toast.present();
  }

  async confirm(question: Question): Promise<boolean> {
    return (await this.ask(question)) !== undefined;
  }

  /** Confirms with a required reason. Undefined if the person backs out. */
  askReason(question: Question, label = 'Reason'): Promise<string | undefined> {
    return this.ask(question, label);
  }

  /** Runs an action and shows its refusal. Undefined if it failed or was not confirmed. */
  async run<Result>(
    action: () => Promise<Result>,
    { confirm, done }: RunOptions<Result> = {},
  ): Promise<Result | undefined> {
    if (confirm && !(await this.confirm(confirm))) return undefined;
    try {
      const result = await action();
      this.announce(done, result);
      return result;
    } catch (error) {
      void this.toast(problemText(error), 'bad');
      return undefined;
    }
  }

  /** `run` for one write. Undefined if it failed or was not confirmed. */
  write<R extends Route>(
    route: R,
    input: Input<R>,
    options: WriteOptions<R> = {},
  ): Promise<Outcome<Reply<R>> | undefined> {
    return this.run(() => this.deliver(route, input, options), { confirm: options.confirm });
  }

  /** Sends a write as its route says, at once or through the outbox, and toasts the outcome. Throws its refusal. */
  async deliver<R extends Route>(
    route: R,
    input: Input<R>,
    { done, queue }: WriteOptions<R>,
  ): Promise<Outcome<Reply<R>>> {
    let outcome: Outcome<Reply<R>>;
    if (route.offline === 'queue') {
      const { Outbox } = await import('../../../data/outbox');
      outcome = await this.injector.get(Outbox).send(route, input, { label: route.summary, ...queue });
    } else {
      outcome = { state: 'sent', reply: await this.injector.get(Api).call(route, input) };
    }
    if (outcome.state === 'queued') void this.toast('Saved on this device. It will be sent when you are connected.');
    else this.announce(done, outcome.reply);
    return outcome;
  }

  announce<Result>(done: RunOptions<Result>['done'], result: Result): void {
    if (done) void this.toast(typeof done === 'string' ? done : done(result));
  }

  private async ask(question: Question, reasonLabel?: string): Promise<string | undefined> {
    const { askQuestion } = await import('./question-dialog');
    return askQuestion(this.injector, question, reasonLabel);
  }
}
