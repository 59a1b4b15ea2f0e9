import * as z from 'zod/mini';
import { paragraph, text } from '../../base/fields';
import type { FieldErrors } from '../../base/refusal';
import { sumOf } from '../../base/sum';
import { readQuantity } from './quantity';

export const KIND_LABELS = {
  single: 'Single choice',
  multiple: 'Multiple choice',
  truefalse: 'True or false',
  short: 'Short answer',
  numerical: 'Numerical',
  matching: 'Matching',
  essay: 'Essay',
} as const;
export type Kind = keyof typeof KIND_LABELS;
export const kind = z.enum(Object.keys(KIND_LABELS) as [Kind, ...Kind[]]);

export const MOST_ANSWERS = 100;
export const NAME_LENGTH = 200;
/** Of one question's pictures, as base64: about 3 MB of files. */
export const PICTURES_LENGTH = 4_194_304;

export const questionMarks = z.number().check(z.gte(0), z.lte(1000), z.multipleOf(0.01, 'Use at most two decimals.'));
export const textFormat = z.enum(['markdown', 'html']);

const answer = z.object({
  /** Formatted for a choice, and plain for the other kinds. */
  text: paragraph(10_000).check(z.minLength(1)),
  /** The share of the marks that it earns. */
  percent: z._default(z.number().check(z.gte(-100), z.lte(100)), 0),
  /** For a numerical question. */
  tolerance: z._default(z.number().check(z.gte(0)), 0),
  feedback: z._default(paragraph(10_000), ''),
});
export type Answer = z.output<typeof answer>;

/** What is to be matched, and the place of its match among the answers. */
const stem = z.object({ text: paragraph(10_000).check(z.minLength(1)), answer: z.int().check(z.gte(0)) });

/** `multiplier` of this unit make one of the answers' own: with answers in metres, "cm" has 100. */
const unit = z.object({ name: text(50), multiplier: z.number().check(z.gt(0)) });

/** A text shows it by the address `picture:<number>`. When editing, empty `data` keeps the one of that number. */
const picture = z.object({
  number: z.int().check(z.gte(1)),
  data: z.string().check(z.regex(/^$|^data:image\/(png|jpeg|gif|webp|svg\+xml);base64,[\w+/=]+$/, 'Choose a picture.')),
});
export type Picture = z.output<typeof picture>;

const few = <Item extends z.ZodMiniType>(item: Item): z.ZodMiniDefault<z.ZodMiniArray<Item>> =>
  z._default(z.array(item).check(z.maxLength(MOST_ANSWERS)), () => []);

/** One shape for all seven kinds. Each uses the fields that concern it. */
export const question = z.object({
  kind,
  name: text(NAME_LENGTH),
  category: z._default(paragraph(NAME_LENGTH), ''),
  text: paragraph(50_000).check(z.minLength(1)),
  format: z._default(textFormat, 'markdown'),
  marks: z._default(questionMarks, 1),
  answers: few(answer),
  stems: few(stem),
  /** For choices such as "All of the above". */
  keepOrder: z._default(z.boolean(), false),
  caseSensitive: z._default(z.boolean(), false),
  units: few(unit),
  /** What a wrong or missing unit costs: a percentage of what the answer earned, or of the whole question. */
  unitPenalty: z._default(z.number().check(z.gte(0), z.lte(100)), 0),
  unitPenaltyOf: z._default(z.enum(['answer', 'question']), 'answer'),
  /** Shown with the right answer. */
  feedback: z._default(paragraph(20_000), ''),
  /** For whoever marks an essay. Students never see it. */
  guide: z._default(paragraph(20_000), ''),
  pictures: few(picture),
});
export type Question = z.output<typeof question>;

export function isChoice({ kind }: Pick<Question, 'kind'>): boolean {
  return kind === 'single' || kind === 'multiple' || kind === 'truefalse';
}

/** Weights such as 33.33333 add up to a little less than the whole. */
const NEARLY_ALL = 99.99;

/** Why nobody could earn its full marks, or it could not be asked. */
export function questionProblems(asked: Question): FieldErrors | undefined {
  const { kind, answers, stems, pictures } = asked;
  const lengthOf = (number: number): number => pictures.find((each) => each.number === number)?.data.length ?? 0;
  if (sumOf(picturesShownBy(asked), lengthOf) > PICTURES_LENGTH)
    return { pictures: 'The pictures of one question may take at most 3 MB.' };
  if (kind === 'essay') return undefined;
  if (kind === 'truefalse' && answers.length !== 2) return { answers: 'Give the two answers, true and false.' };
  if (answers.length < 2 && (isChoice({ kind }) || kind === 'matching'))
    return { answers: 'Give at least two answers.' };
  if (kind === 'matching') {
    if (new Set(answers.map(({ text }) => text)).size < answers.length) return { answers: 'Give each answer once.' };
    if (stems.length === 0) return { stems: 'Give at least one thing to match.' };
    return stems.every((each) => answers[each.answer]) ? undefined : { stems: 'Choose the match of each.' };
  }
  if (kind === 'multiple')
    return sumOf(answers, ({ percent }) => Math.max(percent, 0)) < NEARLY_ALL
      ? { answers: 'The right answers must together earn 100%.' }
      : undefined;
  const unread = answers.findIndex(({ text }) => text !== '*' && readQuantity(text)?.unit !== '');
  if (kind === 'numerical' && unread >= 0)
    return { [`answers.${unread}.text`]: 'Enter a number, or * for any number.' };
  return answers.some(({ percent }) => percent >= NEARLY_ALL) ? undefined : { answers: 'One answer must earn 100%.' };
}

/** Answers already given name choices by their places, so a mended question must keep those. */
export function keepsShape(before: Question, after: Question): boolean {
  if (before.kind !== after.kind || before.stems.length !== after.stems.length) return false;
  return !(isChoice(before) || before.kind === 'matching') || before.answers.length === after.answers.length;
}

const PICTURE_ADDRESS = /(?<=["'(])picture:(\d+)/g;

/** Only the pictures that this text shows travel with it, so one in the feedback gives nothing away. */
export function withPictures(text: string, pictures: readonly Picture[]): string {
  if (pictures.length === 0) return text;
  return text.replace(
    PICTURE_ADDRESS,
    (address, number: string) => pictures.find((each) => each.number === Number(number))?.data ?? address,
  );
}

/** The number of each picture, as often as it is shown. */
function picturesShownBy({ text, feedback, guide, answers, stems }: Question): number[] {
  const texts = [
    text,
    feedback,
    guide,
    ...answers.flatMap((each) => [each.text, each.feedback]),
    ...stems.map((each) => each.text),
  ];
  return Array.from(texts.join(' ').matchAll(PICTURE_ADDRESS), ([, number]) => Number(number));
}

/** Fills in the pictures that an edit kept, and drops those that no text shows any more. */
export function settlePictures(edited: Question, held: readonly Picture[] = []): Question {
  const pictures = [...new Set(picturesShownBy(edited))].flatMap(
    (number) => [...edited.pictures, ...held].find((each) => each.number === number && each.data) ?? [],
  );
  return { ...edited, pictures };
}
