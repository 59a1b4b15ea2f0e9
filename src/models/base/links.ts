export interface TextPart {
  text: string;
  href?: string;
}

// Only web addresses, so that text can never become a `javascript:` link.
const ADDRESS = /(\bhttps?:\/\/[^\s<>"]+|\bwww\.[^\s<>"]+)/i;

/** Leaves out the sentence's own punctuation, and a bracket that the address did not open. */
function withoutTail(address: string): string {
  let end = address.length;
  let unopened = address.split(')').length - address.split('(').length;
  while (/[.,;:!?'’”\]]/.test(address.charAt(end - 1)) || (address.charAt(end - 1) === ')' && unopened-- > 0)) end--;
  return address.slice(0, end);
}

/** Splits text into plain runs and web addresses, losing nothing. */
export function linkParts(text: string): TextPart[] {
  const parts = text.split(ADDRESS).flatMap((run, index): TextPart[] => {
    if (index % 2 === 0) return [{ text: run }];
    const address = withoutTail(run);
    return [
      { text: address, href: /^www/i.test(address) ? `https://${address}` : address },
      { text: run.slice(address.length) },
    ];
  });
  return parts.filter((part) => part.text);
}
