import { expect, test } from 'vitest';
import { paragraph } from './fields';

test.each([
  ['a\0b', false],
  ['\ud800', false],
  ['a\udfffb', false],
  ['😀 漢字', true],
])('text such as %j can be stored: %s', (value, accepted) => {
  expect(paragraph(20).safeParse(value).success).toBe(accepted);
});
