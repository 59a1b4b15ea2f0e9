import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Attempt } from '#models/results/academic-record';
import { explanationOf } from '#models/results/rule/outcome';
import { Stamp } from '../shared/feedback/stamp';
import { CountedPipe } from '../shared/layout/format-pipes';
import { OutcomePipe } from './result-pipes';

/** The inside of a row that gives one course result. Its content goes under the course's name. */
@Component({
  selector: 'app-attempt-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CountedPipe, OutcomePipe, Stamp],
  template: `
    @let attempt = of();
    <div class="grow">
      <p class="strong">{{ attempt.courseTitle }}</p>
      <p class="soft small">
        {{ attempt.subjectCode }} · {{ attempt.credits | counted: 'credit' }}
        @if (attempt.source) {
          · {{ attempt.source }}
        }
        @if (attempt.resit) {
          <app-stamp tone="info">Resit</app-stamp>
        }
      </p>
      @if (explanation(); as explanation) {
        <p class="small">{{ explanation }} {{ attempt.note ? '“' + attempt.note + '”' : '' }}</p>
      }
      @if (attempt.revisedFrom) {
        <p class="small">
          <app-stamp tone="info">Revised from {{ attempt.revisedFrom }}</app-stamp> {{ attempt.revisionReason }}
        </p>
      }
      <ng-content />
    </div>
    <span class="number">{{ attempt | outcome }}</span>
    <span class="grade serif" [class.bad]="attempt.grade === 'F'">{{ attempt.grade ?? '–' }}</span>
  `,
  styles: `
    :host {
      display: contents;
    }
    .grow {
      flex-basis: 8rem;
      overflow-wrap: anywhere;
    }
    .grade {
      min-inline-size: 1.5em;
      font-size: var(--text-title);
      text-align: end;
    }
  `,
})
export class AttemptRow {
  readonly of = input.required<Attempt>();

  protected readonly explanation = computed(() => explanationOf(this.of()));
}
