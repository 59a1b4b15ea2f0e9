import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { Router } from '@angular/router';
import { add } from 'ionicons/icons';
import { programmesApi } from '#models/programmes/programmes.api';
import type { Action } from '../shared/layout/action';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { Page } from '../shared/layout/page';
import { LIST } from '../shared/lists/list';
import { ProgrammeForm } from './programme-form';

@Component({
  selector: 'app-programmes',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, LIST, Page, ProgrammeForm],
  template: `
    <app-page heading="Programmes" [actions]="actions">
      <app-list
        #list
        noun="programme"
        emptyText="A programme says what a degree requires. With one, each student sees what remains, and you see who can graduate."
        createLabel="Add a programme"
        [route]="route"
        [link]="link"
        (create)="editor().form.open()"
      >
        <ng-template appColumn="Name" [of]="list" let-programme>{{ programme.name }}</ng-template>
        <ng-template appColumn="Credits" kind="desk-number" [of]="list" let-programme>{{
          programme.credits | decimal
        }}</ng-template>
        <ng-template appColumn="Students" kind="number" labelled [of]="list" let-programme>{{
          programme.studentCount | decimal
        }}</ng-template>
      </app-list>
      <app-programme-form (saved)="router.navigateByUrl(link($event))" />
    </app-page>
  `,
})
export class ProgrammesPage {
  protected readonly router = inject(Router);
  protected readonly editor = viewChild.required(ProgrammeForm);
  protected readonly route = programmesApi.list;
  protected readonly actions: Action[] = [
    { label: 'Add a programme', icon: add, primary: true, run: () => this.editor().form.open() },
  ];
  protected readonly link = ({ id }: { id: string }): string => `/programmes/${id}`;
}
