import { RetryingTask } from './retryingTask';

const HOUR_MS = 60 * 60 * 1000;

function startFailingTask() {
  const attemptTimes = [];
  const work = jest.fn(async () => {
    attemptTimes.push(Date.now());
    throw new Error('The server failed.');
  });
  const runTask = () => void task.run().catch(() => undefined);
  const task = new RetryingTask(work, runTask);
  runTask();
  return { task, work, attemptTimes };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('lengthens the delay between failed runs', async () => {
  const { attemptTimes } = startFailingTask();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(attemptTimes[1] - attemptTimes[0]).toBeLessThanOrEqual(2000);
  expect(attemptTimes.at(-1) - attemptTimes.at(-2)).toBeGreaterThanOrEqual(60_000);
});

test('retries within two minutes after an hour of failures', async () => {
  const { work } = startFailingTask();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  work.mockClear().mockResolvedValue();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(work).toHaveBeenCalledTimes(1);
});

test('does not retry after it is stopped', async () => {
  const { task, work } = startFailingTask();

  await task.stop();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(work).toHaveBeenCalledTimes(1);
});

test('serves the calls that arrive during a run with one further run', async () => {
  const firstRun = Promise.withResolvers();
  const work = jest.fn().mockReturnValueOnce(firstRun.promise);
  const task = new RetryingTask(work, jest.fn());
  void task.run();
  await jest.advanceTimersByTimeAsync(0);

  const laterRuns = [task.run(), task.run()];
  firstRun.resolve();
  await Promise.all(laterRuns);

  expect(work).toHaveBeenCalledTimes(2);
});
