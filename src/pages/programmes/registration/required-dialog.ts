import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { counted } from '#models/base/plural';
import { sumOf } from '#models/base/sum';
import { registrationOfficeApi } from '#models/programmes/registration.api';
import { query } from '../../../data/query';
import { groupOptions } from '../../shared/forms/choices';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';

@Component({
  selector: 'app-required-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, FORMAT_PIPES],
  template: `
    <app-form-dialog
      heading="Enrol a cohort in its required subjects"
      [action]="'Add ' + (count() | counted: 'enrolment')"
      [form]="form"
    >
      <app-field
        name="id"
        label="Cohort"
        type="select"
        hint="Each student joins only what their own programme still requires."
        [options]="cohorts()"
        (valueChange)="form.patch({ leftOut: [] })"
      />
      @if (form.value().id && preview.data(); as preview) {
        <div class="sheet rows">
          @for (course of preview.items; track course.id) {
            <label class="row">
              <input
                type="checkbox"
                [checked]="chosen().includes(course)"
                [disabled]="course.joining === 0"
                (change)="toggle(course.id)"
              />
              <span class="stack tight">
                {{ course.code }} {{ course.title }}
                <span class="soft small"
                  >{{ course.joining | decimal }} to join{{
                    course.unready ? ', ' + course.unready + ' left out for a prerequisite' : ''
                  }}</span
                >
              </span>
            </label>
          } @empty {
            <p class="row soft">No course of this term is still required by anyone in that cohort.</p>
          }
        </div>
      }
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class RequiredDialog {
  readonly termId = input.required<string>();

  protected readonly cohorts = groupOptions('cohorts');
  readonly form = routeForm(registrationOfficeApi.enrolRequired, {
    fields: { id: '', leftOut: [] as string[] },
    input: ({ id }): object => ({ id, termId: this.termId(), courseIds: this.chosen().map((course) => course.id) }),
    askBeforeLeaving: false,
    done: ({ enrolled }) => `${counted(enrolled, 'enrolment')} added`,
  });

  protected readonly preview = query(registrationOfficeApi.previewRequired, () => {
    const { id } = this.form.value();
    return id && this.form.isOpen() ? { id, termId: this.termId() } : undefined;
  });
  protected readonly chosen = computed(() =>
    (this.preview.data()?.items ?? []).filter(
      ({ id, joining }) => joining > 0 && !this.form.value().leftOut.includes(id),
    ),
  );
  protected readonly count = computed(() =>
    this.form.value().id ? sumOf(this.chosen(), ({ joining }) => joining) : 0,
  );

  protected toggle(id: string): void {
    const { leftOut } = this.form.value();
    this.form.patch({ leftOut: leftOut.includes(id) ? leftOut.filter((other) => other !== id) : [...leftOut, id] });
  }
}
