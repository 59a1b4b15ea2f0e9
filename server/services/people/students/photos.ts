import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Parsed } from '#models/base/contract';
import { found, invalid } from '#models/base/refusal';
import { fold } from '#models/base/search';
import { reportOf, type Findings, type ImportReport } from '#models/imports/import-report';
import { PHOTO_BYTES, PHOTO_TYPES } from '#models/people/student';
import type { studentsApi } from '#models/people/students.api';
import { quoted } from '#models/sheets/cells';
import { unusable } from '#models/sheets/sheet';
import { insertFile } from '../../../data/files/files';
import { findStudent, numberedStudents, saveRecords } from '../../../data/people/students';
import { contentTypeOf } from '../../../providers/files/content-type';
import { isZip, unzip } from '../../../providers/sheets/zip';
import { storageFailure } from '../../../storage/engines/failures';
import { audit } from '../../engine/audit';
import type { Context, SystemContext, Tx } from '../../engine/context';
import { commit, tell } from '../../engine/transaction';
import { fileStoreOf, ownUpload } from '../../files/files';
import { importInTurn } from '../../imports/in-turn';

/** What archivers and file managers add. */
const STRAY_FILE = /(^|\/)(__MACOSX\/|\.|Thumbs\.db$|desktop\.ini$)|\/$/i;

interface Photo {
  studentId: string;
  name: string;
  mimeType: string;
  bytes: Buffer;
}

function faultInPhoto(mimeType: string, sizeBytes: number): string | undefined {
  if (!PHOTO_TYPES.includes(mimeType)) return 'A photo must be a JPEG or PNG picture.';
  return sizeBytes > PHOTO_BYTES ? 'A photo may be at most 2 MB. Save it smaller.' : undefined;
}

export async function storedBytes({ runtime }: SystemContext, storageKey: string | null): Promise<Buffer | undefined> {
  const stream = storageKey ? await fileStoreOf(runtime).open(storageKey) : undefined;
  return stream && buffer(stream);
}

export async function setPhoto(
  tx: Tx,
  { id, fileId }: Parsed<typeof studentsApi.setPhoto>,
): Promise<Record<string, never>> {
  const { name } = found(await findStudent(tx, id), 'student');
  const file = fileId && (await ownUpload(tx, fileId));
  const fault = file && faultInPhoto(file.mimeType, file.sizeBytes);
  if (fault) throw invalid({ fileId: fault });
  await saveRecords(tx.db, [{ studentId: id, photoFileId: fileId }]);
  await audit(tx, {
    action: 'student.photo',
    recordId: id,
    personId: id,
    summary: fileId ? `Set the photo of ${name}` : `Removed the photo of ${name}`,
  });
  tell(tx, { userIds: [id] });
  return {};
}

/** A file's name cannot hold the slashes that some student numbers have, so punctuation counts only to tell two apart. */
const bare = (number: string): string => fold(number).replace(/[^\p{L}\p{N}]/gu, '');

async function planPhotos(
  context: Context,
  zip: Buffer,
  apply: boolean,
): Promise<{ photos: Photo[]; report: ImportReport }> {
  if (!isZip(zip)) throw unusable('This is not a ZIP. Put the photos in one, each named by a student number.');
  const files = await unzip(zip, (path) => !STRAY_FILE.test(path));
  if (files.size === 0) throw unusable('This ZIP is empty.');
  const students = await numberedStudents(context.db);
  const byNumber = new Map<string, (typeof students)[number] | null>();
  for (const student of students)
    byNumber.set(bare(student.studentNo ?? ''), byNumber.has(bare(student.studentNo ?? '')) ? null : student);
  for (const student of students) byNumber.set(`=${fold(student.studentNo)}`, student);

  const counts = { created: 0, updated: 0, unchanged: 0 };
  const findings: Required<Pick<Findings, 'problems' | 'additions' | 'changes' | 'notes'>> = {
    problems: [],
    additions: [],
    changes: [],
    notes: [],
  };
  const photos: Photo[] = [];
  const fileOf = new Map<string, string>();
  for (const [index, [file, bytes]] of [...files].entries()) {
    const { name: number, base } = posix.parse(file);
    const student = byNumber.get(`=${fold(number)}`) ?? byNumber.get(bare(number));
    const mimeType = await contentTypeOf(bytes);
    const at = { row: index + 1, file };
    const earlier = student && fileOf.get(student.id);
    const fault = earlier ? `${earlier} is a photo of the same student.` : faultInPhoto(mimeType, bytes.length);
    if (!student || fault) {
      findings.problems.push({ ...at, message: fault ?? `No student has the number ${quoted(number)}.` });
      continue;
    }
    fileOf.set(student.id, file);
    const isSame =
      student.sizeBytes === bytes.length && (await storedBytes(context, student.storageKey))?.equals(bytes);
    counts[isSame ? 'unchanged' : student.storageKey ? 'updated' : 'created']++;
    if (isSame) continue;
    if (student.storageKey) findings.changes.push({ ...at, message: `Replaces the photo of ${student.name}` });
    else findings.additions.push({ ...at, message: student.name });
    photos.push({
      studentId: student.id,
      name: `${bare(number)}${posix
        .extname(base)
        .toLowerCase()
        .replace(/[^.a-z]/g, '')}`,
      mimeType,
      bytes,
    });
  }
  return { photos, report: reportOf(apply, counts, findings) };
}

export function importPhotos(
  context: Context,
  { apply }: Parsed<typeof studentsApi.importPhotos>,
): Promise<ImportReport> {
  return importInTurn(context, async (zip, zipName) => {
    const { photos, report } = await planPhotos(context, zip, apply);
    if (!apply) return report;
    const store = fileStoreOf(context.runtime);
    const keyed = photos.map((photo) => ({ ...photo, storageKey: randomUUID() }));
    try {
      for (const { storageKey, bytes } of keyed) await store.put(storageKey, Readable.from([bytes]));
      return await commit(context, async (tx) => {
        for (const { studentId, bytes, ...photo } of keyed) {
          const file = await insertFile(tx.db, {
            ...photo,
            sizeBytes: bytes.length,
            uploadedBy: tx.user.id,
            createdAt: tx.now,
          });
          await saveRecords(tx.db, [{ studentId, photoFileId: file.id }]);
        }
        if (keyed.length > 0)
          await audit(tx, {
            action: 'student.photo',
            summary: `Imported ${quoted(zipName)}: ${report.created} photos added, ${report.updated} replaced`,
          });
        return report;
      });
    } catch (error) {
      // A connection that was lost may have committed first, and then the rows need their bytes.
      if (storageFailure(error) !== 'unavailable') for (const { storageKey } of keyed) await store.remove(storageKey);
      throw error;
    }
  });
}
