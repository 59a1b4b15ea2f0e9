import type { Params } from '@angular/router';

/** Something that a page or a row can do. It either runs or links. */
export interface Action {
  label: string;
  /** Imported from `ionicons/icons`. */
  icon?: string;
  run?: () => unknown;
  link?: string;
  queryParams?: Params;
  /** The screen's one filled button. */
  primary?: boolean;
  /** On a phone it goes in the menu, even when it is the first action. */
  minor?: boolean;
  danger?: boolean;
  hidden?: boolean;
  disabled?: boolean;
}

export function shownActions(actions: readonly Action[]): Action[] {
  return actions.filter((action) => !action.hidden);
}
