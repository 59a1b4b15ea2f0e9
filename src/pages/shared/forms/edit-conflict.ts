import { Refusal, NEEDS_CONFIRMING } from '#models/base/refusal';
import type { Feedback } from '../feedback/feedback';
import { overruling, type Values } from './form-values';

/**
 * If a colleague has changed the same fields, their change stands unless this person, told of it, says otherwise. A
 * warning from the server is put to them in the same way.
 */
export async function sendAskingToReplace<Result>(
  feedback: Feedback,
  input: Values,
  send: (input: Values) => Promise<Result>,
): Promise<Result> {
  try {
    return await send(input);
  } catch (error) {
    if (error instanceof Refusal && error.code === NEEDS_CONFIRMING) {
      const warning = { title: 'Are you sure?', message: error.message, action: 'Go ahead', danger: true };
      if (await feedback.confirm(warning)) return sendAskingToReplace(feedback, { ...input, confirmed: true }, send);
    }
    if (!(error instanceof Refusal && error.code === 'changed' && error.fields)) throw error;
    const question = { title: 'Replace their change?', message: error.message, action: 'Replace', danger: true };
    if (!(await feedback.confirm(question))) throw error;
    return send(overruling(input, Object.keys(error.fields)));
  }
}
