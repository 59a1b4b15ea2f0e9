import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Action } from '../layout/action';
import { ActionMenu } from '../layout/action-menu';
import { FORMAT_PIPES } from '../layout/format-pipes';
import { Stamp } from '../feedback/stamp';
import type { ShownClass } from './unsent-classes';

/** One class: a row where there is room, and a small stack in a day's column. */
@Component({
  selector: 'app-class-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, FORMAT_PIPES, RouterLink, Stamp],
  template: `
    @let class = session();
    <a [routerLink]="(class.unsent !== 'class' && link()) || null" [class.cancelled]="class.cancelled">
      <span class="when small"
        ><span class="strong">{{ class.start | time }}</span
        ><span class="soft"><span class="visually-hidden"> to </span>{{ class.end | time }}</span></span
      >
      <span class="what">
        <span class="strong name">{{ heading() }}</span>
        <span class="small soft">{{ detail() }}</span>
        @if (class.groupName) {
          <span class="small soft">{{ class.groupName }}</span>
        }
        @if (class.cancelled) {
          <app-stamp tone="bad">Cancelled</app-stamp>
        } @else if (now()) {
          <app-stamp tone="good">Now</app-stamp>
        }
        @if (class.unsent) {
          <app-stamp tone="warn">Not sent yet</app-stamp>
        }
        @if (class.note) {
          <span class="small warn">{{ class.note }}</span>
        }
      </span>
    </a>
    @if (actions().length > 0 && class.unsent !== 'class') {
      <app-action-menu [actions]="actions()" [label]="'Change ' + heading() + ' at ' + (class.start | time)" />
    }
  `,
  styles: `
    :host {
      position: relative;
      display: flex;
      align-items: start;
      container-type: inline-size;
      border-block-start: 1px solid var(--rule);
    }
    :host(:first-child) {
      border-block-start: 0;
    }
    a {
      flex: 1;
      min-inline-size: 0;
      display: flex;
      flex-wrap: wrap;
      gap: 4px 16px;
      padding: 12px 16px;
      color: inherit;
      text-decoration: none;
    }
    a[href]:hover,
    a[href]:active {
      background: var(--wash);
    }
    .when {
      flex: none;
      display: flex;
      flex-direction: column;
      gap: 3px;
      min-inline-size: 2.5rem;
      white-space: nowrap;
      font-variant-numeric: tabular-nums;
      padding-block-start: 0.125rem;
    }
    .what {
      flex: 1 1 9rem;
      min-inline-size: 0;
      display: flex;
      flex-direction: column;
      align-items: start;
      gap: 2px;
      overflow-wrap: break-word;
    }
    .what > * {
      max-inline-size: 100%;
    }
    .cancelled .name {
      text-decoration: line-through;
    }
    app-action-menu {
      margin-block-start: 4px;
    }
    @container (inline-size < 17rem) {
      a {
        padding: 12px;
      }
      .when {
        flex-flow: row wrap;
        inline-size: 100%;
      }
      .when .soft::before {
        content: '– ' / '';
      }
      app-action-menu {
        position: absolute;
        inset-inline-end: 0;
        inset-block-end: 0;
      }
      a:has(+ app-action-menu) .what > .soft {
        padding-inline-end: 28px;
      }
    }
  `,
})
export class ClassRow {
  readonly session = input.required<ShownClass>();
  readonly heading = input.required<string>();
  readonly detail = input<string | null>();
  readonly link = input<string>();
  readonly now = input(false);
  readonly actions = input<readonly Action[]>([]);
}
