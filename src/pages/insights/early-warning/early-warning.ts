import { ChangeDetectionStrategy, Component, computed, inject, signal, viewChild } from '@angular/core';
import type { RiskLevel } from '#models/insights/early-warning';
import { earlyWarningApi, type Warning } from '#models/insights/early-warning.api';
import { listed } from '#models/base/plural';
import { ScreenTags } from '../../../data/screen-tags';
import { Field } from '../../shared/forms/field';
import { optionsOf } from '../../shared/forms/field-types';
import { Figure } from '../../shared/layout/figure';
import { FormDialog } from '../../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LIST, type Filter, type List } from '../../shared/lists/list';
import { Page } from '../../shared/layout/page';
import { Picker } from '../../shared/forms/picker';
import { COURSES } from '../../shared/forms/picker-sources';
import { routeForm } from '../../shared/forms/route-form';
import { Stamp } from '../../shared/feedback/stamp';
import type { Tone } from '../../shared/feedback/tone';
import { urlParam } from '../../shared/lists/url-params';

const LABELS: Record<RiskLevel, string> = { high: 'High', medium: 'Medium', low: 'Low', too_early: 'Too early to say' };
const TONES: Record<RiskLevel, Tone> = { high: 'bad', medium: 'warn', low: 'good', too_early: 'neutral' };

@Component({
  selector: 'app-early-warning',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, Figure, FormDialog, FORMAT_PIPES, LIST, Page, Picker, Stamp],
  template: `
    <app-page
      heading="Early warning"
      subheading="From coursework and attendance only. It is a reason to talk, and decides nothing."
    >
      <app-list
        #list
        noun="student"
        [route]="api.list"
        [emptyHeading]="isTooEarly() ? 'Too early to say' : 'Nobody is at risk'"
        [emptyText]="
          isTooEarly()
            ? 'It takes a marked or missed assignment, or four classes.'
            : 'Students appear here when they miss work or classes.'
        "
        [input]="{ courseId: courseId() }"
        [filters]="filters"
        [open]="write"
      >
        <app-picker
          listTools
          label="Course"
          placeholder="Any course"
          hideLabel
          [source]="courses"
          [value]="courseId() ?? null"
          (valueChange)="courseId.set($event)"
        />
        @if (list.reply()?.levels; as levels) {
          <div class="sheet figures">
            <app-figure label="High risk" [tone]="levels.high ? 'bad' : 'neutral'" [value]="levels.high | decimal" />
            <app-figure label="Medium" [tone]="levels.medium ? 'warn' : 'neutral'" [value]="levels.medium | decimal" />
            <app-figure label="Low" [value]="levels.low | decimal" />
            <app-figure label="Too early to say" [value]="levels.too_early | decimal" />
          </div>
          <p class="soft small">
            Each student counts once, by the course in which they are most at risk. Choose one to write to them.
          </p>
        }
        <ng-template appColumn="Student" [of]="list" let-row>{{ row.name }}</ng-template>
        <ng-template appColumn="Number" kind="desk" [of]="list" let-row>{{ row.studentNo }}</ng-template>
        <ng-template appColumn="Why" [of]="list" let-row>
          <div>
            <span class="strong">{{ row.code }}</span> {{ row.reasons.join('; ') }}
          </div>
          @if (row.courses.length > 1) {
            <div class="soft small">Also at risk in {{ otherCodes(row) }}</div>
          }
        </ng-template>
        <ng-template appColumn="Contacted" [of]="list" let-row>
          @if (row.messages[0]; as last) {
            Messaged {{ last.at | relative }} by {{ last.senderName }}
          }
        </ng-template>
        <ng-template appColumn="Risk" kind="end" [of]="list" let-row>
          <app-stamp [tone]="tones[row.level]">{{ labels[row.level] }}</app-stamp>
        </ng-template>
      </app-list>

      <app-form-dialog action="Send" [heading]="'Message ' + chosen()?.name" [form]="form">
        @for (message of chosen()?.messages; track $index) {
          <div class="sheet stack tight">
            <p class="soft small">{{ message.senderName }} · {{ message.code }} · {{ message.at | dateTime }}</p>
            <p class="prose">{{ message.body ?? 'Its text is no longer kept.' }}</p>
          </div>
        }
        <app-field name="id" label="About" type="select" [options]="subjects()" [hint]="reasons()" />
        <app-field
          name="body"
          label="Message"
          type="multiline"
          hint="They get it as a notification from you, which says nothing of this list. Staff who see this list can read it."
        />
      </app-form-dialog>
    </app-page>
  `,
})
export class EarlyWarningPage {
  private readonly list = viewChild<List<typeof earlyWarningApi.list>>('list');
  protected readonly api = earlyWarningApi;
  protected readonly courses = COURSES;
  protected readonly labels = LABELS;
  protected readonly tones = TONES;
  protected readonly courseId = urlParam('courseId');
  protected readonly chosen = signal<Warning | undefined>(undefined);
  protected readonly filters: Filter[] = [{ name: 'level', label: 'Risk', all: 'At risk', options: optionsOf(LABELS) }];
  protected readonly subjects = computed(() =>
    (this.chosen()?.courses ?? []).map(({ courseId, code }) => ({ value: courseId, label: code })),
  );

  protected readonly form = routeForm(earlyWarningApi.message, {
    fields: { id: '', body: '' },
    queue: () => ({ label: `Message to ${this.chosen()?.name ?? ''}` }),
    about: [this.chosen],
    done: 'Message sent',
    after: () => void this.list()?.query().reload(),
  });

  protected readonly write = (warning: Warning): void => {
    this.chosen.set(warning);
    this.form.open({ id: warning.courseId }, { studentId: warning.studentId });
  };

  constructor() {
    // The ranking does not refresh with each message, yet one that is waiting to be sent belongs here.
    inject(ScreenTags).add(earlyWarningApi.message.tags);
  }

  protected otherCodes({ courses }: Warning): string {
    return listed(courses.slice(1).map(({ code }) => code));
  }

  protected reasons(): string | undefined {
    const about = this.chosen()?.courses.find(({ courseId }) => courseId === this.form.value().id);
    return about?.reasons.join('; ');
  }

  protected isTooEarly(): boolean {
    return this.list()?.reply()?.levels.low === 0;
  }
}
