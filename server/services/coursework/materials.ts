import { found, invalid } from '#models/base/refusal';
import { materialsApi, type AnyMaterial } from '#models/coursework/materials.api';
import { pictureIdsIn } from '#models/files/formatted-text';
import { findOwnCourse } from '../../data/courses/courses';
import {
  deleteMaterial,
  findMaterial,
  insertMaterial,
  setPictures,
  updateMaterial,
} from '../../data/coursework/materials';
import { lockRow } from '../../data/query/locks';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { mergeEdit } from '../engine/merge-edit';
import { tell } from '../engine/transaction';
import { ownUpload, ownUploads } from '../files/files';
import { checkUnit } from './units';

const MOST_PICTURES = 50;

async function holdPictures(tx: Tx, id: string, body: string, formerBody = ''): Promise<void> {
  const fileIds = pictureIdsIn(body);
  if (fileIds.length > MOST_PICTURES) throw invalid({ body: `A page shows at most ${MOST_PICTURES} pictures.` });
  await ownUploads(tx, fileIds, 'body', pictureIdsIn(formerBody));
  await setPictures(tx.db, id, fileIds);
}

type Details = Pick<AnyMaterial, 'id' | 'title'> &
  Partial<Pick<AnyMaterial, 'unitId' | 'appearsAt' | 'fileId' | 'url' | 'body'>>;

async function add(tx: Tx, { id: courseId, ...details }: Details): Promise<AnyMaterial> {
  found(await findOwnCourse(tx, courseId), 'course');
  await checkUnit(tx, courseId, details.unitId);
  if (details.fileId) await ownUpload(tx, details.fileId);
  const id = await insertMaterial(tx.db, { ...details, courseId, createdAt: tx.now });
  if (details.body) await holdPictures(tx, id, details.body);
  tell(tx, { courseId });
  return found(await findMaterial(tx, id), 'material');
}

export const materialsHandlers: Handlers<typeof materialsApi> = {
  add,
  addLink: add,
  addPage: add,

  read: async (context, { id }) => found(await findMaterial(context, id), 'material'),

  async update(tx, edit) {
    await lockRow(tx.db, 'materials', edit.id);
    const before = found(await findMaterial(tx, edit.id), 'material');
    const { id, ...changes } = mergeEdit(tx, materialsApi.update, edit, before);
    if (changes.url && !before.url) throw invalid({ url: 'Only a link has an address.' });
    if (changes.body && !before.body) throw invalid({ body: 'Only a page has text.' });
    await checkUnit(tx, before.courseId, changes.unitId);
    if (changes.body) await holdPictures(tx, id, changes.body, before.body ?? '');
    const isMoved = changes.unitId !== undefined && changes.unitId !== before.unitId;
    await updateMaterial(tx.db, id, { title: before.title, ...changes, ...(isMoved && { position: null }) });
    tell(tx, { courseId: before.courseId });
    return found(await findMaterial(tx, id), 'material');
  },

  async remove(tx, { id }) {
    const { courseId, title, fileId } = found(await findMaterial(tx, id), 'material');
    await deleteMaterial(tx.db, id);
    await audit(tx, {
      action: 'material.delete',
      recordId: id,
      summary: `Removed the material ${title}`,
      details: { courseId, fileId },
    });
    tell(tx, { courseId });
    return {};
  },
};
