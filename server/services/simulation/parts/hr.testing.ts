import { expect } from 'vitest';
import { leaveApi } from '#models/hr/leave.api';
import { payslipsApi } from '#models/hr/payroll.api';
import type { Person } from '../../stage/stage';
import type { Part } from '../college.testing';

const byId = (a: { id: string }, b: { id: string }) => Number(a.id) - Number(b.id);

export const part: Part = async (college) => {
  const { admin } = college.campus;
  const lecturers = await college.campus.people('faculty', 2);
  const requests: { id: string; owner: Person; from: string; to: string; status: string }[] = [];
  const slips: { id: string; owner: Person; month: string; net: number; released: boolean }[] = [];
  const anyMonth = () => `2026-${college.pick(['09', '10', '11', '12'])}`;

  /** Queues a change of state, which must succeed just when the request is still pending on its arrival. */
  function settle(request: (typeof requests)[number], status: string) {
    return (reply: unknown) => {
      expect(reply !== undefined, `${status} when ${request.status}`).toBe(request.status === 'pending');
      if (reply) request.status = status;
    };
  }

  return {
    commands: {
      async requestLeave() {
        const [owner, first] = [college.pick(lecturers), college.between(0, 20)];
        const days = { from: college.day(first), to: college.day(first + college.between(0, 3)) };
        college.queue(owner, leaveApi.create, { type: 'sick', ...days }, (reply) => {
          const held = requests.filter((one) => one.owner === owner && ['pending', 'approved'].includes(one.status));
          expect(reply === undefined).toBe(held.some(({ from, to }) => from <= days.to && to >= days.from));
          if (reply) requests.push({ id: reply.id, owner, ...days, status: 'pending' });
        });
      },
      async settleLeave() {
        const request = college.pick(requests.slice(-3));
        if (!request) return;
        const { id, owner } = request;
        const status = college.pick(['approved', 'rejected', 'cancelled'] as const);
        if (status === 'cancelled') college.queue(owner, leaveApi.cancel, { id }, settle(request, status));
        else college.queue(admin, leaveApi.decide, { id, status }, settle(request, status));
      },
      async runPayroll() {
        const [owner, month] = [college.pick(lecturers), anyMonth()];
        if (college.chance(0.3)) {
          if (await college.attempt(admin, payslipsApi.release, { month }))
            for (const slip of slips) slip.released ||= slip.month === month;
          return;
        }
        const [gross, deductions] = [college.between(0, 5000), college.between(0, 2000)];
        const slip = await college.attempt(admin, payslipsApi.create, { userId: owner.id, month, gross, deductions });
        const isNew = !slips.some((one) => one.owner === owner && one.month === month);
        expect(slip !== undefined).toBe(isNew && gross >= deductions);
        if (slip) slips.push({ id: slip.id, owner, month, net: gross - deductions, released: false });
      },
    },
    invariants: {
      async 'people see their own leave, and only their released pay'() {
        for (const person of college.sample(lecturers)) {
          const leave = await person.call(leaveApi.list, { limit: 500 });
          const own = requests.filter(({ owner }) => owner === person);
          expect(leave.items.sort(byId)).toMatchObject(own.map(({ id, status }) => ({ id, status })));
          const pay = await person.call(payslipsApi.list, {});
          const released = slips.filter((slip) => slip.owner === person && slip.released);
          expect(pay.items.sort(byId)).toMatchObject(released.map(({ id, net }) => ({ id, net })));
        }
      },
    },
  };
};
