import { listTimelineSteps } from './timeline';

const placed = { status: 'placed', occurredAt: '2027-01-11T04:00:00Z' };

test('an open order lists the steps that are still ahead', () => {
  expect(listTimelineSteps({ status: 'placed', timeline: [placed] })).toEqual([
    placed,
    { status: 'accepted', occurredAt: null },
    { status: 'shipped', occurredAt: null },
    { status: 'received', occurredAt: null },
  ]);
});

test('a cancelled order has no steps ahead', () => {
  const timeline = [placed, { ...placed, status: 'cancelled' }];

  expect(listTimelineSteps({ status: 'cancelled', timeline })).toEqual(timeline);
});
