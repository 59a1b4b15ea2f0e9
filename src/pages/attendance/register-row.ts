import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { STATUS_LABELS, STATUSES, type Standing, type Status } from '#models/attendance/attendance';
import type { BookStudent } from '#models/attendance/attendance-book';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Stamp } from '../shared/feedback/stamp';
import { toneColour } from '../shared/feedback/tone';
import { STATUS_TONES } from './status-stamp';

const CHOICES = STATUSES.map((status) => ({
  status,
  label: STATUS_LABELS[status],
  colour: toneColour(STATUS_TONES[status]),
}));

@Component({
  selector: 'app-register-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, Stamp],
  host: { role: 'group', '[attr.aria-label]': 'student().name', '(keydown)': 'press($event)' },
  template: `
    <button type="button" class="who" aria-haspopup="dialog" (click)="opened.emit()">
      <span class="name">{{ student().name }}</span>
      <span class="soft small nowrap">
        {{ student().studentNo }}
        @if (pending()) {
          <app-stamp tone="info">Pending</app-stamp>
        } @else if (excused()) {
          <app-stamp tone="info">Excused</app-stamp>
        }
      </span>
    </button>
    <div class="segments">
      @for (choice of choices; track choice.status) {
        <button
          type="button"
          class="button"
          [style.--tone]="choice.colour"
          [disabled]="locked()"
          [attr.aria-label]="choice.label"
          [attr.aria-pressed]="status() === choice.status"
          (click)="marked.emit(choice.status)"
        >
          {{ wide() ? choice.label : choice.label[0] }}
        </button>
      }
    </div>
    @if (standing(); as standing) {
      @if (standing.held > 0) {
        <p class="standing nowrap">
          <span class="soft small">{{ standing.attended }} of {{ standing.held }} so far</span>
          <span class="strong" [class.bad]="standing.flagged">{{ standing.percent | percentage }}</span>
        </p>
      }
    }
  `,
  styles: `
    :host {
      display: flex;
      align-items: center;

      padding-inline-end: 8px;
      border-block-start: var(--hairline);
      contain: strict;
    }

    .who {
      display: grid;
      flex: 0 1 22rem;
      align-content: center;
      min-inline-size: 0;
      block-size: 100%;
      padding: 0 8px 0 12px;
      overflow: hidden;
      border: 0;
      background: none;
      color: inherit;
      line-height: 1.25;
      text-align: start;
      outline-offset: -2px;
      cursor: pointer;
    }
    .who:active {
      background: var(--wash);
    }
    .name {
      display: -webkit-box;
      overflow: hidden;
      font-weight: 600;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 2;
    }
    .segments {
      flex: none;
    }
    .standing {
      display: flex;
      flex: 1 0 6rem;
      flex-direction: column-reverse;
      padding-inline: 8px;
      line-height: 1.25;
      text-align: end;
    }
    .button[aria-pressed='false'] {
      color: var(--ink-soft);
    }
  `,
})
export class RegisterRow {
  readonly student = input.required<BookStudent>();
  readonly status = input.required<Status | null>();
  readonly excused = input(false);
  readonly pending = input(false);
  readonly locked = input(false);
  readonly wide = input(false);
  readonly standing = input<Standing>();
  readonly marked = output<Status>();
  /** Arrows move between students, so Tab need not stop at every one on its way to Save. */
  readonly tabbedOut = output<Event>();
  readonly opened = output();

  protected readonly choices = CHOICES;

  /** P, L or A marks the student and moves on, and the arrows only move. */
  protected press(event: KeyboardEvent): void {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const isLastButton = event.target === (event.currentTarget as Element).querySelector('.segments > :last-child');
    if (event.key === 'Tab' && !event.shiftKey && isLastButton) return this.tabbedOut.emit(event);
    const status = this.locked() ? undefined : STATUSES.find((name) => name[0] === event.key.toLowerCase());
    if (!status && event.key !== 'ArrowDown' && event.key !== 'ArrowUp') return;
    event.preventDefault();
    if (status) this.marked.emit(status);
    const row = event.currentTarget as Element;
    const next = event.key === 'ArrowUp' ? row.previousElementSibling : row.nextElementSibling;
    next?.querySelector('button')?.focus({ preventScroll: true });
    next?.scrollIntoView({ block: 'nearest' });
  }
}
