import { ChangeDetectionStrategy, Component, computed, effect, inject, input, untracked } from '@angular/core';
import { RouterLink } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import { areSatTogether, formWindow, type Paper } from '#models/exams/exam';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { examsApi } from '#models/exams/exams.api';
import { idsOf } from '#models/base/ids';
import { Clock } from '../../data/clock';
import { Connection } from '../../data/connection';
import { query } from '../../data/query';
import { RouteFormView } from '../shared/forms/form';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Notice } from '../shared/feedback/notice';
import { Page } from '../shared/layout/page';
import { routeForm } from '../shared/forms/route-form';
import { State } from '../shared/feedback/state';
import { FormNotice } from './form-notice';
import { OverlapNotice } from './overlap-notice';
import { PaperLine } from './paper-line';
import { ReplacementNotice } from './replacement-notice';
import { injectThreshold } from '../shared/attendance/threshold';
import { HoldNotice } from '../shared/fees/hold-notice';

@Component({
  selector: 'app-exam-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    HoldNotice,
    FORMAT_PIPES,
    FormNotice,
    Notice,
    OverlapNotice,
    Page,
    PaperLine,
    ReplacementNotice,
    RouteFormView,
    RouterLink,
    State,
  ],
  templateUrl: './exam-form.html',
})
export class ExamFormPage {
  readonly id = input.required<string>();

  private readonly clock = inject(Clock);
  private readonly navigation = inject(NavController);
  protected readonly online = inject(Connection).online;
  protected readonly threshold = injectThreshold();
  protected readonly exam = query(examsApi.read, () => ({ id: this.id() }));
  protected readonly warnings = query(examFormsApi.warnings, () => ({ id: this.id() }));

  protected readonly form = routeForm(examFormsApi.submit, {
    fields: { paperIds: [] as string[] },
    input: (): object => ({ id: this.id(), paperIds: idsOf(this.chosen()) }),
    done: ({ status }) => (status === 'accepted' ? 'Your form is unchanged' : 'Form submitted'),
    after: () => this.navigation.navigateBack(`/exams/${this.id()}`),
  });

  protected readonly isOpen = computed(() => {
    const exam = this.exam.data();
    return !!exam && formWindow(exam, this.clock.now()) === 'open';
  });
  protected readonly chosen = computed(() =>
    (this.exam.data()?.papers ?? []).filter(({ id }) => this.form.value().paperIds.includes(id)),
  );

  protected readonly hasLinkedPapers = computed(() => {
    const papers = this.exam.data()?.papers ?? [];
    return papers.some((paper) => papers.some((other) => other !== paper && areSatTogether(paper, other)));
  });

  constructor() {
    effect(() => {
      const exam = this.exam.data();
      if (!exam || untracked(this.form.dirty)) return;
      // A retake is the student's own choice, so it starts unticked.
      const paperIds = exam.form?.paperIds ?? exam.papers.filter(({ retake }) => !retake).map(({ id }) => id);
      untracked(() => this.form.reset({ paperIds }));
    });
  }

  protected tick(ticked: Paper, isTicked: boolean): void {
    const papers = (this.exam.data()?.papers ?? []).filter((paper) =>
      areSatTogether(paper, ticked) ? isTicked : this.chosen().includes(paper),
    );
    this.form.enter('paperIds', idsOf(papers));
  }
}
