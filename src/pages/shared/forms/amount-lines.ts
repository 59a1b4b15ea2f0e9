import {
  ChangeDetectionStrategy,
  ChangeDetectorRef,
  Component,
  ElementRef,
  booleanAttribute,
  computed,
  inject,
  input,
  model,
} from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { add, close } from 'ionicons/icons';
import { sumAmounts } from '#models/base/money';
import { Field } from './field';
import type { Option } from './field-types';
import { FormHost, bindToForm } from './form-binding';
import { MoneyPipe } from '../layout/format-pipes';

export interface DraftLine {
  label: string;
  amount: number | null;
  headId?: string | null;
  oneOff?: boolean;
}

/** Edits a list of labelled amounts, such as an invoice's items, and shows their total. */
@Component({
  selector: 'app-amount-lines',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, IonIcon, MoneyPipe],
  template: `
    <fieldset class="stack snug">
      <legend class="field-label">{{ label() }}</legend>
      @for (line of value(); track keyOf(line)) {
        @let number = $index + 1;
        @let place = label() + ', line ' + number;
        <div class="line">
          <app-field
            class="words"
            hideLabel
            placeholder="Description"
            [label]="place + ': description'"
            [value]="line.label"
            [error]="errorAt($index, 'label')"
            (valueChange)="change(line, { label: $event })"
          />
          @if (heads().length > 0) {
            <app-field
              class="head"
              hideLabel
              type="select"
              placeholder="Fee head"
              [label]="place + ': fee head'"
              [options]="heads()"
              [value]="line.headId"
              (valueChange)="change(line, { headId: $event })"
            />
          }
          <app-field
            #amount
            class="sum"
            hideLabel
            type="money"
            placeholder="Amount"
            [label]="place + ': amount'"
            [signed]="signed()"
            [currency]="currency()"
            [value]="line.amount"
            [error]="errorAt($index, 'amount', amount.unreadable())"
            (valueChange)="change(line, { amount: $event })"
          />
          <button type="button" class="button icon" [attr.aria-label]="'Remove ' + place" (click)="remove(line)">
            <ion-icon [icon]="icons.close" aria-hidden="true" />
          </button>
          @if (withOneOffs()) {
            <label class="check small once">
              <input #once type="checkbox" [checked]="line.oneOff" (change)="change(line, { oneOff: once.checked })" />
              <span
                ><span class="visually-hidden">{{ place }}: </span>One-off</span
              >
            </label>
          }
        </div>
      }
      @if (errorAt(); as message) {
        <p class="field-error form-problem" tabindex="-1">{{ message }}</p>
      } @else if (hint()) {
        <p class="field-hint">{{ hint() }}</p>
      }
      <div>
        <button type="button" class="button plain" (click)="append()">
          <ion-icon [icon]="icons.add" aria-hidden="true" />{{ addLabel() }}
        </button>
      </div>
      <p class="total">
        <span>{{ totalLabel() }}</span><span>{{ total() | money: currency() }}</span>
      </p>
    </fieldset>
  `,
  styles: `
    :host {
      display: block;
      container-type: inline-size;
    }
    legend {
      margin-block-end: 4px;
    }
    .line {
      display: grid;
      grid-template-columns: minmax(0, 1fr) 10rem auto;
      align-items: start;
      gap: 8px;
    }
    .once {
      grid-column: 1 / -1;
      margin-block-start: -8px;
    }
    .line:has(.head) {
      grid-template-columns: minmax(0, 1fr) minmax(0, 9rem) 9rem auto;
    }
    @container (max-width: 26rem) {
      .line,
      .line:has(.head) {
        grid-template-columns: minmax(0, 1fr) auto;
        padding-block-end: 8px;
        border-block-end: var(--hairline);
      }
      .words,
      .head {
        grid-column: 1 / -1;
      }
    }
  `,
})
export class AmountLines {
  readonly label = input.required<string>();
  readonly name = input<string>();
  readonly value = model<readonly DraftLine[]>([]);
  readonly hint = input<string>();
  /** With these, each line also names a fee head. */
  readonly heads = input<readonly Option[]>([]);
  readonly addLabel = input('Add a line');
  readonly totalLabel = input('Total');
  readonly currency = input<string>();
  readonly signed = input(false, { transform: booleanAttribute });
  /** Lets a line be marked as not to be repeated. */
  readonly withOneOffs = input(false, { transform: booleanAttribute });

  private readonly host = inject(FormHost, { optional: true });
  private readonly element = inject<ElementRef<Element>>(ElementRef).nativeElement;
  private readonly view = inject(ChangeDetectorRef);
  private readonly binding = bindToForm(this.name, this.value);
  /** An edit makes a new object, which must keep its row, or the field would lose focus. */
  private readonly originals = new WeakMap<DraftLine, DraftLine>();
  protected readonly icons = { add, close };
  protected readonly total = computed(() => sumAmounts(this.value().map(({ amount }) => amount ?? 0)));

  protected keyOf(line: DraftLine): DraftLine {
    return this.originals.get(line) ?? line;
  }

  protected errorAt(index?: number, part?: keyof DraftLine, unreadable?: string): string | undefined {
    const error = this.host?.form().errors()[[this.name(), index, part].filter((step) => step !== undefined).join('.')];
    return error && (unreadable ?? error);
  }

  protected change(line: DraftLine, change: Partial<DraftLine>): void {
    const changed = { ...line, ...change };
    this.originals.set(changed, this.keyOf(line));
    this.binding.enter(this.value().map((other) => (this.keyOf(other) === this.keyOf(line) ? changed : other)));
  }

  protected remove(line: DraftLine): void {
    this.binding.enter(this.value().filter((other) => other !== line));
  }

  protected append(): void {
    this.binding.enter([...this.value(), { label: '', amount: null }]);
    // Drawn now: focus that moved a frame later would take what was being typed elsewhere.
    this.view.detectChanges();
    [...this.element.querySelectorAll<HTMLElement>('.words input')].at(-1)?.focus();
  }
}
