import type { Recipients } from '#models/messages/recipients';
import type { Whose } from '#models/timetable/timetable';
import { checkGroups, checkTeacher } from '../courses/groups';
import type { Context } from '../engine/context';

/** The group and teacher of a class. What is left out stays as it was, but a newly named group brings its own teacher. */
export async function whoseClass(
  context: Context,
  courseId: string,
  given: Whose,
  before: Whose = {},
): Promise<Required<Whose>> {
  const { groupId = before.groupId ?? null } = given;
  const [group] = await checkGroups(
    context,
    courseId,
    groupId && groupId !== before.groupId ? [groupId] : [],
    'groupId',
  );
  const { teacherId = group?.teacherId ?? before.teacherId ?? null } = given;
  if (teacherId !== before.teacherId) await checkTeacher(context, courseId, teacherId);
  return { groupId, teacherId };
}

/** The course's lecturers, and the students whose class it is. If it changes group, all of the course's. */
export function thoseAt({ courseId, groupId }: Whose & { courseId: string }, before: Whose = { groupId }): Recipients {
  return { courseId, groupId: groupId === before.groupId ? groupId : null };
}

export function isHandedOver(before: Whose, after: Whose): boolean {
  return before.groupId !== after.groupId || before.teacherId !== after.teacherId;
}
