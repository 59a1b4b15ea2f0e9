import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { RevisionPreview } from '#models/results/course-results.api';
import { describeVerdict } from '#models/results/rule/outcome';
import { Notice } from '../../shared/feedback/notice';
import { CountedPipe } from '../../shared/layout/format-pipes';

type Item = RevisionPreview['items'][number];

/** What a revision would change, before it is made. */
@Component({
  selector: 'app-change-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [CountedPipe, Notice],
  host: { class: 'stack snug', role: 'status' },
  template: `
    @for (obstacle of of().obstacles; track $index) {
      <app-notice tone="bad">{{ obstacle }}</app-notice>
    }
    <section class="sheet flush">
      <h3 class="sheet-head">
        {{
          of().total === 0 ? 'No course result changes' : (of().total | counted: 'result changes' : 'results change')
        }}
      </h3>
      <ul class="rows" [attr.tabindex]="of().total > 0 ? 0 : null" aria-label="Changes">
        @for (item of of().items; track $index) {
          <li class="row">
            <span class="grow"
              >{{ item.studentName }} <span class="soft small">{{ item.courseCode }} {{ item.examName }}</span></span
            >
            <span
              >{{ describe(item.before, item.after) }} → <strong>{{ describe(item.after, item.before) }}</strong></span
            >
          </li>
        }
      </ul>
    </section>
    @if (of().total - of().items.length; as more) {
      <p class="soft small">{{ more | counted: 'more result is' : 'more results are' }} not shown.</p>
    }
  `,
  styles: 'ul { max-block-size: 18rem; overflow-y: auto; }',
})
export class ChangeList {
  readonly of = input.required<RevisionPreview>();

  /** With its subject and credits only where they differ from the other's. */
  protected describe(result: Item['before'], other: Item['before']): string {
    if (!result) return 'No result';
    const subject = other && other.subject !== result.subject && result.subject;
    const credits = other && other.credits !== result.credits && `${result.credits} credits`;
    return [subject, describeVerdict(result), credits].filter(Boolean).join(', ');
  }
}
