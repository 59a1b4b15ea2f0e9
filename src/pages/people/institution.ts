import { ChangeDetectionStrategy, Component, computed, effect, inject, untracked } from '@angular/core';
import { ACCENTS, type Accent } from '#models/people/institution';
import { institutionApi } from '#models/people/institution.api';
import { Formats } from '../../services/formats';
import { Session } from '../../services/accounts/session';
import { TwoStepPolicy } from './two-step-policy';
import { Field } from '../shared/forms/field';
import { RouteFormView } from '../shared/forms/form';
import { currencyOptions, timeZoneOptions } from '../shared/people/institution-options';
import { Notice } from '../shared/feedback/notice';
import { Page } from '../shared/layout/page';
import { routeForm } from '../shared/forms/route-form';
import { DEFAULT_THRESHOLD } from '#models/attendance/attendance';

@Component({
  selector: 'app-institution',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, Notice, Page, RouteFormView, TwoStepPolicy],
  template: `
    <app-page heading="Institution" narrow>
      <form class="sheet" action="Save" [appForm]="form">
        <app-field name="name" label="Name" hint="Shown in the app, in mail and on documents." />
        <app-field
          name="timeZone"
          label="Time zone"
          type="select"
          hint="Today, due and overdue are judged in it."
          [options]="timeZones()"
        />
        @if (form.value().timeZone !== formats.timeZone()) {
          <app-notice tone="warn"
            >Weekly classes keep their time on the clock. Single classes, exam papers and deadlines keep their moment,
            so the time shown for them changes.</app-notice
          >
        }
        <app-field
          name="currency"
          label="Currency"
          type="select"
          hint="It cannot change once there are invoices or payslips."
          [options]="currencies"
        />
        <app-field
          name="attendanceThreshold"
          label="Attendance threshold"
          type="number"
          optional
          [placeholder]="defaultThreshold"
          hint="A student is flagged below this percentage."
        />
        <fieldset>
          <legend class="field-label">Accent colour</legend>
          <div class="accents">
            @for (accent of accents; track accent) {
              <label class="check" [style.--accent]="'var(--accent-' + accent + ')'">
                <input
                  type="radio"
                  name="accent"
                  [checked]="form.value().accent === accent"
                  (change)="form.patch({ accent })"
                />
                <span>{{ accent }}</span>
              </label>
            }
          </div>
        </fieldset>
      </form>
      <app-two-step-policy />
    </app-page>
  `,
  styles: `
    .accents {
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(7.5rem, 1fr));
      gap: 8px;
      margin-block-start: 4px;
    }
    .check {
      gap: 8px;
      padding-inline: 10px;
      border: var(--hairline);
      border-block-end: 4px solid var(--accent);
      border-radius: var(--radius);
      color: var(--accent);
      font-weight: 600;
      text-transform: capitalize;
    }
    .check:has(:checked) {
      border-color: var(--accent);
    }
  `,
})
export class InstitutionPage {
  protected readonly formats = inject(Formats);
  protected readonly defaultThreshold = String(DEFAULT_THRESHOLD);
  protected readonly accents = ACCENTS;
  protected readonly currencies = currencyOptions();
  protected readonly timeZones = computed(() => timeZoneOptions(this.formats.timeZone()));

  protected readonly form = routeForm(institutionApi.update, {
    fields: {
      name: '',
      timeZone: '',
      currency: '',
      accent: 'forest' as Accent,
      attendanceThreshold: null as number | null,
    },
    done: 'Saved',
  });

  constructor() {
    const { institution } = inject(Session);
    effect(() => {
      const saved = institution();
      untracked(() => {
        if (saved && !this.form.dirty()) this.form.reset(saved);
      });
    });
  }
}
