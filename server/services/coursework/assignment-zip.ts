import { Readable } from 'node:stream';
import { found, invalid } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import type { assignmentsApi } from '#models/coursework/assignments.api';
import { groupIdsByStudent } from '../../data/courses/groups';
import { findAssignment } from '../../data/coursework/assignments';
import { newestSubmissions, type SubmissionRow } from '../../data/coursework/submissions';
import { classWork } from '../../data/insights/student-work';
import { writeZip, type ZipEntry } from '../../providers/files/write-zip';
import type { Context } from '../engine/context';
import { Download, type Handler } from '../engine/handlers';
import { fileStoreOf } from '../files/files';

/** Beyond 4 GB a ZIP needs a wider format, which the writer lacks. */
const MOST_BYTES = 4_000_000_000;

/** Gives names that every system can unpack, and that differ even where letter case does not count. */
function namer(): (wanted: string) => string {
  const taken = new Set<string>();
  return (wanted) => {
    const safe = wanted.replace(/[\p{Cc}/\\:*?"<>|]/gu, '_').replace(/[. ]+$/, '') || '_';
    let name = safe;
    for (let copy = 2; taken.has(name.toLowerCase()); copy++) name = safe.replace(/(\.\w+)?$/, ` (${copy})$&`);
    taken.add(name.toLowerCase());
    return name;
  };
}

async function* entriesOf(
  { runtime }: Context,
  folders: { folder: string; work: SubmissionRow }[],
): AsyncGenerator<ZipEntry> {
  for (const { folder, work } of folders) {
    const nameOf = namer();
    for (const { name, storageKey } of work.files) {
      const bytes = await fileStoreOf(runtime).open(storageKey);
      yield bytes
        ? { name: `${folder}/${nameOf(name)}`, bytes }
        : {
            name: `${folder}/${nameOf(`${name} is missing.txt`)}`,
            bytes: [Buffer.from("It is missing from the server's storage.")],
          };
    }
    if (work.text) yield { name: `${folder}/${nameOf('Answer.txt')}`, bytes: [Buffer.from(work.text)] };
  }
}

export const exportWork: Handler<typeof assignmentsApi.exportWork> = async (context, { id, groupId }) => {
  const { courseId, courseCode, title } = found(await findAssignment(context, id), 'assignment');
  const groups = await groupIdsByStudent(context.db, courseId);
  const newest = new Map((await newestSubmissions(context.db, id)).map((work) => [work.studentId, work]));
  const nameOf = namer();
  const folders = (await classWork(context, id)).flatMap(({ studentId, studentNo, name }) => {
    const work = newest.get(studentId);
    if (!work || (groupId && !groups.get(studentId)?.includes(groupId))) return [];
    return [{ work, folder: nameOf([studentNo, name, work.late && '(late)'].filter(Boolean).join(' ')) }];
  });
  if (
    sumOf(
      folders.flatMap(({ work }) => work.files),
      ({ sizeBytes }) => sizeBytes,
    ) > MOST_BYTES
  )
    throw invalid({ groupId: 'This work comes to more than 4 GB. Download it one group at a time.' });
  return new Download(
    `${courseCode} ${title}.zip`,
    'application/zip',
    Readable.from(writeZip(entriesOf(context, folders))),
  );
};
