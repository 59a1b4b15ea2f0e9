import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  type ElementRef,
  inject,
  Injector,
  output,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { bankApi, type BankLine } from '#models/fees/bank/bank.api';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { Empty } from '../../shared/feedback/empty';
import { State } from '../../shared/feedback/state';
import { Writer } from '../../shared/feedback/writer';
import { Picker } from '../../shared/forms/picker';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { PAYERS } from '../../shared/fees/payers';

type Suggestion = Pick<BankLine['suggestions'][number], 'id' | 'name'> & { deskPayment?: { id: string } | null };

/** One waiting line at a time. Its keys work only while the line has the focus, so they never get in a field's way. */
@Component({
  selector: 'app-bank-queue',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, State, Picker, FORMAT_PIPES],
  host: { class: 'stack narrow', '(keydown)': 'press($event)' },
  template: `
    <app-state [of]="lines" />
    @for (line of current(); track line.id) {
      <section #card class="sheet stack" tabindex="-1" aria-label="Bank line">
        <div class="stack tight">
          <p class="soft small">
            {{ skipped() + 1 | decimal }} of {{ lines.data()?.total | decimal }} · {{ line.date | day }}
          </p>
          <h2>{{ line.amount | money }}{{ line.payer ? ' from ' + line.payer : '' }}</h2>
          <p class="mono">{{ line.text }}</p>
          <p class="soft">{{ line.why }}</p>
        </div>
        @if (line.suggestions.length > 0) {
          <div class="sheet rows">
            @for (student of line.suggestions; track student.id) {
              <button type="button" class="row" [attr.aria-keyshortcuts]="$index + 1" (click)="post(line, student)">
                <kbd class="desk-only">{{ $index + 1 }}</kbd>
                <span class="grow stack tight">
                  <span class="strong"
                    >{{ student.name }} <span class="soft">{{ student.studentNo }}</span></span
                  >
                  @if (student.deskPayment; as entered) {
                    <span class="small"
                      >Choose this if it is the payment that the desk dated {{ entered.receivedOn | day }}</span
                    >
                  }
                </span>
                <span class="number soft">owes {{ student.toPay | money }}</span>
              </button>
            }
          </div>
        }
        <app-picker
          label="Or post it as a new payment from"
          [source]="payers"
          [value]="null"
          (picked)="post(line, $event)"
        />
        <div class="cluster">
          <button type="button" class="button" aria-keyshortcuts="N" (click)="ignore(line)">Not a fee</button>
          <button type="button" class="button" aria-keyshortcuts="S" (click)="skip()">Skip</button>
        </div>
        <p class="soft small desk-only">
          Keys: <kbd>1</kbd> to <kbd>3</kbd> choose, <kbd>F</kbd> finds a student, <kbd>N</kbd> is not a fee,
          <kbd>S</kbd> skips.
        </p>
      </section>
    } @empty {
      @if (lines.data()?.total === 0) {
        <app-empty
          class="sheet"
          heading="Nothing waits"
          text="Import a statement. Lines that name no student for certain will wait here."
        >
          <button type="button" class="button primary" (click)="wantsImport.emit()">Import a statement</button>
        </app-empty>
      }
    }
  `,
  styles: `
    h2,
    .mono {
      overflow-wrap: anywhere;
    }
    kbd {
      padding: 0 6px;
      border: 1px solid var(--edge);
      border-radius: 3px;
      font: inherit;
    }
  `,
})
export class BankQueue {
  readonly wantsImport = output();

  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly injector = inject(Injector);
  private readonly card = viewChild<ElementRef<HTMLElement>>('card');
  private isBusy = false;
  protected readonly payers = PAYERS;
  protected readonly skipped = signal(0);
  protected readonly lines = query(bankApi.lines, () => ({ offset: this.skipped(), limit: 1 }));
  protected readonly current = computed(() =>
    this.lines.loading() ? [] : (this.lines.data()?.items.slice(0, 1) ?? []),
  );

  constructor() {
    const shownId = computed(() => this.current()[0]?.id);
    effect(() => {
      if (shownId())
        untracked(() =>
          afterNextRender(() => this.card()?.nativeElement.focus({ preventScroll: true }), { injector: this.injector }),
        );
    });
    effect(() => {
      if (this.skipped() >= (this.lines.data()?.total ?? Infinity)) this.skipped.set(0);
    });
  }

  protected press(event: KeyboardEvent): void {
    const [line] = this.current();
    if (
      !line ||
      event.target instanceof HTMLInputElement ||
      event.repeat ||
      event.ctrlKey ||
      event.metaKey ||
      event.altKey
    )
      return;
    const student = line.suggestions[Number(event.key) - 1];
    const keys: Record<string, (() => unknown) | undefined> = {
      f: () => this.card()?.nativeElement.querySelector('input')?.focus(),
      n: () => this.ignore(line),
      s: () => this.skip(),
    };
    const run = student ? (): unknown => this.post(line, student) : keys[event.key.toLowerCase()];
    if (!run) return;
    event.preventDefault();
    run();
  }

  protected skip(): void {
    this.skipped.update((count) => count + 1);
  }

  protected post({ id, amount }: BankLine, { id: studentId, name, deskPayment }: Suggestion): Promise<void> {
    const done = deskPayment
      ? `Matched with the desk’s payment from ${name}`
      : `Posted ${this.formats.money(amount)} to ${name}`;
    return this.once(() => this.writer.write(bankApi.post, { id, studentId, paymentId: deskPayment?.id }, { done }));
  }

  protected ignore({ id }: BankLine): Promise<void> {
    return this.once(() => this.writer.write(bankApi.ignore, { id }, { done: 'Set aside as no fee' }));
  }

  /** A second key must not land on a line that is about to be replaced. */
  private async once(write: () => Promise<unknown>): Promise<void> {
    if (this.isBusy) return;
    this.isBusy = true;
    await write();
    await this.lines.reload();
    this.isBusy = false;
  }
}
