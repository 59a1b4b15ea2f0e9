import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { FIGURE_LABELS, FIGURES, type CollectionFigure, type CollectionScope, type Figures } from '#models/fees/collection';
import { MoneyPipe } from '../shared/layout/format-pipes';

export interface FiguresRow extends Figures {
  name: string;
  /** What narrows the invoice list to this row. */
  scope: CollectionScope;
}

/** Each figure is a link to the invoices behind it. */
@Component({
  selector: 'app-figures-table',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [RouterLink, MoneyPipe],
  template: `
    <div class="scroll-x" tabindex="0" role="group" [attr.aria-label]="'By ' + category().toLowerCase()">
      <table class="table">
        <thead>
          <tr>
            <th scope="col">{{ category() }}</th>
            @for (figure of figures; track figure) {
              <th scope="col" class="number">{{ labels[figure] }}</th>
            }
          </tr>
        </thead>
        <tbody>
          @for (row of rows(); track row.name) {
            <tr>
              <th scope="row" class="nowrap">{{ row.name }}</th>
              @for (figure of figures; track figure) {
                <td class="number">
                  @if (row[figure]) {
                    <a routerLink="/fees" [queryParams]="behind(row, figure)">{{ row[figure] | money }}</a>
                  } @else {
                    <span class="soft">–</span>
                  }
                </td>
              }
            </tr>
          }
        </tbody>
        <tfoot>
          <tr>
            <th scope="row">Total</th>
            @for (figure of figures; track figure) {
              <td class="number">{{ totals()[figure] | money }}</td>
            }
          </tr>
        </tfoot>
      </table>
    </div>
  `,
  styles: 'a { padding-block: 12px; }',
})
export class FiguresTable {
  readonly category = input.required<string>();
  readonly rows = input.required<readonly FiguresRow[]>();
  readonly totals = input.required<Figures>();

  protected readonly figures = FIGURES;
  protected readonly labels = FIGURE_LABELS;

  protected behind({ scope }: FiguresRow, figure: CollectionFigure): object {
    return { ...scope, figure };
  }
}
