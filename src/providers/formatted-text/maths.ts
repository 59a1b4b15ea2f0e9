import { allowed } from './allow-list';

/** TeX between `\( \)`, `\[ \]` or `$$ $$`. A single `$` is money. The bound keeps an unclosed one cheap. */
export const MATHS = /(\\\((?:(?!\\\()[^]){1,4000}?\\\)|\\\[(?:(?!\\\[)[^]){1,4000}?\\\]|\$\$[^]{1,4000}?\$\$)/;

function textsWithMaths(nodes: DocumentFragment): Text[] {
  const walker = nodes.ownerDocument.createTreeWalker(nodes, NodeFilter.SHOW_TEXT);
  const texts: Text[] = [];
  while (walker.nextNode()) texts.push(walker.currentNode as Text);
  return texts.filter((text) => MATHS.test(text.data) && !text.parentElement?.closest('code, pre, math'));
}

/** Replaces TeX by MathML. What cannot be typeset stays as it was written. */
export async function typesetMaths(nodes: DocumentFragment): Promise<void> {
  nodes.normalize();
  const texts = textsWithMaths(nodes);
  if (texts.length === 0) return;
  const { default: temml } = await import('temml');

  function typeset(source: string, standsAlone: boolean): Node | string {
    // Moodle's banks use $$ within a sentence.
    const displayMode = source.startsWith('\\[') || (source.startsWith('$$') && standsAlone);
    try {
      const options = { displayMode, throwOnError: true, wrap: 'tex' as const, maxSize: [20, 200] as [number, number] };
      return allowed(temml.renderToString(source.slice(2, -2), options), 'typesetter');
    } catch {
      return source;
    }
  }
  for (const text of texts) {
    const parts = text.data.split(MATHS);
    text.replaceWith(...parts.map((part, index) => (index % 2 ? typeset(part, part === text.data.trim()) : part)));
  }
}
