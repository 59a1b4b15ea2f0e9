import { ChangeDetectionStrategy, Component, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Stamp } from '../../shared/feedback/stamp';
import { shownActions, type Action } from '../../shared/layout/action';
import { Dialog } from '../../shared/layout/dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import type { Entry } from './entries';

/** All that a block of the grid has no room for, and what can be done with its class. */
@Component({
  selector: 'app-entry-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, FORMAT_PIPES, RouterLink, Stamp],
  host: { style: 'display: contents' },
  template: `
    <app-dialog [heading]="entry()?.title ?? ''" [(open)]="isOpen" (closed)="runChosen()">
      @if (entry(); as entry) {
        <dl class="facts">
          <dt>{{ entry.isHall ? 'Kind' : 'Course' }}</dt>
          <dd>{{ entry.code }} {{ entry.groupName }}</dd>
          <dt>When</dt>
          <dd>
            {{ entry.start | day: 'weekday' }}, {{ entry.start | time }} to {{ entry.end | time }}
            @if (entry.cancelled) {
              <app-stamp tone="bad">Cancelled</app-stamp>
            }
            @if (entry.unsent) {
              <app-stamp tone="warn">Not sent yet</app-stamp>
            }
          </dd>
          @if (entry.room) {
            <dt>Room</dt>
            <dd>{{ entry.room }}</dd>
          }
          @if (entry.substituteName) {
            <dt>Taken by</dt>
            <dd>{{ entry.substituteName }}</dd>
          }
          @if (entry.note) {
            <dt>Note</dt>
            <dd>{{ entry.note }}</dd>
          }
        </dl>
        <div class="cluster">
          @for (action of shown(actionsFor()(entry)); track action.label) {
            @if (action.link) {
              <a class="button" [class.primary]="action.primary" [routerLink]="action.link">{{ action.label }}</a>
            } @else {
              <button type="button" class="button" [class.danger]="action.danger" (click)="choose(action)">
                {{ action.label }}
              </button>
            }
          }
        </div>
      }
    </app-dialog>
  `,
})
export class EntryDialog {
  readonly actionsFor = input.required<(entry: Entry) => Action[]>();

  private chosen?: Action;
  protected readonly shown = shownActions;
  protected readonly entry = signal<Entry | undefined>(undefined);
  protected readonly isOpen = signal(false);

  show(entry: Entry): void {
    this.entry.set(entry);
    this.isOpen.set(true);
  }

  /** It runs once the dialog has gone, and has given the focus back. */
  protected choose(action: Action): void {
    this.chosen = action;
    this.isOpen.set(false);
  }

  protected runChosen(): void {
    const { chosen } = this;
    this.chosen = undefined;
    chosen?.run?.();
  }
}
