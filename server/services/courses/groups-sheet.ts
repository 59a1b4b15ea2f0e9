import { groupBy } from '#models/base/group-by';
import { counted, listed } from '#models/base/plural';
import { found } from '#models/base/refusal';
import { fold } from '#models/base/search';
import { courseGroup, MOST_GROUPS } from '#models/courses/groups';
import type { courseGroupsApi } from '#models/courses/groups.api';
import { reportOf, type Counts } from '#models/imports/import-report';
import { MOST_PEOPLE } from '#models/people/user';
import { quoted, withoutLeadingZeros } from '#models/sheets/cells';
import type { Columns } from '#models/sheets/columns';
import { STUDENT_NO_HEADINGS } from '#models/sheets/headings';
import { unusable, type Sheet, type SheetRow } from '#models/sheets/sheet';
import { findOwnCourse } from '../../data/courses/courses';
import { groupIdsByStudent, groupsOf, studentsToGroup, type Classmate } from '../../data/courses/groups';
import { lockRow } from '../../data/query/locks';
import { readSheet } from '../../providers/sheets/read-sheet';
import type { Context } from '../engine/context';
import type { Handler } from '../engine/handlers';
import { commit } from '../engine/transaction';
import { importInTurn } from '../imports/in-turn';
import { arrangeGroups, type Arrangement } from './groups';

const columnsFor = (kind: string): Columns<Key> => ({
  student: {
    type: 'code',
    required: true,
    label: 'student number or e-mail',
    synonyms: [...STUDENT_NO_HEADINGS, 'email', 'email address'],
  },
  group: {
    required: true,
    synonyms: [kind, 'group name', 'section', 'batch', 'lab batch', 'division'],
    rule: courseGroup.shape.name,
  },
});

type Key = 'student' | 'group';

function studentFinder(sheet: Sheet<Key>, students: Classmate[]): (line: SheetRow<Key>) => Classmate | undefined {
  const known = new Map(
    students.flatMap((each) => [each.email, each.studentNo ?? ''].map((key) => [key.toLowerCase(), each])),
  );
  const damaged = new Map(students.map((each) => [withoutLeadingZeros(each.studentNo ?? ''), each]));
  return (line) => {
    const typed = line.cells.student;
    const student = known.get(typed.toLowerCase());
    if (student) return student;
    const likely = damaged.get(withoutLeadingZeros(typed));
    const problem = likely
      ? `Nobody has the number ${typed}, but ${likely.name} has ${likely.studentNo}. Format the column as text to keep its zeros.`
      : `${quoted(typed)} is not enrolled in this course.`;
    return void sheet.reject(line, 'student', problem);
  };
}

async function plan(
  context: Context,
  courseId: string,
  kind: string,
  sheet: Sheet<Key>,
): Promise<Counts & Arrangement> {
  const all = await groupsOf(context.db, courseId);
  const groups = all.filter((group) => fold(group.kind) === fold(kind));
  const current = await groupIdsByStudent(context.db, courseId);
  const studentOf = studentFinder(sheet, await studentsToGroup(context, courseId));
  const names = new Map(groups.map(({ name }) => [fold(name), name]));
  const nameOf = (typed: string): string => {
    // A sheet that says only "B" means Section B.
    const name = names.get(fold(typed)) ?? (/^\w{1,2}$/.test(typed) ? `${kind} ${typed.toUpperCase()}` : typed);
    if (!names.has(fold(name))) names.set(fold(name), name);
    return names.get(fold(name)) ?? name;
  };

  const counts = { created: 0, updated: 0, unchanged: 0 };
  const places: { studentId: string; name: string }[] = [];
  for (const [student, lines] of groupBy(sheet.rows, studentOf)) {
    if (!student) continue;
    const name = nameOf(lines[0].cells.group);
    const from = groups.find(({ id }) => current.get(student.studentId)?.includes(id))?.name;
    if (lines.some(({ cells }) => nameOf(cells.group) !== name)) {
      for (const line of lines) sheet.reject(line, 'group', `${student.name} is in more than one group in this file.`);
    } else if (all.some((group) => fold(group.name) === fold(name) && !groups.includes(group))) {
      sheet.reject(lines[0], 'group', `${name} is already the name of another kind of group.`);
    } else {
      counts[from === name ? 'unchanged' : from ? 'updated' : 'created']++;
      if (from && from !== name) sheet.change(lines[0], `${student.name} moves from ${from} to ${name}.`);
      places.push({ studentId: student.studentId, name });
    }
  }
  const wanted = Array.from(
    groupBy(places, ({ name }) => name),
    ([name, members]) => ({ name, studentIds: members.map(({ studentId }) => studentId) }),
  );
  const added = wanted.map(({ name }) => name).filter((name) => !groups.some((group) => group.name === name));
  if (all.length + added.length > MOST_GROUPS)
    throw unusable(`This file names ${counted(added.length, 'new group')}. A course has at most ${MOST_GROUPS}.`);
  if (added.length > 0) sheet.notes.push(`New groups: ${listed(added)}.`);
  return { ...counts, kind, groups: wanted };
}

export const importGroups: Handler<typeof courseGroupsApi.import> = {
  staged: (context, { id, kind, apply, columns }) =>
    importInTurn(context, async (bytes) => {
      const course = found(await findOwnCourse(context, id), 'course');
      const sheet = await readSheet(bytes, columnsFor(kind), { matching: columns, mostRows: MOST_PEOPLE });
      if (!apply) return reportOf(apply, await plan(context, id, kind, sheet), sheet);
      return commit(context, async (tx) => {
        await lockRow(tx.db, 'courses', id);
        const planned = await plan(tx, id, kind, sheet);
        await arrangeGroups(tx, course, planned);
        return reportOf(apply, planned, sheet);
      });
    }),
};
