import {
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  afterNextRender,
  computed,
  effect,
  inject,
  input,
  linkedSignal,
  output,
  untracked,
} from '@angular/core';
import { marksProblem, type Assignment, type StudentWork, type Submission } from '#models/coursework/assignment';
import { submissionsApi } from '#models/coursework/assignments.api';
import { scoresProblem, totalOf } from '#models/coursework/rubric';
import { Outbox, type SendOptions } from '../../../data/outbox';
import { Writer } from '../../shared/feedback/writer';
import { Empty } from '../../shared/feedback/empty';
import { Attachment } from '../../shared/files/attachment';
import { FileField } from '../../shared/files/file-field';
import { Field } from '../../shared/forms/field';
import { FileView } from '../../shared/files/file-view';
import { RouteFormView } from '../../shared/forms/form';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LinkedText } from '../../shared/layout/linked-text';
import { Notice } from '../../shared/feedback/notice';
import { routeForm } from '../../shared/forms/route-form';
import { urlParam } from '../../shared/lists/url-params';
import { keepTyping } from '../../shared/forms/kept-form';

/** A smaller gap between the device's time and the server's is only the network, or an ordinary clock. */
const NOTABLE_DELAY_MS = 120_000;

/** One student's work, with the form for their marks beside it. */
@Component({
  selector: 'app-grading-desk',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, Field, FileField, FileView, FORMAT_PIPES, LinkedText, Notice, RouteFormView],
  host: { class: 'split aside', '(keydown.control.enter)': 'form.submit()', '(keydown.meta.enter)': 'form.submit()' },
  templateUrl: './grading-desk.html',
  styles: `
    app-file-view {
      --view-height: max(20rem, 100dvh - 10rem);
    }
    .marking {
      position: sticky;
      inset-block-start: 16px;
    }
  `,
})
export class GradingDesk {
  readonly assignment = input.required<Assignment>();
  readonly student = input.required<StudentWork>();
  /** The newest first. */
  readonly versions = input.required<Submission[]>();
  /** Nobody else is waiting for marks. */
  readonly isLast = input(false);
  readonly saved = output();

  private readonly writer = inject(Writer);
  private readonly outbox = inject(Outbox);
  private readonly pending = this.outbox.pending(submissionsApi.grade);
  private readonly pendingDirect = this.outbox.pending(submissionsApi.gradeStudent);
  private readonly removals = this.outbox.pending(submissionsApi.removeGrade);
  private readonly entry = urlParam('entry');
  private readonly refused = computed(
    () =>
      this.outbox.refused(submissionsApi.grade, this.entry()) ??
      this.outbox.refused(submissionsApi.gradeStudent, this.entry()),
  );

  protected readonly newest = computed(() => this.versions()[0]);
  /** A version that arrives during typing is not swapped in: marks are only ever saved for the one on screen. */
  protected readonly shownId = linkedSignal<string | undefined, string | undefined>({
    source: computed(() => this.newest()?.id),
    computation: (id, previous) => (previous && untracked(() => this.form.dirty()) ? previous.value : id),
  });
  protected readonly shown = computed(() => this.versions().find(({ id }) => id === this.shownId()));
  protected readonly wasDelayed = computed(() => {
    const version = this.shown();
    if (!version?.deviceTime) return false;
    const wasInTime = version.deviceTime <= this.student().dueAt && this.student().dueAt < version.receivedAt;
    return wasInTime || Date.parse(version.receivedAt) - Date.parse(version.deviceTime) > NOTABLE_DELAY_MS;
  });

  private readonly naming = computed(() => ({
    label: `Marks for ${this.student().name}: ${this.assignment().title}`,
    link: `/assignments/${this.assignment().id}/grade?student=${this.student().studentId}`,
  }));

  protected readonly attachment = new Attachment('feedbackFileId');

