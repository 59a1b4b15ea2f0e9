import { expect, onTestFinished, test, vi } from 'vitest';
import { TIMING } from '../config/timing';
import { Typing } from './typing';

test('background work waits for a pause in typing, and no longer', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const typing = new Typing();
  await typing.pause();

  const work = vi.fn();
  dispatchEvent(new Event('keydown'));
  void typing.pause().then(work);
  await vi.advanceTimersByTimeAsync(TIMING.typingPauseMs - 1);
  dispatchEvent(new Event('pointerdown'));
  await vi.advanceTimersByTimeAsync(TIMING.typingPauseMs - 1);
  expect(work).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(work).toHaveBeenCalledOnce();
});
