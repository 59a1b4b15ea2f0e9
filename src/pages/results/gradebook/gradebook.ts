import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { counted } from '#models/base/plural';
import { searchFor } from '#models/base/search';
import { sumOf } from '#models/base/sum';
import { courseGroupsApi } from '#models/courses/groups.api';
import { gradebookApi, type Gradebook } from '#models/results/gradebook.api';
import { needsPlacing, weightsOf } from '#models/results/rule/plan';
import { isAwaited } from '#models/results/rule/scheme';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { GroupSelect } from '../../shared/courses/group-select';
import { Empty } from '../../shared/feedback/empty';
import { Notice } from '../../shared/feedback/notice';
import { Stamp } from '../../shared/feedback/stamp';
import { State } from '../../shared/feedback/state';
import { Writer } from '../../shared/feedback/writer';
import { DownloadButton, injectExports } from '../../shared/files/download-button';
import { ImportPanel } from '../../shared/imports/import-panel';
import type { Action } from '../../shared/layout/action';
import { Dialog } from '../../shared/layout/dialog';
import { DecimalPipe } from '../../shared/layout/format-pipes';
import { Page } from '../../shared/layout/page';
import { SearchBox } from '../../shared/lists/search-box';
import { urlParam } from '../../shared/lists/url-params';
import { Disputes } from '../grid/disputes';
import { MarkBook } from '../grid/mark-book';
import { MarkGrid } from '../grid/mark-grid';
import { SignOffStamp } from '../publishing/sign-off-stamp';
import { CourseRevision } from '../revising/course-revision';
import { CourseBook } from './course-book';
import { GradebookRowView } from './gradebook-row';

@Component({
  selector: 'app-gradebook',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    CourseRevision,
    DecimalPipe,
    Dialog,
    Disputes,
    DownloadButton,
    Empty,
    GradebookRowView,
    GroupSelect,
    ImportPanel,
    MarkGrid,
    Notice,
    Page,
    RouterLink,
    SearchBox,
    SignOffStamp,
    Stamp,
    State,
  ],
  providers: [CourseBook, { provide: MarkBook, useExisting: CourseBook }],
  templateUrl: './gradebook.html',
  styleUrls: ['./gradebook-line.scss', './gradebook.scss'],
})
export class GradebookPage {
  readonly id = input.required<string>();

  private readonly writer = inject(Writer);
  private readonly revision = viewChild(CourseRevision);
  private readonly exports = injectExports()(gradebookApi.export, () => ({ id: this.id() }));
  protected readonly api = gradebookApi;
  protected readonly book = inject(CourseBook);
  protected readonly isOffice = inject(Session).can(['exams']);
  protected readonly grid = viewChild(MarkGrid);
  protected readonly search = signal('');
  protected readonly importing = signal(false);
  protected readonly afterImport: Action[] = [{ label: 'Done', primary: true, run: () => this.importing.set(false) }];
  protected readonly mayPlan = computed(() => this.isOffice || !!this.book.gradebook.data()?.maySign);

  protected readonly groups = query(courseGroupsApi.list, () => ({ id: this.id() }));
  private readonly groupId = urlParam('group');

  private readonly rowsOfGroup = computed(() => {
    const [groupId, students] = [this.groupId(), this.groups.data()?.students];
    if (!groupId || !students) return this.book.rows();
    const members = new Set(
      students.filter(({ groupIds }) => groupIds.includes(groupId)).map(({ studentId }) => studentId),
    );
    return this.book.rows().filter(({ studentId }) => members.has(studentId));
  });

  protected readonly rows = computed(() => {
    const fits = searchFor(this.search());
    return this.rowsOfGroup().filter(({ studentName, studentNo }) => fits(studentName, studentNo));
  });

  protected readonly weights = computed(() => {
    const data = this.book.gradebook.data();
    const weights =
      data &&
      weightsOf(data.scheme)
        .map(({ name, weight }) => `${name} ${weight}%`)
        .join(' · ');
    return data?.hasPlan
      ? weights
      : data && ['No plan, so coursework does not count', weights].filter(Boolean).join(' · ');
  });

  protected readonly isUnplaced = computed(() => {
    const scheme = this.book.gradebook.data()?.scheme;
    return !!scheme?.pieces.some((piece) => needsPlacing(scheme, piece));
  });

  protected readonly actions = computed<Action[]>(() => {
    const [data, id] = [this.book.gradebook.data(), this.id()];
    if (!data) return [];
    const { isPublished, courseCode } = data;
    const mayPublish = this.isOffice && data.awaitsOffice;
    return [
      {
        label: 'Sign off',
        primary: !mayPublish,
        hidden: !data.maySign || isPublished || data.signOff.state === 'signed',
        disabled: this.book.unsentCount() > 0,
        run: () => this.signOff(data),
      },
      { label: 'Review and publish', primary: true, hidden: !mayPublish, link: `/courses/${id}/publish` },
      {
        label: 'Revise results',
        hidden: !this.isOffice || !isPublished,
        run: () => this.revision()?.open({ id, courseCode }),
      },
      { label: 'Assessment plan', minor: true, hidden: !this.mayPlan(), link: `/courses/${id}/plan` },
      {
        label: 'Import a sheet',
        minor: true,
        hidden: !data.columns.some(({ isOpen }) => isOpen),
        run: () => this.importing.set(true),
      },
      ...this.exports,
    ];
  });

  constructor() {
    effect(() => {
      const id = this.id();
      untracked(() => this.book.courseId.set(id));
    });
  }

  private signOff({ courseCode, items, scheme }: Gradebook): Promise<unknown> {
    const awaited = sumOf(
      items,
      ({ entries }) =>
        entries.filter((entry, index) => isAwaited(entry) && scheme.pieces[index]?.component !== null).length,
    );
    const warning =
      awaited > 0 ? `${counted(awaited, 'mark that counts is', 'marks that count are')} still blank. ` : '';
    const confirm = {
      title: `Sign off ${courseCode}?`,
      message: `${warning}The exam office sees that you have checked these marks, and whether any changes afterwards.`,
      action: 'Sign off',
    };
    return this.writer.write(gradebookApi.signOff, { id: this.id() }, { confirm, done: 'Signed off' });
  }
}
