import { inject } from '@angular/core';
import type { Reply } from '#models/base/contract';
import { counted } from '#models/base/plural';
import { sumOf } from '#models/base/sum';
import { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { Writer } from '../../../shared/feedback/writer';

export type ListedAttempt = Reply<typeof attemptsApi.list>['items'][number];
type Late = Pick<ListedAttempt, 'id' | 'lateAnswers' | 'lastLateAt'>;

/** Accepts or declines the late answers that are on screen, and none that has come since. */
export function injectLateDecision(): (quizId: string, attempts: Late[], accepted: boolean) => Promise<unknown> {
  const writer = inject(Writer);
  return (id, attempts, accepted) => {
    const answers = counted(
      sumOf(attempts, ({ lateAnswers }) => lateAnswers),
      'late answer',
    );
    const upTo =
      attempts
        .map(({ lastLateAt }) => lastLateAt ?? '')
        .sort()
        .at(-1) ?? '';
    const confirm = accepted
      ? {
          title: `Accept ${answers}?`,
          message:
            'Each replaces the answer that arrived in time, and its attempt is marked again. This cannot be undone.',
          action: 'Accept them',
        }
      : {
          title: `Decline ${answers}?`,
          message: 'They are kept, and you can still accept them in each attempt.',
          action: 'Decline them',
        };
    const options = {
      confirm,
      queue: { label: accepted ? `Accept ${answers}` : `Decline ${answers}` },
      done: accepted ? 'Late answers accepted' : 'Late answers declined',
    };
    return writer.write(
      attemptsApi.decideLate,
      { id, attemptIds: attempts.map((attempt) => attempt.id), accepted, upTo },
      options,
    );
  };
}
