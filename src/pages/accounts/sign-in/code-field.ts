import { afterRenderEffect, Component, ElementRef, inject, signal } from '@angular/core';
import { Refusal } from '#models/base/refusal';
import { Field } from '../../shared/forms/field';
import { FormHost } from '../../shared/forms/form-binding';

export const isCodeRequired = (error: unknown): boolean => error instanceof Refusal && error.code === 'code_required';

/** The second step of signing in, for a form with a field named `code`. */
@Component({
  selector: 'app-code-field',
  imports: [Field],
  host: { class: 'stack snug' },
  template: `
    @if (recovering()) {
      <app-field
        name="code"
        label="Recovery code"
        hint="One of those that you saved. If you have none, an administrator can reset your two-step codes."
      />
    } @else {
      <app-field
        name="code"
        type="digits"
        label="Code"
        autocomplete="one-time-code"
        hint="The six digits in your authenticator app."
      />
    }
    <div>
      <button type="button" class="button plain" (click)="switchKind()">
        {{ recovering() ? 'Use your authenticator app' : 'Use a recovery code' }}
      </button>
    </div>
  `,
})
export class CodeField {
  private readonly host = inject(FormHost);
  protected readonly recovering = signal(false);

  constructor() {
    const element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterRenderEffect(() => {
      this.recovering();
      element.querySelector('input')?.focus();
    });
  }

  protected switchKind(): void {
    this.recovering.update((recovering) => !recovering);
    this.host.form().clear('code');
  }
}
