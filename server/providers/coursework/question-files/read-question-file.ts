import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { fieldErrors, tooLarge } from '#models/base/refusal';
import {
  question as questionShape,
  questionProblems,
  settlePictures,
  type Question,
} from '#models/coursework/quizzes/question';
import type { Findings } from '#models/imports/import-report';
import { unusable } from '#models/sheets/sheet';
import { AIKEN_KEY, readAiken } from './aiken';
import { convert, nameFrom, type Converted } from './convert';
import { readGift } from './gift';
import { readMoodleXml } from './moodle-xml';
import type { Entry } from './source';

const MOST_QUESTIONS = 10_000;
const MOST_LINES = 2_000_000;
const ENTRIES_AT_A_TIME = 50;

export interface FiledQuestion {
  /** The line at which it starts. */
  row: number;
  question: Question;
}

export interface QuestionFile extends Findings {
  questions: FiledQuestion[];
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw unusable(
      'This file is not UTF-8 text. Export it as Moodle XML, or save it as plain text with the encoding UTF-8.',
    );
  }
}

/** By its content, since GIFT and Aiken are both usually named .txt. */
function entriesOf(text: string): Iterable<Entry> {
  if (/^\s*<(\?xml|quiz\b|!--)/.test(text)) return readMoodleXml(text);
  const lines = text.split('\n', MOST_LINES + 1);
  if (lines.length > MOST_LINES) throw tooLarge('This file has too many lines. Split it.');
  if (lines.some((line) => AIKEN_KEY.test(line))) return readAiken(text);
  if (text.includes('{') && !text.startsWith('{\\rtf')) return readGift(text);
  throw unusable('No questions were found. Choose a file in Moodle XML, GIFT or Aiken format.');
}

/** The question, or why it cannot be used. */
function checked({ question, missing }: Converted): Question | string {
  if (missing.length > 0)
    return `It shows ${missing[0]}, which this file does not hold as a picture. Export it as Moodle XML, or remove that.`;
  const { data, error } = questionShape.safeParse(question);
  const [field, message = ''] = Object.entries((error ? fieldErrors(error) : questionProblems(data)) ?? {})[0] ?? [];
  if (data && !field) return settlePictures(data);
  const [part, place] = (field ?? '').split('.');
  if (place)
    return part === 'answers'
      ? `Check answer ${Number(place) + 1}. ${message}`
      : `Check item ${Number(place) + 1} of its ${part}. ${message}`;
  return error ? `Check its ${part}. ${message}` : message;
}

/** Reads Moodle XML, GIFT or Aiken. Questions without a category are filed under the file's name. */
export async function readQuestionFile(bytes: Uint8Array, fileName: string): Promise<QuestionFile> {
  const file: QuestionFile = { questions: [], problems: [], notes: [] };
  // A browser numbers a second download of the same file.
  const ownCategory = fileName.replace(/( \(\d+\))?\.\w+$/, '').replace(/\p{C}/gu, '');
  let [entries, withRemotePictures] = [0, 0];
  for (const { row, category, ...entry } of entriesOf(decode(bytes))) {
    if (++entries > MOST_QUESTIONS) throw tooLarge('One file may hold at most 10,000 questions. Split it.');
    if (entries % ENTRIES_AT_A_TIME === 0) await yieldToOthers();
    if ('problem' in entry) {
      file.problems.push({ row, message: entry.problem });
      continue;
    }
    const converted = convert(entry.source, nameFrom(category || ownCategory));
    const question = checked(converted);
    if (typeof question === 'string') file.problems.push({ row, message: `“${converted.question.name}”: ${question}` });
    else file.questions.push({ row, question });
    if (converted.hasRemotePicture) withRemotePictures++;
  }
  if (entries === 0) throw unusable('This file holds no questions.');
  if (withRemotePictures > 0)
    file.notes.push(
      `Pictures on other websites are not fetched, and show as links. Questions that have one: ${withRemotePictures}.`,
    );
  return file;
}
