import { Refusal } from '../base/refusal';
import type { SheetOutline } from './matching';

/** A file that is unusable as it stands, but may not be once its columns are matched. */
export class UnmatchedColumns extends Refusal {
  constructor(
    message: string,
    readonly outline: SheetOutline,
  ) {
    super(422, 'unusable_file', message, { file: message });
  }
}
