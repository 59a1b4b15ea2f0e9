import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { advancementApi } from '#models/programmes/advancement.api';
import { progressApi, type Progress } from '#models/programmes/progress.api';
import { Session } from '../../../services/accounts/session';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import type { Option } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { Picker } from '../../shared/forms/picker';
import { SUBJECTS } from '../../shared/forms/picker-sources';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { ActionButton } from '../../shared/layout/action-button';
import { GraduateDialog } from '../graduate-dialog';
import type { Question } from '../../shared/feedback/question';

/** Marks a basket's name among the ids of subjects. */
const BASKET = 'basket ';

/** Waivers, substitutions and transfer credit: those that stand, and the forms that add one. */
@Component({
  selector: 'app-degree-office',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, Field, FormDialog, GraduateDialog, Picker],
  template: `
    @if (rulings().length > 0) {
      <section class="sheet rows">
        <div class="sheet-head"><h2>Waivers, substitutions and transfers</h2></div>
        @for (ruling of rulings(); track $index) {
          <div class="row">
            <span class="grow stack tight"
              >{{ ruling.title }}<span class="soft small">{{ ruling.reason }}</span></span
            >
            @if (ruling.undo; as undo) {
              <app-action-button [action]="undo" />
            }
          </div>
        }
      </section>
    }
    <app-form-dialog heading="Waive or substitute" [form]="exceptionForm">
      <app-field name="subjectId" label="Requirement" type="select" [options]="requirements()" />
      @if (!exceptionForm.value().subjectId.startsWith(basket)) {
        <app-picker
          name="substituteId"
          label="Subject that stands in"
          optional
          hint="With none it is waived, and earns no credits."
          [source]="subjects"
        />
      }
      <app-field name="reason" label="Reason" hint="The student can read it." />
    </app-form-dialog>
    <app-form-dialog heading="Transfer credit" action="Give credit" [form]="transferForm">
      <app-picker
        name="subjectId"
        label="Subject"
        hint="It counts as passed, and stays out of the GPA."
        [source]="subjects"
      />
      <app-field name="credits" label="Credits" type="number" optional hint="By default, the subject’s own." />
      <app-field name="source" label="Passed at" hint="Printed on the transcript." />
    </app-form-dialog>
    <app-graduate-dialog />
  `,
  styles: ':host { display: contents; }',
})
export class DegreeOffice {
  readonly studentId = input.required<string>();
  readonly progress = input.required<Progress>();

  private readonly session = inject(Session);
  private readonly writer = inject(Writer);
  private readonly graduation = viewChild.required(GraduateDialog);
  protected readonly subjects = SUBJECTS;
  protected readonly basket = BASKET;

  protected readonly exceptionForm = routeForm(progressApi.addException, {
    fields: { subjectId: '', substituteId: null as string | null, reason: '' },
    input: ({ subjectId, substituteId, reason }) => ({
      ...{ id: this.studentId(), reason },
      ...(subjectId.startsWith(BASKET) ? { basket: subjectId.slice(BASKET.length) } : { subjectId, substituteId }),
    }),
    done: 'Saved',
  });
  protected readonly transferForm = routeForm(progressApi.addTransfer, {
    fields: { subjectId: null as string | null, credits: null as number | null, source: '' },
    input: (fields) => ({ ...fields, id: this.studentId() }),
    done: 'Transfer credit given',
  });

  private readonly listed = computed(() => {
    const { required = [], baskets = [] } = this.progress().curriculum ?? {};
    return new Map(
      [...required, ...baskets.flatMap(({ subjects }) => subjects)].map((subject) => [subject.id, subject]),
    );
  });
  protected readonly requirements = computed((): Option[] => [
    ...[...this.listed().values()]
      .filter(({ id }) => !this.progress().passed.some((subject) => subject.id === id))
      .map(({ id, code, title }) => ({ value: id, label: `${code} ${title}` })),
    ...(this.progress().curriculum?.baskets ?? []).map(({ name }) => ({
      value: BASKET + name,
      label: `All of ${name}`,
    })),
  ]);

  protected readonly rulings = computed(() => {
    const [id, { exceptions, transfers, passed }] = [this.studentId(), this.progress()];
    const asking = (title: string): { confirm: Question; done: string } => ({
      confirm: { title: 'Take this back?', message: title, action: 'Take back', danger: true },
      done: 'Taken back',
    });
    const undo = (allowed: boolean, run: () => unknown): Action | undefined =>
      allowed ? { label: 'Take back', run } : undefined;
    return [
      ...exceptions.map(({ id: exceptionId, subjectId, basket, substituteCode, reason }) => {
        const what = basket ?? this.listed().get(subjectId ?? '')?.code ?? 'A subject of an earlier programme';
        const title = substituteCode ? `${substituteCode} stands in for ${what}` : `${what} is waived`;
        return {
          title,
          reason,
          undo: undo(this.session.can(progressApi.removeException), () =>
            this.writer.write(progressApi.removeException, { id, exceptionId }, asking(title)),
          ),
        };
      }),
      ...transfers.map(({ id: creditId, subjectId, source }) => {
        const title = `Transfer credit for ${passed.find((subject) => subject.id === subjectId)?.code}`;
        return {
          title,
          reason: source,
          undo: undo(this.session.can(progressApi.removeTransfer), () =>
            this.writer.write(progressApi.removeTransfer, { id, creditId }, asking(title)),
          ),
        };
      }),
    ];
  });

  actions(progress: Progress): Action[] {
    const { curriculum, eligible, degrees, name } = progress;
    const isConferred = degrees.some(({ programmeName }) => programmeName === curriculum?.name);
    return [
      {
        label: 'Transfer credit',
        hidden: !this.session.can(progressApi.addTransfer),
        run: () => this.transferForm.open(),
      },
      {
        label: 'Waive or substitute',
        hidden: !curriculum || !this.session.can(progressApi.addException),
        run: () => this.exceptionForm.open(),
      },
      {
        label: 'Graduate',
        primary: true,
        hidden: !eligible || isConferred || !this.session.can(advancementApi.graduate),
        run: () => this.graduation().open([{ id: this.studentId(), name }]),
      },
    ];
  }
}
