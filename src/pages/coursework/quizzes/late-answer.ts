import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { AttemptQuestion } from '#models/coursework/quizzes/attempts.api';
import { isBlank } from '#models/coursework/quizzes/scoring';
import { Notice } from '../../shared/feedback/notice';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { FormattedText } from '../../shared/text/formatted-text';

/** The answer to a question that arrived after the end, if there is one. */
@Component({
  selector: 'app-late-answer',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, FormattedText, Notice],
  host: { '[hidden]': '!question().lateAnswer' },
  template: `
    @let it = question();
    @if (it.lateAnswer; as late) {
      <app-notice tone="warn" [heading]="late.declined ? 'Late answer, declined' : 'Late answer, not counted yet'">
        <div class="stack tight">
          @if (isBlank(late)) {
            <p>No answer</p>
          } @else if (late.text) {
            <p class="prose" dir="auto">{{ late.text }}</p>
          }
          @for (pick of late.picks; track $index) {
            @if (it.kind === 'matching') {
              <div class="cluster">
                <app-formatted-text [text]="it.stems[$index]" [format]="it.format" />
                <span>→ {{ it.choices[pick] ?? 'No answer' }}</span>
              </div>
            } @else {
              <app-formatted-text [text]="it.choices[pick]" [format]="it.format" />
            }
          }
          <p class="small">
            It arrived on {{ late.receivedAt | dateTime: 'short' }}. The device says that it was given on
            {{ late.givenAt | dateTime: 'short' }}, which is not verified.
          </p>
        </div>
      </app-notice>
    }
  `,
})
export class LateAnswer {
  readonly question = input.required<AttemptQuestion>();

  protected readonly isBlank = isBlank;
}
