import { ChangeDetectionStrategy, Component, computed, input, linkedSignal } from '@angular/core';
import type { Problem } from '#models/imports/import-report';
import { DecimalPipe } from '../layout/format-pipes';

const FIRST_ROWS = 10;

/** Lines about rows of a file, each under its place there. */
@Component({
  selector: 'app-import-rows',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DecimalPipe],
  template: `
    <section class="sheet flush" [attr.aria-label]="heading()">
      <div class="sheet-head">
        <h3>{{ heading() }}</h3>
        <span class="soft small"><ng-content /></span>
      </div>
      <ul class="rows">
        @for (line of shown(); track $index) {
          <li class="row">
            <span class="place small" [class.in-file]="line.file">
              <span class="strong">{{ line.file ? line.file + ', row' : 'Row' }} {{ line.row }}</span>
              @if (line.column) {
                <span class="soft"> · {{ line.column }}</span>
              }
            </span>
            <span class="message">{{ line.message }}</span>
          </li>
        }
        @if (shown().length < lines().length) {
          <li>
            <button type="button" class="button plain block" (click)="limit.set(lines().length)">
              Show {{ lines().length - shown().length | decimal }} more
            </button>
          </li>
        }
      </ul>
    </section>
  `,
  styles: `
    .row {
      align-items: baseline;
      min-block-size: 0;
      gap: 0 16px;
      overflow-wrap: anywhere;
    }
    .sheet-head {
      padding-block: 10px;
    }
    .place {
      flex: 0 1 10rem;
    }
    .place.in-file {
      flex-basis: 17rem;
    }
    .message {
      flex: 1 1 18rem;
    }
  `,
})
export class ImportRows {
  readonly heading = input.required<string>();
  readonly lines = input.required<readonly Problem[]>();

  protected readonly limit = linkedSignal({ source: this.lines, computation: () => FIRST_ROWS });
  protected readonly shown = computed(() => this.lines().slice(0, this.limit()));
}
