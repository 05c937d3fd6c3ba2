import { growBatchSize } from './batchSize';

test('doubles the batch after a fast request', () => {
  expect(growBatchSize(1, 300)).toBe(2);
});

test('grows the batch only as far as a request of 10 s allows', () => {
  expect(growBatchSize(200, 8000)).toBe(250);
});

test('keeps the batch after a request that nearly timed out', () => {
  expect(growBatchSize(250, 14_000)).toBe(250);
});

test('stops at 1,000 changes', () => {
  expect(growBatchSize(800, 300)).toBe(1000);
});
