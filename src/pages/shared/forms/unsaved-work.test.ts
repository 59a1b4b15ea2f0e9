import { TestBed } from '@angular/core/testing';
import { expect, test, vi } from 'vitest';
import * as z from 'zod/mini';
import { Offline } from '../../../data/offline';
import { Feedback } from '../feedback/feedback';
import { routeForm } from './route-form';
import { UnsavedWork } from './unsaved-work';

const post = { method: 'POST', path: '/notes', input: z.object({ text: z.string() }) } as never;

test.each([
  ['is saved', 'resolve', true, 0],
  ['fails', 'reject', false, 1],
])('leaving a form that is being sent waits until it %s', async (_, ending, mayLeave, questions) => {
  const confirm = vi.fn(async () => false);
  TestBed.configureTestingModule({ providers: [{ provide: Feedback, useValue: { confirm, announce() {} } }] });
  let reply;
  const send = () => new Promise((resolve, reject) => (reply = { resolve, reject }));
  const form = TestBed.runInInjectionContext(() => routeForm(post, { fields: { text: '' }, send }));
  form.patch({ text: 'An essay' });
  void form.submit();

  const leaving = TestBed.inject(UnsavedWork).mayDiscard();
  await new Promise((resolve) => setTimeout(resolve));
  expect(confirm).not.toHaveBeenCalled();
  reply[ending](new Offline());
  expect(await leaving).toBe(mayLeave);
  expect(confirm).toHaveBeenCalledTimes(questions);
});
