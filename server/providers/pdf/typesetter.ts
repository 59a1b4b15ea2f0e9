import bidiFactory from 'bidi-js';
import { sumOf } from '#models/base/sum';
import type { Face, Fonts } from './fonts';
import type { TextStyle } from './style';

/** Text in one face, one direction and one kind of script, in reading order. */
export interface Run {
  text: string;
  face: Face;
  /** The Unicode embedding level: odd is right to left. */
  level: number;
  /** Its letters join or change places, so the glyphs alone do not spell it. */
  complex: boolean;
}

export interface Line {
  /** From left to right. */
  runs: (Run & { width: number })[];
  width: number;
  style: TextStyle;
}

type Direction = 'ltr' | 'rtl';

const bidi = bidiFactory();

const ASCII = /^[ -~]*$/;
const JOINERS = /[\u200c\u200d]/g;
const MARKS = '(?:\\p{M}|\\u200c|\\u200d)*';
/** A character with its accents and joiners, which no line break may part. */
const CLUSTER = new RegExp(`.${MARKS}`, 'gu');
/** Where a long name or address is best broken. */
const JOINT = /(?<=[@/-])(?=[\p{L}\p{N}])/u;
/** Letters join only within one face, so an Arabic word is taken whole. */
const UNIT = new RegExp(`(?:(?=\\p{L})\\p{Script_Extensions=Arabic}${MARKS})+|.${MARKS}`, 'gu');
const COMPLEX = /[^\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Common}\p{Script=Inherited}]/u;
/** Invisible, and a direction override among them would let a name reorder what stands beside it. */
const INVISIBLE = /(?!\u200c|\u200d)\p{Default_Ignorable_Code_Point}/gu;

/** Rule L2 of the Unicode bidirectional algorithm, on whole runs. */
function visualOrder(runs: Run[], level = 0): Run[] {
  const groups: Run[][] = [];
  for (const run of runs) {
    const last = groups.at(-1);
    if (run.level > level && last?.[0] && last[0].level > level) last.push(run);
    else groups.push([run]);
  }
  if (level % 2 === 1) groups.reverse();
  return groups.flatMap((group) => (group[0]?.level === level ? group : visualOrder(group, level + 1)));
}

/** Turns text into measured lines, for one document. */
export class Typesetter {
  /** Characters that no face has. Each is set as its code, such as [U+4E2D]. */
  readonly missing = new Set<string>();

  constructor(private readonly fonts: Fonts) {}

  lines(text: string, style: TextStyle, width = Infinity): Line[] {
    return text.split(/\r\n|[\n\r\u2028\u2029]/).flatMap((typed) => {
      const paragraph = this.printable(typed, style);
      const rtl = !ASCII.test(paragraph) && bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1;
      const direction = rtl ? 'rtl' : 'ltr';
      const whole = this.line(paragraph, style, direction);
      if (whole.width <= width) return [whole];
      return this.wrap(paragraph, style, width).map((part) => this.line(part, style, direction));
    });
  }

  widthOf(text: string, style: TextStyle): number {
    return this.lines(text, style).reduce((widest, line) => Math.max(widest, line.width), 0);
  }

  private printable(typed: string, style: TextStyle): string {
    const visible = typed.normalize().replace(INVISIBLE, '');
    const text = visible.replace(/[\p{Cc} ]+/gu, ' ').trim();
    if (ASCII.test(text)) return text;
    return text.replace(/[^ -~]/gu, (character) => {
      if (this.faceFor(character, style)) return character;
      this.missing.add(character);
      return `[U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}]`;
    });
  }

  private faceFor(cluster: string, style: TextStyle): Face | undefined {
    const letters = cluster.replace(JOINERS, '');
    for (const candidate of this.fonts[style.family]) {
      const face = candidate.covering(letters);
      if (face) return face;
    }
    return undefined;
  }

  /** Breaks at spaces, and inside a word only when that alone is too wide. */
  private wrap(paragraph: string, style: TextStyle, width: number): string[] {
    const parts: string[] = [];
    let part = '';
    let used = 0;
    const add = (separator: string, piece: string): void => {
      const pieceWidth = this.line(piece, style, 'ltr').width;
      const needed = pieceWidth + this.line(separator, style, 'ltr').width;
      if (part && used + needed > width) {
        parts.push(part);
        part = '';
      }
      used = part ? used + needed : pieceWidth;
      part = part ? part + separator + piece : piece;
    };
    const fits = (text: string): boolean => this.line(text, style, 'ltr').width <= width;
    for (const word of paragraph.split(' ')) {
      const pieces = fits(word)
        ? [word]
        : word.split(JOINT).flatMap((part) => (fits(part) ? part : (part.match(CLUSTER) ?? [])));
      pieces.forEach((piece, index) => add(index === 0 ? ' ' : '', piece));
    }
    return [...parts, part];
  }

  private line(text: string, style: TextStyle, direction: Direction): Line {
    const ordered =
      direction === 'ltr' && ASCII.test(text)
        ? [{ text, face: this.fonts[style.family][0], level: 0, complex: false }]
        : visualOrder(this.runs(text, style, direction));
    const runs = ordered.map((run) => ({
      ...run,
      width: run.face.widthOf(run.text, run.level % 2 === 1) * style.size,
    }));
    return { runs, width: sumOf(runs, (run) => run.width), style };
  }

  private runs(text: string, style: TextStyle, direction: Direction): Run[] {
    const { levels } = bidi.getEmbeddingLevels(text, direction);
    const runs: Run[] = [];
    for (const { 0: typed, index } of text.matchAll(UNIT)) {
      const level = levels[index] ?? 0;
      const cluster = (level % 2 === 1 && typed.length === 1 && bidi.getMirroredCharacter(typed)) || typed;
      const whole = this.faceFor(cluster, style);
      for (const piece of whole ? [cluster] : cluster) {
        const face = whole ?? this.faceFor(piece, style) ?? this.fonts[style.family][0];
        const complex = COMPLEX.test(piece);
        const last = runs.at(-1);
        // A space belongs to no script, and stays with the letters before it.
        const continues = piece === ' ' ? last?.face.covers(piece) : last?.face === face && last.complex === complex;
        if (continues && last?.level === level) last.text += piece;
        else runs.push({ text: piece, face, level, complex });
      }
    }
    return runs;
  }
}
