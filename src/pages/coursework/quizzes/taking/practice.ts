import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  ElementRef,
  inject,
  input,
  signal,
  untracked,
} from '@angular/core';
import { mapById } from '#models/base/ids';
import { fingerprintOf } from '#models/base/reads';
import { sumOf } from '#models/base/sum';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { asWritten, layOut, reviewOf, show, type Slot } from '#models/coursework/quizzes/paper';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { BLANK, score, totalMarks, type Response } from '#models/coursework/quizzes/scoring';
import { Drafts } from '../../../../data/drafts';
import { Outbox } from '../../../../data/outbox';
import { query } from '../../../../data/query';
import { Session } from '../../../../services/accounts/session';
import { Empty } from '../../../shared/feedback/empty';
import { Feedback } from '../../../shared/feedback/feedback';
import { State } from '../../../shared/feedback/state';
import { Figure } from '../../../shared/layout/figure';
import { FORMAT_PIPES } from '../../../shared/layout/format-pipes';
import { Page } from '../../../shared/layout/page';
import { QuestionCard } from '../question-card';

interface Round {
  /** A round is given up if the questions change under it. */
  fingerprint: string;
  slots: Slot[];
  responses: Record<number, Response>;
  isChecked: boolean;
}

/** A practice quiz, drawn and marked on the device. Staff try out any quiz here. */
@Component({
  selector: 'app-practice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Empty, Figure, FORMAT_PIPES, Page, QuestionCard, State],
  template: `
    @let isChecked = !!round()?.isChecked;
    <app-page
      narrow
      [back]="'/quizzes/' + id()"
      [heading]="assignment.data()?.title ?? 'Practice'"
      [subheading]="isStudent ? 'Practice' : 'A trial, of which nothing is recorded'"
    >
      <app-state [of]="quiz.data() ? practice : quiz" />
      @if (practice.data()?.questions?.length === 0) {
        <app-empty heading="Not open yet" text="Connect once it has opened, and it is saved for offline use." />
      }
      @if (isChecked) {
        <div class="sheet figures" role="status">
          <app-figure label="Marks" [value]="result().marks | decimal"
            >out of {{ result().outOf | decimal }}</app-figure
          >
        </div>
      }
      @for (item of items(); track item.slot) {
        <app-question-card
          [question]="item.shown"
          [number]="$index + 1"
          [response]="item.response"
          [review]="item.review"
          [locked]="isChecked"
          (given)="give($index, $event)"
        />
      }
      @if (items().length > 0) {
        <div pageFooter class="cluster end">
          <button type="button" class="button primary" (click)="isChecked ? again() : check()">
            {{ isChecked ? 'Practise again' : 'Check my answers' }}
          </button>
        </div>
      }
    </app-page>
  `,
})
export class PracticePage {
  readonly id = input.required<string>();

  private readonly drafts = inject(Drafts);
  private readonly outbox = inject(Outbox);
  private readonly feedback = inject(Feedback);
  private readonly element = inject<ElementRef<Element>>(ElementRef).nativeElement;
  protected readonly isStudent = inject(Session).can(quizzesApi.practised);
  protected readonly assignment = query(assignmentsApi.read, () => ({ id: this.id() }));
  protected readonly quiz = query(quizzesApi.read, () => ({ id: this.id() }));
  protected readonly practice = query(quizzesApi.practice, () => ({ id: this.id() }));
  protected readonly round = signal<Round | undefined>(undefined);
  private readonly questions = computed(() => mapById(this.practice.data()?.questions ?? []));
  private readonly fingerprint = computed(
    () => this.quiz.data() && this.practice.data() && fingerprintOf(JSON.stringify(this.practice.data())),
  );
  private readonly slots = computed(() => this.round()?.slots ?? []);
  private readonly paper = computed(() =>
    this.slots().flatMap((slot) => {
      const asked = this.questions().get(slot.questionId);
      return asked ? { slot, asked, shown: show(asked, slot) } : [];
    }),
  );

  protected readonly items = computed(() =>
    this.paper().map((item, position) => {
      const response = this.round()?.responses[position] ?? BLANK;
      return {
        ...item,
        response,
        review: this.round()?.isChecked ? reviewOf(item.asked, item.slot, response) : undefined,
      };
    }),
  );

  /** Nobody marks an essay here, so it is left out. */
  protected readonly result = computed(() => {
    const scores = this.items()
      .filter(({ asked }) => asked.kind !== 'essay')
      .map(({ asked, slot, response }) => ({
        share: score(asked, asWritten(slot, response)).share,
        outOf: asked.marks,
      }));
    return { marks: totalMarks(scores) ?? 0, outOf: sumOf(scores, ({ outOf }) => outOf) };
  });

  constructor() {
    effect(() => {
      if (this.fingerprint()) untracked(() => void this.takeUp());
    });
  }

  protected give(position: number, response: Response): void {
    const round = this.round();
    if (round) this.keep({ ...round, responses: { ...round.responses, [position]: response } });
  }

  protected async check(): Promise<void> {
    const round = this.round();
    this.keep(round && { ...round, isChecked: true });
    void this.element.querySelector('ion-content')?.scrollToTop();
    if (!this.isStudent) return;
    const label = `Practice: ${this.assignment.data()?.title ?? 'quiz'}`;
    await this.feedback.run(() =>
      this.outbox.send(quizzesApi.practised, { id: this.id(), marks: this.result().marks }, { label }),
    );
  }

  protected again(): void {
    const [quiz, fingerprint] = [this.quiz.data(), this.fingerprint()];
    if (!quiz || !fingerprint) return;
    this.round.set({
      fingerprint,
      slots: layOut([...this.questions().values()], quiz, Math.random),
      responses: {},
      isChecked: false,
    });
    void this.element.querySelector('ion-content')?.scrollToTop?.();
  }

  private async takeUp(): Promise<void> {
    const kept = await this.drafts.read<Round>(`practice.${this.id()}`).catch(() => undefined);
    if (kept && kept.fingerprint === this.fingerprint()) this.round.set(kept);
    else this.again();
  }

  private keep(round: Round | undefined): void {
    this.round.set(round);
    void this.drafts.keep(`practice.${this.id()}`, round?.isChecked ? undefined : round);
  }
}
