import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FORM_STATUSES, isBeingPlanned } from '#models/exams/exam';
import { examFormsApi, type ListedForm } from '#models/exams/exam-forms.api';
import type { ExamDetail } from '#models/exams/exams.api';
import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import type { Action } from '../shared/layout/action';
import { ActionButton } from '../shared/layout/action-button';
import { Feedback } from '../shared/feedback/feedback';
import { Writer } from '../shared/feedback/writer';

import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST, type BulkAction, type Filter } from '../shared/lists/list';
import { Stamp } from '../shared/feedback/stamp';
import { FORM_STAMPS } from './stamps';

const whose = (forms: ListedForm[]): string =>
  forms.length === 1 ? `the form of ${forms[0]?.name}` : counted(forms.length, 'form');

@Component({
  selector: 'app-forms-tab',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, FORMAT_PIPES, LIST, Stamp],
  host: { class: 'stack' },
  templateUrl: './forms-tab.html',
})
export class FormsTab {
  readonly exam = input.required<ExamDetail>();

  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  protected readonly route = examFormsApi.list;
  protected readonly stamps = FORM_STAMPS;
  protected readonly isPublished = computed(() => this.exam().status === 'published');
  protected readonly filters: Filter[] = [
    {
      name: 'status',
      label: 'Status',
      options: FORM_STATUSES.map((value) => ({ value, label: FORM_STAMPS[value].label })),
    },
    {
      name: 'warned',
      label: 'Warnings',
      all: 'Everyone',
      options: [{ value: true, label: 'With warnings' }],
    },
  ];

  protected readonly bulk: BulkAction<ListedForm>[] = [
    { label: 'Accept', run: (forms) => this.accept(forms) },
    { label: 'Reject', danger: true, run: (forms) => this.reject(forms) },
  ];

  protected readonly rowActions = (form: ListedForm): Action[] => {
    const { id, status } = this.exam();
    const isAccepted = form.status === 'accepted';
    const isSettled = this.isPublished() || (isAccepted && !isBeingPlanned(this.exam()));
    return [
      { label: 'Accept', hidden: isAccepted || isSettled, run: () => this.accept([form]) },
      {
        label: 'Hall ticket',
        hidden: !isAccepted || status === 'draft',
        link: `/exams/${id}/ticket`,
        queryParams: { studentId: form.studentId },
      },
      {
        label: 'Reject',
        danger: true,
        hidden: form.status === 'rejected' || isSettled,
        run: () => this.reject([form]),
      },
    ];
  };

  protected readonly acceptClear: Action = {
    label: 'Accept all without warnings',
    run: () =>
      this.writer.write(
        examFormsApi.acceptClear,
        { id: this.exam().id },
        {
          confirm: {
            title: 'Accept every submitted form that has no warning?',
            message: `${counted(this.exam().formCounts?.submitted ?? 0, 'form is', 'forms are')} waiting. Those with low attendance or overdue fees stay for you to decide.`,
            action: 'Accept',
          },
          done: ({ decided }) => `${counted(decided, 'form')} accepted`,
        },
      ),
  };

  protected readonly register: Action = {
    label: 'Register everyone enrolled',
    run: () =>
      this.writer.write(
        examFormsApi.registerEnrolled,
        { id: this.exam().id },
        {
          confirm: {
            title: `Register everyone enrolled for ${counted(this.exam().papers.length, 'paper')}?`,
            message:
              'Each student is accepted for every paper that they may sit, whatever their form says. Rejected forms stay rejected, and students on hold are left out.',
            action: 'Register',
          },
          done: ({ registered, leftRejected, leftOnHold }) =>
            [
              `${counted(registered, 'student')} registered`,
              leftRejected > 0 && `${counted(leftRejected, 'form')} left rejected`,
              leftOnHold > 0 && `${counted(leftOnHold, 'student')} on hold left out`,
            ]
              .filter(Boolean)
              .join('. '),
        },
      ),
  };

  private accept(forms: ListedForm[]): Promise<unknown> {
    const warned = forms.filter(({ warnings }) => warnings.hasOverdueFees || warnings.lowAttendance.length > 0).length;
    const message = `${counted(warned, 'of them has', 'of them have')} a warning. The students are told, and get their hall tickets.`;
    return this.writer.write(
      examFormsApi.decide,
      { id: this.exam().id, formIds: idsOf(forms), status: 'accepted' },
      {
        confirm: forms.length > 1 ? { title: `Accept ${whose(forms)}?`, message, action: 'Accept' } : undefined,
        done: ({ decided }) => `${counted(decided, 'form')} accepted`,
      },
    );
  }

  private async reject(forms: ListedForm[]): Promise<unknown> {
    const message = 'The reason is shown to each student, who can send the form again while forms are open.';
    const reason = await this.feedback.askReason({
      title: `Reject ${whose(forms)}?`,
      message,
      action: 'Reject',
      danger: true,
    });
    if (!reason) return undefined;
    return this.writer.write(
      examFormsApi.decide,
      { id: this.exam().id, formIds: idsOf(forms), status: 'rejected', reason },
      { done: ({ decided }) => `${counted(decided, 'form')} rejected` },
    );
  }
}
