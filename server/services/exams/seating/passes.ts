import { PASS_LENGTH } from '#models/exams/seating/seating';
import type { SystemContext } from '../../engine/context';

/** The same on every ticket of one student for one exam, and not to be guessed. */
export function passOf({ runtime }: SystemContext, examId: string, studentId: string): string {
  return runtime.signer.mac('hall pass', `${examId} ${studentId}`).slice(0, PASS_LENGTH);
}
