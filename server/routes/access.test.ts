import { beforeAll, describe, expect, test } from 'vitest';
import { pathFields, type Route } from '#models/base/contract';
import { DUTIES } from '#models/access/duties';
import { useCampus } from '../campus.testing';
import type { AccessTable } from './access.testing';
import { AREAS } from './areas';

const tables = Object.entries(
  import.meta.glob<AccessTable>('./access/*.testing.ts', { eager: true, import: 'access' }),
);
const nameOf = (route: Route) => `${route.method} ${route.path}`;
const routes = new Map(AREAS.flatMap((area) => area.endpoints).map(({ route }) => [nameOf(route), route]));
const campus = useCampus();
const callers = {};
const ADMINS = 'none records exams fees desk hr system';
const COLUMNS = `student faculty head ${ADMINS}`.split(' ');
const columnsIn = (allowed: string) =>
  allowed.replace('staff', 'faculty head admins').replace('admins', ADMINS).split(' ');

beforeAll(async () => {
  for (const role of ['student', 'faculty'] as const) callers[role] = await campus.person(role);
  callers['head'] = (await campus.head()).head;
  callers['none'] = await campus.clerk();
  for (const duty of DUTIES) callers[duty] = await campus.clerk(duty);
  callers['inactive'] = await campus.person('admin', { active: false });
  callers['temporary'] = await campus.person('admin', { temporaryUntil: '2199-01-01T00:00:00.000Z' });
});

test('the tables list every route, and no other', () => {
  expect(tables.flatMap(([, table]) => Object.keys(table.routes)).sort()).toEqual([...routes.keys()].sort());
});

async function gateAnswer(caller, route: Route) {
  const missingRecord = Object.fromEntries(pathFields(route).map((field) => [field, '987654321']));
  const { status, body } = await caller.send(route, missingRecord);
  expect(status, nameOf(route)).not.toBe(500);
  return ['unauthorized', 'forbidden', 'inactive', 'must_change_password'].includes(body?.code)
    ? `${status} ${body.code}`
    : 'admitted';
}

describe.each(tables)('%s', (_, table) => {
  test('each route admits the listed people and nobody else', async () => {
    for (const [name, allowed] of Object.entries(table.routes)) {
      const route = routes.get(name);
      expect(route?.who === 'public', name).toBe(allowed === 'anyone');
      if (allowed === 'anyone') continue;

      const seen = { name, visitor: await gateAnswer(campus.visitor, route) };
      for (const [kind, caller] of Object.entries(callers)) seen[kind] = await gateAnswer(caller, route);
      expect(seen).toEqual({
        name,
        visitor: '401 unauthorized',
        inactive: '403 inactive',
        temporary: table.whileRestricted?.includes(name) ? 'admitted' : '403 must_change_password',
        ...Object.fromEntries(
          COLUMNS.map((column) => [column, columnsIn(allowed).includes(column) ? 'admitted' : '403 forbidden']),
        ),
      });
    }
  });

  test("another owner's record is not found", async () => {
    const attempts = (await table.strangers?.(campus)) ?? [];
    for (const [stranger, route, input, file] of attempts) {
      expect((await stranger.send(route, input, { file })).status, `${nameOf(route)} as ${stranger.user.role}`).toBe(
        404,
      );
    }
    const covered = [...attempts.map(([, route]) => nameOf(route)), ...(table.unowned ?? [])];
    const owned = Object.entries(table.routes).filter(
      ([name, allowed]) => name.includes(':') && /student|faculty|staff|head/.test(allowed),
    );
    expect(owned.map(([name]) => name).filter((name) => !covered.includes(name))).toEqual([]);
  });
});
