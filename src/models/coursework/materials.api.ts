import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { asOpened, byId, id, ids, instant, nothing, paragraph, text } from '../base/fields';

const inCourse = {
  id,
  courseId: id,
  title: text(),
  unitId: z.nullable(id),
  /** Its place in its unit, the lowest first. */
  position: z.number(),
  /** Students see it from then, or from its unit's time if that is later. */
  appearsAt: z.nullable(instant),
  createdAt: instant,
};

export const material = z.object({
  ...inCourse,
  fileId: id,
  fileUrl: z.string(),
  /** The file's own name. */
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  uploadedBy: id,
});
export type Material = z.output<typeof material>;

/** A link, or with no `url` a page. */
export const reading = z.object({ ...inCourse, url: z.nullable(z.string()) });
export type Reading = z.output<typeof reading>;

/** Any of the three kinds. */
const anyMaterial = z.extend(z.partial(material), { ...reading.shape, body: z.nullable(z.string()) });
export type AnyMaterial = z.output<typeof anyMaterial>;

export const unit = z.object({ id, title: text(120), appearsAt: z.nullable(instant) });
export type Unit = z.output<typeof unit>;

const url = text(2000).check(
  z.overwrite((address) => (/^[\w-]+(\.[\w-]+)+(\/|$)/.test(address) ? `https://${address}` : address)),
  z.regex(/^https?:\/\/[^\s/]\S*$/i, 'Enter a web address, like https://example.org.'),
);
const body = paragraph(100_000).check(z.minLength(1));
const placing = { title: text(), unitId: z.nullish(id), appearsAt: z.nullish(instant) };
const details = z.partial(z.object({ ...placing, url, body }));
const unitDetails = z.object({ title: unit.shape.title, appearsAt: z.nullish(instant) });

const write = { who: ['teacher', 'records'], offline: 'queue', tags: ['materials'] } as const;
const add = { ...write, method: 'POST', status: 201 } as const;

export const materialsApi = {
  add: {
    ...add,
    path: '/courses/:id/materials',
    summary: "Add one of the caller's uploads to a course",
    input: z.object({ id, ...placing, fileId: id }),
    reply: anyMaterial,
  },
  addLink: {
    ...add,
    path: '/courses/:id/links',
    summary: 'Add a link to a course',
    input: z.object({ id, ...placing, url }),
    reply: anyMaterial,
  },
  addPage: {
    ...add,
    path: '/courses/:id/pages',
    summary: 'Add a page of Markdown, with maths, to a course',
    input: z.object({ id, ...placing, body }),
    reply: anyMaterial,
  },
  read: {
    method: 'GET',
    path: '/materials/:id',
    summary: 'A material, with its text if it is a page',
    who: ['student', 'teacher', 'records'],
    offline: 'cache',
    tags: ['materials', 'courses'],
    input: byId,
    reply: anyMaterial,
  },
  update: {
    ...write,
    method: 'PATCH',
    path: '/materials/:id',
    summary: 'Edit a file, link or page, move it to another unit, or change when it appears',
    input: z.extend(details, { id, ...asOpened(details.shape) }),
    reply: anyMaterial,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/materials/:id',
    summary: 'Remove a file, link or page',
    input: byId,
    reply: nothing,
  },
} satisfies Api;

export const unitsApi = {
  create: {
    ...add,
    path: '/courses/:id/units',
    summary: "Add a unit at the end of a course's content",
    input: z.extend(unitDetails, { id }),
    reply: unit,
  },
  update: {
    ...write,
    method: 'PATCH',
    path: '/units/:id',
    summary: 'Rename a unit, or change when it appears',
    input: z.extend(z.partial(unitDetails), { id, ...asOpened(unitDetails.shape) }),
    reply: unit,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/units/:id',
    summary: 'Delete a unit. What it held stays in the course, and appears no sooner',
    tags: ['materials', 'assignments'],
    input: byId,
    reply: nothing,
  },
  arrange: {
    ...write,
    method: 'PUT',
    path: '/courses/:id/order',
    summary: "Put a course's units, or the materials of one unit, in this order",
    input: z.object({ id, unitIds: z.optional(ids()), materialIds: z.optional(ids()) }),
    reply: nothing,
  },
  copyFrom: {
    ...add,
    path: '/courses/:id/copied-content',
    summary: "Fill an empty course with another's units, materials, groups and assignments, with their dates shifted",
    offline: 'online',
    tags: ['materials', 'assignments', 'courses'],
    input: z.object({ id, fromCourseId: id }),
    reply: nothing,
  },
} satisfies Api;
