import { ChangeDetectionStrategy, Component, computed } from '@angular/core';
import { peopleApi, type Person } from '#models/people/people.api';
import { groupOptions } from '../shared/forms/choices';
import { LIST, type Filter } from '../shared/lists/list';
import { Page } from '../shared/layout/page';
import { Stamp } from '../shared/feedback/stamp';

@Component({
  selector: 'app-records',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LIST, Page, Stamp],
  template: `
    <app-page heading="Records">
      <app-list
        #list
        noun="student"
        emptyText="Add or import students under People, and each will have a record here."
        [route]="api.list"
        [input]="{ role: 'student' }"
        [filters]="filters()"
        [link]="link"
      >
        <ng-template appColumn="Student" [of]="list" let-student>
          {{ student.name }}
          @if (!student.active) {
            <app-stamp>Inactive</app-stamp>
          }
        </ng-template>
        <ng-template appColumn="Number" [of]="list" let-student>{{ student.studentNo }}</ng-template>
        <ng-template appColumn="Cohort" [of]="list" let-student>{{ student.cohortName }}</ng-template>
      </app-list>
    </app-page>
  `,
})
export class RecordsPage {
  private readonly cohorts = groupOptions('cohorts');
  protected readonly api = peopleApi;
  protected readonly filters = computed<Filter[]>(() => [
    { name: 'cohortId', label: 'Cohort', options: this.cohorts() },
  ]);
  protected readonly link = ({ id }: Person): string => `/records/${id}`;
}
