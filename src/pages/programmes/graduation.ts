import { ChangeDetectionStrategy, Component, computed, inject, viewChild } from '@angular/core';
import { advancementApi, type Graduand } from '#models/programmes/advancement.api';
import { Feedback } from '../shared/feedback/feedback';
import { Stamp } from '../shared/feedback/stamp';
import { groupOptions } from '../shared/forms/choices';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { LIST, type BulkAction, type Filter } from '../shared/lists/list';
import { programmeOptions } from '../shared/programmes/choices';
import { GraduateDialog } from './graduate-dialog';

@Component({
  selector: 'app-graduation',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, GraduateDialog, LIST, Page, Stamp],
  template: `
    @let ready = list.reply()?.eligibleCount;
    <app-page
      heading="Graduation"
      [subheading]="ready === undefined ? undefined : (ready | counted: 'student') + ' can graduate'"
    >
      <app-list
        #list
        noun="student"
        emptyText="Students who are on a programme are audited here."
        [route]="route"
        [filters]="filters()"
        [link]="link"
        [bulk]="bulk"
      >
        <ng-template appColumn="Name" [of]="list" let-student>{{ student.name }}</ng-template>
        <ng-template appColumn="Number" kind="desk" [of]="list" let-student>{{ student.studentNo }}</ng-template>
        <ng-template appColumn="Programme" [of]="list" let-student>{{ student.programmeName }}</ng-template>
        <ng-template appColumn="What is missing" kind="desk" [of]="list" let-student>
          <span class="soft">{{ student.reasons[0] }}</span>
          @if (student.missingCount > 1) {
            <span class="soft nowrap"> +{{ student.missingCount - 1 }} more</span>
          }
        </ng-template>
        <ng-template appColumn="Credits remaining" kind="end" [of]="list" let-student>
          @if (student.eligible) {
            <app-stamp tone="good">Can graduate</app-stamp>
          } @else if (student.isUnsettled) {
            <app-stamp tone="warn">Check by hand</app-stamp>
          } @else {
            <span class="nowrap">{{ student.creditsRemaining | counted: 'credit' }}</span>
          }
        </ng-template>
      </app-list>
      <app-graduate-dialog (graduated)="list.selection.clear()" />
    </app-page>
  `,
})
export class GraduationPage {
  private readonly feedback = inject(Feedback);
  private readonly dialog = viewChild.required(GraduateDialog);
  private readonly programmes = programmeOptions();
  private readonly cohorts = groupOptions('cohorts');
  protected readonly route = advancementApi.graduands;

  protected readonly filters = computed<Filter[]>(() => [
    {
      name: 'eligible',
      label: 'Standing',
      options: [
        { value: true, label: 'Can graduate' },
        { value: false, label: 'Cannot yet' },
      ],
    },
    { name: 'programmeId', label: 'Programme', options: this.programmes() },
    { name: 'cohortId', label: 'Cohort', options: this.cohorts() },
  ]);
  protected readonly bulk: BulkAction<Graduand>[] = [{ label: 'Graduate', run: (students) => this.graduate(students) }];
  protected readonly link = ({ id }: Graduand): string => `/people/${id}/degree`;

  private graduate(ticked: Graduand[]): void {
    const ready = ticked.filter(({ eligible }) => eligible);
    if (ready.length > 0) this.dialog().open(ready);
    else void this.feedback.toast('None of these can graduate yet', 'bad');
  }
}
