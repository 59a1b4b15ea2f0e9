import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Random } from '../exams/timetabler/random';
import { auditDegree, auditIfPassed, describeRemaining, neededFor } from './degree-audit';

const subject = (id, credits = 4) => ({ id: String(id), code: `S${id}`, title: `Subject ${id}`, credits });
const programme = (rules) => ({
  versionId: '1',
  programmeId: '1',
  name: 'BSc',
  inForceFrom: '2026-01-01',
  credits: 0,
  minimumGpa: 0,
  required: [],
  baskets: [],
  ...rules,
});
const student = (passed, more = {}) => ({ passed, gpa: 8, exceptions: [], ...more });
const [a, b, c] = [1, 2, 3].map((id) => subject(id));

test('a subject in two baskets is spent on the one that has no other', () => {
  const baskets = [
    { name: 'Science', credits: 4, subjects: [a, b] },
    { name: 'Methods', credits: 4, subjects: [a, c] },
  ];
  expect(auditDegree(programme({ baskets }), student([a, b]))).toMatchObject({
    eligible: true,
    baskets: [{ subjectIds: [b.id] }, { subjectIds: [a.id] }],
  });
  expect(auditDegree(programme({ baskets }), student([a])).missing).toHaveLength(1);
  expect(neededFor(programme({ baskets }), student([a]), b)).toBe('Science');
  expect(neededFor(programme({ baskets }), student([a, b]), c)).toBeUndefined();
});

test('each shortfall is given with its reason', () => {
  const rules = programme({
    credits: 20,
    minimumGpa: 5,
    required: [a],
    baskets: [{ name: 'Options', credits: 8, subjects: [b, c] }],
  });
  const audit = auditDegree(rules, student([b], { gpa: 4.5 }));
  expect(audit.missing.map(({ message }) => message)).toEqual([
    'S1 Subject 1 is not passed yet.',
    'Options lacks 4 credits.',
    'The total of 20 lacks 16 credits.',
    'The cumulative GPA is 4.5, and 5.0 is needed.',
  ]);
  expect(auditIfPassed(rules, student([b]), [a, b, c]).creditsRemaining).toBe(8);
});

test('a waiver earns no credits, and a substitute is spent once', () => {
  const rules = programme({ credits: 4, required: [a], baskets: [{ name: 'Options', credits: 4, subjects: [b] }] });
  const waivers = [{ subjectId: a.id }, { basket: 'Options' }];
  expect(auditDegree(rules, student([], { exceptions: waivers })).missing).toMatchObject([{ kind: 'credits' }]);
  const exceptions = [{ subjectId: a.id, substituteId: b.id }];
  expect(auditDegree(rules, student([b], { exceptions })).missing).toMatchObject([{ kind: 'basket' }]);
  expect(auditDegree(rules, student([c, a], { exceptions: [{ subjectId: b.id, substituteId: c.id }] })).eligible).toBe(
    true,
  );
});

test('fractions of credits add up exactly', () => {
  const small = [subject(1, 0.1), subject(2, 0.7)];
  expect(
    auditDegree(programme({ credits: 0.8, baskets: [{ name: 'Labs', credits: 0.8, subjects: small }] }), student(small))
      .eligible,
  ).toBe(true);
});

/** Twelve overlapping baskets, which forty subjects fill with no credit to spare. */
function tangle(seed, sizes) {
  const random = new Random(seed);
  const passed = Array.from({ length: 40 }, (_, at) => subject(at + 1, sizes[random.below(sizes.length)]));
  const baskets = Array.from({ length: 12 }, (_, position) => ({
    name: `Basket ${position}`,
    credits: passed.reduce((all, { credits }, at) => all + (at % 12 === position ? credits : 0), 0),
    subjects: passed.filter((_, at) => at % 12 === position || random.fraction() < 0.4),
  }));
  return { baskets, passed };
}

test.each([1, 2, 3])('a tangle that is too deep to search is still found to be met (%i)', (seed) => {
  const { baskets, passed } = tangle(seed, [2, 3, 4, 5, 6]);
  const audit = auditDegree(programme({ baskets }), student(passed));
  expect(audit).toMatchObject({ eligible: true, isUnsettled: false });
  for (const [position, { subjectIds }] of audit.baskets.entries())
    expect(baskets[position].subjects.map(({ id }) => id)).toEqual(expect.arrayContaining(subjectIds));
});

test('an audit that gives up says so, and does not state a shortfall as a fact', () => {
  // Even credits cannot make two odd totals without waste, which the search cannot see.
  const { baskets, passed } = tangle(1, [2, 4, 6, 8]);
  baskets[0].credits += 1;
  baskets[1].credits -= 1;
  const audit = auditDegree(programme({ baskets }), student(passed));
  expect(audit).toMatchObject({ eligible: false, isUnsettled: true });
  expect(audit.missing[0].kind).toBe('unsettled');
  for (const { message } of audit.missing.slice(1)) expect(message).toContain('may lack');
  expect(describeRemaining(audit)).toMatch(/^At most \d+ credits? to earn$/);
});

/** Tries every way of giving each passed subject to one requirement. */
function mostSatisfied({ required, baskets }, passed) {
  const requirements = [...required.map((one) => ({ subjects: [one] })), ...baskets];
  const given = requirements.map(() => []);
  const search = ([next, ...rest]) => {
    if (!next)
      return requirements.filter(({ credits }, at) =>
        credits ? given[at].reduce((all, one) => all + one.credits, 0) >= credits : given[at].length > 0,
      ).length;
    let most = search(rest);
    for (const [at, { subjects }] of requirements.entries()) {
      if (!subjects.includes(next)) continue;
      given[at].push(next);
      most = Math.max(most, search(rest));
      given[at].pop();
    }
    return most;
  };
  return search(passed);
}

test('the audit satisfies as many requirements as a brute-force search', () => {
  const cases = fc.array(fc.constantFrom(0, 1, 2, 2.5, 3, 4, 6), { minLength: 3, maxLength: 7 }).chain((credits) => {
    const all = credits.map((each, at) => subject(at + 1, each));
    const basket = fc.record({
      name: fc.constant('Basket'),
      credits: fc.integer({ min: 1, max: 9 }),
      subjects: fc.subarray(all, { minLength: 2 }),
    });
    return fc.record({
      required: fc.subarray(all, { maxLength: 2 }),
      baskets: fc.array(basket, { minLength: 2, maxLength: 4 }),
      passed: fc.shuffledSubarray(all, { minLength: 2 }),
    });
  });
  fc.assert(
    fc.property(cases, ({ passed, ...rules }) => {
      const audit = auditDegree(programme(rules), student(passed));
      const most = mostSatisfied(rules, passed);
      expect([...audit.required, ...audit.baskets].filter(({ met }) => met)).toHaveLength(most);
      expect(audit.isUnsettled).toBe(false);
      expect(audit.eligible).toBe(most === rules.required.length + rules.baskets.length);
      const spent = [
        ...audit.required.flatMap(({ by }) => by ?? []),
        ...audit.baskets.flatMap(({ subjectIds }) => subjectIds),
      ];
      expect(new Set(spent).size).toBe(spent.length);
    }),
    { seed: 21, numRuns: 1000 },
  );
});
