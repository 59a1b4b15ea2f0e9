import { ChangeDetectionStrategy, Component, computed, inject, viewChild } from '@angular/core';
import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { STUDY_STATUS_LABELS, type Student } from '#models/people/student';
import { studentsApi, studentSettingsApi } from '#models/people/students.api';
import { programmesApi } from '#models/programmes/programmes.api';
import { query } from '../../../data/query';
import { groupOptions } from '../../shared/forms/choices';
import { Field } from '../../shared/forms/field';
import { namedOptions, optionsOf } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { LIST, List, type BulkAction, type Filter } from '../../shared/lists/list';
import { injectUrlParams, urlParam } from '../../shared/lists/url-params';
import { programmeOptions } from '../../shared/programmes/choices';
import { OwnField } from './own-field';
import { StatusDialog } from './status-dialog';
import { StudyStamp } from './status-stamp';
import { certificatesApi } from '#models/documents/certificates.api';
import { CERTIFICATE_OPTIONS, CertificateDesk, describeIssue } from '../../shared/documents/certificate-desk';

@Component({
  selector: 'app-students',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, FORMAT_PIPES, LIST, OwnField, Page, StatusDialog, StudyStamp],
  templateUrl: './students.html',
})
export class StudentsPage {
  private readonly list = viewChild.required<List<typeof studentsApi.list>>(List);
  private readonly statusDialog = viewChild.required(StatusDialog);
  private readonly desk = inject(CertificateDesk);
  private readonly params = injectUrlParams();
  private readonly cohorts = groupOptions('cohorts');
  private readonly departments = groupOptions('departments');
  private readonly fields = query(studentSettingsApi.fields, () => ({}));
  protected readonly route = studentsApi.list;
  protected readonly programmes = programmeOptions();
  protected readonly fieldOptions = computed(() => namedOptions(this.fields.data()?.items));
  protected readonly field = computed(() =>
    this.fields.data()?.items.find(({ id }) => id === this.params.get('field')),
  );
  protected readonly value = urlParam('value');
  protected readonly having = computed(() =>
    this.field() && this.value()?.trim() ? `${this.field()?.id}=${this.value()}` : undefined,
  );

  protected readonly filters = computed<Filter[]>(() =>
    [
      { name: 'status', label: 'Status', options: optionsOf(STUDY_STATUS_LABELS) },
      { name: 'programmeId', label: 'Programme', options: this.programmes() },
      { name: 'cohortId', label: 'Cohort', options: this.cohorts() },
      { name: 'departmentId', label: 'Department', options: this.departments() },
    ].filter(({ options }) => options.length > 0),
  );

  protected readonly actions: Action[] = [
    { label: 'Import photos', link: '/students/photos', minor: true },
    { label: 'Fields and numbers', link: '/students/settings' },
    { label: 'Import', link: '/import', primary: true },
  ];

  protected readonly programmeForm = routeForm(programmesApi.addStudents, {
    fields: { id: '' },
    done: ({ moved }) => `${counted(moved, 'student')} put on the programme`,
    after: () => this.list().selection.clear(),
  });

  protected readonly certificateKinds = CERTIFICATE_OPTIONS;
  protected readonly certificateForm = routeForm(certificatesApi.issue, {
    fields: { kind: '' },
    done: describeIssue,
    after: () => this.list().selection.clear(),
  });

  protected readonly bulk = computed<BulkAction<Student>[]>(() => [
    { label: 'Print ID cards', run: (students) => this.desk.printCards(idsOf(students)) },
    { label: 'Issue a certificate', run: (students) => this.certificateForm.open({}, { studentIds: idsOf(students) }) },
    { label: 'Change status', run: (students) => this.statusDialog().open(students) },
    ...(this.programmes().length > 0
      ? [
          {
            label: 'Put on a programme',
            run: (students: Student[]) => this.programmeForm.open({}, { studentIds: idsOf(students) }),
          },
        ]
      : []),
  ]);

  protected readonly link = ({ id }: Student): string => `/people/${id}`;

  protected filterBy(fieldId: string | null | undefined): void {
    this.params.set({ field: fieldId || null, value: null, page: null });
  }
}
