import { ChangeDetectionStrategy, Component, computed, inject, input, signal, viewChild } from '@angular/core';
import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { searchFor } from '#models/base/search';
import { sumOf } from '#models/base/sum';
import type { CourseDetail } from '#models/courses/courses.api';
import { outlineOf, movedBy, type Item, type Section } from '#models/courses/outline';
import { materialsApi, unitsApi, type Unit } from '#models/coursework/materials.api';
import { Outbox } from '../../../data/outbox';
import { Offline } from '../../../data/offline';
import { Clock } from '../../../data/clock';
import { Session } from '../../../services/accounts/session';
import { holdersIn } from '../../../services/coursework/attached-files';
import { OfflineMaterials } from '../../../services/coursework/offline-materials';
import type { Action } from '../../shared/layout/action';
import { ActionMenu } from '../../shared/layout/action-menu';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Empty } from '../../shared/feedback/empty';
import { Feedback } from '../../shared/feedback/feedback';
import { Writer } from '../../shared/feedback/writer';
import { Stamp } from '../../shared/feedback/stamp';
import { problemText } from '../../shared/feedback/problem-text';
import { FileViewer } from '../../shared/files/file-viewer';
import { FileDrop } from '../../shared/files/file-drop';
import { SearchBox } from '../../shared/lists/search-box';
import { AssignmentForm } from '../../shared/coursework/assignment-form';
import { MaterialForms } from './material-forms';
import { MaterialRow } from './material-row';
import { WorkRow } from './work-row';
import { NewAndDue } from './new-and-due';

/** Fewer than this are quicker to scan than to search. */
const SEARCH_FROM = 10;

@Component({
  selector: 'app-content-tab',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    ActionMenu,
    AssignmentForm,
    Empty,
    FileDrop,
    FileViewer,
    FORMAT_PIPES,
    MaterialForms,
    MaterialRow,
    NewAndDue,
    SearchBox,
    Stamp,
    WorkRow,
  ],
  host: { class: 'stack' },
  templateUrl: './content-tab.html',
  styles: `
    .sheet-head {
      flex-wrap: nowrap;
      padding-block: 4px;
      padding-inline-end: 4px;
      overflow-wrap: anywhere;
    }
  `,
})
export class ContentTab {
  readonly course = input.required<CourseDetail>();

  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly outbox = inject(Outbox);
  private readonly offline = inject(OfflineMaterials);
  private readonly added = [materialsApi.add, materialsApi.addLink, materialsApi.addPage, unitsApi.create].map(
    (route) => this.outbox.pending(route),
  );
  private readonly edited = this.outbox.pending(materialsApi.update);
  private readonly removed = this.outbox.pending(materialsApi.remove);
  private readonly arranged = this.outbox.pending(unitsApi.arrange);
  private readonly assignmentForm = viewChild(AssignmentForm);

  protected readonly forms = viewChild(MaterialForms);
  protected readonly clock = inject(Clock);
  protected readonly isStaff = inject(Session).role() !== 'student';
  protected readonly search = signal('');
  protected readonly count = computed(() => this.course().materials.length + this.course().readings.length);
  protected readonly hasSearch = computed(() => this.count() >= SEARCH_FROM || !!this.search());
  protected readonly hasAnyToKeep = computed(
    () => this.course().materials.length + holdersIn(this.course()).length > 0,
  );
  protected readonly isFollowed = computed(() => this.offline.courseIds().includes(this.course().id));
  protected readonly totalBytes = computed(() => sumOf(this.course().materials, ({ sizeBytes }) => sizeBytes));
  protected readonly unsent = computed(() =>
    this.added
      .flatMap((entries) => entries())
      .filter(({ state, input }) => state === 'queued' && input.id === this.course().id),
  );

  /** With the edits that are still in the outbox. */
  private readonly outline = computed(() => {
    const course = this.course();
    const orders = this.arranged().map((entry) => entry.input);
    const placeIn = (list: 'unitIds' | 'materialIds', id: string): number | undefined =>
      orders.findLast((order) => order[list]?.includes(id))?.[list]?.indexOf(id);
    const asEdited = <Each extends { id: string; position: number }>(items: Each[]): Each[] =>
      items
        .filter(({ id }) => !this.removed().some((entry) => entry.input.id === id))
        .map((item) => {
          const edits = this.edited().flatMap((entry) => (entry.input.id === item.id ? entry.input : []));
          return Object.assign({}, item, ...edits, {
            position: placeIn('materialIds', item.id) ?? item.position,
          }) as Each;
        });
    const unitPlace = (unit: Unit): number => placeIn('unitIds', unit.id) ?? course.units.indexOf(unit);
    const units = course.units.toSorted((a, b) => unitPlace(a) - unitPlace(b));
    return outlineOf({ ...course, units, materials: asEdited(course.materials), readings: asEdited(course.readings) });
  });

