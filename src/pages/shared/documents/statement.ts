import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Statement } from '#models/documents/document';
import { injectWiderThan } from '../layout/width';

/** What a hall ticket or a transcript says. Its tables become rows where there is no room for columns. */
@Component({
  selector: 'app-statement',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <dl class="facts">
      @for (fact of of().facts; track $index) {
        <dt>{{ fact.label }}</dt>
        <dd class="strong">{{ fact.value }}</dd>
      }
    </dl>
    @for (table of of().tables; track $index) {
      <section class="sheet flush">
        @if (table.heading) {
          <h2 class="sheet-head">{{ table.heading }}</h2>
        }
        @if (isWide()) {
          <table class="table">
            <thead>
              <tr>
                @for (column of table.columns; track $index) {
                  <th scope="col" [class.number]="column.figures">{{ column.heading }}</th>
                }
              </tr>
            </thead>
            <tbody>
              @for (row of table.rows; track $index) {
                <tr>
                  @for (cell of row; track $index) {
                    <td [class.number]="table.columns[$index]?.figures">{{ cell }}</td>
                  }
                </tr>
              }
            </tbody>
          </table>
        } @else {
          <ul class="rows">
            @for (row of table.rows; track $index) {
              <li class="row">
                @for (cell of row; track $index) {
                  @if ($first) {
                    <strong class="title">{{ cell }}</strong>
                  } @else if (cell) {
                    <span
                      ><span class="soft small">{{ table.columns[$index]?.heading }}</span> {{ cell }}</span
                    >
                  }
                }
              </li>
            }
          </ul>
        }
        @for (total of table.totals; track $index) {
          <p class="row cluster between strong subtotal">
            <span>{{ total.label }}</span><span>{{ total.value }}</span>
          </p>
        }
      </section>
    }
    @for (total of of().totals; track $index) {
      <p class="cluster between" [class.total]="$last">
        <span>{{ total.label }}</span><span>{{ total.value }}</span>
      </p>
    }
  `,
  styles: `
    .title {
      flex-basis: 100%;
    }
    .subtotal {
      min-block-size: 0;
      border-block-start: var(--hairline);
    }
  `,
})
export class StatementView {
  readonly of = input.required<Statement>();

  protected readonly isWide = injectWiderThan(34);
}
