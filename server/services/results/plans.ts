import { isDeepStrictEqual } from 'node:util';
import { counted } from '#models/base/plural';
import { conflict, found, invalid } from '#models/base/refusal';
import { sittingTitle } from '#models/exams/exam';
import type { CoursePlanView, plansApi } from '#models/results/plans.api';
import { paperKey, workKey } from '#models/results/rule/scheme';
import { findOwnCourse } from '../../data/courses/courses';
import { lockRow } from '../../data/query/locks';
import { ordinaryPapersOf } from '../../data/results/course-marks';
import { workOfCourses } from '../../data/results/coursework';
import { publicationOfCourses } from '../../data/results/gradebooks';
import {
  deletePlan,
  deleteSavedPlan,
  findSavedPlan,
  listSavedPlans,
  plansOf,
  savePlans,
  storeSavedPlan,
  type SavedPlan,
} from '../../data/results/plans';
import { audit } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { tell } from '../engine/transaction';
import { teacherIds } from '../../data/exams/papers';

/** A lecturer sets the plan of their own course, until the exam office gives it one or its results are out. */
async function viewOf(context: Context, id: string): Promise<CoursePlanView & { fromOffice: boolean }> {
  const { db, reach } = context;
  const { code } = found(await findOwnCourse(context, id), 'course');
  const { components = [], placements = {}, fromOffice = false } = (await plansOf(db, [id])).get(id) ?? {};
  const isPublished = (await publicationOfCourses(db, [id])).published.has(id);
  const papers = (await ordinaryPapersOf(db, id)).filter(({ status }) => status !== 'draft' || reach === 'campus');
  const pieces = [
    ...(await workOfCourses(db, [id])).map((work) => ({
      key: workKey(work.id),
      title: work.title,
      source: 'coursework' as const,
    })),
    ...papers.map((paper) => ({ key: paperKey(paper.id), title: sittingTitle(paper), source: paper.kind })),
  ];
  const mayEdit = reach === 'campus' || !(fromOffice || isPublished);
  return { courseId: id, courseCode: code, components, placements, pieces, fromOffice, isPublished, mayEdit };
}

const notTheirs = (): Error => conflict('set_by_office', 'Only the exam office can change this plan now.');

async function announce(tx: Tx, courseId: string, summary: string, details: object): Promise<void> {
  await audit(tx, { action: 'plan.set', recordId: courseId, summary, details });
  await notify(tx, {
    to: { courseId, only: 'faculty' },
    topic: 'results',
    title: summary,
    link: `/courses/${courseId}/plan`,
  });
  tell(tx, { courseId });
}

async function keepPlan(tx: Tx, plan: Omit<SavedPlan, 'id'> & { id?: string }): Promise<SavedPlan> {
  const namesake = await findSavedPlan(tx.db, { name: plan.name });
  if (namesake && namesake.id !== plan.id) throw invalid({ name: 'Another plan has this name.' }, 'duplicate');
  return { ...plan, id: await storeSavedPlan(tx.db, plan) };
}

export const plansHandlers: Handlers<typeof plansApi> = {
  read: (context, { id }) => viewOf(context, id),

  async set(tx, { id, components, placements: given }) {
    await lockRow(tx.db, 'courses', id);
    const before = await viewOf(tx, id);
    const isSame = isDeepStrictEqual(components, before.components);
    if (!before.mayEdit && (!isSame || before.isPublished)) throw notTheirs();
    const placements = { ...before.placements, ...given };
    const fromOffice = isSame ? before.fromOffice : tx.reach === 'campus';
    await savePlans(tx.db, new Map([[id, { components, placements, fromOffice }]]));
    await announce(tx, id, `The assessment plan of ${before.courseCode} has been set`, {
      before: before.components,
      after: components,
      placements: given,
    });
    return viewOf(tx, id);
  },

  async remove(tx, { id }) {
    await lockRow(tx.db, 'courses', id);
    const before = await viewOf(tx, id);
    if (!before.mayEdit) throw notTheirs();
    await deletePlan(tx.db, id);
    await announce(tx, id, `The assessment plan of ${before.courseCode} has been removed`, {
      before: before.components,
    });
    return viewOf(tx, id);
  },

  async give(tx, { id, courseIds }) {
    const { name, components } = found(await findSavedPlan(tx.db, { id }), 'plan');
    const { known, published } = await publicationOfCourses(tx.db, courseIds);
    if (known.length < courseIds.length) throw invalid({ courseIds: 'Choose courses from the list.' });
    const open = known.filter((courseId) => !published.has(courseId));
    const before = await plansOf(tx.db, open);
    await savePlans(
      tx.db,
      new Map(
        open.map((each) => [each, { components, placements: before.get(each)?.placements ?? {}, fromOffice: true }]),
      ),
    );
    await audit(tx, {
      action: 'plan.give',
      summary: `Gave the plan ${name} to ${counted(open.length, 'course')}`,
      details: { components, courseIds: open },
    });
    const userIds = await teacherIds(
      tx.db,
      open.map((courseId) => ({ courseId })),
    );
    await notify(tx, {
      to: { userIds },
      topic: 'results',
      title: `The exam office has given your courses the assessment plan ${name}`,
      link: '/gradebooks',
    });
    tell(tx, { roles: ['student'] });
    return { given: open.length, leftPublished: published.size };
  },

  saved: ({ db }, paging) => listSavedPlans(db, paging),
  create: keepPlan,

  async update(tx, plan) {
    found(await findSavedPlan(tx.db, { id: plan.id }), 'plan');
    return keepPlan(tx, plan);
  },

  async discard({ db }, { id }) {
    found(await findSavedPlan(db, { id }), 'plan');
    await deleteSavedPlan(db, id);
    return {};
  },
};
