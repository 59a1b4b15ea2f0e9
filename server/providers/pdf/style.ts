import type { Accent } from '#models/people/institution';
import type { Tone } from './document';

// The app's light theme, on white paper.
export const INK = '#1f231e';
export const INK_SOFT = '#5b6057';
export const RULE = '#ddd7c7';
export const WASH = '#efebdf';

export const TONES: Record<Tone, string> = { good: '#22663a', warn: '#82530a', bad: '#a52a22', info: '#24568c' };

export const ACCENT_INKS: Record<Accent, string> = {
  forest: '#1d5c43',
  ocean: '#12596f',
  indigo: '#3b3f94',
  plum: '#6d2f6b',
  oxblood: '#7d2230',
  copper: '#8a4416',
  slate: '#3d4b5a',
};

export type Family = 'regular' | 'bold' | 'serif';

export interface TextStyle {
  family: Family;
  size: number;
  colour: string;
}

export const TEXT = {
  title: { family: 'serif', size: 24, colour: INK },
  heading: { family: 'serif', size: 13, colour: INK },
  body: { family: 'regular', size: 9.5, colour: INK },
  strong: { family: 'bold', size: 9.5, colour: INK },
  soft: { family: 'regular', size: 9.5, colour: INK_SOFT },
  label: { family: 'regular', size: 8, colour: INK_SOFT },
  columnHead: { family: 'bold', size: 8, colour: INK_SOFT },
} satisfies Record<string, TextStyle>;

export function lineHeight({ size }: TextStyle): number {
  return size * 1.5;
}

/** A4, in points. The bottom margin leaves the footer on the paper when printed on US Letter. */
export const PAGE = { left: 50, right: 545, width: 495, top: 50, bottom: 765 };
export const BLOCK_GAP = 20;
export const CELL_PADDING = 6;
