import * as z from 'zod/mini';
import { id } from '../../base/fields';
import { groupBy } from '../../base/group-by';
import { isChoice, kind, question, textFormat, withPictures, type Question } from './question';
import type { QuizSettings } from './quiz';
import { LONGEST_LINE, roundedMarks, score, type Response } from './scoring';

/** A quiz's own copy of a question, with its part's `draw` and `marks`. */
export const quizQuestion = z.extend(question, { id, part: z.number(), draw: z.number() });
export type QuizQuestion = z.output<typeof quizQuestion>;

/**
 * One question as one attempt shows it: its answers' and stems' written places, in the order shown. A student's device
 * knows only the shown places, since authors tend to write the right answer first.
 */
export interface Slot {
  questionId: string;
  answers: number[];
  stems: number[];
}

function shuffled<Item>(items: readonly Item[], random: () => number): Item[] {
  const left = [...items];
  return items.flatMap(() => left.splice(Math.floor(random() * left.length), 1));
}

/** Draws and shuffles one attempt's questions. `random` gives a fraction from 0 up to 1. */
export function layOut(
  questions: readonly QuizQuestion[],
  { shuffleQuestions, shuffleChoices }: Pick<QuizSettings, 'shuffleQuestions' | 'shuffleChoices'>,
  random: () => number,
): Slot[] {
  const placesOf = (items: unknown[], shuffle: boolean): number[] =>
    shuffle ? shuffled([...items.keys()], random) : [...items.keys()];
  const drawn = [...groupBy(questions, ({ part }) => part).values()].flatMap((part) =>
    shuffled(part, random).slice(0, part[0].draw),
  );
  return (shuffleQuestions ? shuffled(drawn, random) : drawn).map(({ id, kind, answers, stems, keepOrder }) => {
    const mayShuffle = shuffleChoices && !keepOrder && kind !== 'truefalse';
    // In their written order, the first match would belong to the first stem.
    if (kind === 'matching')
      return { questionId: id, answers: placesOf(answers, true), stems: placesOf(stems, mayShuffle) };
    return { questionId: id, answers: isChoice({ kind }) ? placesOf(answers, mayShuffle) : [], stems: [] };
  });
}

/** All that a student is sent of a question until its answer may be shown. Even its name could give that away. */
export const shownQuestion = z.object({
  kind,
  text: z.string(),
  format: textFormat,
  outOf: z.number(),
  choices: z.array(z.string()),
  stems: z.array(z.string()),
  needsUnit: z.boolean(),
});
export type ShownQuestion = z.output<typeof shownQuestion>;

export function show(asked: Question, slot: Slot): ShownQuestion {
  const { kind, format, pictures, answers, stems } = asked;
  return {
    ...{ kind, format, outOf: asked.marks, text: withPictures(asked.text, pictures) },
    choices: slot.answers.map((place) => withPictures(answers[place]?.text ?? '', pictures)),
    stems: slot.stems.map((place) => withPictures(stems[place]?.text ?? '', pictures)),
    needsUnit: kind === 'numerical' && asked.units.length > 0 && asked.unitPenalty > 0,
  };
}

/** Whether a screen could have given this response to that question. */
export function suits({ kind }: Question, slot: Slot, { picks, text }: Response): boolean {
  if (slot.answers.length === 0) return picks.length === 0 && (kind === 'essay' || text.length <= LONGEST_LINE);
  const most = kind === 'matching' ? slot.stems.length : kind === 'multiple' ? slot.answers.length : 1;
  return text === '' && picks.length <= most && picks.every((pick) => pick < slot.answers.length);
}

/** Turns shown places into written ones. */
export function asWritten({ answers, stems }: Slot, given: Response): Response {
  const picks = stems.length > 0 ? stems.map((_, written) => given.picks[stems.indexOf(written)]) : given.picks;
  return { ...given, picks: picks.map((pick) => answers[pick ?? -1] ?? -1) };
}

export const review = z.object({
  /** Null for an essay that is not marked yet. */
  marks: z.nullable(z.number()),
  /** Shown places: the right choices, or each stem's match. */
  rightPicks: z.array(z.number()),
  rightText: z.string(),
  feedback: z.array(z.string()),
});
export type Review = z.output<typeof review>;

function rightTextOf({ kind, answers, units }: Question): string {
  const best = answers.find(({ percent }) => percent === Math.max(...answers.map((each) => each.percent)));
  if (!best || (kind !== 'short' && kind !== 'numerical')) return '';
  if (kind === 'short') return best.text.replace(/\\?\*/g, (star) => (star === '*' ? '…' : '*'));
  const tolerance = best.tolerance > 0 && `± ${Number(best.tolerance.toPrecision(10))}`;
  return [best.text, tolerance, units.find(({ multiplier }) => multiplier === 1)?.name].filter(Boolean).join(' ');
}

/** `givenShare` is a lecturer's own mark, which stands in for the key's. */
export function reviewOf(asked: Question, slot: Slot, given: Response, givenShare?: number): Review {
  const scored = score(asked, asWritten(slot, given));
  const share = givenShare ?? scored.share;
  const percents = slot.answers.map((place) => asked.answers[place]?.percent ?? 0);
  const isRight = (percent: number): boolean =>
    asked.kind === 'multiple' ? percent > 0 : percent === Math.max(...percents);
  return {
    marks: share === null ? null : roundedMarks(share * asked.marks),
    rightPicks:
      asked.kind === 'matching'
        ? slot.stems.map((place) => slot.answers.indexOf(asked.stems[place]?.answer ?? -1))
        : percents.flatMap((percent, shown) => (isRight(percent) ? shown : [])),
    rightText: rightTextOf(asked),
    feedback: [...scored.matched, asked].flatMap(({ feedback }) =>
      feedback ? withPictures(feedback, asked.pictures) : [],
    ),
  };
}
