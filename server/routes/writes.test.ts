import { expect, test } from 'vitest';
import { ROLES } from '#models/access/roles';
import { pathFields, type Route } from '#models/base/contract';
import { AREAS } from './areas';
import { jsonSchemaOf } from './json-schema';
import { effectsIn, WRITE_TABLES } from './writes.testing';

const nameOf = (route: Route) => `${route.method} ${route.path}`;
const writes = AREAS.flatMap((area) => area.endpoints.map(({ route }) => route)).filter(
  ({ method }) => method !== 'GET',
);
const consequences = WRITE_TABLES.flatMap((tables) => Object.entries(tables.consequences));
const queue = WRITE_TABLES.flatMap((tables) => Object.entries(tables.queue ?? {}));
const namesIn = (rows: [string, unknown][]) => rows.map(([name]) => name).sort();

test('the consequences table lists every write, and no other', () => {
  expect(namesIn(consequences)).toEqual(writes.map(nameOf).sort());
  for (const [name, row] of consequences)
    expect(['audited', 'author', ...ROLES], name).toEqual(expect.arrayContaining(effectsIn(row)));
});

test('the queue table lists every write that can wait offline, and no other', () => {
  const queued = writes.filter(({ offline }) => offline === 'queue');
  expect(namesIn(queue)).toEqual(queued.map(nameOf).sort());
});

test('only a write with nothing typed in it is left with no more than another try', () => {
  const isTyped = (route: Route) =>
    Object.entries(jsonSchemaOf(route.input, 'input').properties ?? {}).some(
      ([field, schema]) =>
        !pathFields(route).includes(field) && !/^(id|opened)$|Ids?$/.test(field) && schema.type !== 'boolean',
    );
  const typed = writes.filter(isTyped).map(nameOf);
  expect(queue.filter(([name, [, ifRefused]]) => typed.includes(name) !== (ifRefused === 'read'))).toEqual([]);
});
