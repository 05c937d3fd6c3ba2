import { buildLot, buildLotState, RIVAL_ID } from '../../testing/auctionFactories';
import { applyNewerState, getStanding } from './lotState';

test.each([
  [3, 6_000_000],
  [2, 5_000_000],
  [1, 5_000_000],
])('a state of version %i leaves a lot of version 2 at %i', (version, expectedPriceUzs) => {
  const state = buildLotState({ version, currentPriceUzs: 6_000_000 });

  expect(applyNewerState(buildLot(), state).currentPriceUzs).toBe(expectedPriceUzs);
});

test.each([
  ['watching', {}],
  ['outbid', { hasMyBid: true }],
  ['leading', { leaderId: 'me' }],
  ['leading', { leaderId: 'alias', myAlias: 'alias' }],
  ['selling', { sellerId: 'me' }],
  ['won', { status: 'ended', leaderId: 'me' }],
  ['buyerFound', { status: 'ended', sellerId: 'me' }],
  ['lost', { status: 'sold', hasMyBid: true, leaderId: RIVAL_ID }],
  ['ended', { status: 'ended' }],
  ['bought', { status: 'sold', leaderId: 'me' }],
  ['unsold', { status: 'unsold', leaderId: 'me' }],
])('the standing is %s for %j', (expectedStanding, fields) => {
  expect(getStanding(buildLot(fields), 'me')).toBe(expectedStanding);
});
