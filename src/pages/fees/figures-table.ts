import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import {
  FIGURE_LABELS,
  FIGURES,
  INVOICE_FIGURES,
  type CollectionFigure,
  type CollectionScope,
  type Figures,
} from '#models/fees/books/collection';
import { addDays, addMonths } from '#models/base/days';
import { MoneyPipe } from '../shared/layout/format-pipes';

export interface FiguresRow extends Figures {
  name: string;
  /** What narrows the invoice list to this row. */
  scope: CollectionScope;
}

/** Each figure is a link to the invoices behind it, or to the day book. */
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
                    <a [routerLink]="isOfInvoices(figure) ? '/fees' : '/books'" [queryParams]="behind(row, figure)">{{
                      row[figure] | money
                    }}</a>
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
    if (this.isOfInvoices(figure)) return { ...scope, figure };
    const { from = '2000-01', to, cohortId } = scope;
    return { cohortId, from: `${from}-01`, to: to && addDays(`${addMonths(to, 1)}-01`, -1) };
  }

  protected isOfInvoices(figure: CollectionFigure): boolean {
    return INVOICE_FIGURES.some((each) => each === figure);
  }
}