  protected readonly sections = computed(() => {
    const fits = searchFor(this.search());
    return this.outline()
      .map((section) => ({
        unit: section.unit,
        actions: this.isStaff && section.unit ? this.unitActions(section.unit) : [],
        work: section.work.filter(({ title }) => fits(title, section.unit?.title)),
        rows: section.items
          .filter((item) => fits(item.title, 'name' in item ? item.name : '', section.unit?.title))
          .map((item) => ({ item, actions: this.isStaff ? this.itemActions(item, section) : [] })),
      }))
      .filter(({ unit, rows, work }) => rows.length + work.length > 0 || (unit && this.isStaff && !this.search()));
  });

  protected readonly isBare = computed(
    () => this.count() + this.course().units.length + this.course().assignments.length === 0,
  );

  protected readonly additions = computed(() => this.additionsTo(undefined).slice(1));

  protected addUnit(): void {
    this.forms()?.unit.open({}, { id: this.course().id });
  }

  protected async toggleCourse(control: HTMLInputElement): Promise<void> {
    const copies = [...this.offline.saved().values()].filter(({ courseId }) => courseId === this.course().id).length;
    const question = {
      title: `Remove ${counted(copies, 'file')} from this device?`,
      message: 'They will no longer open without a connection.',
      action: 'Remove',
      danger: true,
    };
    if (this.isFollowed() && copies > 0 && !(await this.feedback.confirm(question))) {
      control.checked = true;
      return;
    }
    const change = this.isFollowed()
      ? this.offline.dropCourse(this.course().id)
      : this.offline.keepCourse(this.course());
    const whenOffline = 'Not everything is downloaded yet. The rest will follow when you are connected.';
    change.catch((error: unknown) =>
      this.feedback.toast(error instanceof Offline ? whenOffline : problemText(error), 'bad'),
    );
  }

  private additionsTo(unitId: string | undefined): Action[] {
    const { id } = this.course();
    return [
      { label: 'Add files', run: () => this.forms()?.addFiles(unitId) },
      { label: 'Add a link', run: () => this.forms()?.link.open({ unitId }, { id }) },
      { label: 'Add a page', run: () => this.forms()?.page.open({ unitId }, { id }) },
      { label: 'Set an assignment', run: () => this.assignmentForm()?.open(unitId) },
      { label: 'Set a quiz', link: `/courses/${id}/new-quiz`, queryParams: { unit: unitId } },
    ];
  }

  private moves(list: 'unitIds' | 'materialIds', ids: string[], id: string): Action[] {
    const course = this.course();
    const move = (step: -1 | 1) => (): Promise<unknown> =>
      this.writer.write(
        unitsApi.arrange,
        { id: course.id, [list]: movedBy(ids, id, step) },
        { queue: { label: `The order of ${course.code}` } },
      );
    return [
      { label: 'Move up', hidden: ids[0] === id, run: move(-1) },
      { label: 'Move down', hidden: ids.at(-1) === id, run: move(1) },
    ];
  }

  private unitActions(unit: Unit): Action[] {
    const { id, title } = unit;
    const confirm = {
      title: `Delete ${title}?`,
      message: 'What it holds stays in the course.',
      action: 'Delete',
      danger: true,
    };
    const removal = { confirm, queue: { label: `Delete ${title}` }, done: 'Unit deleted' };
    return [
      ...this.additionsTo(id),
      { label: 'Edit unit', run: () => this.forms()?.unit.edit(unit) },
      ...this.moves(
        'unitIds',
        this.outline().flatMap((section) => section.unit?.id ?? []),
        id,
      ),
      { label: 'Delete unit', danger: true, run: () => this.writer.write(unitsApi.remove, { id }, removal) },
    ];
  }

  private itemActions(item: Item, { items }: Section): Action[] {
    const { id, title } = item;
    const confirm = {
      title: `Remove ${title}?`,
      message: "Students' offline copies go too.",
      action: 'Remove',
      danger: true,
    };
    const removal = { confirm, queue: { label: `Remove ${title}` }, done: 'Material removed' };
    return [
      { label: 'Edit', run: () => this.forms()?.['url' in item && item.url ? 'link' : 'file'].edit(item) },
      ...this.moves('materialIds', idsOf(items), id),
      { label: 'Remove', danger: true, run: () => this.writer.write(materialsApi.remove, { id }, removal) },
    ];
  }
}
