import { ChangeDetectionStrategy, Component, inject, input, signal, type Injector } from '@angular/core';
import { ModalController } from '@ionic/angular/modal-controller';
import type { Question } from './question';

@Component({
  selector: 'app-question-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="dialog-body stack">
      <h2>{{ question().title }}</h2>
      @if (question().message; as message) {
        <p class="prose soft">{{ message }}</p>
      }
      @if (reasonLabel(); as label) {
        <div class="field">
          <label class="field-label" for="question-reason">{{ label }}</label>
          <textarea
            #box
            id="question-reason"
            class="control"
            rows="3"
            maxlength="500"
            aria-describedby="question-error"
            [attr.aria-invalid]="missing()"
            (input)="reason.set(box.value.trim()); missing.set(false)"
          ></textarea>
          <p id="question-error" class="field-error" role="alert">{{ missing() ? 'This is required.' : '' }}</p>
        </div>
      }
    </div>
    <div class="dialog-foot">
      <button type="button" class="button" (click)="modals.dismiss()">{{ question().cancel ?? 'Cancel' }}</button>
      <button type="button" class="button primary" [class.danger]="question().danger" (click)="agree()">
        {{ question().action }}
      </button>
    </div>
  `,
})
export class QuestionDialog {
  readonly question = input.required<Question>();
  readonly reasonLabel = input<string>();

  protected readonly modals = inject(ModalController);
  protected readonly reason = signal('');
  protected readonly missing = signal(false);

  protected agree(): void {
    if (this.reasonLabel() && !this.reason()) this.missing.set(true);
    else void this.modals.dismiss(this.reason(), 'agreed');
  }
}

/** The reason given (empty if none was asked for), or undefined if the person backed out. */
export async function askQuestion(
  injector: Injector,
  question: Question,
  reasonLabel?: string,
): Promise<string | undefined> {
  const modal = await injector.get(ModalController).create({
    component: QuestionDialog,
    componentProps: { question, reasonLabel },
    cssClass: 'dialog question',
    backdropDismiss: !reasonLabel,
    htmlAttributes: { 'aria-label': question.title },
  });
  const answer = modal.onDidDismiss<string>();
  // The browser's Back would leave the question standing over another page.
  const backOut = (): void => void modal.dismiss();
  addEventListener('popstate', backOut);
  await modal.present();
  const { data, role } = await answer;
  removeEventListener('popstate', backOut);
  return role === 'agreed' ? data : undefined;
}