  /** It is sent for the version on screen, or for the student where there is none. */
  protected readonly form = routeForm(submissionsApi.gradeStudent, {
    update: submissionsApi.grade,
    fields: {
      marks: null as number | null,
      feedback: '',
      feedbackFileId: null as string | null,
      rubricMarks: [] as (number | null)[],
    },
    input: (value): object => ({
      ...value,
      id: this.shownId() ?? this.assignment().id,
      studentId: this.student().studentId,
      rubricMarks: this.scoresIn(value.rubricMarks),
      // A correction starts from what was refused, which is not what the server held.
      opened: this.isCorrecting() ? (this.refused()?.input.opened ?? {}) : undefined,
    }),
    check: ({ marks, rubricMarks }): Record<string, string> | undefined => {
      const { maxMarks, rubric } = this.assignment();
      const scores = this.scoresIn(rubricMarks);
      if (scores && scores.length < rubric.length) return { marks: 'Give marks for every criterion, or for none.' };
      const problem = (scores && scoresProblem(rubric, scores, marks ?? 0)) ?? marksProblem(marks ?? 0, maxMarks);
      if (problem) return { marks: problem };
      return this.shownId() === this.newest()?.id ? undefined : { id: 'Open the newest version to grade it.' };
    },
    queue: (): SendOptions<typeof submissionsApi.gradeStudent> => ({
      label: this.naming().label,
      editLink: this.naming().link,
      replaces: this.isCorrecting() ? this.entry() : undefined,
      attach: this.attachment.unsent<'feedbackFileId'>(),
    }),
    done: () => `Saved for ${this.student().name}`,
    after: (): void => this.saved.emit(),
    queued: (): void => this.saved.emit(),
  });

  private readonly isCorrecting = computed(() => {
    const sent = this.refused()?.input;
    return (
      !!sent &&
      ('studentId' in sent
        ? sent.studentId === this.student().studentId
        : this.versions().some(({ id }) => id === sent.id))
    );
  });
  private readonly grade = computed(
    () => {
      const { id, rubric } = this.assignment();
      const newest = this.newest();
      const removals = this.removals().map(({ order, input }) => ({ order, input: { ...input, marks: null } }));
      const unsent = [
        ...[...this.pending(), ...removals].filter(({ input }) => input.id === newest?.id),
        ...this.pendingDirect().filter(({ input }) => input.id === id && input.studentId === this.student().studentId),
      ].sort((a, b) => a.order - b.order);
      // Marks that were given under another rubric, or before a rescaling, fill in nothing.
      const scores = newest?.rubric.map(({ marks }) => marks) ?? [];
      const stored = { ...newest, rubricMarks: scoresProblem(rubric, scores, newest?.marks ?? 0) ? [] : scores };
      const given: Record<string, unknown> = (this.isCorrecting() ? this.refused() : unsent.at(-1))?.input ?? stored;
      const { marks, feedback, feedbackFileId, rubricMarks } = given;
      return { marks, feedback, feedbackFileId, rubricMarks };
    },
    { equal: (a, b) => JSON.stringify(a) === JSON.stringify(b) },
  );

  constructor() {
    effect(() => {
      const grade = this.grade();
      untracked(() => this.form.dirty() || this.form.reset(grade));
    });
    effect(() => {
      this.form.resets();
      this.form.editingId.set(this.shownId());
    });
    const key = computed(() => `grade.${this.assignment().id}.${this.student().studentId}`);
    keepTyping(this.form, ['marks', 'feedback', 'rubricMarks'], key, () => ({
      ...this.naming(),
      tags: submissionsApi.grade.tags,
    }));
    const element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterNextRender(() => {
      void element.closest('ion-content')?.scrollToTop();
      // On a touch screen the keyboard would cover the work before it has been read.
      if (!matchMedia('(pointer: coarse)').matches)
        element.querySelector<HTMLElement>('.marking input')?.focus({ preventScroll: true });
    });
  }

  protected score(index: number, marks: number | null): void {
    const rubricMarks = this.assignment().rubric.map((_, at) =>
      at === index ? marks : (this.form.value().rubricMarks[at] ?? null),
    );
    const scores = this.scoresIn(rubricMarks);
    this.form.patch({ rubricMarks, marks: scores ? totalOf(scores) : null });
  }

  protected acceptTime({ id }: Submission, accepted: boolean): Promise<unknown> {
    const queue = { label: `The time of ${this.student().name}'s work: ${this.assignment().title}` };
    return this.writer.write(
      submissionsApi.acceptDeviceTime,
      { id, accepted },
      { queue, done: accepted ? 'Time accepted' : 'It counts from its arrival' },
    );
  }

  /** Undefined if no criterion has marks. */
  private scoresIn(typed: (number | null)[]): number[] | undefined {
    const scores = typed.filter((marks) => marks !== null);
    return scores.length > 0 ? scores : undefined;
  }

  protected removeGrade({ id }: Submission): Promise<unknown> {
    const { name } = this.student();
    const confirm = {
      title: `Remove the grade of ${name}?`,
      message: 'The marks and feedback go, and they can submit again.',
      action: 'Remove grade',
      danger: true,
    };
    return this.writer.write(
      submissionsApi.removeGrade,
      { id },
      { confirm, queue: { label: `Remove the grade of ${name}` }, done: 'Grade removed' },
    );
  }
}
