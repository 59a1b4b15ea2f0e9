import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { coursesApi } from '#models/courses/courses.api';
import { addDays } from '#models/base/days';
import type { Institution } from '#models/people/institution';
import type { Role } from '#models/access/roles';
import { termsApi } from '#models/courses/terms.api';
import type { Topic } from '#models/messages/topics';
import { fullStandingOf } from '#models/access/who';
import type { Duty } from '#models/access/duties';
import { groupsApi } from '#models/people/groups.api';
import { readSettings } from './config/settings';
import type { NewUser } from './data/people/users';
import { watchConsequences } from './routes/writes.testing';
import { openServer } from './serve';
import { Actor } from './services/stage/actor';
import { Stage, StageClock, type Person } from './services/stage/stage';
import { addSeconds } from './services/engine/time';
import { scratchStorage } from './storage/scratch.testing';

export const PASSWORD = 'quiet harbour kettle';

export interface CampusOptions {
  environment?: Record<string, string>;
  institution?: Partial<Institution>;
  /** Holds the clock at this instant from the start. */
  now?: string;
}

/** The real app on a real, migrated, empty database. Jobs run only when a test asks. */
export async function openStage({ environment, now }: CampusOptions = {}) {
  const storage = await scratchStorage();
  const clock = new StageClock();
  if (now) clock.set(now);
  const all = { LOG_LEVEL: 'error', RATE_LIMIT: '1000000', ...storage.environment, ...environment };
  const server = await openServer(readSettings(all), { clock: clock.now });
  const checkConsequences = watchConsequences(server);
  const close = () => server.close().finally(storage.remove).then(checkConsequences);
  return { stage: new Stage(server, clock), server, environment: all, close };
}

export async function openCampus(options: CampusOptions = {}) {
  const { stage, server, environment, close } = await openStage(options);
  const admin = await stage.setUp({
    institution: { name: 'Test College', timeZone: 'UTC', currency: 'USD', ...options.institution },
    admin: { name: 'Ada Admin', email: 'admin@college.example', password: PASSWORD },
  });
  const today = stage.clock.now().slice(0, 10);
  const term = await admin.call(termsApi.create, {
    name: 'This term',
    start: addDays(today, -60),
    end: addDays(today, 60),
  });
  let count = 0;

  const person = (role: Role, details: Partial<NewUser> = {}) => {
    const number = String(++count).padStart(4, '0');
    const studentNo = role === 'student' ? number : null;
    return stage.addPerson({
      role,
      name: `${role} ${number}`,
      email: `${role}${number}@college.example`,
      studentNo,
      duties: fullStandingOf(role).duties,
      ...details,
    });
  };

  return {
    ...server,
    close,
    stage,
    environment,
    admin,
    term,
    person,
    /** An administrator who holds only these duties. */
    clerk: (...duties: Duty[]) => person('admin', { duties }),
    /** A new department, and a lecturer in it who is its head. */
    async head() {
      const department = await admin.call(groupsApi.create, { kind: 'departments', name: `Department ${++count}` });
      const head = await person('faculty', { departmentId: department.id });
      await admin.call(groupsApi.setHead, { id: department.id, userId: head.id });
      return { department, head };
    },
    visitor: stage.visitor,
    clock: stage.clock,
    db: server.runtime.database,
    runJobs: () => server.jobs.drain(),
    later: (seconds: number) => stage.clock.set(addSeconds(stage.clock.now(), seconds)),
    /** The titles of a person's notifications, the oldest first. */
    async noticesOf({ id }: { id: string }, topic?: Topic) {
      const inbox = server.runtime.database.selectFrom('inbox').innerJoin('notices', 'notices.id', 'inbox.noticeId');
      const own = inbox.select('title').where((eb) => eb.and({ userId: id, topic }));
      return (await own.orderBy('notices.id').execute()).map(({ title }) => title);
    },
    withToken: (token: string) => new Actor(server.app, () => token),
    async people(role: Role, howMany: number) {
      const people: Person[] = [];
      while (people.length < howMany) people.push(await person(role));
      return people;
    },
    course: ({ faculty = [] as Person[], students = [] as Person[], ...details } = {}) =>
      admin.call(coursesApi.create, {
        code: `C${++count}`,
        title: `Course ${count}`,
        termId: term.id,
        credits: 3,
        facultyIds: faculty.map(({ id }) => id),
        studentIds: students.map(({ id }) => id),
        ...details,
      }),
  };
}

export type Campus = Awaited<ReturnType<typeof openCampus>>;

/** A campus for one test. */
export async function startCampus(options?: CampusOptions) {
  const campus = await openCampus(options);
  onTestFinished(campus.close);
  return campus;
}

/** A campus shared by a file's tests, which is cheaper. It is filled in before the first one runs. */
export function useCampus(options?: CampusOptions | (() => Promise<CampusOptions>)) {
  const campus = {} as Campus;
  beforeAll(
    async () => void Object.assign(campus, await openCampus(typeof options === 'function' ? await options() : options)),
  );
  afterAll(() => campus.close());
  return campus;
}
