import { isDeepStrictEqual } from 'node:util';
import { idsOf } from '#models/base/ids';
import { counted } from '#models/base/plural';
import { conflict, found, invalid } from '#models/base/refusal';
import { fold } from '#models/base/search';
import { sumOf } from '#models/base/sum';
import { inHundredths, rulesOf, type ProgrammeRules } from '#models/programmes/programme';
import type { Programme, programmesApi } from '#models/programmes/programmes.api';
import { subjectsWithIds } from '../../data/courses/subjects';
import { keepPlacements } from '../../data/people/placements';
import { saveRecords } from '../../data/people/students';
import {
  allProgrammes,
  curriculaOf,
  deleteProgramme,
  followersAmong,
  insertProgramme,
  listProgrammes,
  renameProgramme,
  saveVersion,
  versionsOf,
} from '../../data/programmes/programmes';
import { lockName } from '../../data/query/locks';
import type { Db } from '../../storage/database';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { tell } from '../engine/transaction';

const lockProgrammes = ({ db }: Tx): Promise<void> => lockName(db, 'programmes');

async function readProgramme(db: Db, id: string): Promise<Programme> {
  const counts = await versionsOf(db, id);
  const curricula = await curriculaOf(db, idsOf(counts));
  const versions = counts.map(({ id, studentCount }) => ({ ...found(curricula.get(id), 'programme'), studentCount }));
  const latest = found(versions[0], 'programme');
  return {
    id,
    name: latest.name,
    ...rulesOf(latest),
    versions,
    studentCount: sumOf(counts, (each) => each.studentCount),
  };
}

/** A rule that nobody could meet would only be noticed at graduation. */
async function checkProgramme(
  { db }: Tx,
  name: string,
  { subjectIds, baskets }: ProgrammeRules,
  ownId?: string,
): Promise<void> {
  const twin = (await allProgrammes(db)).find((other) => other.id !== ownId && fold(other.name) === fold(name));
  if (twin) throw invalid({ name: `There is already a programme named ${twin.name}.` }, 'duplicate');
  if ((await subjectsWithIds(db, subjectIds)).length < subjectIds.length)
    throw invalid({ subjectIds: 'Choose subjects from the list.' });
  for (const [index, basket] of baskets.entries()) {
    const subjects = await subjectsWithIds(db, basket.subjectIds);
    if (subjects.length < basket.subjectIds.length)
      throw invalid({ [`baskets.${index}.subjectIds`]: 'Choose subjects from the list.' });
    if (baskets.findIndex((other) => fold(other.name) === fold(basket.name)) < index)
      throw invalid({ [`baskets.${index}.name`]: 'Give each basket a name of its own.' });
    const within = sumOf(subjects, ({ credits }) => inHundredths(credits ?? basket.credits));
    if (within < inHundredths(basket.credits))
      throw invalid({
        [`baskets.${index}.credits`]: `The subjects of ${basket.name} carry only ${counted(within / 100, 'credit')}.`,
      });
  }
}

/** Gives how many changed. With no programme they are taken off theirs. */
export async function putOnProgramme(
  tx: Tx,
  studentIds: string[],
  programmeId: string | null,
  chosenVersionId?: string | null,
): Promise<number> {
  await lockProgrammes(tx);
  const programme = (await allProgrammes(tx.db)).find(({ id }) => id === programmeId);
  if (programmeId && !programme) throw invalid({ programmeId: 'Choose a programme from the list.' });
  const versionIds = programmeId ? idsOf(await versionsOf(tx.db, programmeId)) : [null];
  if (chosenVersionId && !versionIds.includes(chosenVersionId as never))
    throw invalid({ versionId: 'Choose a version of this programme.' });
  const students = await followersAmong(tx.db, studentIds);
  if (students.length < studentIds.length) throw invalid({ programmeId: 'Only a student can follow a programme.' });

  const settled: (string | null)[] = chosenVersionId ? [chosenVersionId] : versionIds;
  const movers = students.filter(({ versionId }) => !settled.includes(versionId));
  await keepPlacements(tx.db, idsOf(movers), tx.today);
  await saveRecords(
    tx.db,
    movers.map(({ id }) => ({ studentId: id, versionId: chosenVersionId ?? programme?.versionId ?? null })),
  );
  await audit(
    tx,
    movers.map(({ id, name }) => ({
      action: 'student.programme' as const,
      recordId: id,
      personId: id,
      summary: programme ? `Put ${name} on ${programme.name}` : `Took ${name} off their programme`,
    })),
  );
  tell(tx, { userIds: idsOf(movers) }, ['programmes']);
  return movers.length;
}

export const programmesHandlers: Handlers<typeof programmesApi> = {
  list: ({ db }, paging) => listProgrammes(db, paging),
  read: ({ db }, { id }) => readProgramme(db, id),

  async create(tx, { name, ...rules }) {
    await lockProgrammes(tx);
    await checkProgramme(tx, name, rules);
    const id = await insertProgramme(tx.db, name);
    await saveVersion(tx.db, { programmeId: id, inForceFrom: tx.today }, rules);
    await audit(tx, {
      action: 'programme.create',
      recordId: id,
      summary: `Added the programme ${name}`,
      details: rules,
    });
    return readProgramme(tx.db, id);
  },

  async update(tx, { id, name, correction, ...rules }) {
    await lockProgrammes(tx);
    const latest = found((await readProgramme(tx.db, id)).versions[0], 'programme');
    await checkProgramme(tx, name, rules, id);
    await renameProgramme(tx.db, id, name);
    for (const { subjectIds } of [rules, ...rules.baskets]) subjectIds.sort();
    const isNew = !correction && latest.studentCount > 0 && !isDeepStrictEqual(rules, rulesOf(latest));
    await saveVersion(tx.db, isNew ? { programmeId: id, inForceFrom: tx.today } : { id: latest.versionId }, rules);
    const summary = isNew ? `Made a new version of the programme ${name}` : `Edited the programme ${name}`;
    await audit(tx, {
      action: 'programme.update',
      recordId: id,
      summary,
      details: { from: rulesOf(latest), to: rules },
    });
    tell(tx, { roles: ['student'] }, ['programmes']);
    return readProgramme(tx.db, id);
  },

  async remove(tx, { id }) {
    await lockProgrammes(tx);
    const { name, studentCount } = await readProgramme(tx.db, id);
    if (studentCount > 0)
      throw conflict(
        'has_members',
        `${name} has ${counted(studentCount, 'student')}. Move them to another programme first.`,
      );
    await deleteProgramme(tx.db, id);
    await audit(tx, { action: 'programme.delete', recordId: id, summary: `Deleted the programme ${name}` });
    return {};
  },

  async addStudents(tx, { id, studentIds, versionId }) {
    await readProgramme(tx.db, id);
    return { moved: await putOnProgramme(tx, studentIds, id, versionId) };
  },
};
