import { expect } from 'vitest';
import { STATUSES, type Status } from '#models/attendance/attendance';
import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { checkInApi } from '#models/attendance/check-in.api';
import { meetingDays, type Holiday, type Pattern } from '#models/timetable/timetable';
import { holidaysApi, patternsApi, timetableApi } from '#models/timetable/timetable.api';
import { DAY, HOUR } from '../../../config/lifetimes';
import { addSeconds } from '../../engine/time';
import type { Person } from '../../stage/stage';
import type { Part, SimulatedCourse } from '../college.testing';

interface Class {
  id: string;
  course: SimulatedCourse;
  patternId: string | null;
  /** For each student, the mark that should stand, and when it was truly made. */
  marks: Map<Person, { status: Status; madeAt: string; isCheckIn?: true }>;
  /** What someone set by hand, which no change of the weekly class may undo. */
  byHand: { start?: string; room?: string; cancelled?: boolean };
}

/** Registers on phones with wrong clocks and slow connections, against a timetable that keeps changing. */
export const part: Part = async (college) => {
  const { campus } = college;
  const { admin } = campus;
  const clockError = new Map([admin, ...college.lecturers].map((one, index) => [one, [0, 0, 365 * DAY, -HOUR][index]]));
  const onDevice = (person: Person) => addSeconds(college.now(), clockError.get(person));
  const anyWeekly = () => {
    const hour = college.between(10, 16);
    const times = { startTime: `${hour}:00`, endTime: `${hour + 1}:00` };
    return { weekday: college.between(1, 7), ...times, room: college.pick(['Hall', 'Lab']) };
  };
  const patterns = new Map<string, Pattern>();
  async function addWeeklyClass(id: string) {
    const pattern = await college.attempt(admin, patternsApi.create, { id, ...anyWeekly(), from: college.day() });
    if (pattern) patterns.set(pattern.id, pattern);
  }
  for (const { id } of college.courses) await addWeeklyClass(id);
  const holidays: Holiday[] = [];
  /** Every class that a phone has ever saved. */
  const classes = new Map<string, Class>();
  const anyClass = () => college.pick([...classes.values()].slice(-8));
  const timetableOf = async ({ id }: SimulatedCourse) => (await admin.call(timetableApi.list, { courseId: id })).items;

  async function saveTimetable() {
    for (const course of college.courses) {
      const near = (await timetableOf(course)).filter(({ day }) => day >= college.day(-3) && day <= college.day(12));
      for (const { id, patternId } of near)
        if (!classes.has(id)) classes.set(id, { id, course, patternId, marks: new Map(), byHand: {} });
    }
  }
  await saveTimetable();

  /** Gives the batch, and what to do with its reply. */
  function mark(by: Person, { id, course, marks }: Class, students: Person[], rest = false) {
    const [madeAt, markedAt, status] = [college.now(), onDevice(by), college.pick(STATUSES)];
    const records = students.map((student) => ({ sessionId: id, studentId: student.id, status, markedAt, rest }));
    const arrived = (reply) =>
      students.forEach((student, index) => {
        const { outcome, message } = reply.results[index];
        if ((by === admin || course.lecturers.has(by)) && course.students.has(student))
          expect(outcome, `a mark was lost: ${message}`).not.toBe('refused');
        const standing = marks.get(student);
        const wins = !standing || (standing.isCheckIn ? !rest : standing.madeAt < madeAt);
        if (outcome !== 'refused' && wins) marks.set(student, { status, madeAt });
      });
    return { batch: () => ({ sentAt: onDevice(by), records }), arrived };
  }

  return {
    commands: {
      saveTimetable,
      async takeRegister() {
        const session = anyClass();
        const lecturer = college.pick(session.course.lecturers);
        const students = [...session.course.students].filter(() => college.chance(0.5));
        const { batch, arrived } = mark(lecturer, session, students, college.chance(0.4));
        college.queue(lecturer, attendanceBookApi.sync, batch, arrived);
      },
      async markWhileAColleagueIsSlow() {
        const session = anyClass();
        const students = [college.pick(session.course.students)];
        const slow = mark(admin, session, students);
        const underWay = slow.batch();
        campus.later(1);
        const colleague = college.pick(session.course.lecturers);
        const quick = mark(colleague, session, students);
        quick.arrived(await college.attempt(colleague, attendanceBookApi.sync, quick.batch()));
        campus.later(college.between(1, 14));
        slow.arrived(await college.attempt(admin, attendanceBookApi.sync, underWay));
      },
      async checkIn() {
        const { id, course, marks } = anyClass();
        const { open } = (await college.attempt(admin, checkInApi.open, { id })) ?? {};
        if (!open) return;
        const student = college.pick(course.students);
        const reply = await college.attempt(student, checkInApi.enter, { code: open.code });
        if (reply && !marks.has(student))
          marks.set(student, { status: 'present', madeAt: college.now(), isCheckIn: true });
        await college.attempt(admin, checkInApi.close, { id, markAbsent: false });
      },
      async changeHolidays() {
        if (holidays.length > 0 && college.chance(0.5))
          return college.attempt(admin, holidaysApi.remove, { id: holidays.splice(0, 1)[0].id });
        const first = college.between(0, 8);
        const days = { from: college.day(first), to: college.day(first + college.between(0, 3)) };
        holidays.push(await college.attempt(admin, holidaysApi.create, { name: 'Holiday', ...days }));
      },
      async changeWeeklyClass() {
        const { id, courseId, from } = college.pick(patterns.values());
        if (college.chance(0.85)) {
          const to = college.chance(0.3) ? college.day(college.between(0, 20)) : undefined;
          const change = { id, ...anyWeekly(), from, to };
          return college.queue(admin, patternsApi.update, change, (reply) => reply && patterns.set(id, reply));
        }
        await college.attempt(admin, patternsApi.remove, { id });
        patterns.delete(id);
        // Stopping takes its coming classes with it, also those that were changed by hand.
        for (const session of classes.values()) if (session.patternId === id) session.byHand = {};
        await addWeeklyClass(courseId);
      },
      async changeOneClass() {
        const { id, course, byHand } = anyClass();
        const before = (await timetableOf(course)).find((session) => session.id === id);
        if (!before) return;
        if (college.chance(0.4)) {
          const cancelled = !before.cancelled;
          if (await college.attempt(admin, timetableApi.cancelSession, { id, cancelled }))
            byHand.cancelled = cancelled || undefined;
          return;
        }
        const start = `${college.day(college.between(0, 9))}T18:30:00.000Z`;
        const change = college.chance(0.5) ? { room: 'Annexe' } : { start, end: addSeconds(start, HOUR) };
        if (await college.attempt(admin, timetableApi.moveSession, { ...before, ...change }))
          Object.assign(byHand, change);
      },
    },
    invariants: {
      async 'the latest mark stands, and none is lost'() {
        for (const { id, marks } of college.sample([...classes.values()].filter(({ marks }) => marks.size > 0))) {
          const { items } = await admin.call(attendanceBookApi.read, { id });
          const found = items.filter(({ status }) => status).map(({ studentId, status }) => [studentId, status]);
          const expected = [...marks].map(([student, { status }]) => [student.id, status]);
          expect(Object.fromEntries(found), `class ${id}`).toEqual(Object.fromEntries(expected));
        }
      },
      async 'each coming week has its weekly class, at its time, unless it is a holiday'() {
        for (const pattern of college.sample(patterns.values())) {
          const all = await timetableOf({ id: pattern.courseId } as SimulatedCourse);
          const isTouched = ({ id }) =>
            classes.get(id)?.marks.size > 0 || Object.keys(classes.get(id)?.byHand ?? {}).length > 0;
          const own = all.filter(({ patternId }) => patternId === pattern.id);
          const plain = own.filter(
            (session) => session.start > college.now() && !session.cancelled && !isTouched(session),
          );
          const planned = meetingDays(pattern, holidays)
            .map((day) => `${day}T${pattern.startTime}:00.000Z`)
            .filter((start) => start > college.now());
          expect(planned, 'a class is off its pattern').toEqual(
            expect.arrayContaining(plain.map(({ start }) => start)),
          );
          const missing = planned.filter(
            (start) => !all.some((session) => session.start === start && !session.cancelled),
          );
          // A class that a stopped pattern left behind can stand for its week too.
          expect(missing.length, `no class at ${missing}`).toBeLessThanOrEqual(all.filter(isTouched).length);
        }
      },
      async 'what was done by hand stays, and each figure follows from the marks'() {
        for (const course of college.sample(college.courses)) {
          const listed = new Map((await timetableOf(course)).map((session) => [session.id, session]));
          const own = [...classes.values()].filter((session) => session.course === course);
          for (const { id, byHand, marks } of own) {
            const kept = Object.fromEntries(Object.entries(byHand).filter(([, value]) => value));
            if (marks.size > 0 || kept.start || kept.cancelled)
              expect(listed.get(id), `class ${id}`).toMatchObject(kept);
          }
          for (const student of college.sample(course.students)) {
            const held = own.filter(({ id, marks }) => marks.has(student) && !listed.get(id).cancelled);
            const attended = held.filter(({ marks }) => marks.get(student).status !== 'absent');
            const { items } = await student.call(attendanceApi.summary, {});
            const figures = items.find(({ courseId }) => courseId === course.id);
            expect(figures, student.user.name).toMatchObject({ held: held.length, attended: attended.length });
          }
        }
      },
    },
  };
};
