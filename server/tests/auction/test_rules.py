from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from yaylov.auction.errors import BidTooLowError, LotClosedError, OwnLotError
from yaylov.auction.rules import BiddingState, Offer, apply_offer

SELLER, FIRST, SECOND, THIRD = (UUID(int=number) for number in range(1, 5))
START = datetime(2027, 1, 11, tzinfo=UTC)
NEW_LOT = BiddingState(
    seller_id=SELLER,
    step_uzs=10,
    current_price_uzs=100,
    leader_id=None,
    leader_max_uzs=0,
    ends_at=START + timedelta(minutes=10),
)


def build_offer(bidder_id, amount_uzs=None, *, max_uzs=None, seconds_left=600):
    return Offer(bidder_id, amount_uzs, max_uzs, NEW_LOT.ends_at - timedelta(seconds=seconds_left))


def apply_offers(*offers):
    state = NEW_LOT
    for offer in offers:
        state, _ = apply_offer(state, offer)
    return state


@pytest.mark.parametrize(
    ("challenge", "expected_leader", "expected_price"),
    [
        pytest.param(build_offer(SECOND, 150), FIRST, 160, id="answers one step higher"),
        pytest.param(build_offer(SECOND, 195), FIRST, 200, id="never passes the maximum"),
        pytest.param(build_offer(SECOND, 200), FIRST, 200, id="beats an equal bid"),
        pytest.param(build_offer(SECOND, max_uzs=200), FIRST, 200, id="beats an equal maximum"),
        pytest.param(build_offer(SECOND, max_uzs=500), SECOND, 210, id="loses by one step"),
        pytest.param(build_offer(SECOND, max_uzs=201), SECOND, 201, id="loses by less"),
        pytest.param(build_offer(SECOND, 300), SECOND, 300, id="loses to a higher bid"),
    ],
)
def test_maximum_of_200(challenge, expected_leader, expected_price):
    state = apply_offers(build_offer(FIRST, max_uzs=200), challenge)

    assert (state.leader_id, state.current_price_uzs) == (expected_leader, expected_price)


def test_first_maximum_bids_the_start_price():
    assert apply_offers(build_offer(FIRST, max_uzs=900)).current_price_uzs == 100


def test_leader_changing_their_maximum_moves_neither_price_nor_end():
    state = apply_offers(build_offer(FIRST, 100), build_offer(FIRST, max_uzs=900, seconds_left=5))

    assert state == replace(NEW_LOT, leader_id=FIRST, leader_max_uzs=900)


def test_leader_raising_the_price_keeps_their_maximum():
    state = apply_offers(build_offer(FIRST, max_uzs=900), build_offer(FIRST, 150))

    assert (state.current_price_uzs, state.leader_max_uzs) == (150, 900)


@pytest.mark.parametrize(("seconds_left", "expected_seconds"), [(61, 0), (60, 60), (0.001, 60)])
def test_bid_in_the_final_minute_extends_the_end(seconds_left, expected_seconds):
    state = apply_offers(build_offer(FIRST, 100, seconds_left=seconds_left))

    assert state.ends_at - NEW_LOT.ends_at == timedelta(seconds=expected_seconds)


# Bidder, amount and maximum above the current price, and seconds since the previous offer.
RANDOM_ACTIONS = st.lists(
    st.tuples(
        st.sampled_from([SELLER, FIRST, SECOND, THIRD]),
        st.none() | st.integers(-5, 40),
        st.none() | st.integers(0, 120),
        st.integers(0, 90),
    ).filter(lambda action: action[1:3] != (None, None)),
    min_size=5,
    max_size=60,
)


def get_expected_error(state, offer):
    minimum_uzs = state.current_price_uzs + state.step_uzs if state.leader_id else 100
    if offer.placed_at >= state.ends_at:
        return LotClosedError
    if offer.bidder_id == SELLER:
        return OwnLotError
    return BidTooLowError if (offer.amount_uzs or offer.max_bid_uzs) < minimum_uzs else None


def check_transition(state, next_state, offer, steps, maximums):
    """`maximums` maps each bidder to the most that they offer, earliest offer first."""
    leader_id, price_uzs = next_state.leader_id, next_state.current_price_uzs
    rival_max_uzs = max((value for id, value in maximums.items() if id != leader_id), default=0)
    assert leader_id == max(maximums, key=maximums.get)
    assert rival_max_uzs <= price_uzs <= maximums[leader_id]
    assert all(step.amount_uzs <= maximums[step.bidder_id] for step in steps)
    if not steps:
        assert (price_uzs, next_state.ends_at) == (state.current_price_uzs, state.ends_at)
        return
    assert steps[0].amount_uzs >= state.minimum_bid_uzs
    # The server never bids more than it takes to lead.
    needed_uzs = max(state.minimum_bid_uzs, rival_max_uzs + state.step_uzs)
    assert price_uzs <= needed_uzs or price_uzs == offer.amount_uzs
    is_final_minute = (state.ends_at - offer.placed_at).total_seconds() <= 60
    assert (next_state.ends_at - state.ends_at).total_seconds() == (60 if is_final_minute else 0)


@seed(20270111)
@settings(max_examples=300, deadline=None, database=None)
@given(RANDOM_ACTIONS)
def test_random_bids_maximums_and_clock_steps_obey_the_rules(actions):
    state, now, maximums = NEW_LOT, START, {}
    for bidder_id, amount_offset, max_offset, elapsed_seconds in actions:
        now += timedelta(seconds=elapsed_seconds)
        amount_uzs = None if amount_offset is None else state.current_price_uzs + amount_offset
        base_uzs = amount_uzs or state.current_price_uzs
        max_uzs = None if max_offset is None else base_uzs + max_offset
        offer = Offer(bidder_id, amount_uzs, max_uzs, now)

        if expected_error := get_expected_error(state, offer):
            with pytest.raises(expected_error):
                apply_offer(state, offer)
            continue
        next_state, steps = apply_offer(state, offer)

        previous_max_uzs = maximums.get(bidder_id, 0)
        if bidder_id != state.leader_id:
            maximums.pop(bidder_id, None)
        maximums[bidder_id] = max_uzs or max(amount_uzs, previous_max_uzs)
        check_transition(state, next_state, offer, steps, maximums)
        state = next_state
