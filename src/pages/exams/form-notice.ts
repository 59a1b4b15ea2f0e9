import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { formWindow, takesForms } from '#models/exams/exam';
import type { ExamDetail } from '#models/exams/exams.api';
import { examFormsApi } from '#models/exams/exam-forms.api';
import { query } from '../../data/query';
import { Clock } from '../../data/clock';
import { Formats } from '../../services/formats';
import { Notice } from '../shared/feedback/notice';
import type { Tone } from '../shared/feedback/tone';

/** Where a student's form stands, and what they can still do about it. */
@Component({
  selector: 'app-form-notice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice],
  template: `<app-notice [tone]="words().tone" [heading]="words().heading">{{ words().text }}</app-notice>`,
})
export class FormNotice {
  readonly exam = input.required<ExamDetail>();

  private readonly clock = inject(Clock);
  private readonly formats = inject(Formats);
  /** Reading it saves it, so that it is not called ready before it would open in the hall. */
  private readonly ticket = query(examFormsApi.ticket, () =>
    this.exam().form?.status === 'accepted' ? { id: this.exam().id } : undefined,
  );

  protected readonly words = computed((): { tone: Tone; heading: string; text: string } => {
    const { form, formOpen, formClose } = this.exam();
    const window = formWindow(this.exam(), this.clock.now());
    const closes = this.formats.dateTime(formClose);
    const change = window === 'open' ? ` You can change the form until ${closes}.` : '';
    if (!takesForms(this.exam()) && form?.status !== 'rejected')
      return { tone: 'info', heading: 'No form is needed', text: 'Everyone in these courses is entered.' };
    switch (form?.status) {
      case 'accepted': {
        const ticket = this.ticket.data()
          ? 'Your hall ticket is ready, and opens without a connection.'
          : (this.ticket.error()?.message ?? 'Your hall ticket is not on this device yet.');
        return { tone: 'good', heading: 'Your form has been accepted', text: `${ticket}${change}` };
      }
      case 'submitted':
        return {
          tone: 'info',
          heading: 'Your form has been submitted',
          text: `You will be told when the exam office has decided.${change}`,
        };
      case 'rejected': {
        const next = window === 'open' ? `You can send it again until ${closes}.` : 'Ask the exam office what to do.';
        return { tone: 'bad', heading: 'Your form was rejected', text: `“${form.reason}” ${next}` };
      }
    }
    if (window === 'open')
      return { tone: 'warn', heading: 'Send your form to sit this exam', text: `Forms close on ${closes}.` };
    return window === 'not-yet'
      ? {
          tone: 'info',
          heading: 'Forms are not open yet',
          text: `They are taken from ${this.formats.dateTime(formOpen)} until ${closes}.`,
        }
      : {
          tone: 'bad',
          heading: 'Forms have closed',
          text: 'You have no form for this exam. If you should be sitting it, ask the exam office.',
        };
  });
}
