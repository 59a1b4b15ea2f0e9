import type { Question } from '#models/coursework/quizzes/question';

/** A text as a file gives it. `auto` is Moodle's mixture: plain lines in which some HTML may be used. */
export interface SourceText {
  text: string;
  format: 'html' | 'markdown' | 'plain' | 'auto';
  /** Base64 by path, for the addresses that begin `@@PLUGINFILE@@`. */
  files?: Map<string, string>;
}

export interface SourceAnswer {
  text: SourceText;
  percent: number;
  tolerance?: number;
  feedback?: SourceText;
}

export type SourceQuestion = Pick<Question, 'kind'> &
  Partial<
    Pick<Question, 'name' | 'marks' | 'keepOrder' | 'caseSensitive' | 'units' | 'unitPenalty' | 'unitPenaltyOf'>
  > & {
    text: SourceText;
    answers?: SourceAnswer[];
    /** A pair with an empty stem only adds a wrong answer. */
    pairs?: { stem: SourceText; match: string }[];
    feedback?: SourceText;
    guide?: SourceText;
  };

/** What stands at one line of a file. */
export type Entry = { row: number; category?: string } & ({ source: SourceQuestion } | { problem: string });

export const plain = (text: string): SourceText => ({ text, format: 'plain' });

export function formatNamed(name: string | undefined, otherwise: SourceText['format']): SourceText['format'] {
  if (name === 'html' || name === 'markdown') return name;
  return name?.startsWith('plain') ? 'plain' : name?.startsWith('moodle') ? 'auto' : otherwise;
}

export function trueOrFalse(isTrue: boolean, onTrue?: SourceText, onFalse?: SourceText): SourceAnswer[] {
  return [
    { text: plain('True'), percent: isTrue ? 100 : 0, feedback: onTrue },
    { text: plain('False'), percent: isTrue ? 0 : 100, feedback: onFalse },
  ];
}

/** "$course$/top/Optics/Lenses" is "Optics / Lenses". A doubled slash is part of a name. */
export function categoryAt(path: string): string {
  const names = path.split(/(?<!\/)\/(?!\/)/).map((name) => name.replaceAll('//', '/').trim());
  return names.filter((name, index) => name && !(index < 2 && /^(\$\w+\$|top)$/.test(name))).join(' / ');
}

export function lacking(kind: string, name: string): string {
  return `“${name.slice(0, 80)}” is of the kind “${kind.slice(0, 40)}”, which quizzes here do not have.`;
}
