"""Keyset pagination: any page costs one index range scan."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, Self, TypeVar

import sqlalchemy as sa
from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy.exc import DataError, StatementError
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.errors import InvalidRequestError
from yaylov.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
INVALID_CURSOR_DETAIL = "cursor must be a nextCursor value of the same list."
# Raised while binding a value, such as a time that UTC conversion moves before year 1.
VALUE_ERRORS = (ValueError, OverflowError)

ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    """Subclass it for a readable OpenAPI name: `class OrderPage(Page[OrderResponse])`."""

    items: list[ItemT]
    next_cursor: str | None

    @classmethod
    def from_rows(cls, rows: Sequence[Any], next_cursor: str | None) -> Self:
        """Read the rows' attributes by field name; a miss on each alias is four times slower."""
        page = {"items": rows, "next_cursor": next_cursor}
        return cls.model_validate(page, by_alias=False, by_name=True)


@dataclass(frozen=True)
class PageParams:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_params(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageParams:
    return PageParams(cursor, limit)


PageParamsDep = Annotated[PageParams, Depends(get_page_params)]


def encode_cursor(key: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(key)).decode()


def decode_cursor(cursor: str, columns: Sequence[Any]) -> list[sa.BindParameter[Any]]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return [
            sa.literal(parse_column_value(value, column.type), column.type)
            for value, column in zip(values, columns, strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise InvalidRequestError(INVALID_CURSOR_DETAIL) from error


def parse_column_value(value: object, column_type: sa.types.TypeEngine[Any]) -> object:
    if isinstance(column_type, sa.TypeDecorator):
        column_type = column_type.impl_instance
    return TypeAdapter(column_type.python_type).validate_python(value)


def order_after_cursor(
    statement: Any, params: PageParams, *, order_by: Sequence[Any], is_descending: bool
) -> Any:
    """Return `statement` sorted, and restricted to the rows after `params.cursor`."""
    if params.cursor is not None:
        key, boundary = sa.tuple_(*order_by), sa.tuple_(*decode_cursor(params.cursor, order_by))
        statement = statement.where(key < boundary if is_descending else key > boundary)
    return statement.order_by(*(column.desc() if is_descending else column for column in order_by))


async def fetch_page(
    session: AsyncSession,
    statement: Any,
    params: PageParams,
    *,
    order_by: Sequence[Any],
    is_descending: bool = False,
    get_key: Callable[[Any], Sequence[object]] | None = None,
) -> tuple[list[Any], str | None]:
    """Return one page of the `select` in `statement`, and the next page's cursor.

    `order_by` holds non-null columns and ends with a unique one. `get_key` returns their values
    for a row; it is needed only when they are not attributes of the row, as in a join.
    """
    statement = order_after_cursor(
        statement, params, order_by=order_by, is_descending=is_descending
    )
    try:
        rows = list(await session.exec(statement.limit(params.limit + 1)))
    except StatementError as error:
        is_invalid_value = isinstance(error, DataError) or isinstance(error.orig, VALUE_ERRORS)
        if params.cursor is not None and is_invalid_value:
            raise InvalidRequestError(INVALID_CURSOR_DETAIL) from error
        raise

    if len(rows) <= params.limit:
        return rows, None
    last_row = rows[params.limit - 1]
    last_key = get_key(last_row) if get_key else [getattr(last_row, c.key) for c in order_by]
    return rows[: params.limit], encode_cursor(last_key)
