import { expect, test } from 'vitest';
import { fingerprintOf } from '#models/base/reads';
import { coursesApi } from '#models/courses/courses.api';
import { startCampus, useCampus } from '../campus.testing';

const campus = useCampus();
const batch = { method: 'POST', path: '/reads' } as never;

test('a batch gives what each route would, and leaves out what the caller holds', async () => {
  const student = await campus.person('student');
  const own = await campus.course({ students: [student], title: 'Zoë’s “optics” \u2028 😀' });
  const other = await campus.course();
  const held = await student.call(coursesApi.read, { id: own.id });
  const same = `/courses/${own.id} ${fingerprintOf(JSON.stringify(held))}`;
  const reads = [
    same,
    `/courses/${own.id}`,
    `/courses/${other.id}`,
    '/users',
    '/courses?limit=0',
    '/nowhere',
    '/%',
    '/files/1',
  ];
  expect((await student.send(batch, { reads })).body).toMatchObject({
    outcomes: [
      { at: 1, body: held },
      ...[404, 403, 422, 404, 404, 422].map((status, index) => ({ at: index + 2, status })),
    ],
  });

  await campus.admin.call(coursesApi.update, { id: own.id, title: 'Waves' });
  expect((await student.send(batch, { reads: [same] })).body).toMatchObject({
    outcomes: [{ body: { title: 'Waves' } }],
  });
  expect((await campus.visitor.send(batch, { reads })).status).toBe(401);
  expect((await student.send(batch, { reads: Array(501).fill('/me') })).status).toBe(422);
});

test('a batch is no way round the rate limit', async () => {
  const student = await (await startCampus({ environment: { RATE_LIMIT: '20' } })).person('student');
  expect((await student.send(batch, { reads: Array(100).fill('/me') })).status).toBe(200);
  expect((await student.send(batch, { reads: Array(100).fill('/me') })).status).toBe(429);
});
