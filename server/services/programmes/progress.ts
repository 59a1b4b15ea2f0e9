import { conflict, found, invalid, notFound } from '#models/base/refusal';
import { auditDegree, NO_PROGRAMME } from '#models/programmes/degree-audit';
import type { Curriculum } from '#models/programmes/programme';
import type { Progress, progressApi } from '#models/programmes/progress.api';
import { findSubject } from '../../data/courses/subjects';
import { degreesOf } from '../../data/programmes/degrees';
import { deleteException, insertException } from '../../data/programmes/exceptions';
import { listLearners } from '../../data/programmes/learners';
import { curriculaOf } from '../../data/programmes/programmes';
import { lockRow } from '../../data/query/locks';
import { audit } from '../engine/audit';
import type { Context, SystemContext, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { addTransferCredit, removeTransferCredit } from '../results/course/transfer';
import { studiesOf } from './histories';

export async function progressOf(context: SystemContext, id: string): Promise<Progress> {
  const { db, today } = context;
  const { name, versionId } = found((await listLearners(db, today, { ids: [id] }))[0], 'student');
  const studies = (await studiesOf(context, [id]))(id);
  const [curriculum = null] = (await curriculaOf(db, versionId ? [versionId] : [])).values();
  const { eligible, missing, creditsRemaining, isUnsettled } = curriculum
    ? auditDegree(curriculum, studies)
    : { eligible: false, missing: [NO_PROGRAMME], creditsRemaining: 0, isUnsettled: false };
  return {
    ...studies,
    ...{ name, curriculum, eligible, missing, creditsRemaining, isUnsettled },
    underWay: studies.underWay.map(({ subjectId, code, title, credits }) => ({ id: subjectId, code, title, credits })),
    transfers: studies.attempts
      .filter(({ outcome }) => outcome === 'transfer')
      .map(({ sheetId: id, subjectId, source }) => ({ id, subjectId, source: source ?? '' })),
    degrees: await degreesOf(db, [id]),
  };
}

/** A student reaches only their own record. */
export function checkReaches({ reach, user }: Context, studentId: string): void {
  if (reach !== 'campus' && user.id !== studentId) throw notFound('student');
}

async function lockedProgress(tx: Tx, id: string): Promise<Progress> {
  await lockRow(tx.db, 'users', id);
  return progressOf(tx, id);
}

/** What the exception is about, by name. */
function requirementNamed(
  { required, baskets }: Curriculum,
  subjectId: string | null,
  basket: string | null,
  substituteId: string | null,
): string {
  if (basket && !subjectId && !substituteId && baskets.some(({ name }) => name === basket)) return basket;
  const open = substituteId ? [...required, ...baskets.flatMap(({ subjects }) => subjects)] : required;
  const subject = !basket && open.find(({ id }) => id === subjectId);
  if (subject) return subject.code;
  throw invalid({
    subjectId: substituteId
      ? 'Choose a subject of this programme.'
      : 'Choose a required subject or a basket of this programme.',
  });
}

export const progressHandlers: Handlers<typeof progressApi> = {
  read(context, { id }) {
    checkReaches(context, id);
    return progressOf(context, id);
  },

  async addException(tx, { id, subjectId = null, basket = null, substituteId = null, reason }) {
    const { curriculum, exceptions, name } = await lockedProgress(tx, id);
    if (!curriculum) throw conflict('no_programme', `Put ${name} on a programme first.`);
    const what = requirementNamed(curriculum, subjectId, basket, substituteId);
    if (exceptions.some((other) => other.subjectId === subjectId && other.basket === basket))
      throw invalid({ subjectId: `${what} already has a waiver or a substitute. Take that back first.` }, 'duplicate');
    const substitute = substituteId ? await findSubject(tx.db, substituteId) : undefined;
    if (substituteId && (!substitute || substituteId === subjectId))
      throw invalid({ substituteId: 'Choose another subject.' });
    if (substitute && exceptions.some((other) => other.substituteId === substituteId))
      throw invalid({ substituteId: `${substitute.code} already stands in for another subject.` }, 'duplicate');

    const added = await insertException(tx.db, {
      studentId: id,
      subjectId,
      basket,
      substituteId,
      reason,
      createdAt: tx.now,
    });
    const title = substitute ? `${substitute.code} now stands in for ${what}` : `${what} was waived`;
    await audit(tx, {
      action: 'degree.exception',
      recordId: added.id,
      personId: id,
      summary: `${name}: ${title}`,
      details: { reason },
    });
    await notify(tx, { to: { userIds: [id] }, topic: 'results', title, link: '/degree' });
    return added;
  },

  async removeException(tx, { id, exceptionId }) {
    const { exceptions, name } = await lockedProgress(tx, id);
    const { subjectId, basket, substituteId } = found(
      exceptions.find((each) => each.id === exceptionId),
      'waiver',
    );
    await deleteException(tx.db, exceptionId);
    const summary = `Took back a waiver or substitution of ${name}`;
    await audit(tx, {
      action: 'degree.exception',
      recordId: exceptionId,
      personId: id,
      summary,
      details: { subjectId, basket, substituteId },
    });
    await notify(tx, {
      to: { userIds: [id] },
      topic: 'results',
      title: 'A waiver or substitution was taken back',
      link: '/degree',
    });
    return {};
  },

  async addTransfer(tx, { id, subjectId, credits: given, source }) {
    const { passed, name } = await progressOf(tx, id);
    const subject = await findSubject(tx.db, subjectId);
    if (!subject) throw invalid({ subjectId: 'Choose a subject from the list.' });
    if (passed.some((each) => each.id === subjectId))
      throw invalid({ subjectId: `${name} already has credit for ${subject.code}.` }, 'duplicate');
    const credits = given ?? subject.credits;
    if (credits === null) throw invalid({ credits: `${subject.code} has no credits of its own yet. Enter them here.` });
    const creditId = await addTransferCredit(tx, { studentId: id, subjectId, credits, source });
    const summary = `Gave ${name} transfer credit for ${subject.code}`;
    await audit(tx, {
      action: 'result.transfer',
      recordId: creditId,
      personId: id,
      summary,
      details: { credits, source },
    });
    await notify(tx, {
      to: { userIds: [id] },
      topic: 'results',
      title: `You were given transfer credit for ${subject.code}`,
      link: '/transcript',
    });
    return { id: creditId };
  },

  async removeTransfer(tx, { id, creditId }) {
    const { subjectCode, credits, source } = await removeTransferCredit(tx, id, creditId);
    const summary = `Took back transfer credit for ${subjectCode}`;
    await audit(tx, {
      action: 'result.transfer',
      recordId: creditId,
      personId: id,
      summary,
      details: { credits, source },
    });
    await notify(tx, {
      to: { userIds: [id] },
      topic: 'results',
      title: `Your transfer credit for ${subjectCode} was taken back`,
      link: '/transcript',
    });
    return {};
  },
};
