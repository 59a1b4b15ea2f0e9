import { Refusal } from '#models/base/refusal';
import type { Feedback } from '../feedback/feedback';
import { overruling, type Values } from './form-values';

/** If a colleague has changed the same fields, their change stands unless this person, told of it, says otherwise. */
export async function sendAskingToReplace<Result>(
  feedback: Feedback,
  input: Values,
  send: (input: Values) => Promise<Result>,
): Promise<Result> {
  try {
    return await send(input);
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'changed' && error.fields)) throw error;
    const question = { title: 'Replace their change?', message: error.message, action: 'Replace', danger: true };
    if (!(await feedback.confirm(question))) throw error;
    return send(overruling(input, Object.keys(error.fields)));
  }
}
