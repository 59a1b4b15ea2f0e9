import type { CourseDetail } from '#models/courses/courses.api';
import type { Assignment } from '#models/coursework/assignment';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { materialsApi, type AnyMaterial } from '#models/coursework/materials.api';
import { pictureIdsIn } from '#models/files/formatted-text';
import { readOf } from '../../data/answers';
import type { Read } from '../../storage/outbox-store';
import type { SavedMaterial } from '../../storage/saved-files';

/** A page, which has pictures, or an assignment, which has files on its brief. */
export type Holder = AnyMaterial | Assignment;

export const HOLDER_KEY = /^\/(materials|assignments)\/\d+$/;

export function holdersIn({ readings, assignments }: Pick<CourseDetail, 'readings' | 'assignments'>): Read[] {
  return [
    ...readings.filter(({ url }) => !url).map(({ id }) => readOf(materialsApi.read, { id })),
    ...assignments.filter(({ isQuiz }) => !isQuiz).map(({ id }) => readOf(assignmentsApi.read, { id })),
  ];
}

/** `heldBy` is the key of the holder's read. A picture's size is known only once it has been fetched. */
export function attachedTo(holder: Holder, heldBy: string, courseCode: string): SavedMaterial[] {
  const { courseId, title } = holder;
  const files =
    'brief' in holder
      ? holder.files.map(({ id, name, sizeBytes }) => ({ fileId: id, title: `${title}: ${name}`, sizeBytes }))
      : pictureIdsIn(holder.body ?? '').map((fileId, index) => ({
          fileId,
          title: `${title}: picture ${index + 1}`,
          sizeBytes: 0,
        }));
  const prefix = heldBy.slice(1).replace('/', '-');
  return files.map((file) => ({ ...file, id: `${prefix}-${file.fileId}`, heldBy, courseId, courseCode }));
}
