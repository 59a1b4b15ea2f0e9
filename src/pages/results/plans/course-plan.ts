import { ChangeDetectionStrategy, Component, computed, effect, inject, input, untracked } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { LIMITS } from '#models/base/limits';
import { plansApi } from '#models/results/plans.api';
import { query } from '../../../data/query';
import { Notice } from '../../shared/feedback/notice';
import { State } from '../../shared/feedback/state';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { namedOptions } from '../../shared/forms/field-types';
import { RouteFormView } from '../../shared/forms/form';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { Page } from '../../shared/layout/page';
import { ComponentsEditor, USUAL_PLAN } from './components-editor';

@Component({
  selector: 'app-course-plan',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ComponentsEditor, Field, Notice, Page, RouteFormView, State],
  template: `
    <app-page
      narrow
      heading="Assessment plan"
      [back]="gradebook()"
      [subheading]="plan.data()?.courseCode"
      [actions]="actions()"
    >
      <app-state [of]="plan" />
      @if (plan.data(); as plan) {
        @if (plan.isPublished) {
          <app-notice
            >This course's results are published. A new plan alters them only when the exam office revises
            them.</app-notice
          >
        } @else if (!plan.mayEdit) {
          <app-notice>The exam office gave this plan, and only they can change its components.</app-notice>
        } @else if (plan.components.length === 0) {
          <app-notice
            >This course has no plan yet, so its papers combine by their weights and its coursework does not
            count.</app-notice
          >
        }
        <form [appForm]="form" action="Save plan">
          @if (plan.mayEdit && savedOptions().length > 0) {
            <app-field
              label="Start from a saved plan"
              type="select"
              optional
              [options]="savedOptions()"
              (valueChange)="startFrom($event)"
            />
          }
          <app-components-editor
            [value]="form.value().components"
            [disabled]="!plan.mayEdit"
            (valueChange)="form.enter('components', $event)"
          />
          @for (piece of toPlace(); track piece.key) {
            <app-field
              type="select"
              [label]="'Component of ' + piece.title"
              [options]="piece.options"
              [value]="form.value().placements[piece.key] ?? null"
              (valueChange)="place(piece.key, $event)"
            />
          }
        </form>
      }
    </app-page>
  `,
})
export class CoursePlanPage {
  readonly id = input.required<string>();

  private readonly writer = inject(Writer);
  private readonly navigation = inject(NavController);
  private readonly saved = query(plansApi.saved, () => ({ limit: LIMITS.pageRows }));
  protected readonly plan = query(plansApi.read, () => ({ id: this.id() }));
  protected readonly gradebook = computed(() => `/courses/${this.id()}/gradebook`);
  protected readonly savedOptions = computed(() => namedOptions(this.saved.data()?.items));

  protected readonly form = routeForm(plansApi.set, {
    fields: { components: USUAL_PLAN, placements: {} as Record<string, string> },
    input: (value) => ({ ...value, id: this.id() }),
    done: 'Plan saved',
    after: () => this.navigation.navigateBack(this.gradebook()),
  });

  /** The pieces whose source feeds more than one component. */
  protected readonly toPlace = computed(() =>
    (this.plan.data()?.pieces ?? []).flatMap((piece) => {
      const drawing = this.form.value().components.filter(({ source }) => source === piece.source);
      return drawing.length > 1 ? { ...piece, options: drawing.map(({ name }) => ({ value: name, label: name })) } : [];
    }),
  );

  protected readonly actions = computed<Action[]>(() => {
    const plan = this.plan.data();
    const confirm = {
      title: 'Remove this plan?',
      message: 'The papers will combine by their weights, and coursework will not count.',
      action: 'Remove',
      danger: true,
    };
    const remove = (): Promise<unknown> =>
      this.writer.write(plansApi.remove, { id: this.id() }, { confirm, done: 'Plan removed' });
    return [
      {
        label: 'Remove the plan',
        danger: true,
        minor: true,
        hidden: !plan?.mayEdit || plan.components.length === 0,
        run: remove,
      },
    ];
  });

  constructor() {
    effect(() => {
      const plan = this.plan.data();
      if (!plan || untracked(this.form.dirty)) return;
      untracked(() =>
        this.form.reset({
          components: plan.components.length > 0 ? plan.components : USUAL_PLAN,
          placements: plan.placements,
        }),
      );
    });
  }

  protected startFrom(id: unknown): void {
    const plan = this.saved.data()?.items.find((each) => each.id === id);
    if (plan) this.form.enter('components', plan.components);
  }

  protected place(key: string, name: unknown): void {
    if (typeof name === 'string' && name)
      this.form.enter('placements', { ...this.form.value().placements, [key]: name });
  }
}
