from unittest.mock import Mock

import pytest

from yaylov.core.errors import RateLimitedError
from yaylov.core.rate_limits import RateLimiter

LIMIT = "1/minute"


@pytest.fixture
def get_time():
    return Mock(return_value=0)


@pytest.fixture
def limiter(get_time):
    return RateLimiter(get_time)


def test_refusal_names_the_seconds_left_in_the_window(limiter, get_time):
    limiter.record_hit(LIMIT, "first")
    get_time.return_value = 20.5

    with pytest.raises(RateLimitedError) as refusal:
        limiter.record_hit(LIMIT, "first")

    assert refusal.value.headers["Retry-After"] == "40"


def test_each_key_has_its_own_window(limiter, get_time):
    limiter.record_hit(LIMIT, "first")
    get_time.return_value = 30
    limiter.record_hit(LIMIT, "second")
    get_time.return_value = 60

    limiter.record_hit(LIMIT, "first")
    with pytest.raises(RateLimitedError):
        limiter.record_hit(LIMIT, "second")
