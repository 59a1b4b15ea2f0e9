import { inject } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { counted } from '#models/base/plural';
import type { Assignment, StudentWork } from '#models/coursework/assignment';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { Writer } from '../../shared/feedback/writer';
import { needsGrading } from './class-work';

/** What staff do alike to an assignment and to a quiz. */
export function injectAssignmentActions(): {
  release(assignment: Assignment, everyone: StudentWork[]): Promise<unknown>;
  remove(assignment: Assignment): Promise<void>;
} {
  const writer = inject(Writer);
  const navigation = inject(NavController);
  return {
    release({ id, title }, everyone): Promise<unknown> {
      const waiting = everyone.filter(needsGrading).length;
      const confirm = {
        title: `Release ${counted(everyone.filter(({ submission }) => submission?.status === 'graded').length, 'grade')}?`,
        message:
          waiting > 0
            ? `Still to grade: ${waiting}. Each of those will be seen as soon as you save it.`
            : 'Each student is told.',
        action: 'Release',
      };
      return writer.write(
        assignmentsApi.update,
        { id, gradesHeld: false },
        { confirm, queue: { label: `Release the grades of ${title}` }, done: 'Grades released' },
      );
    },

    async remove({ id, title, isQuiz }): Promise<void> {
      const confirm = {
        title: `Delete ${title}?`,
        message: 'Nobody has submitted work for it.',
        action: 'Delete',
        danger: true,
      };
      const options = {
        confirm,
        queue: { label: `Delete ${title}` },
        done: isQuiz ? 'Quiz deleted' : 'Assignment deleted',
      };
      if (await writer.write(assignmentsApi.remove, { id }, options)) await navigation.navigateBack('/assignments');
    },
  };
}
