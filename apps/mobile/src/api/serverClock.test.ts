import { ServerClock } from './serverClock';

const DEVICE_TIME_MS = Date.parse('2028-01-11T05:00:00.000Z');
const deviceClock = { getTime: () => DEVICE_TIME_MS };

test('reads the server time plus half the round trip when the device clock is wrong', () => {
  const clock = new ServerClock(deviceClock);

  clock.observe('2027-01-11T05:00:00.000Z', DEVICE_TIME_MS - 400);

  expect(clock.now().toISOString()).toBe('2027-01-11T05:00:00.200Z');
});

test('keeps an offset that a slow response does not contradict', () => {
  const clock = new ServerClock(deviceClock);

  clock.observe('2028-01-11T04:59:59.000Z', DEVICE_TIME_MS - 10_000);

  expect(clock.offsetMs).toBe(0);
});
