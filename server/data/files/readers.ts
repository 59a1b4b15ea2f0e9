import { sql, type SqlBool } from 'kysely';
import { isStaff } from '#models/access/roles';
import { can, type Standing } from '#models/access/who';
import type { StoredFile } from '#models/files/files.api';
import { announcementsApi } from '#models/messages/announcements.api';
import { announcedTo } from '../messages/announcements';
import { inOwnCourse, ownedBy, viewing, type Viewer } from '../query/scopes';
import { COURSEWORK_HOLDERS } from '../coursework/file-holders';
import { FILE_COLUMNS, type Holder } from './files';

/** Each kind of record that a file can be attached to. A file is read by its uploader, and through one of these. */
const HOLDERS: Holder[] = [
  {
    who: announcementsApi.read.who,
    records: (viewer, fileId) =>
      viewer.db.selectFrom('announcements').select('id').where('fileId', '=', fileId).where(announcedTo(viewer)),
  },
  {
    who: ['student', 'records'],
    records: (viewer, fileId) =>
      viewer.db
        .selectFrom('studentRecords')
        .select('studentId')
        .where('photoFileId', '=', fileId)
        .where(ownedBy(viewer, 'studentRecords.studentId')),
  },
  {
    who: ['teacher'],
    records: (viewer, fileId) =>
      viewer.db
        .selectFrom('studentRecords')
        .innerJoin('enrolments', 'enrolments.studentId', 'studentRecords.studentId')
        .select('courseId')
        .where('photoFileId', '=', fileId)
        .where(inOwnCourse(viewer, 'enrolments.courseId')),
  },
  ...COURSEWORK_HOLDERS,
  {
    who: ['head', 'records'],
    records: (viewer, fileId) =>
      viewer.db
        .selectFrom('absences')
        .select('id')
        .where('fileId', '=', fileId)
        .where(ownedBy(viewer, 'absences.studentId')),
  },
  {
    who: ['exams'],
    records: ({ db }, fileId) => db.selectFrom('examPrints').select('id').where('fileId', '=', fileId),
  },
  {
    who: ['staff'],
    records: ({ db, user }, fileId) =>
      db.selectFrom('applicants').select('id').where('fileId', '=', fileId).where('userId', '=', user.id),
  },
  {
    who: ['hr'],
    records: ({ db, user }, fileId) =>
      db
        .selectFrom('applicants')
        .select('id')
        .where('fileId', '=', fileId)
        .where('openingId', 'not in', db.selectFrom('applicants').select('openingId').where('userId', '=', user.id)),
  },
  {
    who: ['hr'],
    records: ({ db }, fileId) => db.selectFrom('developmentEntries').select('id').where('fileId', '=', fileId),
  },
];

/** For a query on `files`: it is in another person's record, where a clerk who put it there reads it only by their duty. */
const IS_FILED_BY_OFFICE = sql<SqlBool>`(exists (select 1 from applicants where "fileId" = files.id)
  or exists (select 1 from absences where "fileId" = files.id)
  or exists (select 1 from "studentRecords" where "photoFileId" = files.id)
  or exists (select 1 from "examPrints" where "fileId" = files.id))`;

export function findReadableFile(
  viewer: Viewer & { user: Standing; now: string },
  id: string,
): Promise<(StoredFile & { storageKey: string; removedAt: string | null }) | undefined> {
  const { db, user } = viewer;
  const holders = HOLDERS.filter(({ who }) => can(user, who)).map(({ who, records }) =>
    records(viewing(viewer, who), id),
  );
  return db
    .selectFrom('files')
    .select([...FILE_COLUMNS, 'storageKey', 'removedAt'])
    .where('id', '=', id)
    .where((eb) => {
      const uploaded = eb('uploadedBy', '=', user.id);
      const own = isStaff(user.role) ? uploaded.and(eb.not(IS_FILED_BY_OFFICE)) : uploaded;
      return eb.or([own, ...holders.map((holder) => eb.exists(holder))]);
    })
    .executeTakeFirst();
}
