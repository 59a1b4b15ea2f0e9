import { authApi, type SignedIn } from '#models/accounts/auth.api';
import type { Role } from '#models/access/roles';
import type { User } from '#models/people/user';
import type { ServerProcess } from '../../scripts/server-process';
import { ApiClient } from './api-client';

export const PASSWORD = 'lantern orchard violin';
export const INSTITUTION = { name: 'Harbour College', timeZone: 'UTC', currency: 'USD' };

export type Person = User & { password: string; api: ApiClient };
type PersonFields = Partial<Pick<User, 'name' | 'email' | 'studentNo' | 'departmentId'>>;

interface Term {
  id: string;
  name: string;
  start: string;
  end: string;
}

interface Course {
  id: string;
  code: string;
  title: string;
  termId: string;
  credits: number;
}

/** A plain date, so many days from today in UTC. */
export function dayFromToday(days: number): string {
  return new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
}

function personOf(server: ServerProcess, { user, accessToken }: SignedIn, password: string): Person {
  return { ...user, password, api: new ApiClient(server.url, accessToken) };
}

export async function logIn(server: ServerProcess, email: string, password: string): Promise<Person> {
  return personOf(server, await new ApiClient(server.url).call(authApi.login, { email, password }), password);
}

/** A campus that has been set up, and ways to fill it through the API. */
export class Campus {
  private serial = 0;
  private currentTerm: Promise<Term> | undefined;

  private constructor(
    readonly server: ServerProcess,
    readonly admin: Person,
  ) {}

  static async setUp(server: ServerProcess, institution = INSTITUTION): Promise<Campus> {
    const admin = { name: 'Amara Okafor', email: 'admin@college.test', password: PASSWORD };
    const reply = await new ApiClient(server.url).call(authApi.setup, { token: server.setupToken, institution, admin });
    return new Campus(server, personOf(server, reply, PASSWORD));
  }

  /** Someone who still has a temporary password. The cheapest way to fill a roster. */
  newcomer(role: Role, fields: PersonFields = {}): Promise<User & { temporaryPassword: string }> {
    const serial = ++this.serial;
    const studentNo = role === 'student' ? `S${1000 + serial}` : undefined;
    const defaults = { name: `Test ${role} ${serial}`, email: `${role}${serial}@college.test`, studentNo };
    return this.admin.api.send('POST', '/users', { ...defaults, role, ...fields });
  }

  /** Someone who has chosen a password and is signed in to the API. */
  async person(role: Role, fields: PersonFields = {}): Promise<Person> {
    const { email, temporaryPassword } = await this.newcomer(role, fields);
    const { api } = await logIn(this.server, email, temporaryPassword);
    const reply = await api.call(authApi.changePassword, { currentPassword: temporaryPassword, newPassword: PASSWORD });
    return personOf(this.server, reply, PASSWORD);
  }

  /** By default, one that is under way. */
  term(fields: Partial<Omit<Term, 'id'>> = {}): Promise<Term> {
    const defaults = { name: `Term ${++this.serial}`, start: dayFromToday(-45), end: dayFromToday(75) };
    return this.admin.api.send('POST', '/terms', { ...defaults, ...fields });
  }

  /** Courses without a `termId` share one term that is under way. */
  async course(
    fields: Partial<Omit<Course, 'id'>> & { faculty?: { id: string }[]; students?: { id: string }[] } = {},
  ): Promise<Course> {
    const { faculty = [], students = [], ...course } = fields;
    const serial = ++this.serial;
    return this.admin.api.send('POST', '/courses', {
      code: `CS${100 + serial}`,
      title: `Course ${serial}`,
      credits: 4,
      termId: course.termId ?? (await (this.currentTerm ??= this.term())).id,
      facultyIds: faculty.map(({ id }) => id),
      studentIds: students.map(({ id }) => id),
      ...course,
    });
  }
}
