import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { add } from 'ionicons/icons';
import { plansApi } from '#models/results/plans.api';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import type { Action } from '../../shared/layout/action';
import { Page } from '../../shared/layout/page';
import { Tabs, type Tab } from '../../shared/layout/tabs';
import { LIST, type ItemOf } from '../../shared/lists/list';
import { ComponentsEditor, describePlan, USUAL_PLAN } from './components-editor';
import { ScalesTab } from './scales-tab';

type SavedPlan = ItemOf<typeof plansApi.saved>;

@Component({
  selector: 'app-grading',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ComponentsEditor, Field, FormDialog, LIST, Page, ScalesTab, Tabs],
  template: `
    <app-page heading="Plans and grade scale" back="/gradebooks" [actions]="actions">
      <app-tabs #sections [tabs]="tabs">
        @if (sections.current() === 'scale') {
          <app-scales-tab />
        } @else {
          <app-list
            #list
            noun="plan"
            emptyText="A plan says how coursework, mid-terms and finals make a result. Keep one here, then give it to many courses under Gradebooks."
            createLabel="Add the first plan"
            [route]="api.saved"
            [open]="open"
            [actions]="rowActions"
            (create)="form.open()"
          >
            <ng-template appColumn="Plan" [of]="list" let-plan>{{ plan.name }}</ng-template>
            <ng-template appColumn="Components" [of]="list" let-plan>{{ describe(plan.components) }}</ng-template>
          </app-list>
        }
      </app-tabs>
      <app-form-dialog heading="Add a plan" editHeading="Edit plan" action="Add plan" [form]="form">
        <app-field
          name="name"
          label="Name of the plan"
          [hint]="form.editingId() ? 'Courses that were given it keep their own copy.' : undefined"
        />
        <app-components-editor [value]="form.value().components" (valueChange)="form.enter('components', $event)" />
      </app-form-dialog>
    </app-page>
  `,
})
export class GradingPage {
  private readonly writer = inject(Writer);
  protected readonly api = plansApi;
  protected readonly describe = describePlan;
  protected readonly tabs: Tab[] = [
    { id: 'plans', label: 'Assessment plans' },
    { id: 'scale', label: 'Grade scale' },
  ];
  protected readonly form = routeForm(plansApi.create, {
    update: plansApi.update,
    fields: { name: '', components: USUAL_PLAN },
    done: 'Plan saved',
  });
  protected readonly actions: Action[] = [
    { label: 'Add a plan', icon: add, primary: true, run: () => this.form.open() },
  ];
  protected readonly open = (plan: SavedPlan): void => this.form.edit(plan);
  protected readonly rowActions = ({ id, name }: SavedPlan): Action[] => {
    const confirm = {
      title: `Delete ${name}?`,
      message: 'Courses that were given it keep it.',
      action: 'Delete',
      danger: true,
    };
    return [
      { label: 'Give it to courses', link: '/gradebooks', queryParams: { state: 'no-plan' } },
      {
        label: 'Delete',
        danger: true,
        run: () => this.writer.write(plansApi.discard, { id }, { confirm, done: 'Plan deleted' }),
      },
    ];
  };
}
