import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import type { Course } from '#models/course';
import { coursesApi, enrolmentsApi } from '#models/courses.api';
import { personExportApi } from '#models/operations.api';
import { peopleApi } from '#models/people.api';
import { ROLE_LABELS } from '#models/roles';
import { query } from '../../data/query';
import { PersonSecurity } from './person-security';
import { DownloadButton } from '../shared/download-button';
import { FormDialog } from '../shared/form-dialog';
import { FORMAT_PIPES } from '../shared/format-pipes';
import { LIST } from '../shared/list';
import { Page } from '../shared/page';
import { Picker } from '../shared/picker';
import { COURSES } from '../shared/picker-sources';
import { routeForm } from '../shared/route-form';
import { State } from '../shared/state';
import { AccountStamp } from './account-stamp';
import { PersonEditor } from './person-editor';

@Component({
  selector: 'app-person',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AccountStamp,
    DownloadButton,
    FormDialog,
    FORMAT_PIPES,
    LIST,
    Page,
    PersonEditor,
    PersonSecurity,
    Picker,
    RouterLink,
    State,
  ],
  templateUrl: './person.html',
})
export class PersonPage {
  readonly id = input.required<string>();

  private readonly navigation = inject(NavController);
  private readonly editor = viewChild(PersonEditor);
  protected readonly person = query(peopleApi.read, () => ({ id: this.id() }));
  protected readonly roleLabels = ROLE_LABELS;
  protected readonly coursesRoute = coursesApi.list;
  protected readonly exportRoute = personExportApi.download;
  protected readonly courses = COURSES;

  protected readonly actions = computed(() => {
    const person = this.person.data();
    return (person && this.editor()?.actionsFor(person, () => this.navigation.navigateBack('/people'))) ?? [];
  });

  protected readonly enrolForm = routeForm(enrolmentsApi.add, {
    fields: { id: '' },
    input: ({ id }) => ({ id, studentIds: [this.id()] }),
    queue: ({ id }) => ({ label: `Enrol ${this.person.data()?.name}`, record: `roster ${id}` }),
    done: ({ enrolled }) => (enrolled ? 'Enrolled' : 'They are already enrolled'),
  });

  protected readonly courseLink = ({ id }: Course): string => `/courses/${id}`;
}
