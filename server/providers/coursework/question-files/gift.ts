import { readQuantity } from '#models/coursework/quizzes/quantity';
import { MOST_ANSWERS } from '#models/coursework/quizzes/question';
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

/** While a question is taken apart, each escaped character is stood in for by a code that no text may hold. */
const ESCAPABLE = '\\:#={}~n';
const FIRST_STAND_IN = 0xfdd0;

function hideEscapes(text: string): string {
  return text.replace(/\\([\\:#={}~n])/g, (_, character: string) =>
    String.fromCharCode(FIRST_STAND_IN + ESCAPABLE.indexOf(character)),
  );
}

function restored(text: string): string {
  const characters = text.replace(/[\ufdd0-\ufdd7]/g, (code) => {
    const character = ESCAPABLE.charAt(code.charCodeAt(0) - FIRST_STAND_IN);
    return character === 'n' ? '\n' : character;
  });
  return characters.trim();
}

function textOf(typed: string, otherwise: SourceText['format']): SourceText {
  const [tag = '', name] = /^\s*\[(html|moodle|plain|markdown)\]/.exec(typed) ?? [];
  return { text: restored(typed.slice(tag.length)), format: formatNamed(name, otherwise) };
}

function cut(text: string, mark: string): [before: string, after: string] {
  const at = text.indexOf(mark);
  return at < 0 ? [text, ''] : [text.slice(0, at), text.slice(at + mark.length)];
}

/** "=Paris#Well done" or "~%-50%Lyon". */
function answerOf(typed: string, format: SourceText['format']): SourceAnswer {
  const [start = '', sign, weight] = /^\s*([=~]?)\s*(?:%(-?[\d.,]+)%)?/.exec(typed) ?? [];
  const [text, feedback] = cut(typed.slice(start.length), '#');
  const percent = weight ? Number(weight.replace(',', '.')) : sign === '~' ? 0 : 100;
  return { text: textOf(text, format), percent, feedback: textOf(feedback, format) };
}

/** Enough of them for too many to be refused. */
const piecesOf = (body: string): string[] => body.split(/(?=[=~])/, 2 * MOST_ANSWERS).filter((piece) => piece.trim());

/** "3.14:0.01", "1..5", or a bare "~" for any other number. */
function numericalAnswer(answer: SourceAnswer): SourceAnswer {
  const { text } = answer.text;
  const numberIn = (typed: string): number => readQuantity(typed)?.value ?? NaN;
  if (text.includes('..')) {
    const [least = NaN, most = NaN] = cut(text, '..').map(numberIn);
    // Cutting off binary noise moves the middle by less than scoring allows for.
    const middle = Number(((least + most) / 2).toPrecision(15));
    return {
      ...answer,
      text: plain(String(middle)),
      tolerance: Math.max(Math.abs(most - middle), Math.abs(middle - least)),
    };
  }
  const [value, tolerance] = cut(text, ':');
  return {
    ...answer,
    text: plain(value.trim() || '*'),
    tolerance: tolerance.trim() ? Math.abs(numberIn(tolerance)) : 0,
  };
}

function kindAndAnswers(body: string, format: SourceText['format']): Omit<SourceQuestion, 'text'> {
  const answersIn = (typed: string): SourceAnswer[] => piecesOf(typed).map((piece) => answerOf(piece, format));
  if (body === '') return { kind: 'essay' };
  if (body.startsWith('#')) return { kind: 'numerical', answers: answersIn(body.slice(1)).map(numericalAnswer) };
  if (body.includes('~')) return { kind: body.includes('=') ? 'single' : 'multiple', answers: answersIn(body) };
  if (body.includes('=') && body.includes('->')) {
    const pairs = piecesOf(body).map((piece) => cut(piece.replace(/^=/, ''), '->'));
    return {
      kind: 'matching',
      pairs: pairs.map(([stem, match]) => ({ stem: textOf(stem, format), match: restored(match) })),
    };
  }
  const [truth = '', ...comments] = body.split('#', 3);
  if (!/^(T|TRUE|F|FALSE)$/.test(truth.trim())) return { kind: 'short', answers: answersIn(body) };
  const [ifWrong, ifRight] = comments.map((comment) => textOf(comment, format));
  return {
    kind: 'truefalse',
    answers: truth.startsWith('T') ? trueOrFalse(true, ifRight, ifWrong) : trueOrFalse(false, ifWrong, ifRight),
  };
}

function questionOf(typed: string): { source: SourceQuestion } | { problem: string } {
  const hidden = hideEscapes(typed);
  const [title, rest] = hidden.startsWith('::') && hidden.includes('::', 2) ? cut(hidden.slice(2), '::') : ['', hidden];
  const [open, close] = [rest.indexOf('{'), rest.indexOf('}')];
  if (open < 0 && close < 0) return { problem: lacking('description', restored(title || rest)) };
  if (open < 0 || close < open)
    return { problem: 'The answers must lie between { and }, with no blank line among them.' };
  const after = rest.slice(close + 1);
  // The later answers would be shown to students as part of the question.
  if (/\{\s*(\d*:[A-Z_]+:|[=~#])|\n[^]*\{/.test(after.slice(0, 10_000)) || /^\d*:[A-Z_]+:/.test(rest.slice(open + 1)))
    return {
      problem:
        /^\s*$/.test(title) && !after.includes('\n')
          ? lacking('cloze', restored(rest))
          : 'There are several sets of answers here. Put a blank line between questions.',
    };
  // Answers in the middle of a sentence leave a gap in it.
  const text = textOf(rest.slice(0, open) + (/^[\s.?!]*$/.test(after) ? '' : `_____${after}`), 'auto');
  const [body, feedback] = cut(rest.slice(open + 1, close), '####');
  return {
    source: {
      ...kindAndAnswers(body.trim(), text.format),
      name: restored(title),
      text,
      feedback: textOf(feedback, text.format),
    },
  };
}

/** Blank lines part the questions, and lines that begin with // are comments. */
export function* readGift(file: string): Generator<Entry> {
  let category: string | undefined;
  let open: { row: number; lines: string[] } | undefined;
  for (const [index, typed] of `${file}\n`.split('\n').entries()) {
    const line = typed.trim();
    if (line.startsWith('//')) continue;
    if (line.startsWith('$CATEGORY:') && !open) category = categoryAt(cut(line, ':')[1]);
    else if (line) (open ??= { row: index + 1, lines: [] }).lines.push(typed.trimEnd());
    else if (open) {
      yield { row: open.row, category, ...questionOf(open.lines.join('\n').trim()) };
      open = undefined;
    }
  }
}
