"""Product search.

The planner cannot know how the matches of a word are spread along a sort order, and a wrong guess
scans the whole table. So a text search first reads a bounded window of the ordered index, which
fills the page for common words, and otherwise sorts the matches of the trigram index.
"""

import re
from dataclasses import dataclass
from typing import Any

import sqlalchemy as sa
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.pagination import PageParams, fetch_page, order_after_cursor
from yaylov.core.schemas import Region
from yaylov.core.search_text import normalize_search_text
from yaylov.market.models import IS_ON_SALE, Product, ProductCategory
from yaylov.market.schemas import ProductSort, ProductSummary, ProductSummaryPage

WINDOW_ROW_COUNT = 1500
TRIGRAM_LENGTH = 3
# Letters and digits only, so a word holds no LIKE wildcard.
WORD_PATTERN = re.compile(r"[^\W_]+")


@dataclass(frozen=True)
class ProductQuery:
    text: str = ""
    category: ProductCategory | None = None
    region: Region | None = None
    sort: ProductSort = ProductSort.NEWEST


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(normalize_search_text(text))


def build_search_text(title: str) -> str:
    """Every word is preceded by a space, so that a pattern can match the start of a word."""
    return "".join(f" {word}" for word in split_words(title))


def build_like_pattern(word: str) -> str:
    """A word too short for a trigram matches only the start of a word, which the index supports."""
    return f"%{word}%" if len(word) >= TRIGRAM_LENGTH else f"% {word}%"


def select_listings(query: ProductQuery) -> sa.Select[Any]:
    column_names = [*ProductSummary.model_fields, "created_at", "search_text"]
    statement = sa.select(*(Product.get_table().c[name] for name in column_names))
    if query.category is not None:
        statement = statement.where(col(Product.category) == query.category)
    if query.region is not None:
        statement = statement.where(col(Product.region) == query.region)
    return statement.where(IS_ON_SALE)


def filter_by_words(statement: sa.Select[Any], words: list[str]) -> sa.Select[Any]:
    search_text = statement.selected_columns.search_text
    return statement.where(*(search_text.like(build_like_pattern(word)) for word in words))


def get_ordering(statement: sa.Select[Any], sort: ProductSort) -> dict[str, Any]:
    columns = statement.selected_columns
    return {
        "order_by": [
            columns.created_at if sort is ProductSort.NEWEST else columns.price_uzs,
            columns.id,
        ],
        "is_descending": sort is not ProductSort.PRICE_ASCENDING,
    }


async def fetch_listing_page(
    session: AsyncSession, statement: sa.Select[Any], sort: ProductSort, params: PageParams
) -> ProductSummaryPage:
    rows, next_cursor = await fetch_page(
        session, statement, params, **get_ordering(statement, sort)
    )
    return ProductSummaryPage.from_rows(rows, next_cursor)


async def search_products(
    session: AsyncSession, query: ProductQuery, params: PageParams
) -> ProductSummaryPage:
    """Return the listed products whose title contains every word of `query.text`."""
    listings = select_listings(query)
    words = split_words(query.text)
    if not words:
        return await fetch_listing_page(session, listings, query.sort, params)

    ordered_listings = order_after_cursor(listings, params, **get_ordering(listings, query.sort))
    window = sa.select(ordered_listings.limit(WINDOW_ROW_COUNT).subquery())
    page = await fetch_listing_page(session, filter_by_words(window, words), query.sort, params)
    if page.next_cursor is not None:
        return page

    # OFFSET 0 keeps the outer ORDER BY from steering the planner back to the ordered index.
    matches = sa.select(filter_by_words(listings, words).offset(0).subquery())
    return await fetch_listing_page(session, matches, query.sort, params)
