import { sql, type Expression, type Insertable, type SqlBool } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { fold } from '#models/base/search';
import type { Post, threadsApi, ThreadSummary } from '#models/coursework/threads.api';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { assignmentIsFor } from '../courses/group-scopes';
import { matches, paged } from '../query/paging';
import { asMember, EVERY_ROW, inOwnCourse } from '../query/scopes';
import { awaitsUnit } from './awaited-work';
import type { Reader } from './materials';

export type ThreadRow = ThreadSummary & { studentId: string | null };

/** A private thread is read by its two sides alone, whatever duty anyone else holds. */
function isReadBy(viewer: Reader): Expression<SqlBool> {
  const { id, role } = viewer.user;
  const inCourse = inOwnCourse(viewer, 'threads.courseId');
  const seesWork = role === 'student' ? sql`${assignmentIsFor(id)} and not ${awaitsUnit(viewer.now)}` : EVERY_ROW;
  const forClass = sql`threads."studentId" is null and ${seesWork}`;
  if (role === 'student') return sql`(${inCourse} and (threads."studentId" = ${id} or (${forClass})))`;
  const teaches = inOwnCourse(asMember(viewer, viewer.user), 'threads.courseId');
  return sql`((${inCourse} and ${forClass})
    or (threads."studentId" is not null and threads."authorId" = ${id})
    or (threads."studentId" = threads."authorId" and ${teaches}))`;
}

const OWN_POSTS = sql`from posts where posts."threadId" = threads.id`;
const STATUS = sql<ThreadSummary['status']>`case
  when exists (select 1 ${OWN_POSTS} and "isAnswer") then 'answered'
  when exists (select 1 ${OWN_POSTS} and (select role from users where users.id = posts."authorId") <> 'student') then 'open'
  else 'waiting' end`;
const AUDIENCE = sql<ThreadSummary['audience']>`case when threads."studentId" is null then 'class'
  when threads."studentId" = threads."authorId" then 'lecturers' else 'student' end`;

type Filter = Partial<Parsed<typeof threadsApi.list>> & { threadId?: string; limit: number; offset: number };

/** `id` is the course's. */
export function listThreads(
  viewer: Reader,
  { id, threadId, assignmentId, status, ...paging }: Filter,
): Promise<Page<ThreadRow>> {
  const threads = viewer.db
    .selectFrom('threads')
    .innerJoin('courses', 'courses.id', 'threads.courseId')
    .innerJoin('users as author', 'author.id', 'threads.authorId')
    .leftJoin('users as student', 'student.id', 'threads.studentId')
    .leftJoin('assignments', 'assignments.id', 'threads.assignmentId')
    .select([
      'threads.id',
      'threads.courseId',
      'code as courseCode',
      'assignmentId',
      'assignments.title as assignmentTitle',
    ])
    .select([
      'threads.title',
      'authorId',
      'author.name as authorName',
      'threads.studentId',
      'student.name as studentName',
      'lastPostAt',
    ])
    .select([
      AUDIENCE.as('audience'),
      STATUS.as('status'),
      sql<number>`(select count(*) - 1 ${OWN_POSTS})`.as('replies'),
    ])
    .where((eb) => eb.and({ 'threads.id': threadId, 'threads.courseId': id, assignmentId }))
    .where(isReadBy(viewer))
    .where(status ? sql<SqlBool>`${STATUS} = ${status}` : EVERY_ROW)
    .where(matches(paging.q, 'threads.search'))
    .orderBy('lastPostAt', 'desc')
    .orderBy('threads.id', 'desc');
  return paged(threads, paging);
}

export async function findThread(viewer: Reader, threadId: string): Promise<ThreadRow | undefined> {
  return (await listThreads(viewer, { threadId, limit: 2, offset: 0 })).items[0];
}

export async function postsOf(db: Db, threadId: string): Promise<Post[]> {
  const posts = await db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'authorId')
    .select(['posts.id', 'authorId', 'name as authorName', 'role', 'isAnswer', 'posts.createdAt', 'body'])
    .where('threadId', '=', threadId)
    .orderBy('posts.id')
    .execute();
  return posts.map(({ role, ...post }) => ({ ...post, byStaff: role !== 'student' }));
}

export async function threadIdOfPost(db: Db, id: string): Promise<string | undefined> {
  return (await db.selectFrom('posts').select('threadId').where('id', '=', id).executeTakeFirst())?.threadId;
}

export type NewThread = Omit<Insertable<Tables['threads']>, 'search' | 'lastPostAt'> & { body: string };

export async function insertThread(db: Db, { body, ...thread }: NewThread): Promise<string> {
  const { authorId, createdAt, title } = thread;
  const row = db.insertInto('threads').values({ ...thread, search: fold(title, body), lastPostAt: createdAt });
  const { id } = await row.returning('id').executeTakeFirstOrThrow();
  await insertPost(db, { threadId: id, authorId, createdAt, body });
  return id;
}

export async function insertPost(db: Db, post: Omit<Insertable<Tables['posts']>, 'isAnswer'>): Promise<string> {
  await db.updateTable('threads').set({ lastPostAt: post.createdAt }).where('id', '=', post.threadId).execute();
  return (
    await db
      .insertInto('posts')
      .values({ ...post, isAnswer: false })
      .returning('id')
      .executeTakeFirstOrThrow()
  ).id;
}

export async function setAnswer(db: Db, threadId: string, postId: string | undefined): Promise<void> {
  await db.updateTable('posts').set({ isAnswer: false }).where('threadId', '=', threadId).execute();
  if (postId) await db.updateTable('posts').set({ isAnswer: true }).where('id', '=', postId).execute();
}

export async function deletePost(db: Db, id: string): Promise<void> {
  await db.deleteFrom('posts').where('id', '=', id).execute();
}

export async function deleteThread(db: Db, id: string): Promise<void> {
  await db.deleteFrom('threads').where('id', '=', id).execute();
}
