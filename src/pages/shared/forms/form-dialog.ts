import {
  ChangeDetectionStrategy,
  Component,
  Injector,
  booleanAttribute,
  forwardRef,
  inject,
  input,
} from '@angular/core';
import { Dialog } from '../layout/dialog';
import { submitOrShowError } from './form';
import { FormHost } from './form-binding';
import { Notice } from '../feedback/notice';
import { reopenRefused } from './refused-entry';
import type { AnyForm } from './route-form';
import { UnsavedWork } from './unsaved-work';
import { resumeUnsentEdits } from './unsent-edits';

/** A form that opens over the page with `form.open()` or `form.edit(record)`, and closes once it is saved. */
@Component({
  selector: 'app-form-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, Notice],
  providers: [{ provide: FormHost, useExisting: forwardRef(() => FormDialog) }],
  template: `
    @let editing = form().editingId() !== undefined;
    <app-dialog
      [heading]="(editing && editHeading()) || heading()"
      [wide]="wide()"
      [mayClose]="mayClose"
      [(open)]="form().isOpen"
    >
      <form #element class="stack" novalidate [id]="id" (submit)="submit($event, element)">
        @if (form().problem(); as problem) {
          <app-notice class="form-problem" tone="bad" tabindex="-1">{{ problem }}</app-notice>
        }
        <ng-content />
      </form>
      <ng-container dialogActions>
        <ng-content select="[formActions]" />
        <button class="button primary" [class.danger]="danger()" [attr.form]="id" [attr.aria-busy]="form().busy()">
          {{ editing ? 'Save' : action() }}
        </button>
      </ng-container>
    </app-dialog>
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class FormDialog implements FormHost {
  private static count = 0;

  readonly form = input.required<AnyForm>();
  readonly heading = input.required<string>();
  readonly editHeading = input<string>();
  readonly action = input('Save');
  readonly wide = input(false, { transform: booleanAttribute });
  readonly danger = input(false, { transform: booleanAttribute });

  private readonly injector = inject(Injector);
  private readonly unsavedWork = inject(UnsavedWork);
  protected readonly id = `form-${++FormDialog.count}`;

  protected readonly mayClose = async (): Promise<boolean> =>
    !this.form().busy() && this.unsavedWork.mayDiscard([this.form()]);

  constructor() {
    reopenRefused(this.form);
    resumeUnsentEdits(this.form);
  }

  protected submit(event: Event, element: HTMLElement): void {
    event.preventDefault();
    if (this.form().isOpen()) void submitOrShowError(this.form(), element, this.injector);
  }
}
