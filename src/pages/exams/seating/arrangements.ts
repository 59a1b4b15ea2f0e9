import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { add } from 'ionicons/icons';
import type { RoomNeed } from '#models/exams/seating/floor';
import { ROOM_NEED_LABELS } from '#models/exams/seating/seating';
import { arrangementsApi } from '#models/exams/seating/seating.api';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { optionsOf } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { Picker } from '../../shared/forms/picker';
import { STUDENTS } from '../../shared/forms/picker-sources';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { Page } from '../../shared/layout/page';
import { LIST, type ItemOf } from '../../shared/lists/list';

type Arrangement = ItemOf<typeof arrangementsApi.list>;

@Component({
  selector: 'app-exam-arrangements',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, LIST, Page, Picker],
  template: `
    <app-page heading="Extra time and rooms" back="/exams" [actions]="actions">
      <app-list
        #list
        noun="student"
        emptyHeading="Nobody has extra time or a separate room"
        emptyText="What you set here holds in every exam that is seated."
        createLabel="Add a student"
        [route]="route"
        [open]="edit"
        [actions]="rowActions"
        (create)="add()"
      >
        <ng-template appColumn="Student" [of]="list" let-row>{{ row.name }}</ng-template>
        <ng-template appColumn="Number" kind="desk" [of]="list" let-row>{{ row.studentNo }}</ng-template>
        <ng-template appColumn="Extra time" labelled [of]="list" let-row>{{
          row.extraPercent ? row.extraPercent + '%' : 'None'
        }}</ng-template>
        <ng-template appColumn="Sits" [of]="list" let-row>{{ needLabels[row.need] }}</ng-template>
      </app-list>

      <app-form-dialog [heading]="editing() ?? 'Add a student'" [form]="form">
        @if (!editing()) {
          <app-picker name="studentId" label="Student" [source]="students" />
        }
        <app-field
          name="extraPercent"
          label="Extra time, in percent"
          type="number"
          hint="25 makes two hours into two and a half."
        />
        <app-field name="need" label="Sits" type="select" [options]="needs" />
      </app-form-dialog>
    </app-page>
  `,
})
export class ArrangementsPage {
  private readonly writer = inject(Writer);
  protected readonly route = arrangementsApi.list;
  protected readonly students = STUDENTS;
  protected readonly needLabels = ROOM_NEED_LABELS;
  protected readonly needs = optionsOf(ROOM_NEED_LABELS);
  protected readonly editing = signal<string | undefined>(undefined);
  protected readonly actions: Action[] = [{ label: 'Add a student', icon: add, primary: true, run: () => this.add() }];

  protected readonly form = routeForm(arrangementsApi.save, {
    fields: { studentId: null as string | null, extraPercent: 0, need: 'any' as RoomNeed },
    done: 'Saved',
  });

  protected readonly edit = (row: Arrangement): void => {
    this.editing.set(row.name);
    this.form.open(row);
  };

  protected readonly rowActions = ({ studentId, name }: Arrangement): Action[] => {
    const confirm = {
      title: `End the arrangements of ${name}?`,
      message: 'Their coming seats may change.',
      action: 'End them',
      danger: true,
    };
    return [
      {
        label: 'End',
        danger: true,
        run: () => this.writer.write(arrangementsApi.save, { studentId }, { confirm, done: 'Saved' }),
      },
    ];
  };

  protected add(): void {
    this.editing.set(undefined);
    this.form.open();
  }
}
