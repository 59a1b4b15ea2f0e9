import { SaxesParser } from 'saxes';
import { tooLarge } from '#models/base/refusal';
import { type PackedFile, unpacked } from '../zip';

export type Attributes = Record<string, string | undefined>;

/** Names come without their prefix, which differs between the programs that write workbooks. */
export interface XmlReader {
  open?(name: string, attributes: Attributes): void;
  text?(text: string): void;
  close?(name: string): void;
}

/** Far more than a cell may hold. */
const LONGEST_STRETCH = 524_288;
const DEEPEST = 100;

const local = (name: string): string => name.slice(name.indexOf(':') + 1);

/** Reads a part of any size in little memory. */
export async function readXml(file: PackedFile | undefined, reader: XmlReader): Promise<void> {
  if (!file) return;
  const parser = new SaxesParser({ position: false, xmlns: false });
  let [sinceTag, depth] = [0, 0];
  const text = (piece: string): void => reader.text?.(piece);
  parser.on('opentag', ({ name, attributes }) => {
    sinceTag = 0;
    if (++depth > DEEPEST) throw new Error('Nested too deeply.');
    reader.open?.(local(name), attributes);
  });
  parser.on('closetag', ({ name }) => {
    depth--;
    reader.close?.(local(name));
  });
  parser.on('text', text);
  parser.on('cdata', text);
  const decoder = new TextDecoder();
  for await (const piece of unpacked(file)) {
    parser.write(decoder.decode(piece, { stream: true }));
    if (sinceTag > LONGEST_STRETCH) throw tooLarge('A cell may hold at most 32,767 characters.');
    sinceTag += piece.length;
  }
  parser.close();
}

/** The attributes of every element of these names, in order. */
export async function elementsOf(file: PackedFile | undefined, ...names: string[]): Promise<[string, Attributes][]> {
  const elements: [string, Attributes][] = [];
  await readXml(file, { open: (name, attributes) => void (names.includes(name) && elements.push([name, attributes])) });
  return elements;
}

/** Gathers the runs of a string, leaving out the phonetic guide that Japanese Excel stores beside them. */
export class StringReader implements XmlReader {
  private value = '';
  private isInText = false;
  private isInGuide = false;

  open(name: string): void {
    if (name === 'rPh') this.isInGuide = true;
    this.isInText = name === 't' && !this.isInGuide;
  }

  text(text: string): void {
    if (this.isInText) this.value += text;
  }

  close(name: string): void {
    this.isInText = false;
    if (name === 'rPh') this.isInGuide = false;
  }

  /** Characters that XML cannot hold are written like `_x000D_`. */
  take(): string {
    const { value } = this;
    this.value = '';
    return value.replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
  }
}
