import { can, EVERYONE, type Standing, type Who } from '../access/who';

/** In their default order. A tile's `who` also decides whose rows it counts. */
export const TILES = {
  takings: { label: 'Cash desk', who: ['desk'], unless: ['fees'] },
  classes: { label: "Today's classes", who: ['student', 'teacher'] },
  assignments: { label: 'Assignments due', who: ['student'] },
  attendance: { label: 'Attendance', who: ['student'] },
  balance: { label: 'Unpaid balance', who: ['student'] },
  grading: { label: 'Awaiting grading', who: ['teacher'] },
  leave: { label: 'Pending leave', who: ['teacher'] },
  collection: { label: 'Fee collection', who: ['fees'] },
  approvals: { label: 'Pending approvals', who: ['head', 'hr', 'exams', 'records'] },
  results: { label: 'Results to come', who: ['exams'] },
  departmentResults: { label: 'Department results', who: ['head'] },
  lowAttendance: { label: 'Low attendance', who: ['head', 'records'] },
  nextExam: { label: 'Next exam', who: ['student', 'teacher', 'exams'] },
  announcements: { label: 'Announcements', who: [...EVERYONE, 'office'] },
} satisfies Record<string, { label: string; who: Who; unless?: Who }>;
export type Tile = keyof typeof TILES;

export function tilesFor(person: Standing | null): Tile[] {
  return (Object.keys(TILES) as Tile[]).filter((tile) => {
    const { who, unless = [] }: { who: Who; unless?: Who } = TILES[tile];
    return can(person, who) && !can(person, unless);
  });
}
