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
import { Outbox, type SendOptions } from '../../../data/outbox';
import { Writer } from '../../shared/feedback/writer';
import { Field } from '../../shared/forms/field';
import { FileView } from '../../shared/files/file-view';
import { RouteFormView } from '../../shared/forms/form';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { LinkedText } from '../../shared/layout/linked-text';
import { Notice } from '../../shared/feedback/notice';
import { routeForm } from '../../shared/forms/route-form';
import { urlParam } from '../../shared/lists/url-params';

/** A smaller gap between the device's time and the server's is only the network, or an ordinary clock. */
const NOTABLE_DELAY_MS = 120_000;

/** One student's work, with the form for their marks beside it. */
@Component({
  selector: 'app-grading-desk',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FileView, FORMAT_PIPES, LinkedText, Notice, RouteFormView],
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
  private readonly removals = this.outbox.pending(submissionsApi.removeGrade);
  private readonly entry = urlParam('entry');
  private readonly refused = computed(() => this.outbox.refused(submissionsApi.grade, this.entry()));

  protected readonly newest = computed(() => this.versions()[0]);
  /** A version that arrives during typing is not swapped in: marks are only ever saved for the one on screen. */
  protected readonly shownId = linkedSignal<string | undefined, string | undefined>({
    source: computed(() => this.newest()?.id),
    computation: (id, previous) => (previous && untracked(() => this.form.dirty()) ? previous.value : id),
  });
  protected readonly shown = computed(() => this.versions().find(({ id }) => id === this.shownId()));
  protected readonly wasDelayed = computed(() => {
    const version = this.shown();
    return !!version?.deviceTime && Date.parse(version.submittedAt) - Date.parse(version.deviceTime) > NOTABLE_DELAY_MS;
  });

  protected readonly form = routeForm(submissionsApi.grade, {
    fields: { marks: null as number | null, feedback: '' },
    input: (value): object => ({
      ...value,
      id: this.shownId(),
      // A correction starts from what was refused, which is not what the server held.
      opened: this.isCorrecting() ? (this.refused()?.input.opened ?? {}) : undefined,
    }),
    check: ({ marks }): Record<string, string> | undefined => {
      const problem = marksProblem(marks ?? 0, this.assignment().maxMarks);
      if (problem) return { marks: problem };
      return this.shownId() === this.newest()?.id ? undefined : { id: 'Open the newest version to grade it.' };
    },
    queue: (): SendOptions<typeof submissionsApi.grade> => ({
      label: `Marks for ${this.student().name}: ${this.assignment().title}`,
      editLink: `/assignments/${this.assignment().id}/grade?student=${this.student().studentId}`,
      replaces: this.isCorrecting() ? this.entry() : undefined,
    }),
    done: () => `Saved for ${this.student().name}`,
    after: (): void => this.saved.emit(),
    queued: (): void => this.saved.emit(),
  });

  private readonly isCorrecting = computed(() => this.versions().some(({ id }) => id === this.refused()?.input.id));
  private readonly grade = computed(
    () => {
      const removals = this.removals().map(({ order, input }) => ({
        order,
        input: { ...input, marks: null, feedback: null },
      }));
      const unsent = [...this.pending(), ...removals]
        .filter(({ input }) => input.id === this.newest()?.id)
        .sort((a, b) => a.order - b.order);
      const { marks, feedback } = (this.isCorrecting() ? this.refused() : unsent.at(-1))?.input ?? this.newest() ?? {};
      return { marks, feedback };
    },
    { equal: (a, b) => a.marks === b.marks && a.feedback === b.feedback },
  );

  constructor() {
    effect(() => {
      const grade = this.grade();
      untracked(() => this.form.dirty() || this.form.reset(grade));
    });
    const element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterNextRender(() => {
      void element.closest('ion-content')?.scrollToTop();
      // On a touch screen the keyboard would cover the work before it has been read.
      if (!matchMedia('(pointer: coarse)').matches)
        element.querySelector<HTMLElement>('input[name="marks"]')?.focus({ preventScroll: true });
    });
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
