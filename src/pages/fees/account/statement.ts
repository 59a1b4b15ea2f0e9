import { ChangeDetectionStrategy, Component, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { accountsApi, STATEMENT_PAGE } from '#models/fees/accounts.api';
import { entryLabel } from '#models/fees/entry';
import { query } from '../../../data/query';
import { Empty } from '../../shared/feedback/empty';
import { State } from '../../shared/feedback/state';
import { DownloadButton } from '../../shared/files/download-button';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';

@Component({
  selector: 'app-statement',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [RouterLink, Empty, State, DownloadButton, FORMAT_PIPES],
  host: { class: 'stack' },
  template: `
    <app-state [of]="account" />
    @if (account.data(); as it) {
      @if (it.entries.length === 0) {
        <app-empty
          class="sheet"
          heading="Nothing on this account yet"
          text="Every invoice, payment and refund will be listed here."
        />
      } @else {
        <div class="cluster end">
          <app-download-button label="Statement PDF" [route]="pdf" [input]="{ id: studentId() }" />
        </div>
        <section class="sheet rows" aria-label="Statement">
          @for (entry of it.entries; track entry.id) {
            <div class="row">
              <div class="what">
                <p class="strong">{{ labelOf(entry) }}</p>
                @if (entry.description) {
                  <p>{{ entry.description }}</p>
                }
                <p class="soft small">
                  {{ entry.day | day }}
                  @if (entry.invoiceId) {
                    · <a class="nowrap" [routerLink]="['/invoices', entry.invoiceId]">{{ entry.number }}</a>
                  } @else if (entry.number) {
                    · <span class="nowrap">{{ entry.number }}</span>
                  }
                </p>
              </div>
              <div class="number">
                <p class="strong" [class.good]="entry.amount < 0">{{ entry.amount | money }}</p>
                <p class="soft small">
                  @if (entry.balance < 0) {
                    {{ -entry.balance | money }} in credit
                  } @else {
                    Balance {{ entry.balance | money }}
                  }
                </p>
              </div>
            </div>
          }
        </section>
      }
      @if (offset() > 0 || it.hasEarlier) {
        <div class="cluster between">
          <button type="button" class="button" [disabled]="offset() === 0" (click)="turn(-1)">Later</button>
          <button type="button" class="button" [disabled]="!it.hasEarlier" (click)="turn(1)">Earlier</button>
        </div>
      }
    }
  `,
  styles: '.what { flex: 1 1 9rem; overflow-wrap: anywhere; } .number { margin-inline-start: auto; }',
})
export class Statement {
  readonly studentId = input.required<string>();

  protected readonly pdf = accountsApi.statement;
  protected readonly labelOf = entryLabel;
  protected readonly offset = signal(0);
  protected readonly account = query(accountsApi.read, () => ({ id: this.studentId(), offset: this.offset() }));

  protected turn(pages: number): void {
    this.offset.update((offset) => offset + pages * STATEMENT_PAGE);
  }
}
