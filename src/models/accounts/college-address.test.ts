import { expect, test } from 'vitest';
import { collegeAddress } from './college-address';

test.each([
  [' Portal.College.edu ', 'https://portal.college.edu'],
  ['portal.college.edu:8443/', 'https://portal.college.edu:8443'],
  ['HTTPS://portal.college.edu/set-password#secret', 'https://portal.college.edu'],
])('%j is %s', (typed, origin) => {
  expect(collegeAddress.parse(typed)).toBe(origin);
});

test.each([
  ['http://portal.college.edu', 'secure address'],
  ['ftp://portal.college.edu', 'secure address'],
  ['asha@college.edu', 'Enter a web address'],
  ['harbour college', 'Enter a web address'],
  ['a"b.edu', 'Enter a web address'],
  ['', 'Enter a web address'],
])('%j is refused', (typed, message) => {
  expect(collegeAddress.safeParse(typed).error?.issues[0]?.message).toContain(message);
});
