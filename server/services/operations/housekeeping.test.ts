import { expect, test } from 'vitest';
import { startCampus } from '../../campus.testing';
import { systemContext } from '../engine/context';
import { notify } from '../engine/notify';
import { transact } from '../engine/transaction';
import { forgetExpired } from './housekeeping';

test('notifications go after 400 days, and a reminder that was sent once is not sent again', async () => {
  const campus = await startCampus({ now: '2027-01-05T09:00:00Z' });
  const student = await campus.person('student');
  const send = async (title: string, onceKey?: string) =>
    transact(await systemContext(campus.runtime), (tx) =>
      notify(tx, { to: { userIds: [student.id] }, topic: 'fees', title, link: '/fees', onceKey }),
    );
  await send('Old');
  await send('Reminder', 'overdue:1');
  campus.clock.set('2027-01-07T09:00:00Z');
  await send('Recent');

  campus.clock.set('2028-02-10T09:00:00Z');
  const context = await systemContext(campus.runtime);
  await forgetExpired.run({ ...context, settledNow: context.now } as never, undefined as never);
  await send('Reminder', 'overdue:1');
  expect(await campus.noticesOf(student)).toEqual(['Recent']);
});
