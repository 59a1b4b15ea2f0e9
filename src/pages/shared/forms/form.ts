import {
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  Injector,
  afterNextRender,
  forwardRef,
  inject,
  input,
} from '@angular/core';
import { FormHost } from './form-binding';
import { Notice } from '../feedback/notice';
import type { AnyForm } from './route-form';

/** Sends the form and, if it was not saved, moves to the first thing that is wrong. */
export async function submitOrShowError(form: AnyForm, element: HTMLElement, injector: Injector): Promise<void> {
  if (await form.submit()) return;
  afterNextRender(
    () => {
      const wrong = element.querySelector<HTMLElement>('.form-problem, [aria-invalid="true"]');
      wrong?.focus({ preventScroll: true });
      wrong?.scrollIntoView({ block: 'center' });
    },
    { injector },
  );
}

/** A form within a page. */
@Component({
  selector: 'form[appForm]',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice],
  providers: [{ provide: FormHost, useExisting: forwardRef(() => RouteFormView) }],
  host: { class: 'stack', novalidate: '', '(submit)': 'submit($event)' },
  template: `
    @if (form().problem(); as problem) {
      <app-notice class="form-problem" tone="bad" tabindex="-1">{{ problem }}</app-notice>
    }
    <ng-content />
    @if (action()) {
      <div class="cluster">
        <button class="button primary" [attr.aria-busy]="form().busy()">{{ action() }}</button>
        <ng-content select="[formActions]" />
      </div>
    }
  `,
  styles: `
    .primary {
      flex: 1 1 auto;
    }
    @media (min-width: 768px) {
      :host-context(app-page) .primary {
        flex: none;
      }
    }
  `,
})
export class RouteFormView implements FormHost {
  readonly form = input.required<AnyForm>({ alias: 'appForm' });
  /** The submit button's label. Without it, bring your own button. */
  readonly action = input<string>();

  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly injector = inject(Injector);

  protected submit(event: Event): void {
    event.preventDefault();
    void submitOrShowError(this.form(), this.element, this.injector);
  }
}
