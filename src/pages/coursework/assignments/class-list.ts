import { ChangeDetectionStrategy, Component, computed, inject, input, linkedSignal, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Assignment } from '#models/coursework/assignment';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { searchFor } from '#models/base/search';
import { Formats } from '../../../services/formats';
import type { Action } from '../../shared/layout/action';
import { ActionMenu } from '../../shared/layout/action-menu';
import { Empty } from '../../shared/feedback/empty';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { routeForm } from '../../shared/forms/route-form';
import { SearchBox } from '../../shared/lists/search-box';
import { Tabs, type Tab } from '../../shared/layout/tabs';
import { urlParam } from '../../shared/lists/url-params';
import { WorkStamps } from '../../shared/coursework/work-stamps';
import { isMissing, needsGrading, type ShownWork } from './class-work';

const VIEWS: (Tab & { has: (row: ShownWork) => boolean })[] = [
  { id: 'all', label: 'All', has: () => true },
  { id: 'ungraded', label: 'To grade', has: needsGrading },
  { id: 'missing', label: 'Not submitted', has: isMissing },
];
const ROWS_AT_A_TIME = 100;

/** What a quiz adds to a student's row. `link` replaces the way to the grading screen. */
export interface RowExtras {
  link?: string;
  note?: string;
  actions?: Action[];
}

/** Who has and has not submitted, with each student's extension. */
@Component({
  selector: 'app-class-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, Empty, Field, FormDialog, FORMAT_PIPES, RouterLink, SearchBox, Tabs, WorkStamps],
  templateUrl: './class-list.html',
  styles: `
    .row .grow {
      flex: 1 0 50%;
    }
    @container screen (max-width: 19rem) {
      .row-with-tools > .row {
        flex-wrap: wrap;
      }
      .row .grow {
        flex-basis: 100%;
      }
    }
    app-work-stamps {
      justify-content: flex-end;
    }
    .marks {
      flex: none;
      min-inline-size: 2.25rem;
      font-variant-numeric: tabular-nums;
      text-align: end;
    }
  `,
})
export class ClassList {
  readonly assignment = input.required<Assignment>();
  readonly rows = input.required<ShownWork[]>();
  readonly extras = input<(row: ShownWork) => RowExtras>(() => ({}));

  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly view = urlParam('tab');
  protected readonly group = urlParam('group');
  protected readonly search = signal('');
  protected readonly student = signal<ShownWork | undefined>(undefined);
  protected readonly tabs = computed(() =>
    VIEWS.map((view) => ({ ...view, count: this.rows().filter(view.has).length })),
  );
  protected readonly matching = computed(() => {
    const view = VIEWS.find(({ id }) => id === this.view());
    const fits = searchFor(this.search());
    return this.rows().filter((row) => (view?.has(row) ?? true) && fits(row.name, row.studentNo));
  });
  protected readonly room = linkedSignal({ source: this.view, computation: () => ROWS_AT_A_TIME });
  protected readonly shown = computed(() =>
    this.matching()
      .slice(0, this.room())
      .map((row) => {
        const { link, note, actions = [] } = this.extras()(row);
        return { ...row, link, note, facts: this.factsOf(row), actions: [...actions, ...this.actionsFor(row)] };
      }),
  );

  protected readonly extension = routeForm(assignmentsApi.extend, {
    fields: { dueAt: null as string | null },
    queue: () => ({ label: `Extension of ${this.assignment().title} for ${this.student()?.name}` }),
    about: [this.student],
    done: 'Extension saved',
  });

  protected readonly excusal = routeForm(assignmentsApi.excuse, {
    fields: { reason: '' },
    queue: () => ({ label: `Excuse ${this.student()?.name} from ${this.assignment().title}` }),
    about: [this.student],
    done: 'Excused',
  });

  protected showMore(): void {
    this.room.update((rows) => rows + ROWS_AT_A_TIME);
  }

  private factsOf({ studentNo, submission, withdrawn }: ShownWork): string {
    const received = submission && !submission.direct && this.formats.dateTime(submission.submittedAt, 'short');
    const version = submission && submission.version > 1 && `version ${submission.version}`;
    return [studentNo, received, version, withdrawn && 'has left the course'].filter(Boolean).join(' · ');
  }

  private actionsFor(row: ShownWork): Action[] {
    const input = { id: this.assignment().id, studentId: row.studentId };
    const removal = { queue: { label: `Remove the extension for ${row.name}` }, done: 'Extension removed' };
    return [
      {
        label: row.extended ? 'Change extension' : 'Give an extension',
        run: (): void => {
          this.student.set(row);
          this.extension.open({ dueAt: row.dueAt }, input);
        },
      },
      {
        label: 'Remove extension',
        danger: true,
        hidden: !row.extended,
        run: () => this.writer.write(assignmentsApi.removeExtension, input, removal),
      },
      {
        label: 'Excuse',
        hidden: row.excused,
        run: (): void => {
          this.student.set(row);
          this.excusal.open({}, input);
        },
      },
      {
        label: 'Ask it of them again',
        hidden: !row.excused,
        run: () =>
          this.writer.write(assignmentsApi.removeExcusal, input, {
            queue: { label: `Stop excusing ${row.name}` },
            done: 'No longer excused',
          }),
      },
    ];
  }
}
