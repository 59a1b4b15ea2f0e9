import type { Parsed, Reply } from '#models/base/contract';
import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { invalid } from '#models/base/refusal';
import { hasGone } from '#models/people/student';
import type { advancementApi, Graduand } from '#models/programmes/advancement.api';
import { auditDegree, NO_PROGRAMME } from '#models/programmes/degree-audit';
import { insertDegrees } from '../../data/programmes/degrees';
import { listLearners, type Learner } from '../../data/programmes/learners';
import { curriculaOf } from '../../data/programmes/programmes';
import { inChunks } from '../../data/query/bulk';
import { lockName } from '../../data/query/locks';
import { pageFrom } from '../../data/query/paging';
import type { Context, Tx } from '../engine/context';
import { reporting } from '../engine/reporting';
import { setStatus } from '../people/students/status';
import { attainmentsOf } from './histories';

const REASONS_SHOWN = 3;

/** Each of them follows a programme. */
async function auditAll(context: Context, students: Learner[]): Promise<(Graduand & { versionId: string })[]> {
  const curricula = await curriculaOf(context.db, [...new Set(students.flatMap(({ versionId }) => versionId ?? []))]);
  const audited: (Graduand & { versionId: string })[] = [];
  await inChunks(students, async (chunk) => {
    const attainmentOf = await attainmentsOf(context, idsOf(chunk));
    for (const { id, name, studentNo, versionId } of chunk) {
      const [curriculum, attainment] = [curricula.get(versionId ?? ''), attainmentOf(id)];
      if (!curriculum)
        throw invalid({ studentIds: `${name} cannot graduate. ${NO_PROGRAMME.message}` }, 'not_eligible');
      const { eligible, missing, creditsEarned, creditsRemaining, isUnsettled } = auditDegree(curriculum, attainment);
      const reasons = missing.slice(0, REASONS_SHOWN).map(({ message }) => message);
      audited.push({
        id,
        name,
        studentNo,
        versionId: curriculum.versionId,
        programmeName: curriculum.name,
        eligible,
        creditsEarned,
        creditsRemaining,
        isUnsettled,
        gpa: attainment.gpa,
        reasons,
        missingCount: missing.length,
      });
    }
  });
  return audited;
}

export async function listGraduands(
  context: Context,
  { eligible, ...filter }: Parsed<typeof advancementApi.graduands>,
): Promise<Reply<typeof advancementApi.graduands>> {
  const reader = await reporting(context);
  const students = (await listLearners(reader.db, reader.today, filter)).filter(
    ({ status, versionId }) => versionId && !hasGone(status),
  );
  const all = await auditAll(reader, students);
  const shown = all.filter((student) => student.eligible === (eligible ?? student.eligible));
  shown.sort((a, b) => Number(b.eligible) - Number(a.eligible) || a.creditsRemaining - b.creditsRemaining);
  return { ...pageFrom(shown, filter), eligibleCount: all.filter((student) => student.eligible).length };
}

export async function graduate(
  tx: Tx,
  { studentIds, on = tx.today }: Parsed<typeof advancementApi.graduate>,
): Promise<{ graduated: number }> {
  if (on > tx.today) throw invalid({ on: 'A degree cannot be dated in the future.' });
  await lockName(tx.db, 'programmes');
  const students = await listLearners(tx.db, tx.today, { ids: studentIds });
  if (students.length < studentIds.length) throw invalid({ studentIds: 'Only a student can graduate.' });
  const graduands = await auditAll(
    tx,
    students.filter(({ status }) => status !== 'graduated'),
  );
  const [unready, ...more] = graduands.filter(({ eligible }) => !eligible);
  if (unready) {
    const others = more.length > 0 ? [`Nor can ${counted(more.length, 'other')}.`] : [];
    throw invalid(
      { studentIds: [`${unready.name} cannot graduate.`, ...unready.reasons, ...others].join(' ') },
      'not_eligible',
    );
  }
  await setStatus(tx, { studentIds: idsOf(graduands), status: 'graduated', from: on });
  await insertDegrees(
    tx.db,
    graduands.map(({ id, versionId, programmeName, creditsEarned, gpa }) => ({
      studentId: id,
      versionId,
      programmeName,
      conferredOn: on,
      credits: creditsEarned,
      gpa,
    })),
  );
  return { graduated: graduands.length };
}
