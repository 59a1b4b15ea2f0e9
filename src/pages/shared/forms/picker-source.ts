import type { Route } from '#models/base/contract';

export interface Choice {
  id: string;
  label: string;
  detail?: string | null;
}

/** What a picker searches, and how it names what it finds. */
export interface PickerSource<Item> {
  /** A list that takes `q`. */
  search: Route;
  /** One record by `id`, to name a value that was chosen earlier. */
  get?: Route;
  where?: object;
  prompt: string;
  describe(item: Item): Choice;
}
