import { Injectable, Injector, inject } from '@angular/core';
import { problemText } from './problem-text';
import type { Question } from './question';
import type { ToastTone } from './toast';

export interface RunOptions<Result> {
  confirm?: Question;
  /** The toast on success. */
  done?: string | ((result: Result) => string);
}

/** Questions and toasts. Their code loads on first use, which keeps it off the sign-in screen. */
@Injectable({ providedIn: 'root' })
export class Feedback {
  private readonly injector = inject(Injector);
  private shown?: HTMLIonToastElement;

  /** Loads that code ahead of need, in case the connection drops before the app is fully saved on the device. */
  async preload(): Promise<void> {
    await Promise.allSettled([import('./toast'), import('./question-dialog')]);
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

  announce<Result>(done: RunOptions<Result>['done'], result: Result): void {
    if (done) void this.toast(typeof done === 'string' ? done : done(result));
  }

  private async ask(question: Question, reasonLabel?: string): Promise<string | undefined> {
    const { askQuestion } = await import('./question-dialog');
    return askQuestion(this.injector, question, reasonLabel);
  }
}
