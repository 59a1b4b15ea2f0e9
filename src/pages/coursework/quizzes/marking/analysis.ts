import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { KIND_LABELS } from '#models/coursework/quizzes/question';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { query } from '../../../../data/query';
import { Stamp } from '../../../shared/feedback/stamp';
import { State } from '../../../shared/feedback/state';
import { FORMAT_PIPES } from '../../../shared/layout/format-pipes';
import { Meter } from '../../../shared/layout/meter';
import { Page } from '../../../shared/layout/page';
import { urlParam } from '../../../shared/lists/url-params';
import { FormattedText } from '../../../shared/text/formatted-text';
import { QuestionForm } from '../writing/question-form';

/** A quiz's questions with their keys, and how each did. */
@Component({
  selector: 'app-quiz-analysis',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, FormattedText, Meter, Page, QuestionForm, Stamp, State],
  templateUrl: './analysis.html',
  styles: `
    h2 {
      font-size: var(--text-large);
      overflow-wrap: anywhere;
    }
    .tally > :first-child {
      flex: 1 1 8rem;
      min-inline-size: 0;
      overflow-wrap: anywhere;
    }
  `,
})
export class AnalysisPage {
  readonly id = input.required<string>();

  protected readonly kinds = KIND_LABELS;
  protected readonly order = urlParam('order');
  protected readonly assignment = query(assignmentsApi.read, () => ({ id: this.id() }));
  protected readonly analysis = query(quizzesApi.analysis, () => ({ id: this.id() }));
  protected readonly isTaken = computed(() => this.analysis.data()?.items.some(({ asked }) => asked > 0));
  protected readonly questions = computed(() => {
    const items = this.analysis.data()?.items ?? [];
    return this.order() ? items.toSorted((a, b) => (a.facility ?? 101) - (b.facility ?? 101)) : items;
  });
}
