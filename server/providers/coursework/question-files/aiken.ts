import { plain, type Entry } from './source';

const CHOICE = /^([A-Z])[.)]\s+(.*)$/i;
export const AIKEN_KEY = /^\s*ANSWER\s*:\s*([A-Z])[.)]?\s*$/im;

/** A question, its choices lettered from A, then `ANSWER: A`. */
export function* readAiken(file: string): Generator<Entry> {
  let open: { row: number; lines: string[]; choices: string[] } | undefined;
  const unfinished = 'This question has no line such as “ANSWER: A” after its choices.';
  for (const [index, typed] of file.split('\n').entries()) {
    const line = typed.trim();
    if (!line) continue;
    const [key, choice] = [AIKEN_KEY.exec(line)?.[1], CHOICE.exec(line)];
    const placeOf = (letter = ''): number => letter.toUpperCase().charCodeAt(0) - 'A'.charCodeAt(0);
    if (key) {
      const { row = index + 1, lines = [], choices = [] } = open ?? {};
      const answers = choices.map((text, place) => ({ text: plain(text), percent: place === placeOf(key) ? 100 : 0 }));
      yield choices[placeOf(key)]
        ? { row, source: { kind: 'single', text: plain(lines.join('\n')), answers } }
        : { row, problem: `The answer is ${key}, but the question has no such choice. Letter the choices from A.` };
      open = undefined;
    } else if (open && choice && placeOf(choice[1]) === open.choices.length) {
      open.choices.push(choice[2] ?? '');
    } else if (open?.choices.length === 0) {
      open.lines.push(line);
    } else {
      if (open) yield { row: open.row, problem: unfinished };
      open = { row: index + 1, lines: [line], choices: [] };
    }
  }
  if (open) yield { row: open.row, problem: unfinished };
}
