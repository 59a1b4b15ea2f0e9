import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { counted } from '#models/base/plural';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { endOf } from '#models/coursework/quizzes/quiz';
import { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { Clock } from '../../../../data/clock';
import { query } from '../../../../data/query';
import { Formats } from '../../../../services/formats';
import { ThreadList } from '../../../shared/coursework/thread-list';
import { WorkStamps } from '../../../shared/coursework/work-stamps';
import { Notice } from '../../../shared/feedback/notice';
import { Stamp } from '../../../shared/feedback/stamp';
import { State } from '../../../shared/feedback/state';
import { Writer } from '../../../shared/feedback/writer';
import type { Action } from '../../../shared/layout/action';
import { Figure } from '../../../shared/layout/figure';
import { FORMAT_PIPES } from '../../../shared/layout/format-pipes';
import { Page } from '../../../shared/layout/page';
import { QuizFacts } from '../quiz-facts';

/** A quiz as its student sees it, before and after their attempts. */
@Component({
  selector: 'app-own-quiz',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Figure, FORMAT_PIPES, Notice, Page, QuizFacts, RouterLink, Stamp, State, ThreadList, WorkStamps],
  templateUrl: './own-quiz.html',
})
export class OwnQuizPage {
  readonly id = input.required<string>();

  private readonly writer = inject(Writer);
  private readonly router = inject(Router);
  private readonly clock = inject(Clock);
  private readonly formats = inject(Formats);
  protected readonly assignment = query(assignmentsApi.read, () => ({ id: this.id() }));
  protected readonly quiz = query(quizzesApi.read, () => ({ id: this.id() }));
  protected readonly attempts = computed(() => this.quiz.data()?.own?.attempts ?? []);
  private readonly running = computed(() =>
    this.attempts().find(({ finishedAt, endsAt }) => !finishedAt && endsAt > this.clock.now()),
  );

  /** Why no attempt can be started now. */
  protected readonly bar = computed(() => {
    const [quiz, assignment, now] = [this.quiz.data(), this.assignment.data(), this.clock.now()];
    if (!quiz || !assignment || this.running()) return undefined;
    if (quiz.opensAt && now < quiz.opensAt) return `It opens on ${this.formats.dateTime(quiz.opensAt)}.`;
    if (assignment.practice) return undefined;
    if (now >= assignment.dueAt) return 'This quiz has closed.';
    return this.attempts().length < quiz.attempts + (quiz.own?.extraAttempts ?? 0)
      ? undefined
      : 'You have no attempts left.';
  });

  protected readonly actions = computed<Action[]>(() => {
    const [assignment, running] = [this.assignment.data(), this.running()];
    if (!assignment || !this.quiz.data() || this.bar()) return [];
    if (assignment.practice) return [{ label: 'Practise', primary: true, link: `/quizzes/${this.id()}/practice` }];
    if (running) return [{ label: 'Continue', primary: true, link: `/quiz-attempts/${running.id}` }];
    return [
      {
        label: this.attempts().length > 0 ? 'Try again' : 'Start',
        primary: true,
        run: () => this.start(assignment.dueAt),
      },
    ];
  });

  private async start(dueAt: string): Promise<void> {
    const { minutes = null, own } = this.quiz.data() ?? {};
    const startedAt = this.clock.now();
    const endsAt = endOf({ startedAt, minutes, dueAt, extraMinutes: own?.extraMinutes ?? 0 });
    const length = counted(Math.round((Date.parse(endsAt) - Date.parse(startedAt)) / 60_000), 'minute');
    const message = minutes
      ? `You will have ${length}. The time keeps running if you leave or lose your connection.`
      : `You can leave and come back until ${this.formats.dateTime(endsAt)}.`;
    const outcome = await this.writer.write(
      attemptsApi.start,
      { id: this.id() },
      { confirm: { title: 'Start the quiz?', message, action: 'Start now' } },
    );
    if (outcome?.state === 'sent') await this.router.navigate(['/quiz-attempts', outcome.reply.id]);
  }
}
