import { ChangeDetectionStrategy, Component, computed, inject, viewChild } from '@angular/core';
import { add } from 'ionicons/icons';
import type { Opening } from '#models/hr/recruitment';
import { openingsApi } from '#models/hr/recruitment.api';
import { Session } from '../../../services/accounts/session';
import type { Action } from '../../shared/layout/action';
import { groupOptions } from '../../shared/forms/choices';
import { optionsOf } from '../../shared/forms/field-types';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LIST, type Filter } from '../../shared/lists/list';
import { Page } from '../../shared/layout/page';
import { Stamp } from '../../shared/feedback/stamp';
import { OpeningForm } from './opening-form';
import { StageStamp } from './stage-stamp';

@Component({
  selector: 'app-openings',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, LIST, OpeningForm, Page, StageStamp, Stamp],
  template: `
    <app-page heading="Openings" [actions]="actions">
      <app-list
        #list
        noun="opening"
        [emptyText]="isAdmin ? 'Post one, and faculty are notified.' : 'You are notified when one is posted.'"
        [route]="api.list"
        [filters]="filters()"
        [link]="linkTo"
        [createLabel]="isAdmin ? 'Post an opening' : undefined"
        (create)="editor()?.form?.open()"
      >
        <ng-template appColumn="Title" [of]="list" let-opening>{{ opening.title }}</ng-template>
        <ng-template appColumn="Department" [of]="list" let-opening>{{ opening.departmentName }}</ng-template>
        <ng-template appColumn="Closing date" labelled [of]="list" let-opening>{{
          opening.closesAt | day
        }}</ng-template>
        @if (isAdmin) {
          <ng-template appColumn="Applicants" labelled [of]="list" let-opening>{{
            opening.applicantCount
          }}</ng-template>
        }
        <ng-template appColumn="Status" kind="end" [of]="list" let-opening>
          @if (opening.ownStage) {
            <app-stage-stamp [stage]="opening.ownStage" />
          } @else {
            <app-stamp [tone]="opening.status === 'open' ? 'good' : 'neutral'">{{
              opening.status === 'open' ? 'Open' : 'Closed'
            }}</app-stamp>
          }
        </ng-template>
      </app-list>
      @if (isAdmin) {
        <app-opening-form />
      }
    </app-page>
  `,
})
export class OpeningsPage {
  private readonly departments = groupOptions('departments');
  protected readonly api = openingsApi;
  protected readonly isAdmin = inject(Session).can(['hr']);
  protected readonly editor = viewChild(OpeningForm);
  protected readonly filters = computed<Filter[]>(() => [
    { name: 'status', label: 'Status', options: optionsOf({ open: 'Open', closed: 'Closed' }) },
    { name: 'departmentId', label: 'Department', options: this.departments() },
  ]);
  protected readonly actions: Action[] = [
    {
      label: 'Post an opening',
      icon: add,
      primary: true,
      hidden: !this.isAdmin,
      run: () => this.editor()?.form.open(),
    },
  ];
  protected readonly linkTo = ({ id }: Opening): string => `/openings/${id}`;
}
