import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { formWindow } from '#models/exams/exam';
import type { ExamDetail } from '#models/exams/exams.api';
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

  protected readonly words = computed((): { tone: Tone; heading: string; text: string } => {
    const { form, formOpen, formClose } = this.exam();
    const window = formWindow(this.exam(), this.clock.now());
    const closes = this.formats.dateTime(formClose);
    const change = window === 'open' ? ` You can change the form until ${closes}.` : '';
    switch (form?.status) {
      case 'accepted':
        return { tone: 'good', heading: 'Your form has been accepted', text: `Your hall ticket is ready.${change}` };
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
