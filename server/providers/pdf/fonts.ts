import { type Font, type GlyphRun, create } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { sumOf } from '#models/base/sum';
import type { Family } from './style';

/** Each family lists its faces in order of preference. */
export type Fonts = Record<Family, [Face, ...Pick<Face, 'covering'>[]]>;

type Shaped = Pick<GlyphRun, 'glyphs' | 'positions' | 'advanceWidth'>;

/** pdfkit has no option for direction, but hands features on to the font. */
export const RIGHT_TO_LEFT = 'rtla';

/** The one ligature that Arabic cannot do without. */
const LAM_ALEF = /\u0644\p{M}*[\u0622\u0623\u0625\u0627\u0671]/u;

/**
 * Figures are tabular. The rest keeps text as typed when it is copied or searched: viewers misread optional ligatures
 * and letters built from parts, and take Arabic kerning for spaces.
 */
function featuresFor(word: string): Record<string, boolean> {
  const hasMarks = /\p{M}/u.test(word);
  // The tables that place marks take megabytes once they are read.
  const marks = { ccmp: hasMarks, mark: hasMarks, mkmk: hasMarks };
  if (/\p{Script=Latin}/u.test(word) || !/\p{L}/u.test(word)) return { tnum: true, liga: false, ...marks };
  if (!/\p{Script=Arabic}/u.test(word)) return { tnum: true };
  return { tnum: true, liga: false, kern: false, rlig: LAM_ALEF.test(word) };
}

/** A parsed font that remembers the words it has shaped, since shaping is most of the cost of a page. */
export class Face {
  /** What pdfkit embeds: the same font, shaping through the cache. */
  readonly embeddable: Font;
  private readonly words = new LRUCache<string, Shaped>({ maxSize: 50_000, sizeCalculation: (_, key) => key.length });

  constructor(private readonly font: Font) {
    const layout = (text: string, features: string[] = []): Shaped =>
      this.shape(text, features.includes(RIGHT_TO_LEFT));
    // Bound to the real font, whose tables would otherwise be parsed a second time.
    this.embeddable = new Proxy(font, {
      get: (_, name) => {
        const value: unknown = name === 'layout' ? layout : Reflect.get(font, name);
        return typeof value === 'function' ? value.bind(font) : value;
      },
    });
  }

  covers(text: string): boolean {
    for (const character of text) if (!this.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) return false;
    return true;
  }

  covering(text: string): Face | undefined {
    return this.covers(text) ? this : undefined;
  }

  /** At a size of one point. */
  widthOf(text: string, rtl: boolean): number {
    return sumOf(this.shapeWords(text, rtl), (word) => word.advanceWidth) / this.font.unitsPerEm;
  }

  private shape(text: string, rtl: boolean): Shaped {
    const shaped: Shaped = { glyphs: [], positions: [], advanceWidth: 0 };
    for (const word of this.shapeWords(text, rtl)) {
      shaped.glyphs.push(...word.glyphs);
      // Copied, because pdfkit scales them in place.
      for (const position of word.positions) shaped.positions.push({ ...position });
      shaped.advanceWidth += word.advanceWidth;
    }
    return shaped;
  }

  /** From left to right. */
  private shapeWords(text: string, rtl: boolean): Shaped[] {
    const direction = rtl ? 'rtl' : 'ltr';
    const words = (text.match(/ |[^ ]+/g) ?? []).map((word) => {
      const known = this.words.get(direction + word);
      if (known) return known;
      const { glyphs, positions, advanceWidth } = this.font.layout(word, featuresFor(word), null, null, direction);
      const shaped = { glyphs, positions, advanceWidth };
      this.words.set(direction + word, shaped);
      return shaped;
    });
    return rtl ? words.reverse() : words;
  }
}

function openFont(path: string): Font {
  const bytes = readFileSync(path);
  const opened = create(path.endsWith('.br') ? brotliDecompressSync(bytes) : bytes);
  const font = 'fonts' in opened ? opened.fonts[0] : opened;
  if (!font) throw new Error('It holds no font.');
  return font;
}

/** Tables are read on first use, so a damaged file would otherwise fail some later document. */
function checkedFace(path: string): Face {
  const font = openFont(path);
  const subset = font.createSubset();
  for (const glyph of font.layout('a').glyphs) subset.includeGlyph(glyph.id);
  subset.encode();
  return new Face(font);
}

/** Not checked: the tables of scripts that no document uses would take memory for nothing. */
function bundledFace(folder: string, name: string, weight: string): Face {
  const path = createRequire(import.meta.url).resolve(`@expo-google-fonts/${folder}/${weight}/${name}_${weight}.ttf`);
  return new Face(openFont(path));
}

/** One of the files in `faces`, read when a text first holds a character that it may have. */
function faceOnDemand(name: string, mayHave: RegExp): Pick<Face, 'covering'> {
  let face: Face | undefined;
  const open = (): Face => new Face(openFont(createRequire(import.meta.url).resolve(`#faces/${name}.ttf.br`)));
  return { covering: (text) => (mayHave.test(text) ? (face ??= open()).covering(text) : undefined) };
}

function operatorFaces(folder: string, warn: (message: string) => void): Face[] {
  const names = existsSync(folder) ? readdirSync(folder).filter((name) => /\.(ttf|otf|ttc)$/i.test(name)) : [];
  return names.sort().flatMap((name) => {
    try {
      return checkedFace(join(folder, name));
    } catch (error) {
      warn(`The font ${join(folder, name)} cannot be used. ${String(error)}`);
      return [];
    }
  });
}

export function loadFonts(operatorFolder: string, warn: (message: string) => void): Fonts {
  const extra = operatorFaces(operatorFolder, warn);
  // In one weight only, to stay small. An operator's font comes first, so a college can have its own country's forms.
  const eastAsian = [
    faceOnDemand('sc-400Regular', /[\u2e80-\u9fff\uf900-\uffef\u{20000}-\u{3ffff}]/u),
    faceOnDemand('jp-400Regular', /[\u2e80-\u9fff\uf900-\uffef\u{20000}-\u{3ffff}]/u),
    faceOnDemand('kr-400Regular', /[\p{Script=Hangul}\p{Script=Han}]/u),
  ];
  const sans = (weight: string): Fonts[Family] => [
    bundledFace('noto-sans', 'NotoSans', weight),
    // Plex has a glyph for each letter, so its text can be copied and searched. Noto sets the dots apart, which spoils
    // that, but has the letters of more languages.
    bundledFace('ibm-plex-sans-arabic', 'IBMPlexSansArabic', weight),
    bundledFace('noto-sans-arabic', 'NotoSansArabic', weight),
    ...extra,
    faceOnDemand(`tamil-${weight}`, /\p{Script=Tamil}/u),
    faceOnDemand(`bengali-${weight}`, /\p{Script=Bengali}/u),
    faceOnDemand(`thai-${weight}`, /[\u0e00-\u0e7f]/u),
    ...eastAsian,
  ];
  const bold = sans('600SemiBold');
  return {
    regular: sans('400Regular'),
    bold,
    serif: [bundledFace('source-serif-4', 'SourceSerif4', '600SemiBold'), ...bold],
  };
}
