import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Course } from '#models/courses/course';
import { describeDuration, isBeingPlanned, paper as paperShape, paperLabel, type Paper } from '#models/exams/exam';
import { papersApi, type ExamDetail } from '#models/exams/exams.api';
import { counted } from '#models/base/plural';
import type { Action } from '../shared/layout/action';
import { Writer } from '../shared/feedback/writer';
import { Field } from '../shared/forms/field';
import { FormDialog } from '../shared/forms/form-dialog';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { LIST, type ItemOf } from '../shared/lists/list';
import { Picker } from '../shared/forms/picker';
import { COURSES } from '../shared/forms/picker-sources';
import { routeForm } from '../shared/forms/route-form';
import { query } from '../../data/query';
import { optionsOf } from '../shared/forms/field-types';
import { RescaleChoice } from './rescale-choice';
import { Stamp } from '../shared/feedback/stamp';
import { RoomField } from '../shared/timetable/room-field';

type ListedPaper = ItemOf<typeof papersApi.list>;

const USUAL_SITTING = { maxMarks: 100, durationMinutes: 120 };

@Component({
  selector: 'app-papers-tab',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [RoomField, Field, FormDialog, FORMAT_PIPES, LIST, Picker, RescaleChoice, Stamp],
  templateUrl: './papers-tab.html',
})
export class PapersTab {
  readonly exam = input.required<ExamDetail>();

  private readonly writer = inject(Writer);
  protected readonly api = papersApi;
  protected readonly courses = COURSES;
  protected readonly label = paperLabel;
  protected readonly duration = describeDuration;
  protected readonly isPlanned = computed(() => isBeingPlanned(this.exam()));
  protected readonly isPublished = computed(() => this.exam().status === 'published');
  protected readonly editing = computed(() => this.exam().papers.find(({ id }) => id === this.form.editingId()));

  protected readonly form = routeForm(papersApi.create, {
    update: papersApi.update,
    fields: {
      courseId: null as string | null,
      name: '',
      date: '',
      room: '',
      ...USUAL_SITTING,
      weight: null as number | null,
      role: 'part' as 'part' | 'resit' | null,
      replacesIds: [] as string[],
      existingMarks: null as 'rescale' | 'keep' | null,
    },
    input: ({ role, ...value }) => ({ ...value, retake: role === 'resit' }),
    check: ({ role }) => (role ? undefined : { role: 'This course is from another term. Say which this paper is.' }),
    queue: () => ({ label: `A paper of ${this.exam().name}` }),
    done: 'Paper saved',
  });

  protected readonly roles = optionsOf({
    part: "A part of the course's result, for all its students",
    resit: 'A resit, for students who have not passed',
  });
  private readonly resitCourseId = computed(() =>
    this.form.isOpen() && this.form.value().role === 'resit' ? this.form.value().courseId : null,
  );
  private readonly coursePapers = query(papersApi.ofCourse, () => {
    const id = this.resitCourseId();
    return id ? { id } : undefined;
  });
  protected readonly ordinary = computed(
    () => this.coursePapers.data()?.items.filter(({ id }) => id !== this.form.editingId()) ?? [],
  );

  private readonly newMaximum = computed(() => {
    const maxMarks = paperShape.shape.maxMarks.safeParse(this.form.value().maxMarks).data;
    return this.isPlanned() || maxMarks === this.editing()?.maxMarks ? undefined : maxMarks;
  });
  private readonly rescalePreview = query(papersApi.rescaling, () => {
    const [id, maxMarks] = [this.editing()?.id, this.newMaximum()];
    return id && maxMarks ? { id, maxMarks } : undefined;
  });
  protected readonly rescaling = computed(() => {
    const preview = this.editing() && this.newMaximum() ? this.rescalePreview.data() : undefined;
    return preview?.now.sat ? preview : undefined;
  });

  protected readonly termForm = routeForm(papersApi.createForTerm, {
    fields: USUAL_SITTING,
    done: ({ added }) => (added ? `${counted(added, 'paper')} added` : 'Every course has a paper already'),
  });

  protected readonly open = (paper: ListedPaper): void =>
    this.form.edit({ ...paper, role: paper.retake ? 'resit' : 'part' });
  protected readonly marksLink = ({ id }: ListedPaper): string => `/papers/${id}/marks`;
  protected readonly rowActions = (paper: ListedPaper): Action[] => [
    { label: 'Edit', run: () => this.open(paper) },
    { label: 'Delete', danger: true, run: () => this.remove(paper) },
  ];

  /** A new paper starts like the last one, since an exam's papers are mostly alike. */
  protected add(): void {
    const { maxMarks, durationMinutes }: Pick<Paper, keyof typeof USUAL_SITTING> =
      this.exam().papers.at(-1) ?? USUAL_SITTING;
    this.form.open({ maxMarks, durationMinutes }, { id: this.exam().id });
  }

  protected picked(course: Course | undefined): void {
    const { kind, termId } = this.exam();
    if (course)
      this.form.patch({ role: kind === 'final' && course.termId !== termId ? null : 'part', replacesIds: [] });
  }

  protected name(id: string, isReplaced: boolean): void {
    const others = this.form.value().replacesIds.filter((each) => each !== id);
    this.form.enter('replacesIds', isReplaced ? [...others, id] : others);
  }

  private remove(paper: ListedPaper): Promise<unknown> {
    const title = `Delete ${paperLabel(paper)}`;
    const message =
      paper.candidateCount > 0
        ? `It is taken off the forms of ${counted(paper.candidateCount, 'candidate')}.`
        : undefined;
    return this.writer.write(
      papersApi.remove,
      { id: paper.id },
      {
        confirm: { title: `${title}?`, message, action: 'Delete', danger: true },
        queue: { label: title },
        done: 'Paper deleted',
      },
    );
  }
}
