import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { NavController } from '@ionic/angular/nav-controller';
import type { Course } from '#models/courses/course';
import { coursesApi } from '#models/courses/courses.api';
import { personExportApi, auditApi } from '#models/operations/operations.api';
import { peopleApi } from '#models/people/people.api';
import { ROLE_LABELS } from '#models/access/roles';
import { isAdministrator, keepsAccountsOf } from '#models/access/who';
import { describeDuties } from '#models/access/duties';
import { query } from '../../data/query';
import { PersonSecurity } from './person-security';
import { DownloadButton } from '../shared/files/download-button';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { State } from '../shared/feedback/state';
import { AccountStamp } from './account-stamp';
import { EnrolForm } from './enrol-form';
import { PersonEditor } from './person-editor';
import { Session } from '../../services/accounts/session';
import { RecordPanel } from './students/record-panel';
import { StudentOverview } from './students/overview';
import { trackApi } from '#models/insights/track.api';

@Component({
  selector: 'app-person',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AccountStamp,
    DownloadButton,
    EnrolForm,
    FORMAT_PIPES,
    LIST,
    Page,
    PersonEditor,
    PersonSecurity,
    RecordPanel,
    RouterLink,
    State,
    StudentOverview,
  ],
  templateUrl: './person.html',
})
export class PersonPage {
  readonly id = input.required<string>();

  private readonly navigation = inject(NavController);
  private readonly editor = viewChild(PersonEditor);
  protected readonly person = query(peopleApi.read, () => ({ id: this.id() }));
  protected readonly session = inject(Session);
  protected readonly isKept = computed(() => {
    const person = this.person.data();
    return !!person && keepsAccountsOf(this.session.user(), person.role);
  });
  protected readonly duties = computed(() => {
    const person = this.person.data();
    return person && isAdministrator(person.role) ? describeDuties(person.duties) : undefined;
  });
  protected readonly trackRoute = trackApi.read;
  protected readonly auditRoute = auditApi.list;
  protected readonly roleLabels = ROLE_LABELS;
  protected readonly coursesRoute = coursesApi.list;
  protected readonly exportRoute = personExportApi.download;

  protected readonly actions = computed(() => {
    const person = this.person.data();
    return (person && this.editor()?.actionsFor(person, () => this.navigation.navigateBack('/people'))) ?? [];
  });

  protected readonly courseLink = ({ id }: Course): string | undefined =>
    this.session.oversees(coursesApi.read) ? `/courses/${id}` : undefined;
}
