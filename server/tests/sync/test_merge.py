from functools import reduce

from hypothesis import given, settings
from hypothesis import strategies as st

from yaylov.sync.merge import RowState, merge_change, overwrite_fields

NOW = 1000

field_values = st.dictionaries(st.sampled_from(["tag", "name", "weight_kg"]), st.integers(0, 5))
changes = st.lists(st.tuples(field_values, st.integers(0, NOW)), unique_by=lambda c: c[1])
deterministic = settings(derandomize=True, deadline=None)


def merge_all(changes):
    return reduce(lambda state, change: merge_change(state, *change, NOW), changes, RowState({}))


@deterministic
@given(changes, st.data())
def test_result_is_independent_of_arrival_order(changes, data):
    assert merge_all(data.draw(st.permutations(changes))) == merge_all(changes)


@deterministic
@given(changes, st.integers(0, 10))
def test_resending_changes_has_no_effect(changes, resent_count):
    assert merge_all(changes + changes[:resent_count]) == merge_all(changes)


def test_later_change_wins_on_equal_times():
    assert merge_all([({"tag": "A"}, 5), ({"tag": "B"}, 5)]).values == {"tag": "B"}


def test_future_time_is_clamped_to_now():
    assert merge_all([({"tag": "A"}, NOW + 500)]).field_times == {"tag": NOW}


def test_server_write_survives_a_resent_change_of_the_same_millisecond():
    state = overwrite_fields(merge_all([({"tag": "Phone"}, NOW)]), {"tag": "Server"}, NOW)

    assert merge_change(state, {"tag": "Phone"}, NOW, NOW).values == {"tag": "Server"}
