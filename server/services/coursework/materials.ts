import type { materialsApi } from '#models/coursework/materials.api';
import { found } from '#models/base/refusal';
import { findOwnCourse } from '../../data/courses/courses';
import { deleteMaterial, findMaterial, insertMaterial, renameMaterial } from '../../data/coursework/materials';
import { audit } from '../engine/audit';
import { ownUpload } from '../files/files';
import type { Handlers } from '../engine/handlers';
import { tell } from '../engine/transaction';

export const materialsHandlers: Handlers<typeof materialsApi> = {
  async add(tx, { id: courseId, title, fileId }) {
    found(await findOwnCourse(tx, courseId), 'course');
    await ownUpload(tx, fileId);
    const id = await insertMaterial(tx.db, { courseId, title, fileId, createdAt: tx.now });
    tell(tx, { courseId });
    return found(await findMaterial(tx, id), 'material');
  },

  async rename(tx, { id, title }) {
    const material = found(await findMaterial(tx, id), 'material');
    await renameMaterial(tx.db, id, title);
    tell(tx, { courseId: material.courseId });
    return { ...material, title };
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
