import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { counted } from '#models/base/plural';
import { standingApi } from '#models/fees/setup.api';
import { STANDING_LABELS, whomOf } from '#models/fees/standing';
import { choicesOf } from '#models/people/student-fields';
import { studentSettingsApi } from '#models/people/students.api';
import { query } from '../../../data/query';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { namedOptions, optionsOf } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { Picker } from '../../shared/forms/picker';
import { STUDENTS } from '../../shared/forms/picker-sources';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { type ItemOf, LIST } from '../../shared/lists/list';
import { headOptions } from '../head-options';

type Item = ItemOf<typeof standingApi.list>;

@Component({
  selector: 'app-standing-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LIST, FormDialog, Field, Picker, FORMAT_PIPES],
  template: `
    <app-list
      #list
      noun="standing item"
      emptyText="A hostel, a bus or a scholarship is entered once, and every later fee run applies it."
      createLabel="Add a charge or concession"
      [route]="route"
      [input]="{ studentId: studentId() }"
      [searchable]="!studentId()"
      [filters]="studentId() ? [] : filters"
      [actions]="actions"
      [bulk]="bulk"
      [nameOf]="nameOf"
      (create)="add()"
    >
      <button listTools type="button" class="button" (click)="add()">Add an item</button>
      @if (!studentId()) {
        <ng-template appColumn="For" [of]="list" let-item>{{ whomOf(item) }}</ng-template>
      }
      <ng-template appColumn="Item" [of]="list" let-item>{{ item.label }}</ng-template>
      <ng-template appColumn="Fee heads" kind="desk" [of]="list" let-item>{{ headsOf(item) }}</ng-template>
      <ng-template appColumn="Until" kind="desk" [of]="list" let-item>{{ item.until | day }}</ng-template>
      <ng-template appColumn="Each term" kind="number" [of]="list" let-item>
        {{ item.amount ? (item.amount | money) : item.percent + '%' }}{{ item.kind === 'concession' ? ' off' : '' }}
      </ng-template>
    </app-list>

    @let entered = form.value();
    <app-form-dialog heading="Add a charge or concession" editHeading="Edit standing item" [form]="form">
      @if (!studentId()) {
        @if (fieldOptions().length > 0) {
          <app-field name="fieldId" label="For" type="select" placeholder="One student" [options]="fieldOptions()" />
        }
        @if (entered.fieldId) {
          <app-field
            name="fieldValue"
            label="Whose value is"
            [type]="values().length > 0 ? 'select' : 'text'"
            [options]="values()"
          />
        } @else {
          <app-picker name="studentId" label="Student" [source]="students" />
        }
      }
      <div class="columns fields">
        <app-field name="kind" label="Kind" type="select" [options]="kinds" />
        <app-field name="label" label="Name on the invoice" />
      </div>
      <div class="columns fields">
        <app-field name="amount" label="Amount a term" type="money" />
        @if (entered.kind === 'concession') {
          <app-field name="percent" label="Or a percentage" type="number" />
        }
      </div>
      @if (heads().length > 0) {
        <fieldset>
          <legend class="field-label">
            {{ entered.kind === 'charge' ? 'Fee head' : 'Only off these heads (optional)' }}
          </legend>
          @for (head of heads(); track head.value) {
            <label class="check">
              <input
                name="head"
                [type]="entered.kind === 'charge' ? 'radio' : 'checkbox'"
                [checked]="entered.headIds.includes('' + head.value)"
                (change)="toggle('' + head.value)"
              />
              {{ head.label }}
            </label>
          }
        </fieldset>
      }
      <app-field
        name="until"
        label="Until"
        type="date"
        optional
        hint="It applies to later runs. To lower an invoice that is already issued, give it a credit note."
      />
    </app-form-dialog>
  `,
})
export class StandingList {
  readonly studentId = input<string>();

  private readonly writer = inject(Writer);
  private readonly fields = query(studentSettingsApi.fields, () => ({}));
  protected readonly route = standingApi.list;
  protected readonly students = STUDENTS;
  protected readonly heads = headOptions();
  protected readonly kinds = optionsOf(STANDING_LABELS);
  protected readonly filters = [{ name: 'kind', label: 'Kind', options: this.kinds }];
  protected readonly form = routeForm(standingApi.create, {
    update: standingApi.update,
    fields: {
      studentId: null as string | null,
      fieldId: null as string | null,
      fieldValue: '',
      kind: 'concession',
      label: '',
      amount: null as number | null,
      percent: null as number | null,
      headIds: [] as string[],
      until: '',
    },
    input: (value): object => ({
      ...value,
      studentId: value.fieldId ? null : value.studentId,
      percent: value.kind === 'charge' ? null : value.percent,
    }),
    done: 'Saved for later runs',
  });
  protected readonly fieldOptions = computed(() =>
    namedOptions(this.fields.data()?.items).map(({ value, label }) => ({ value, label: `Students by their ${label}` })),
  );
  protected readonly values = computed(() => {
    const field = this.fields.data()?.items.find(({ id }) => id === this.form.value().fieldId);
    return (field ? choicesOf(field) : []).map((value) => ({ value, label: value }));
  });

  protected readonly whomOf = whomOf;
  protected readonly nameOf = (item: Item): string => `${item.label}, ${this.whomOf(item)}`;
  protected readonly bulk = [{ label: 'End', danger: true, run: (items: Item[]) => this.end(items) }];
  protected readonly actions = (item: Item): Action[] => [
    { label: 'Edit', run: () => this.form.edit(item) },
    { label: 'End', danger: true, run: () => this.end([item]) },
  ];

  protected add(): void {
    this.form.open({ studentId: this.studentId() });
  }

  protected headsOf({ headIds }: Item): string {
    return (
      this.heads()
        .flatMap(({ value, label }) => (headIds.includes(String(value)) ? [label] : []))
        .join(', ') || '–'
    );
  }

  protected toggle(id: string): void {
    const { kind, headIds } = this.form.value();
    const others = kind === 'charge' ? [] : headIds.filter((other) => other !== id);
    this.form.patch({ headIds: kind !== 'charge' && headIds.includes(id) ? others : [...others, id] });
  }

  private end(items: Item[]): Promise<unknown> {
    const title = `End ${counted(items.length, 'standing item')}?`;
    const confirm = {
      title,
      message: 'Invoices that are already issued stay as they are.',
      action: 'End',
      danger: true,
    };
    return this.writer.write(standingApi.remove, { ids: items.map(({ id }) => id) }, { confirm, done: 'Ended' });
  }
}
