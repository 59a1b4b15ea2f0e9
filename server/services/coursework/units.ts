import { conflict, found, invalid } from '#models/base/refusal';
import { unitsApi } from '#models/coursework/materials.api';
import { findCourse, findOwnCourse } from '../../data/courses/courses';
import { findAssignment } from '../../data/coursework/assignments';
import { awaitedWorkIds } from '../../data/coursework/awaited-work';
import { deleteUnit, findOwnUnit, hasContent, insertUnit, setOrder, updateUnit } from '../../data/coursework/units';
import { lockRow } from '../../data/query/locks';
import { copyContent } from '../courses/copy';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { mergeEdit } from '../engine/merge-edit';
import { tell } from '../engine/transaction';
import { announceAppeared } from './assignment-notices';

export async function checkUnit(tx: Tx, courseId: string, unitId: string | null | undefined): Promise<void> {
  if (unitId && (await findOwnUnit(tx, unitId))?.courseId !== courseId)
    throw invalid({ unitId: 'That unit is no longer in this course. Choose another.' });
}

export const unitsHandlers: Handlers<typeof unitsApi> = {
  async create(tx, { id: courseId, title, appearsAt = null }) {
    found(await findOwnCourse(tx, courseId), 'course');
    tell(tx, { courseId });
    return { id: await insertUnit(tx.db, courseId, { title, appearsAt }), title, appearsAt };
  },

  async update(tx, edit) {
    await lockRow(tx.db, 'units', edit.id);
    const before = found(await findOwnUnit(tx, edit.id), 'unit');
    const unit = { ...before, ...mergeEdit(tx, unitsApi.update, edit, before) };
    const awaited = await awaitedWorkIds(tx.db, tx.now, { unitId: unit.id });
    await updateUnit(tx.db, unit);
    for (const id of awaited) await announceAppeared(tx, found(await findAssignment(tx, id), 'assignment'));
    tell(tx, { courseId: unit.courseId }, [...tx.tags, 'assignments', 'quizzes']);
    return unit;
  },

  async remove(tx, { id }) {
    const unit = found(await findOwnUnit(tx, id), 'unit');
    if ((await awaitedWorkIds(tx.db, tx.now, { unitId: id })).length > 0)
      throw conflict(
        'has_hidden_work',
        `Students would see the assignments and quizzes of ${unit.title} at once. Move or delete those first.`,
      );
    await deleteUnit(tx.db, unit);
    tell(tx, { courseId: unit.courseId });
    return {};
  },

  async arrange(tx, { id: courseId, unitIds = [], materialIds = [] }) {
    await lockRow(tx.db, 'courses', courseId);
    found(await findOwnCourse(tx, courseId), 'course');
    await setOrder(tx.db, 'units', courseId, unitIds);
    await setOrder(tx.db, 'materials', courseId, materialIds);
    tell(tx, { courseId });
    return {};
  },

  async copyFrom(tx, { id, fromCourseId }) {
    await lockRow(tx.db, 'courses', id);
    const course = found(await findCourse(tx, id), 'course');
    const original = await findCourse(tx, fromCourseId);
    if (!original || original.id === id) throw invalid({ fromCourseId: 'Choose another of your courses.' });
    if (await hasContent(tx.db, id))
      throw conflict(
        'has_content',
        `${course.code} already has units, materials or assignments. Only an empty course can be filled.`,
      );
    await copyContent(tx, [original], new Map([[original.id, id]]), course.termStart);
    const summary = `Copied the content of ${original.code} (${original.termName}) into ${course.code}`;
    await audit(tx, { action: 'course.copy', recordId: id, summary });
    tell(tx, { courseId: id });
    return {};
  },
};
