import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { ClassTime } from '#models/attendance/attendance-book';
import { attendanceBookApi } from '#models/attendance/attendance.api';
import { Outbox } from '../../data/outbox';
import { Formats } from '../../services/formats';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Stamp } from '../shared/feedback/stamp';

export type ClassRow = ClassTime & { marked: number; code?: string; title?: string };

/** Classes as links to their registers, each with how far it has been taken. */
@Component({
  selector: 'app-class-rows',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, RouterLink, Stamp],
  host: { class: 'sheet rows', role: 'region', '[attr.aria-label]': 'heading()', '[hidden]': 'classes().length === 0' },
  styles: `
    :host {
      display: block;
    }
    .when {
      display: flex;
      flex-wrap: wrap;
      column-gap: 12px;
    }
    .row > .what {
      flex-grow: 999;
    }
    .row > .what:has(.strong) {
      flex-basis: 12rem;
    }
    .button {
      flex-grow: 1;
    }
  `,
  template: `
    <div class="sheet-head">
      <h2>{{ heading() }}</h2>
    </div>
    @for (session of classes(); track session.id) {
      <a class="row" [routerLink]="['/sessions', session.id, 'register']">
        <span class="what grow stack tight">
          @if (session.title) {
            <span class="strong">{{ session.code }} {{ session.title }}</span>
          }
          <span class="when" [class.soft]="session.title" [class.small]="session.title">
            {{ session.start | day: 'weekday' }}, {{ session.start | time }}
            @if (session.groupName) {
              <span>{{ session.groupName }}</span>
            }
            @if (session.room) {
              <span class="soft">{{ session.room }}</span>
            }
          </span>
        </span>
        @if (session.cancelled) {
          <app-stamp>{{ session.marked > 0 ? 'Cancelled, with marks' : 'Cancelled' }}</app-stamp>
        } @else if (pendingIds().has(session.id)) {
          <app-stamp tone="info">Pending</app-stamp>
        } @else if (session.marked > 0) {
          <app-stamp tone="good">{{ session.marked | decimal }} marked</app-stamp>
        } @else if (session.day === today()) {
          <span class="button">Take register</span>
        } @else if (session.day < today()) {
          <app-stamp tone="warn">Not taken</app-stamp>
        }
      </a>
    }
  `,
})
export class ClassRows {
  readonly heading = input.required<string>();
  readonly classes = input.required<readonly ClassRow[]>();

  private readonly batches = inject(Outbox).pending(attendanceBookApi.sync);
  protected readonly today = inject(Formats).today;
  protected readonly pendingIds = computed(
    () => new Set(this.batches().map(({ input }) => input.records[0]?.sessionId)),
  );
}
