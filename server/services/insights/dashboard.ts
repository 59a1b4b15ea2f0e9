import type { Dashboard, dashboardApi } from '#models/insights/dashboard.api';
import { monthOf } from '#models/base/days';
import { paperLabel } from '#models/exams/exam';
import { TILES, tilesFor, type Tile } from '#models/insights/tiles';
import { can } from '#models/access/who';
import { absencesApi } from '#models/attendance/absences.api';
import { leaveApi } from '#models/hr/leave.api';
import { firstAnnouncements } from '../../data/messages/announcements';
import { countAwaitingGrading } from '../../data/coursework/assignments';
import { countBelowThreshold } from '../../data/attendance/attendance-figures';
import { remainingClasses, studentStanding } from '../../data/attendance/attendance-student';
import { balanceOf, collegeBalance } from '../../data/fees/balances';
import { setupSteps } from '../../data/insights/dashboard';
import { formsWaiting } from '../../data/exams/exam-forms';
import { nextPaper } from '../../data/exams/exam-schedule';
import { countOwnPendingLeave } from '../../data/hr/leave';
import { listRequests } from '../../data/results/revisions';
import { listClasses } from '../../data/timetable/classes';
import { listAssignments } from '../coursework/assignment-lists';
import { departmentResults, resultsWaiting } from '../results/waiting';
import type { Context } from '../engine/context';
import { collectionFigures } from '../fees/books/collection';
import type { Handlers } from '../engine/handlers';
import { reporting } from '../engine/reporting';
import { viewing } from '../../data/query/scopes';
import { countDecidableLeave } from '../hr/leave/approvers';
import { sumOf } from '#models/base/sum';
import { netOf } from '#models/fees/payment';
import { dayTotals } from '../../data/fees/day-totals';
import { countPendingAbsences } from '../../data/attendance/absences';

const LINES_IN_A_TILE = 3;

/** Each tile asks what its own screen asks, so the two cannot disagree. */
const READERS: { [Name in Tile]: (context: Context) => Promise<Dashboard[Name]> } = {
  classes: (context) => listClasses(context, { from: context.today, to: context.today }),

  async assignments(context) {
    const { items, total } = await listAssignments(context, { status: 'due', limit: LINES_IN_A_TILE, offset: 0 });
    return { total, first: items };
  },

  async attendance(context) {
    const { db, user, now } = context;
    const { courses, overall } = await studentStanding(context, user.id);
    const [weakest] = courses
      .filter(({ current, held }) => current && held > 0)
      .sort((a, b) => (a.percent ?? 0) - (b.percent ?? 0));
    if (!weakest) return overall;
    const [left] = await remainingClasses(db, { studentId: user.id, courseIds: [weakest.courseId], now });
    return { ...overall, weakest: { ...weakest, remaining: left?.remaining ?? 0 } };
  },

  balance: ({ db, user, today }) => balanceOf(db, user.id, today),

  async nextExam(context) {
    const paper = await nextPaper(context, context.now);
    return paper ? { ...paper, paper: paperLabel(paper) } : null;
  },

  grading: async (context) => ({ waiting: await countAwaitingGrading(context) }),
  leave: async ({ db, user }) => ({ pending: await countOwnPendingLeave(db, user.id) }),

  async takings({ db, today, user }) {
    const own = await dayTotals(db, today, user.id);
    return { payments: sumOf(own, ({ count }) => count), net: sumOf(own, netOf) };
  },

  async collection(context) {
    const month = monthOf(context.today);
    const { totals } = await collectionFigures(context, { from: month, to: month });
    const { balance, overdue } = await collegeBalance(context.db, context.today);
    return { month, collected: totals.collected, outstanding: balance, overdue };
  },

  async approvals(context) {
    const { db, user } = context;
    const [decidesLeave, runsExams] = [can(user, leaveApi.approvals.who), can(user, ['exams'])];
    const deciders = absencesApi.decide.who;
    return {
      leave: decidesLeave ? await countDecidableLeave(viewing(context, leaveApi.approvals.who)) : 0,
      absences: can(user, deciders) ? await countPendingAbsences(viewing(context, deciders)) : 0,
      forms: runsExams ? await formsWaiting(db) : [],
      reEvaluations: runsExams ? (await listRequests(db, { status: 'pending', limit: 1, offset: 0 })).total : 0,
    };
  },

  results: resultsWaiting,
  departmentResults,
  lowAttendance: (context) => countBelowThreshold(context),
  announcements: (context) => firstAnnouncements(context, LINES_IN_A_TILE),
};

export const dashboardHandlers: Handlers<typeof dashboardApi> = {
  async read(request) {
    const context = await reporting(request);
    const tiles: Partial<Record<Tile, unknown>> = {};
    const fill = async (tile: Tile): Promise<void> => {
      tiles[tile] = await READERS[tile](viewing(context, TILES[tile].who));
    };
    await Promise.all(tilesFor(context.user).map(fill));
    return {
      ...(tiles as Dashboard),
      today: context.today,
      setup: can(context.user, ['records']) ? await setupSteps(context.db) : undefined,
    };
  },
};
