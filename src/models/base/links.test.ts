import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linkParts } from './links';

const addresses = (text) => linkParts(text).flatMap(({ href }) => href ?? []);

test('an address ends before the punctuation of its sentence', () => {
  expect(
    addresses('See https://college.example/a?b=1. Or (www.college.example), or https://wiki.example/Set_(maths)!'),
  ).toEqual(['https://college.example/a?b=1', 'https://www.college.example', 'https://wiki.example/Set_(maths)']);
});

test('only web addresses become links, and no text is lost', () => {
  const pieces = fc.constantFrom(
    'javascript:alert(1)',
    'https://',
    'www.',
    'a.example',
    ' ',
    '\n',
    ')',
    '(',
    '.',
    '<b>',
  );
  const property = fc.property(fc.array(pieces), (words) => {
    const text = words.join('');
    expect(
      linkParts(text)
        .map((part) => part.text)
        .join(''),
    ).toBe(text);
    for (const href of addresses(text)) expect(href).toMatch(/^https:\/\//);
  });
  fc.assert(property, { seed: 1 });
});
