import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { DETAIL_LABELS, DETAILS, STUDY_STATUS_LABELS } from '#models/people/student';
import { studentSettingsApi, type StudentRecord } from '#models/people/students.api';
import { query } from '../../../data/query';
import { Formats } from '../../../services/formats';
import { Photo } from '../../shared/people/photo';
import { StudyStamp } from './status-stamp';

/** What is on a student's record, leaving out what is not known. Its content is the buttons that change it. */
@Component({
  selector: 'app-record-facts',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Photo, StudyStamp],
  host: { class: 'sheet stack snug' },
  template: `
    <div class="who">
      <app-photo [fileId]="record().photoId" [name]="record().name" />
      <div class="stack tight grow">
        <h2>Record</h2>
        <span class="soft">{{ record().programmeName ?? record().studentNo }}</span>
        <app-study-stamp [status]="record().status" />
      </div>
    </div>
    @if (facts().length > 0) {
      <dl class="facts">
        @for (fact of facts(); track $index) {
          <dt>{{ fact.label }}</dt>
          <dd>{{ fact.value }}</dd>
        }
      </dl>
    }
    <div class="cluster"><ng-content /></div>
  `,
  styles: `
    .who {
      display: flex;
      align-items: center;
      gap: 16px;
      --size: 72px;
    }
    dd {
      white-space: pre-line;
    }
  `,
})
export class RecordFacts {
  readonly record = input.required<StudentRecord>();

  private readonly formats = inject(Formats);
  private readonly fields = query(studentSettingsApi.fields, () => ({}));

  protected readonly facts = computed(() => {
    const record = this.record();
    const shown = (value: string | null | undefined, isDate: boolean): string | null | undefined =>
      value && isDate ? this.formats.day(value) : value;
    return [
      ...DETAILS.map((detail) => ({
        label: DETAIL_LABELS[detail],
        value: shown(record[detail], detail === 'birthDate'),
      })),
      ...(this.fields.data()?.items ?? []).map(({ id, name, kind }) => ({
        label: name,
        value: shown(record.fields[id], kind === 'date'),
      })),
      ...record.statuses.map(({ status, from, reason }) => ({
        label: STUDY_STATUS_LABELS[status],
        value: [`From ${this.formats.day(from)}`, reason].filter(Boolean).join('\n'),
      })),
      { label: 'Details erased', value: shown(record.erasedAt, true) },
    ].filter(({ value }) => value);
  });
}
