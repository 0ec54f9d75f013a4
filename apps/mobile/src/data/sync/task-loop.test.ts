import { afterEach, expect, test, vi } from 'vitest';
import { buildProfile } from '../../../../../test/support/entities';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { ApiError, TransportError } from '../api/errors';
import { countPendingChanges } from './pending-changes';
import { createTaskLoop } from './task-loop';

vi.useFakeTimers();
afterEach(() => vi.clearAllTimers());

test('a failing task is retried with a growing delay', async () => {
  const startTimes = [];
  createTaskLoop(
    () => Promise.reject(new Error(String(startTimes.push(Date.now())))),
    1000,
  ).start();
  await vi.advanceTimersByTimeAsync(31_000);
  const delays = startTimes.slice(1).map((time, index) => time - startTimes[index]);
  expect(delays.map((delay) => Math.ceil(Math.log2(delay / 1000)))).toEqual([1, 2, 3, 4]);
});

test('triggers during a run cause one further run', async () => {
  const task = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const loop = createTaskLoop(task, 60_000);
  loop.start();
  loop.trigger();
  loop.trigger();
  await vi.advanceTimersByTimeAsync(1000);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a call that takes over 10 seconds fails and its change stays queued', async () => {
  const phone = await createTestPhone({ network: { fetch: () => new Promise(() => undefined) } });
  await phone.session.signIn({
    account: { id: 'a', email: null },
    accessToken: 'a',
    refreshToken: 'r',
  });
  await phone.store.write((writer) => writer.create('profile', buildProfile()));
  phone.recordSync.start();
  await vi.advanceTimersByTimeAsync(10_100);
  expect(phone.recordSync.status.getState().error).toMatchObject({ name: 'TransportError' });
  expect(await countPendingChanges(phone.store)).toBe(1);
});

test.each([
  { error: new TypeError(), reportCount: 1 },
  { error: new TransportError(), reportCount: 0 },
  { error: new ApiError(500, 'internal_error'), reportCount: 0 },
])('a repeated $error.name is reported $reportCount times', async ({ error, reportCount }) => {
  const reportError = vi.fn();
  createTaskLoop(() => Promise.reject(error), 1000).start(reportError);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(reportError).toHaveBeenCalledTimes(reportCount);
});
