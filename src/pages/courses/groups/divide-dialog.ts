import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
  untracked,
} from '@angular/core';
import { sumOf } from '#models/base/sum';
import type { CourseDetail } from '#models/courses/courses.api';
import { dividedEvenly, dividedByRange, groupName, MOST_GROUPS } from '#models/courses/groups';
import { courseGroupsApi, type GroupedStudent } from '#models/courses/groups.api';
import { Dialog } from '../../shared/layout/dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { ImportPanel } from '../../shared/imports/import-panel';

type Method = 'even' | 'range' | 'sheet';

/** Makes groups of one kind: evenly, by ranges of student numbers, or from a sheet. */
@Component({
  selector: 'app-divide-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, Field, FORMAT_PIPES, ImportPanel],
  templateUrl: './divide-dialog.html',
  styles: `
    :host {
      display: contents;
    }
    .range {
      --least: 7rem;
      flex: 1 0 100%;
    }
  `,
})
export class DivideDialog {
  readonly course = input.required<CourseDetail>();
  readonly students = input.required<GroupedStudent[]>();

  private readonly writer = inject(Writer);
  protected readonly isOpen = signal(false);
  protected readonly importRoute = courseGroupsApi.import;
  protected readonly methods: [Method, string][] = [
    ['even', 'Evenly'],
    ['range', 'By number'],
    ['sheet', 'From a sheet'],
  ];
  protected readonly method = signal<Method>('even');
  protected readonly typedKind = signal('');
  protected readonly typedCount = signal<number | null>(2);
  protected readonly kind = computed(() => this.typedKind().trim() || 'Group');
  protected readonly count = computed(() => Math.min(MOST_GROUPS, Math.max(1, Math.trunc(this.typedCount() ?? 1))));
  private readonly even = computed(() => dividedEvenly(this.students(), this.count()));
  /** They start as the even division, so that only the boundaries need changing. */
  protected readonly ranges = linkedSignal({
    source: computed(() => `${this.count()} ${this.isOpen()}`),
    computation: () =>
      untracked(this.even).map((run) => ({
        from: run[0]?.studentNo ?? '',
        to: run.findLast((each) => each.studentNo)?.studentNo ?? '',
      })),
  });

  protected readonly groups = computed(() => {
    const runs = this.method() === 'range' ? dividedByRange(this.students(), this.ranges()) : this.even();
    const existing = this.course().groups.filter(({ kind }) => kind.toLowerCase() === this.kind().toLowerCase());
    return runs.map((members, index) => {
      const id = existing[index]?.id;
      const others = existing.filter((group) => group.id !== id);
      return {
        name: existing[index]?.name ?? groupName(this.kind(), index, runs.length),
        members,
        span: [...new Set([members[0], members.at(-1)])].map((each) => each?.studentNo ?? each?.name).join(' to '),
        moving: members.filter(({ groupIds }) => others.some((group) => groupIds.includes(group.id))).length,
      };
    });
  });
  protected readonly leftOut = computed(
    () => this.students().length - sumOf(this.groups(), ({ members }) => members.length),
  );
  protected readonly moving = computed(() => sumOf(this.groups(), ({ moving }) => moving));

  open(): void {
    const taken = this.course().groups.map(({ kind }) => kind);
    this.typedKind.set(['Section', 'Lab batch'].find((kind) => !taken.includes(kind)) ?? 'Group');
    this.isOpen.set(true);
  }

  protected setRange(index: number, end: 'from' | 'to', number: string): void {
    this.ranges.update((all) => all.map((range, at) => (at === index ? { ...range, [end]: number.trim() } : range)));
  }

  protected async save(): Promise<void> {
    const { id, code } = this.course();
    const groups = this.groups().map(({ name, members }) => ({
      name,
      studentIds: members.map(({ studentId }) => studentId),
    }));
    const options = { queue: { label: `Groups in ${code}` }, done: 'Groups saved' };
    if (await this.writer.write(courseGroupsApi.arrange, { id, kind: this.kind(), groups }, options))
      this.isOpen.set(false);
  }
}
