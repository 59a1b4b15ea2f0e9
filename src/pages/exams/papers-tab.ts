import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Course } from '#models/courses/course';
import { describeDuration, isBeingPlanned, paperLabel, type Paper } from '#models/exams/exam';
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
import { SecondExamNotice } from '../shared/exams/second-exam-notice';
import { Stamp } from '../shared/feedback/stamp';

type ListedPaper = ItemOf<typeof papersApi.list>;

const USUAL_SITTING = { maxMarks: 100, durationMinutes: 120 };

@Component({
  selector: 'app-papers-tab',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog, FORMAT_PIPES, LIST, Picker, SecondExamNotice, Stamp],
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
      retake: false,
    },
    queue: () => ({ label: `A paper of ${this.exam().name}` }),
    done: 'Paper saved',
  });

  protected readonly termForm = routeForm(papersApi.createForTerm, {
    fields: USUAL_SITTING,
    done: ({ added }) => (added ? `${counted(added, 'paper')} added` : 'Every course has a paper already'),
  });

  protected readonly open = (paper: ListedPaper): void => this.form.edit(paper);
  protected readonly marksLink = ({ id }: ListedPaper): string => `/papers/${id}/marks`;
  protected readonly rowActions = (paper: ListedPaper): Action[] => [
    { label: 'Edit', run: () => this.form.edit(paper) },
    { label: 'Delete', danger: true, run: () => this.remove(paper) },
  ];

  /** A new paper starts like the last one, since an exam's papers are mostly alike. */
  protected add(): void {
    const { maxMarks, durationMinutes }: Pick<Paper, keyof typeof USUAL_SITTING> =
      this.exam().papers.at(-1) ?? USUAL_SITTING;
    this.form.open({ maxMarks, durationMinutes }, { id: this.exam().id });
  }

  protected picked(course: Course | undefined): void {
    if (course) this.form.patch({ retake: course.termId !== this.exam().termId });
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
