import pytest
from sqlmodel import select

from yaylov.accounts.models import Profile
from yaylov.core.errors import InvalidRequestError
from yaylov.core.pagination import PageParams, encode_cursor, fetch_page

ORDER_BY = [Profile.created_at, Profile.auth_sub]


@pytest.fixture
async def session(context, clock):
    async with context.begin_session() as session:
        session.add_all(Profile(auth_sub=subject, created_at=clock.now()) for subject in "abcd")
        yield session


@pytest.mark.parametrize(("is_descending", "expected"), [(False, "ab|cd"), (True, "dc|ba")])
async def test_pages_cover_rows_with_equal_sort_keys_once(session, is_descending, expected):
    pages, cursor = [], None
    while not pages or cursor:
        params = PageParams(cursor, limit=2)
        rows, cursor = await fetch_page(
            session, select(Profile), params, order_by=ORDER_BY, is_descending=is_descending
        )
        pages.append("".join(row.auth_sub for row in rows))

    assert "|".join(pages) == expected


@pytest.mark.parametrize(
    "cursor",
    [
        "not base64",
        encode_cursor(["one value"]),
        encode_cursor(["not a time", "a"]),
        encode_cursor(["2027-01-11T05:00:00", "a"]),
        encode_cursor(["2027-01-11T05:00:00Z", "\x00"]),
    ],
)
async def test_invalid_cursor_is_refused(session, cursor):
    with pytest.raises(InvalidRequestError):
        await fetch_page(session, select(Profile), PageParams(cursor), order_by=ORDER_BY)
