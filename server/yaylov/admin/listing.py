"""Search, order and paging, as every list of the console takes them."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, TypeVar

import sqlalchemy as sa
from fastapi import Depends, Query
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.admin.word_pattern import build_word_pattern
from yaylov.core.pagination import Page, PageParams, PageParamsDep, fetch_page
from yaylov.core.schemas import NO_NUL_PATTERN

MAX_SEARCH_LENGTH = 100

PageT = TypeVar("PageT", bound=Page[Any])


@dataclass(frozen=True)
class ListParams:
    page: PageParams
    search: str
    is_descending: bool


async def get_list_params(
    page: PageParamsDep,
    search: Annotated[str, Query(max_length=MAX_SEARCH_LENGTH, pattern=NO_NUL_PATTERN)] = "",
    is_descending: Annotated[bool, Query(alias="isDescending")] = False,
) -> ListParams:
    return ListParams(page, search, is_descending)


ListParamsDep = Annotated[ListParams, Depends(get_list_params)]


def build_account_object(profile: type[Profile] = Profile) -> sa.ColumnElement[Any]:
    """Select `profile` as an `AccountSummary`, or null when an outer join found no row."""
    fields = {
        "id": profile.id,
        "name": profile.name,
        "email": profile.email,
        "region": profile.region,
        "is_suspended": col(profile.suspended_at).is_not(None),
    }
    arguments = [part for name, value in fields.items() for part in (sa.literal(name), value)]
    json_object = sa.func.json_build_object(*arguments, type_=sa.JSON)
    return sa.case((col(profile.id).is_not(None), json_object))


def select_account_text(profile_id: Any) -> sa.ScalarSelect[str]:
    """An account's name and email as a search column.

    A subquery finds each account by its key; for a join, the planner would scan every profile.
    """
    account = aliased(Profile)
    text = sa.func.concat_ws(" ", account.name, account.email)
    return sa.select(text).where(col(account.id) == profile_id).scalar_subquery()


def match_word(text: Any, word: str, *, has_apostrophes: bool = True) -> sa.ColumnElement[bool]:
    """Whether `text` holds `word`, ignoring case, apostrophes and the script."""
    pattern = build_word_pattern(word, has_apostrophes=has_apostrophes)
    return sa.type_coerce(text, sa.Text).regexp_match(pattern, flags="i")


async def fetch_list(
    session: AsyncSession,
    page_class: type[PageT],
    statement: sa.Select[*tuple[Any, ...]],
    params: ListParams,
    *,
    search_columns: Sequence[Any],
    order_by: Sequence[Any],
) -> PageT:
    """Return a page of the rows that hold every searched word in `search_columns`."""
    text = sa.func.concat_ws(" ", *search_columns)
    statement = statement.where(*(match_word(text, word) for word in params.search.split()))
    return await fetch_list_page(session, page_class, statement, params, order_by=order_by)


async def fetch_list_page(
    session: AsyncSession,
    page_class: type[PageT],
    statement: sa.Select[*tuple[Any, ...]],
    params: ListParams,
    *,
    order_by: Sequence[Any],
) -> PageT:
    """`statement` selects columns named after the fields of the page's items."""
    rows, next_cursor = await fetch_page(
        session,
        statement,
        params.page,
        order_by=order_by,
        is_descending=params.is_descending,
    )
    return page_class.from_rows(rows, next_cursor)
