import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { needsForm } from '#models/exams/exam';
import { examsApi } from '#models/exams/exams.api';
import { Clock } from '../../../data/clock';
import { prefetched } from '../../../data/prefetched';
import { DateTimePipe } from '../layout/format-pipes';
import { Notice } from '../feedback/notice';

/** Reminds a student of each exam whose form they have yet to send, or to send again. */
@Component({
  selector: 'app-forms-to-send',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DateTimePipe, Notice, RouterLink],
  host: { style: 'display: contents' },
  template: `
    @for (exam of due(); track exam.id) {
      <app-notice tone="warn" [heading]="'Send your form for ' + exam.name + (exam.formStatus ? ' again' : '')">
        {{ exam.formStatus ? 'It was rejected.' : '' }} Forms close on {{ exam.formClose | dateTime }}.
        <a noticeAction class="button primary" [routerLink]="['/exams', exam.id, 'form']">Fill in the form</a>
      </app-notice>
    }
  `,
})
export class FormsToSend {
  private readonly clock = inject(Clock);
  private readonly exams = prefetched(examsApi.list, {});
  protected readonly due = computed(() =>
    (this.exams()?.items ?? []).filter((exam) => needsForm(exam, exam.formStatus, this.clock.now())),
  );
}
