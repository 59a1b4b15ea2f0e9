import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { formWindow, isBeingPlanned, paperLabel } from '#models/exams/exam';
import { examsApi } from '#models/exams/exams.api';
import { Clock } from '../../data/clock';
import { query } from '../../data/query';
import { Session } from '../../services/accounts/session';
import type { Action } from '../shared/layout/action';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Notice } from '../shared/feedback/notice';
import { Page } from '../shared/layout/page';
import { State } from '../shared/feedback/state';
import { FormNotice } from './form-notice';
import { OverlapNotice } from './overlap-notice';
import { PaperLine } from './paper-line';
import { ReplacementNotice } from './replacement-notice';

/** An exam as one of its students or lecturers sees it. */
@Component({
  selector: 'app-own-exam',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, FormNotice, Notice, OverlapNotice, Page, PaperLine, ReplacementNotice, RouterLink, State],
  template: `
    <app-page
      back="/exams"
      [heading]="exam.data()?.name ?? 'Exam'"
      [subheading]="exam.data()?.termName"
      [actions]="actions()"
    >
      <app-state [of]="exam" />
      @if (exam.data(); as exam) {
        @if (isStudent && exam.status === 'evaluating' && exam.form?.status === 'accepted') {
          <app-notice heading="Being marked">You will be told when the results are out.</app-notice>
        } @else if (isStudent && exam.status !== 'published') {
          <app-form-notice [exam]="exam" />
          <app-overlap-notice [papers]="papers()" />
        }
        <section class="sheet rows">
          <h2 class="sheet-head">Your papers</h2>
          @for (paper of papers(); track paper.id) {
            <div class="row">
              <app-paper-line [paper]="paper" />
              @if (paper.candidateCount !== undefined) {
                <span class="soft small">{{ paper.candidateCount | counted: 'candidate' }}</span>
              }
              @if (!isStudent && !isBeingPlanned(exam)) {
                <a
                  class="button"
                  [routerLink]="['/papers', paper.id, 'marks']"
                  [attr.aria-label]="'Marks for ' + label(paper)"
                  >Marks</a
                >
              }
            </div>
          } @empty {
            <p class="row soft">You have no paper to sit in this exam.</p>
          }
        </section>
        @if (isStudent && exam.status !== 'published') {
          <app-replacement-notice [papers]="papers()" />
        }
        @if (leftOff().length > 0) {
          <section class="sheet rows">
            <h2 class="sheet-head">Not on your form</h2>
            @for (paper of leftOff(); track paper.id) {
              <div class="row"><app-paper-line [paper]="paper" /></div>
            }
          </section>
        }
      }
    </app-page>
  `,
})
export class OwnExamPage {
  readonly id = input.required<string>();

  private readonly clock = inject(Clock);
  protected readonly isStudent = inject(Session).role() === 'student';
  protected readonly exam = query(examsApi.read, () => ({ id: this.id() }));
  protected readonly label = paperLabel;
  protected readonly isBeingPlanned = isBeingPlanned;

  protected readonly papers = computed(() => {
    const { papers = [], form } = this.exam.data() ?? {};
    return form ? papers.filter(({ id }) => form.paperIds.includes(id)) : papers;
  });

  protected readonly leftOff = computed(() => {
    const exam = this.exam.data();
    return exam?.status === 'scheduled' ? exam.papers.filter((paper) => !this.papers().includes(paper)) : [];
  });

  protected readonly actions = computed<Action[]>(() => {
    const exam = this.exam.data();
    if (!exam || !this.isStudent) return [];
    const { id, form, status } = exam;
    const isAccepted = form?.status === 'accepted';
    if (status === 'published') {
      return [
        {
          label: 'See results',
          primary: true,
          hidden: !isAccepted && exam.kind === 'interim',
          link: '/results',
          queryParams: { examId: id },
        },
      ];
    }
    return [
      { label: 'Hall ticket', primary: true, hidden: !isAccepted, link: `/exams/${id}/ticket` },
      {
        label: form ? 'Change form' : 'Fill in the form',
        primary: !isAccepted,
        hidden: formWindow(exam, this.clock.now()) !== 'open' || exam.papers.length === 0,
        link: `/exams/${id}/form`,
      },
    ];
  });
}
