import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { type CourseworkRecord, earlyWarnings, type StudentRecord } from './early-warning';

const NOW = 100;
type Work = number | 'missed' | 'ungraded' | Partial<CourseworkRecord>;

/** Tasks fall due on days 10, 20 and so on. A number is a mark for work handed in on time. */
function student(studentId: string, work: Work[], rest: Partial<StudentRecord> = {}): StudentRecord {
  const coursework = work.map((entry, index) => ({
    taskId: `task ${index}`,
    dueAt: 10 * (index + 1),
    submittedAt: entry === 'missed' ? null : 10 * (index + 1),
    markShare: typeof entry === 'number' ? entry : null,
    ...(typeof entry === 'object' ? entry : {}),
  }));
  return { studentId, coursework, ...rest };
}

const classOf = (work: Work[]) => Array.from({ length: 20 }, (_, index) => student(`peer ${index}`, work));
const warningFor = (subject: StudentRecord, peers: StudentRecord[], now = NOW) =>
  earlyWarnings([...peers, subject], now).find(({ studentId }) => studentId === subject.studentId)!;

describe('cases', () => {
  const peers = classOf([0.75, 0.75, 0.75]);

  test('the student most at risk comes first, with the weightiest reason first', () => {
    const subject = student('a', [0.8, 'missed', 'missed'], { attendance: { attended: 29, held: 50 } });
    expect(earlyWarnings([...peers, subject], NOW)[0]).toMatchObject({
      studentId: 'a',
      level: 'high',
      reasons: ['missed 2 of 3 assignments', 'attendance 58%'],
    });
  });

  test('low, falling and late work are each named', () => {
    expect(warningFor(student('a', [0.4, 0.4, 0.4]), peers).reasons).toEqual(['average mark 40%']);
    expect(warningFor(student('a', [0.9, 0.9, 0.3]), peers).reasons).toEqual(['latest mark 30% (average 70%)']);
    const late = student('a', [0.9, 0.9, { submittedAt: 31, markShare: 0.9 }]);
    expect(warningFor(late, peers)).toMatchObject({ level: 'low', reasons: ['late with 1 of 3 assignments'] });
  });

  test('it is too early with nothing due, nothing graded, or only a few classes held', () => {
    const tooEarly = { level: 'too_early', reasons: [] };
    expect(warningFor(student('a', ['missed']), peers, 10)).toMatchObject(tooEarly);
    expect(warningFor(student('a', ['ungraded', 'ungraded']), peers)).toMatchObject(tooEarly);
    expect(warningFor(student('a', [], { attendance: { attended: 0, held: 3 } }), peers)).toMatchObject(tooEarly);
  });

  test('attendance alone can warn', () => {
    expect(warningFor(student('a', [], { attendance: { attended: 4, held: 12 } }), []).level).toBe('high');
  });

  test.each<[string, StudentRecord]>([
    ['work awaiting a mark', student('a', [0.8, 'ungraded', 'ungraded'])],
    ['an extension', student('a', [0.8, 0.8, { dueAt: NOW + 1, submittedAt: null }])],
    ['work due before joining', student('a', ['missed', { submittedAt: 28, markShare: 0.8 }, 0.8], { joinedAt: 25 })],
  ])('%s is not held against a student', (_, subject) => {
    expect(warningFor(subject, peers)).toMatchObject({ level: 'low', reasons: [] });
  });

  test('a task that nobody handed in warns of nobody, and one that few did counts for little', () => {
    const skipped = classOf([0.8, 'missed']);
    expect(warningFor(student('a', [0.8, 'missed']), skipped)).toMatchObject({ level: 'low', reasons: [] });
    expect(warningFor(student('a', [0.8, 'missed']), [...skipped, student('keen', [0.8, 0.8])]).level).toBe('low');
  });

  test('a tiny class is not its own yardstick', () => {
    expect(warningFor(student('a', [0.88, 0.88]), [student('b', [0.9, 0.9])]).level).toBe('low');
    expect(warningFor(student('a', [0.3, 0.3]), []).level).toBe('high');
    expect(warningFor(student('a', ['missed', 'missed']), []).level).toBe('high');
  });

  test('a recovery counts for more than a slide', () => {
    const risk = (work: Work[]) => warningFor(student('a', work), peers).risk;
    expect(risk(['missed', 0.7, 0.7])).toBeLessThan(risk([0.7, 0.7, 'missed']));
  });
});

describe('properties', () => {
  const share = fc.nat(100).map((mark) => mark / 100);
  const work = fc.oneof(
    share,
    fc.constantFrom<Work>('missed', 'ungraded'),
    fc.record({ submittedAt: fc.nat(70), markShare: share }),
  );
  const attendance = fc
    .tuple(fc.nat(20), fc.nat(20))
    .map(([attended, absent]) => ({ attended, held: attended + absent }));
  const record = fc.tuple(
    fc.array(work, { minLength: 4, maxLength: 4 }),
    fc.record({ attendance, joinedAt: fc.nat(25) }, { requiredKeys: [] }),
  );
  const courses = fc
    .array(record, { minLength: 1, maxLength: 12 })
    .map((all) => all.map(([done, rest], index) => student(`${index}`, done, rest)));
  const check = (holds: (students: StudentRecord[], now: number) => void) =>
    fc.assert(fc.property(courses, fc.nat(60), holds), { seed: 1, numRuns: 200 });
  const withLast = (subject: StudentRecord, change: Partial<CourseworkRecord>) => ({
    ...subject,
    coursework: subject.coursework.with(3, { ...subject.coursework[3]!, ...change }),
  });

  test('everyone gets a risk between 0 and 1, and every warning a reason', () =>
    check((students, now) => {
      const warnings = earlyWarnings(students, now);
      expect(warnings.map(({ studentId }) => studentId).sort()).toEqual(
        students.map(({ studentId }) => studentId).sort(),
      );
      for (const { risk, level, reasons } of warnings) {
        expect(risk > 0 && risk < 1).toBe(true);
        if (level === 'high' || level === 'medium') expect(reasons).not.toEqual([]);
      }
    }));

  test('nothing handed in after the day makes a difference', () =>
    check((students, now) => {
      const erased = students.map((one) => ({
        ...one,
        coursework: one.coursework.map((task) =>
          (task.submittedAt ?? 0) > now ? { ...task, submittedAt: null, markShare: null } : task,
        ),
      }));
      expect(earlyWarnings(erased, now)).toEqual(earlyWarnings(students, now));
    }));

  test('the order of students and of tasks makes no difference', () =>
    check(([subject, ...peers], now) => {
      const reversed = { ...subject!, coursework: subject!.coursework.toReversed() };
      expect(warningFor(reversed, peers.toReversed(), now).risk).toBeCloseTo(warningFor(subject!, peers, now).risk, 9);
    }));

  test('a better mark, or coming to one more class, never raises the risk', () =>
    check(([subject, ...peers], attended) => {
      const risk = (changed: StudentRecord) => warningFor(changed, peers).risk;
      const marked = (markShare: number) => withLast(subject!, { submittedAt: 40, markShare });
      expect(risk(marked(attended / 100 + 0.2))).toBeLessThanOrEqual(risk(marked(attended / 100)));
      const present = (count: number) => ({ ...subject!, attendance: { attended: count, held: 61 } });
      expect(risk(present(attended + 1))).toBeLessThan(risk(present(attended)));
    }));
});
