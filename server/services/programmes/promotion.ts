import type { Parsed, Reply } from '#models/base/contract';
import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { conflict, found, invalid, NEEDS_CONFIRMING } from '#models/base/refusal';
import { searchFor } from '#models/base/search';
import { hasGone } from '#models/people/student';
import type { advancementApi, PromotionRow } from '#models/programmes/advancement.api';
import { reasonsToHoldBack, type PromotionRule } from '#models/programmes/promotion';
import { findGroup, moveIntoGroup } from '../../data/people/groups';
import { keepPlacements } from '../../data/people/placements';
import { listLearners, type Learner } from '../../data/programmes/learners';
import { inChunks } from '../../data/query/bulk';
import { lockName } from '../../data/query/locks';
import { pageFrom } from '../../data/query/paging';
import { audit } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import { notify } from '../engine/notify';
import { studiesOf } from './histories';

/** Those who have gone stay in their last cohort, and are in nobody's way. */
async function membersOf({ db, today }: Context, cohortId: string): Promise<Learner[]> {
  return (await listLearners(db, today, { cohortId })).filter(({ status }) => !hasGone(status));
}

async function judgeCohort(context: Context, cohortId: string, rule: PromotionRule): Promise<PromotionRow[]> {
  const rows: PromotionRow[] = [];
  await inChunks(await membersOf(context, cohortId), async (chunk) => {
    const studiesFor = await studiesOf(context, idsOf(chunk));
    for (const student of chunk) {
      const { failed, creditsEarned, gpa, underWay } = studiesFor(student.id);
      const reasons = reasonsToHoldBack(
        { ...student, failedCodes: failed.map(({ subjectCode }) => subjectCode), creditsEarned, gpa },
        rule,
      );
      rows.push({
        ...student,
        reasons,
        awaited: underWay.filter(({ termStart }) => termStart <= context.today).length,
      });
    }
  });
  return rows;
}

const isHeld = ({ reasons }: PromotionRow): boolean => reasons.length > 0;

export async function previewPromotion(
  context: Context,
  { id, toId, held, ...input }: Parsed<typeof advancementApi.previewPromotion>,
): Promise<Reply<typeof advancementApi.previewPromotion>> {
  found(await findGroup(context.db, 'cohorts', id), 'cohort');
  const rows = await judgeCohort(context, id, input);
  const fits = searchFor(input.q);
  const shown = rows.filter((row) => isHeld(row) === (held ?? isHeld(row)) && fits(row.name, row.studentNo));
  const heldCount = rows.filter(isHeld).length;
  return {
    ...pageFrom(
      shown.sort((a, b) => Number(isHeld(b)) - Number(isHeld(a))),
      input,
    ),
    moving: rows.length - heldCount,
    held: heldCount,
    awaiting: rows.filter(({ awaited }) => awaited > 0).length,
    alreadyThere: toId ? (await membersOf(context, toId)).length : 0,
  };
}

export async function promote(
  tx: Tx,
  input: Parsed<typeof advancementApi.promote>,
): Promise<Reply<typeof advancementApi.promote>> {
  const { id, toId, moving, exceptIds, reason, confirmed } = input;
  await lockName(tx.db, 'promotion');
  const from = found(await findGroup(tx.db, 'cohorts', id), 'cohort');
  const to = toId !== id && (await findGroup(tx.db, 'cohorts', toId));
  if (!to) throw invalid({ toId: 'Choose another cohort.' });
  if (exceptIds.length > 0 && !reason) throw invalid({ reason: 'Say why these students are an exception.' });
  const rows = await judgeCohort(tx, id, input);
  if (rows.filter((row) => !isHeld(row)).length !== moving)
    throw conflict('changed', `${from.name} or its results have changed since the preview. Look at it again.`);
  const exceptions = new Set(exceptIds);
  const movers = rows.filter((row) => isHeld(row) === exceptions.has(row.id));
  const there = (await membersOf(tx, toId)).length;
  if (there > 0 && !confirmed)
    throw conflict(
      NEEDS_CONFIRMING,
      `${to.name} still has ${counted(there, 'student')}, whom these would join. To keep them apart, promote that cohort first.`,
    );

  await keepPlacements(tx.db, idsOf(movers), tx.today);
  await moveIntoGroup(tx.db, 'cohorts', toId, idsOf(movers));
  await audit(
    tx,
    rows.map((row) => ({
      action: 'student.promotion' as const,
      recordId: id,
      personId: row.id,
      summary:
        isHeld(row) === exceptions.has(row.id)
          ? `Promoted ${row.name} from ${from.name} to ${to.name}`
          : `Held ${row.name} back in ${from.name}`,
      details:
        isHeld(row) || exceptions.has(row.id)
          ? { byTheRule: row.reasons, reason: exceptions.has(row.id) ? reason : undefined }
          : undefined,
    })),
  );
  await notify(tx, {
    to: { userIds: idsOf(movers) },
    topic: 'classes',
    title: `You have moved on to ${to.name}`,
    link: '/my-record',
  });
  return { moved: movers.length, held: rows.length - movers.length };
}
