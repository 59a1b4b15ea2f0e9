import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Dashboard } from '#models/insights/dashboard.api';
import { Stamp } from '../../shared/feedback/stamp';

const STEPS = [
  { key: 'term', title: 'Add a term', text: 'Every course belongs to one.', link: '/terms', params: {} },
  {
    key: 'people',
    title: 'Bring in your people',
    text: 'Import students and faculty from a spreadsheet, or add them under People.',
    link: '/import',
    params: {},
  },
  {
    key: 'courses',
    title: 'Add courses and enrol students',
    text: 'One at a time, or from a spreadsheet.',
    link: '/courses',
    params: {},
  },
  {
    key: 'timetable',
    title: 'Fill the timetable',
    text: "Import it, or add weekly classes on each course's page.",
    link: '/timetable/import',
    params: {},
  },
  {
    key: 'invitations',
    title: 'Invite people to sign in',
    text: 'Each gets a link for choosing a password, by e-mail or on a printed slip.',
    link: '/people',
    params: { invite: 1 },
  },
] as const;

/** The checklist of an empty campus. It goes once every step is done. */
@Component({
  selector: 'app-first-steps',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [RouterLink, Stamp],
  host: { style: 'display: contents' },
  template: `
    @if (next(); as next) {
      <section class="sheet rows" aria-labelledby="first-steps">
        <div class="sheet-head"><h2 id="first-steps">Get your college started</h2></div>
        @for (step of steps; track step.key) {
          <a class="row" [routerLink]="step.link" [queryParams]="step.params">
            <span class="serif soft">{{ $index + 1 }}</span>
            <span class="grow stack tight">
              <span class="strong">{{ step.title }}</span>
              <span class="small soft">{{ step.text }}</span>
            </span>
            @if (done()[step.key]) {
              <app-stamp tone="good">Done</app-stamp>
            } @else if (step === next) {
              <app-stamp tone="info">Next</app-stamp>
            }
          </a>
        }
      </section>
    }
  `,
})
export class FirstSteps {
  readonly done = input.required<NonNullable<Dashboard['setup']>>();
  protected readonly steps = STEPS;
  protected readonly next = computed(() => STEPS.find(({ key }) => !this.done()[key]));
}
