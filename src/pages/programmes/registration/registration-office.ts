import { ChangeDetectionStrategy, Component, computed, inject, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { enrolmentsApi } from '#models/courses/courses.api';
import {
  PREREQUISITE_STATE_LABELS,
  registrationOfficeApi,
  type OfferedCourse,
} from '#models/programmes/registration.api';
import { Clock } from '../../../data/clock';
import { query } from '../../../data/query';
import { Empty } from '../../shared/feedback/empty';
import { Stamp } from '../../shared/feedback/stamp';
import { Writer } from '../../shared/feedback/writer';
import { termOptions } from '../../shared/forms/choices';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { Tabs } from '../../shared/layout/tabs';
import { LIST, type ItemOf } from '../../shared/lists/list';
import { urlParam } from '../../shared/lists/url-params';
import { OfferedCourseDialog } from './course-dialog';
import { RequiredDialog } from './required-dialog';

type Unmet = ItemOf<typeof registrationOfficeApi.unmet>;

@Component({
  selector: 'app-registration-office',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Empty,
    Field,
    FormDialog,
    FORMAT_PIPES,
    LIST,
    OfferedCourseDialog,
    Page,
    RequiredDialog,
    RouterLink,
    Stamp,
    Tabs,
  ],
  templateUrl: './registration-office.html',
})
export class RegistrationOfficePage {
  private readonly writer = inject(Writer);
  private readonly clock = inject(Clock);
  private readonly courseDialog = viewChild.required(OfferedCourseDialog);
  private readonly requiredDialog = viewChild(RequiredDialog);
  protected readonly api = registrationOfficeApi;
  protected readonly stateLabels = PREREQUISITE_STATE_LABELS;
  protected readonly terms = termOptions();
  protected readonly chosen = urlParam('termId');
  protected readonly termId = computed(() => this.chosen() ?? (this.terms()[0]?.value as string | undefined));
  private readonly term = query(registrationOfficeApi.term, () => {
    const id = this.termId();
    return id ? { id } : undefined;
  });
  protected readonly window = computed(() => this.term.data()?.window);
  protected readonly state = computed(() => {
    const [now, { opens = '', closes = '' }] = [this.clock.now(), this.window() ?? {}];
    return now < opens ? 'Not open yet' : now > closes ? 'Closed' : 'Open';
  });

  protected readonly form = routeForm(registrationOfficeApi.setWindow, {
    fields: { opens: '', closes: '', creditLimit: null as number | null },
    done: 'Window saved',
  });

  protected readonly actions = computed((): Action[] => [
    { label: 'Enrol required subjects', hidden: !this.termId(), run: () => this.requiredDialog()?.form.open() },
    {
      label: this.window() ? 'Change the window' : 'Set the window',
      primary: true,
      hidden: !this.termId(),
      run: () => this.form.open(this.window() ?? {}, { id: this.termId() }),
    },
  ]);

  protected readonly openCourse = (course: OfferedCourse): void => this.courseDialog().open(course);
  protected readonly unmetKey = (row: Unmet): string => `${row.studentId} ${row.courseId} ${row.prerequisiteCode}`;
  protected readonly studentLink = ({ studentId }: Unmet): string => `/people/${studentId}/degree`;
  protected readonly unmetActions = ({ studentId, name, courseId, courseCode }: Unmet): Action[] => {
    const label = `Withdraw ${name} from ${courseCode}`;
    const confirm = {
      title: `${label}?`,
      message: 'They are told, and their seat goes to anyone who is waiting.',
      action: 'Withdraw',
      danger: true,
    };
    const withdraw = (): unknown =>
      this.writer.write(
        enrolmentsApi.withdraw,
        { id: courseId, studentIds: [studentId] },
        { confirm, queue: { label }, done: 'Withdrawn' },
      );
    return [{ label: `Withdraw from ${courseCode}`, danger: true, run: withdraw }];
  };
}
