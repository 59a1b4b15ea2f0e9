import { byUrgency, type AssignmentSummary } from '#models/coursework/assignment';
import type { Page } from '#models/base/fields';
import { matchesWords, searchWords } from '#models/base/search';
import { listSetAssignments, setAssignmentsDueFrom, type AssignmentFilter } from '../../data/coursework/assignments';
import { pageFrom } from '../../data/query/paging';
import type { Reader } from '../../data/coursework/materials';
import { assignmentsOfStudent } from '../../data/insights/student-work';

/** With `status: 'due'` it is a student's "Assignments due", and costs one prepared statement. */
export async function listAssignments(viewer: Reader, filter: AssignmentFilter): Promise<Page<AssignmentSummary>> {
  if (viewer.user.role !== 'student') return listSetAssignments(viewer, filter);

  // A student has at most a few hundred, so one prepared statement and a filter here beat building a query each time.
  const { courseId, status, q, limit, offset } = filter;
  const words = searchWords(q);
  // East of Greenwich, a deadline this morning has yesterday's date in UTC.
  const from = viewer.now < viewer.today ? viewer.now : viewer.today;
  const scope = status === 'due' ? { from, onlyUnsubmitted: true } : {};
  const matching = (await assignmentsOfStudent(viewer, scope))
    .filter((row) => (courseId ? row.courseId === courseId : !row.archived))
    .filter((row) => !status || (row.submission?.status ?? (row.excused ? 'excused' : 'due')) === status)
    .filter((row) => matchesWords(row.search, words))
    .sort(byUrgency(viewer.now));
  return pageFrom(matching, { limit, offset });
}

/** For the calendar feed: the viewer's deadlines from a date on. A student's include their extensions. */
export async function dueDatesFrom(viewer: Reader, from: string): Promise<AssignmentSummary[]> {
  if (viewer.user.role !== 'student') return setAssignmentsDueFrom(viewer, from);
  return (await assignmentsOfStudent(viewer, { from })).filter(
    ({ archived, excused, dueAt }) => !archived && !excused && dueAt >= from,
  );
}
