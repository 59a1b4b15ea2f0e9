import type { Route } from '#models/base/contract';
import type { Campus } from '../campus.testing';
import type { Person } from '../services/stage/stage';

/** Written by hand, never derived from the contracts, so that the test cannot approve the code's own mistake. */
export interface AccessTable {
  /**
   * `'GET /courses/:id': 'student faculty head records'`. The columns are `student`, `faculty`, `head` (faculty who head a
   * department), `none` (an administrator without duties), and one for an administrator with each single duty. `admins`
   * stands for the last seven, `staff` for all but students, and `anyone` for a route without sign-in.
   */
  routes: Record<string, string>;
  /** Routes that someone who must first secure their account may still use. */
  whileRestricted?: string[];
  /** Routes with an id in the path whose record belongs to nobody, such as a job opening. */
  unowned?: string[];
  /**
   * Makes records, and gives valid requests for them by someone of an allowed role who does not own them. Each must
   * answer 404. Every route with an id in its path that a student or lecturer may use needs one, unless `unowned`.
   */
  strangers?(campus: Campus): Promise<[stranger: Person, route: Route, input: object, file?: File][]>;
}
