import { ChangeDetectionStrategy, Component, computed, input, signal } from '@angular/core';
import { counted } from '#models/base/plural';
import { coursesApi } from '#models/courses/courses.api';
import { MOST_FILES, type Assignment } from '#models/coursework/assignment';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { rescaled, rubricProblem } from '#models/coursework/rubric';
import { query } from '../../../data/query';
import { FilesField } from '../files/files-field';
import { Field } from '../forms/field';
import { namedOptions, type Option } from '../forms/field-types';
import { FormDialog } from '../forms/form-dialog';
import { routeForm } from '../forms/route-form';
import { Picker } from '../forms/picker';
import { COURSES } from '../forms/picker-sources';
import { TextEditor } from '../text/text-editor';
import { RubricField } from './rubric-field';
import { GroupTimesField } from './group-times-field';
import type { DraftCriterion } from './rubric-field';

/** Sets an assignment with `open()`, and edits one with `edit()`. */
@Component({
  selector: 'app-assignment-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FilesField, FormDialog, GroupTimesField, Picker, RubricField, TextEditor],
  templateUrl: './assignment-form.html',
  styles: ':host { display: contents; }',
})
export class AssignmentForm {
  /** Without it, the form asks for the course. */
  readonly courseId = input<string>();

  protected readonly courses = COURSES;
  protected readonly mostFiles = MOST_FILES;
  protected readonly edited = signal<Pick<Assignment, 'courseId' | 'maxMarks' | 'files'> | undefined>(undefined);
  /** The marks that have been given in the assignment being edited. */
  private readonly given = signal<number[]>([]);

  protected readonly form = routeForm(assignmentsApi.create, {
    update: assignmentsApi.update,
    fields: {
      id: null as string | null,
      title: '',
      brief: '',
      formatted: true,
      fileIds: [] as string[],
      dueAt: null as string | null,
      maxMarks: 100 as number | null,
      rescale: null as boolean | null,
      unitId: null as string | null,
      groupId: null as string | null,
      groupDueTimes: [] as { groupId: string; dueAt: string }[],
      rubric: [] as DraftCriterion[],
      gradesHeld: false,
      practice: false,
    },
    check: ({ rubric, maxMarks, rescale }): Record<string, string> | undefined => {
      const problem = rubricProblem(
        rubric.map(({ outOf }) => ({ outOf: outOf ?? 0 })),
        maxMarks ?? 0,
      );
      if (problem) return { rubric: problem };
      return this.rescaling() && rescale === null ? { rescale: 'Choose what becomes of the marks.' } : undefined;
    },
    queue: ({ title }) => ({ label: `Assignment: ${title}` }),
    about: [this.edited, this.given],
    done: 'Assignment saved',
  });

  private readonly shownCourseId = computed(() =>
    this.form.isOpen() ? (this.edited()?.courseId ?? this.form.value().id) : null,
  );
  private readonly course = query(coursesApi.read, () => {
    const id = this.shownCourseId();
    return id ? { id } : undefined;
  });
  protected readonly groups = computed(() => this.course.data()?.groups ?? []);
  protected readonly groupOptions = computed(() => namedOptions(this.groups()));
  protected readonly units = computed(() =>
    (this.course.data()?.units ?? []).map(({ id, title }) => ({ value: id, label: title })),
  );

  /** When the maximum changes under marks that have been given: the two choices, each shown by the highest of them. */
  protected readonly rescaling = computed((): { hint: string; options: Option[] } | undefined => {
    const [from, to, given] = [this.edited()?.maxMarks, this.form.value().maxMarks, this.given()];
    if (!from || !to || from === to || given.length === 0) return undefined;
    const highest = Math.max(...given);
    return {
      hint: `This concerns ${counted(given.length, 'grade')}. The highest is ${highest} of ${from}.`,
      options: [
        { value: true, label: `Rescale them: ${highest} becomes ${rescaled(highest, from, to)} of ${to}` },
        { value: false, label: `Keep them: it becomes ${highest} of ${to}` },
      ],
    };
  });

  open(unitId?: string): void {
    this.edited.set(undefined);
    this.form.open({ id: this.courseId(), unitId });
  }

  edit(assignment: Assignment, givenMarks: number[]): void {
    const { courseId, maxMarks, files } = assignment;
    this.edited.set({ courseId, maxMarks, files });
    this.given.set(givenMarks);
    this.form.edit(assignment);
  }
}
