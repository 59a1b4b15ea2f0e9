import { SaxesParser } from 'saxes';
import { unusable } from '#models/sheets/sheet';
import {
  categoryAt,
  formatNamed,
  lacking,
  plain,
  trueOrFalse,
  type Entry,
  type SourceAnswer,
  type SourceQuestion,
  type SourceText,
} from './source';

interface Element {
  name: string;
  attributes: Record<string, string | undefined>;
  children: Element[];
  text: string;
  line: number;
}

const CHUNK_LENGTH = 65_536;
const DEEPEST = 50;
/** In one question. */
const MOST_ELEMENTS = 20_000;

const all = (parent: Element | undefined, name: string): Element[] =>
  parent?.children.filter((child) => child.name === name) ?? [];
const first = (parent: Element | undefined, name: string): Element | undefined =>
  parent?.children.find((child) => child.name === name);
const valueOf = (parent: Element | undefined, name: string): string => first(parent, name)?.text.trim() ?? '';

function flagOf(parent: Element, name: string, otherwise: boolean): boolean {
  const value = valueOf(parent, name).toLowerCase();
  return value === '' ? otherwise : value === 'true' || value === '1';
}

function numberOf(typed: string | undefined, otherwise: number): number {
  return typed?.trim() ? Number(typed.replace(',', '.')) : otherwise;
}

function textOf(element: Element | undefined, otherwise: SourceText['format']): SourceText {
  const files = all(element, 'file').map(
    ({ attributes, text }) => [`${attributes['path'] ?? '/'}${attributes['name']}`, text] as const,
  );
  return {
    text: valueOf(element, 'text'),
    format: formatNamed(element?.attributes['format'], otherwise),
    files: new Map(files),
  };
}

function unitsOf(question: Element): Partial<SourceQuestion> {
  const units = all(first(question, 'units'), 'unit').map((unit) => ({
    name: valueOf(unit, 'unit_name'),
    multiplier: numberOf(valueOf(unit, 'multiplier'), 1),
  }));
  const grading = numberOf(valueOf(question, 'unitgradingtype'), 0);
  return {
    units: units.filter(({ name }) => name),
    unitPenalty: grading === 0 ? 0 : Math.round(1e6 * numberOf(valueOf(question, 'unitpenalty'), 0.1)) / 1e4,
    unitPenaltyOf: grading === 2 ? 'question' : 'answer',
  };
}

function kindAndAnswers(question: Element, format: SourceText['format']): Omit<SourceQuestion, 'text'> | undefined {
  const keepOrder = !flagOf(question, 'shuffleanswers', true);
  const answers = all(question, 'answer').map((answer): SourceAnswer => ({
    text: textOf(answer, format),
    percent: numberOf(answer.attributes['fraction'], 0),
    tolerance: Math.abs(numberOf(valueOf(answer, 'tolerance'), 0)),
    feedback: textOf(first(answer, 'feedback'), format),
  }));
  switch (question.attributes['type']) {
    case 'multichoice':
      return { kind: flagOf(question, 'single', true) ? 'single' : 'multiple', answers, keepOrder };
    case 'truefalse': {
      const [yes, no] = ['true', 'false'].map(
        (word, place) => answers.find(({ text }) => text.text.toLowerCase() === word) ?? answers[place],
      );
      const hasKey = yes?.percent === 100 || no?.percent === 100;
      return {
        kind: 'truefalse',
        answers: hasKey ? trueOrFalse(yes?.percent === 100, yes?.feedback, no?.feedback) : answers,
      };
    }
    case 'shortanswer':
      return { kind: 'short', answers, caseSensitive: flagOf(question, 'usecase', false) };
    case 'numerical':
      return {
        kind: 'numerical',
        answers: answers.map((answer) => (answer.text.text ? answer : { ...answer, text: plain('*') })),
        ...unitsOf(question),
      };
    case 'match':
    case 'matching': {
      const pairs = all(question, 'subquestion').map((pair) => ({
        stem: textOf(pair, format),
        match: valueOf(first(pair, 'answer'), 'text'),
      }));
      return { kind: 'matching', pairs, keepOrder };
    }
    case 'essay':
      return { kind: 'essay', guide: textOf(first(question, 'graderinfo'), format) };
    default:
      return undefined;
  }
}

function questionOf(question: Element): { source: SourceQuestion } | { problem: string } {
  const [name, text] = [valueOf(first(question, 'name'), 'text'), textOf(first(question, 'questiontext'), 'html')];
  const particular = kindAndAnswers(question, text.format);
  if (!particular) return { problem: lacking(question.attributes['type'] ?? 'unnamed', name) };
  const marks = Math.round(100 * numberOf(valueOf(question, 'defaultgrade'), 1)) / 100;
  return {
    source: { ...particular, name, text, marks, feedback: textOf(first(question, 'generalfeedback'), text.format) },
  };
}

/** Each child of `<quiz>`, as soon as it is read, so that a large file is never held as a tree. */
function* topElements(file: string): Generator<Element> {
  const parser = new SaxesParser({ xmlns: false });
  const xml = file.trimStart();
  const linesBefore = file.slice(0, file.length - xml.length).split('\n').length - 1;
  const [open, done] = [[], []] as [Element[], Element[]];
  let elements = 0;
  const broken = (): Error =>
    unusable(`The XML is broken at line ${parser.line + linesBefore}. Export it from Moodle again.`);
  const addText = (text: string): void => {
    const element = open.at(-1);
    if (element && open.length > 2) element.text += text;
  };
  parser.on('error', ({ message }) => {
    // HTML's own entities, such as &nbsp;, are left for the browser to read.
    if (!message.includes('undefined entity')) throw broken();
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (open.length === 0 && name !== 'quiz')
      throw unusable('This XML is not Moodle XML. In Moodle, export the questions as “Moodle XML format”.');
    elements = open.length > 1 ? elements + 1 : 0;
    if (open.length > DEEPEST || elements > MOST_ELEMENTS) throw broken();
    const element = { name, attributes, children: [], text: '', line: parser.line + linesBefore };
    if (open.length > 1) open.at(-1)?.children.push(element);
    open.push(element);
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    const element = open.pop();
    if (element && open.length === 1) done.push(element);
  });
  for (let start = 0; start < xml.length; start += CHUNK_LENGTH) {
    parser.write(xml.slice(start, start + CHUNK_LENGTH));
    yield* done.splice(0);
  }
  parser.close();
}

export function* readMoodleXml(file: string): Generator<Entry> {
  let category: string | undefined;
  for (const element of topElements(file)) {
    if (element.name !== 'question') continue;
    if (element.attributes['type'] === 'category') category = categoryAt(valueOf(first(element, 'category'), 'text'));
    else yield { row: element.line, category, ...questionOf(element) };
  }
}
