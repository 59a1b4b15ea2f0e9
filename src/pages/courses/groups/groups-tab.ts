import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { searchFor } from '#models/base/search';
import { sumOf } from '#models/base/sum';
import { groupBy } from '#models/base/group-by';
import type { CourseDetail } from '#models/courses/courses.api';
import { byNumber, type CourseGroup } from '#models/courses/groups';
import { courseGroupsApi, type GroupedStudent } from '#models/courses/groups.api';
import { query } from '../../../data/query';
import type { Action } from '../../shared/layout/action';
import { ActionMenu } from '../../shared/layout/action-menu';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Empty } from '../../shared/feedback/empty';
import { Writer } from '../../shared/feedback/writer';
import { State } from '../../shared/feedback/state';
import { Field } from '../../shared/forms/field';
import { namedOptions, type Option } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import { SearchBox } from '../../shared/lists/search-box';
import { DivideDialog } from './divide-dialog';

const ROWS_AT_A_TIME = 100;

@Component({
  selector: 'app-groups-tab',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, DivideDialog, Empty, Field, FORMAT_PIPES, FormDialog, SearchBox, State],
  host: { class: 'stack' },
  templateUrl: './groups-tab.html',
  styles: '.row { overflow-wrap: anywhere; }',
})
export class GroupsTab {
  readonly course = input.required<CourseDetail>();

  private readonly writer = inject(Writer);
  protected readonly roll = query(courseGroupsApi.list, () => ({ id: this.course().id }));
  protected readonly students = computed(() => (this.roll.data()?.students ?? []).toSorted(byNumber));
  protected readonly teachers = computed(() => namedOptions(this.course().faculty));
  protected readonly search = signal('');
  protected readonly room = signal(ROWS_AT_A_TIME);
  protected readonly mover = signal('');
  protected readonly destinations = signal<Option[]>([]);

  protected readonly kinds = computed(() =>
    Array.from(
      groupBy(this.roll.data()?.items ?? [], ({ kind }) => kind),
      ([kind, groups]) => {
        const rows = groups.map((group) => ({
          ...group,
          size: this.students().filter(({ groupIds }) => groupIds.includes(group.id)).length,
          actions: this.actionsFor(group),
        }));
        return { kind, rows, ungrouped: this.students().length - sumOf(rows, ({ size }) => size) };
      },
    ),
  );

  /** Whoever lacks a group comes first, since that is what needs doing. */
  protected readonly matching = computed(() => {
    const fits = searchFor(this.search());
    return this.students()
      .map((student) => ({
        ...student,
        places: this.kinds().map(({ kind, rows }) => ({
          kind,
          name: rows.find(({ id }) => student.groupIds.includes(id))?.name,
        })),
      }))
      .filter(({ name, studentNo, places }) => fits(name, studentNo, ...places.map((place) => place.name)))
      .sort((a, b) => a.groupIds.length - b.groupIds.length);
  });

  protected readonly editing = routeForm(courseGroupsApi.update, {
    fields: { name: '', teacherId: null as string | null },
    queue: ({ name }) => ({ label: `Group: ${name}` }),
    done: 'Group saved',
  });

  protected readonly moving = routeForm(courseGroupsApi.arrange, {
    fields: { studentId: '', name: null as string | null, fromTheStart: false },
    input: ({ studentId, name, fromTheStart }) =>
      name
        ? { groups: [{ name, studentIds: [studentId] }], fromTheStart }
        : { groups: [], ungroupedIds: [studentId], fromTheStart },
    queue: () => ({ label: `Move ${this.mover()} in ${this.course().code}` }),
    about: [this.mover, this.destinations],
    done: 'Student moved',
  });

  protected move({ studentId, name }: GroupedStudent, { kind, name: current }: { kind: string; name?: string }): void {
    const groups = this.kinds().find((each) => each.kind === kind)?.rows ?? [];
    this.mover.set(name);
    this.destinations.set(groups.map((group) => ({ value: group.name, label: group.name })));
    this.moving.open({ studentId, name: current }, { id: this.course().id, kind });
  }

  protected showMore(): void {
    this.room.update((rows) => rows + ROWS_AT_A_TIME);
  }

  private actionsFor(group: CourseGroup): Action[] {
    const { id, name } = group;
    const confirm = {
      title: `Delete ${name}?`,
      message: 'Its students stay in the course.',
      action: 'Delete',
      danger: true,
    };
    const removal = { confirm, queue: { label: `Delete ${name}` }, done: 'Group deleted' };
    return [
      { label: 'Edit', run: () => this.editing.edit(group) },
      { label: 'Delete', danger: true, run: () => this.writer.write(courseGroupsApi.remove, { id }, removal) },
    ];
  }
}
