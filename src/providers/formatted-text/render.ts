import { Marked } from 'marked';
import type { TextFormat } from '#models/files/formatted-text';
import { allowed } from './allow-list';
import { MATHS, typesetMaths } from './maths';

const MATHS_AT_START = new RegExp(`^${MATHS.source}`);

const escaped = (text: string): string => text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

const markdown = new Marked({
  breaks: true,
  // Someone who types List<String> means just that.
  tokenizer: { html: () => undefined, tag: () => undefined },
  renderer: { checkbox: ({ checked }) => (checked ? '☑ ' : '☐ ') },
  extensions: [
    {
      // Kept whole, or its underscores and backslashes would be read as Markdown.
      name: 'maths',
      level: 'inline',
      start: (source) => /\\[([]|\$\$/.exec(source)?.index,
      tokenizer(source) {
        const raw = MATHS_AT_START.exec(source)?.[0];
        return raw ? { type: 'maths', raw } : undefined;
      },
      renderer: ({ raw }) => escaped(raw),
    },
  ],
});

/** What is wider than the screen scrolls by itself, and so must be reachable by keyboard. */
function letScroll(wide: Element): void {
  const frame = wide.ownerDocument.createElement('div');
  frame.className = 'scroll-x';
  frame.tabIndex = 0;
  wide.replaceWith(frame);
  frame.append(wide);
}

/** Nodes that are safe to show. A picture that is one of our uploads has `data-file` in place of an address. */
export async function renderText(text: string, format: TextFormat): Promise<DocumentFragment> {
  const nodes = allowed(format === 'html' ? text : markdown.parse(text, { async: false }), 'author');
  await typesetMaths(nodes);
  nodes.querySelectorAll('table, math[display="block"]').forEach(letScroll);
  return nodes;
}
