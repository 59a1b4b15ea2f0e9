import { ChangeDetectionStrategy, Component, computed, inject, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { add } from 'ionicons/icons';
import { EXAM_STATUSES } from '#models/exams/exam';
import { examsApi, type ExamSummary } from '#models/exams/exams.api';
import { Clock } from '../../data/clock';
import { query } from '../../data/query';
import { Formats } from '../../services/formats';
import { Session } from '../../services/accounts/session';
import type { Action } from '../shared/layout/action';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { FormsToSend } from '../shared/exams/forms-to-send';
import { LIST, type Filter } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { Stamp } from '../shared/feedback/stamp';
import { ExamEditor } from './exam-editor';
import { OverlapNotice } from './overlap-notice';
import { PaperLine } from './paper-line';
import { EXAM_STAMPS, studentStamp, type StampText } from './stamps';

@Component({
  selector: 'app-exams',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ExamEditor, FORMAT_PIPES, FormsToSend, LIST, OverlapNotice, Page, PaperLine, RouterLink, Stamp],
  templateUrl: './exams.html',
})
export class ExamsPage {
  private readonly clock = inject(Clock);
  private readonly formats = inject(Formats);
  protected readonly api = examsApi;
  protected readonly editor = viewChild(ExamEditor);
  protected readonly role = inject(Session).role();
  protected readonly isAdmin = inject(Session).can(['exams']);

  private readonly schedule = query(examsApi.schedule, () => (this.isAdmin ? undefined : {}));
  /** The saved schedule may be days old. */
  protected readonly upcoming = computed(() =>
    (this.schedule.data()?.items ?? []).filter(({ date }) => this.formats.dateOf(date) >= this.formats.today()),
  );

  protected readonly actions: Action[] = [
    { label: 'Add an exam', icon: add, primary: true, hidden: !this.isAdmin, run: () => this.editor()?.add() },
    { label: 'Invigilation', hidden: this.role !== 'faculty', link: '/invigilation' },
  ];
  protected readonly filters: Filter[] = this.isAdmin
    ? [
        {
          name: 'status',
          label: 'Status',
          options: EXAM_STATUSES.map((value) => ({ value, label: EXAM_STAMPS[value].label })),
        },
      ]
    : [];
  protected readonly link = ({ id }: ExamSummary): string => `/exams/${id}`;

  protected stamp(exam: ExamSummary): StampText {
    return this.role === 'student' ? studentStamp(exam, exam.formStatus, this.clock.now()) : EXAM_STAMPS[exam.status];
  }

  protected dates({ firstPaper, lastPaper }: ExamSummary): string {
    return firstPaper && lastPaper ? this.formats.dayRange(firstPaper, lastPaper) : 'No dates yet';
  }
}
