import { counted } from '#models/base/plural';
import { conflict, found } from '#models/base/refusal';
import { sittingTitle } from '#models/exams/exam';
import type { outlookApi } from '#models/results/course-results.api';
import { closeReviews } from '../../../data/results/revisions';
import { audit } from '../../engine/audit';
import type { Tx } from '../../engine/context';
import type { Handler } from '../../engine/handlers';
import { notify } from '../../engine/notify';
import { lockResults, saveChanges } from './changes';
import { namesakesIn } from './namesakes';
import { checkMayPublish, planPublication, type Publication } from './publication';
import { auditChanges } from './revise';

/** Stores what these publications make, unless anything stands in the way. Gives the students who get a result. */
export async function publishResults(
  tx: Tx,
  publications: Publication[],
  revisionReason: string,
): Promise<Set<string>> {
  checkMayPublish(publications, await namesakesIn(tx.db, publications));
  const changes = publications.flatMap((publication) => publication.changes);
  await saveChanges(tx, changes, revisionReason);
  const revised = publications.filter(({ effect }) => effect === 'revises');
  await auditChanges(
    tx,
    revised.flatMap((publication) => publication.changes),
    revisionReason,
  );
  await closeReviews(
    tx.db,
    revised.map(({ course }) => course.id),
  );
  return new Set(changes.map(({ studentId }) => studentId));
}

/** Why the course cannot be published by itself, if it cannot. */
export function directObstacle({ course }: Publication): string | undefined {
  const pending = course.papers.find(({ retake, status }) => !retake && status !== 'published');
  if (course.stored.some(({ sheet }) => !sheet.resit))
    return 'Its results are published. They change only by a revision.';
  return pending && `${sittingTitle(pending)} is not published yet.`;
}

export const publishCourse: Handler<typeof outlookApi.publishCourse> = async (tx, { id }) => {
  await lockResults(tx);
  const publication = found((await planPublication(tx, [id], null))[0], 'course');
  const { code, title } = publication.course;
  const obstacle = directObstacle(publication);
  if (obstacle) throw conflict('not_due', `${code} cannot be published here. ${obstacle}`);
  const userIds = [...(await publishResults(tx, [publication], 'The course was published.'))];
  if (userIds.length === 0) throw conflict('no_students', `${code} has no students to give a result.`);
  await audit(tx, {
    action: 'result.publish',
    recordId: id,
    summary: `Published ${counted(userIds.length, 'result')} in ${code}`,
  });
  await notify(tx, {
    to: { userIds },
    topic: 'results',
    title: `Your result in ${code} ${title} is out`,
    link: `/results/courses/${id}`,
  });
  await notify(tx, {
    to: { courseId: id, only: 'faculty' },
    topic: 'results',
    title: `The results of ${code} have been published`,
    link: `/courses/${id}/gradebook`,
  });
  return { published: userIds.length };
};
