import pytest

from tests.support.market import create_product, edit_product, save_seller, search_titles
from yaylov.market import search


async def collect_prices(client, **params):
    prices, cursor = [], {}
    while True:
        page = (await client.get("/products", params=params | cursor)).json()
        prices += [item["priceUzs"] for item in page["items"]]
        if page["nextCursor"] is None:
            return prices
        cursor = {"cursor": page["nextCursor"]}


@pytest.mark.parametrize(
    "text", ["qo'y", "qo‘y", "qoy", "QOʻY", "қўй", "yem qoy", "ем", "korm", "50"]
)
async def test_search_ignores_case_apostrophes_script_and_word_order(seller, product, text):
    await create_product(seller, title="Qoʻy uchun yem (kombikorm, 50 kg)")

    assert await search_titles(seller, search=text) == ["Qoʻy uchun yem (kombikorm, 50 kg)"]


@pytest.mark.parametrize("text", ["beda arpa", "b%ni", "b_ni", "ed"])
async def test_search_finds_nothing_unless_every_word_matches(seller, product, text):
    assert await search_titles(seller, search=text) == []


async def test_search_finds_an_edited_title(seller, product):
    await edit_product(seller, product, title="Сено люцерны")

    assert await search_titles(seller, search="seno") == ["Сено люцерны"]


async def test_search_filters_by_category_and_region(seller, other_farmer, product):
    await save_seller(other_farmer, region="UZ-BU")
    await create_product(other_farmer, category="equipment", title="Boshqa chelak")
    await create_product(seller, category="equipment", title="Chelak")

    assert await search_titles(seller, category="equipment", region="UZ-SA") == ["Chelak"]


@pytest.mark.parametrize("window_row_count", [1, 5, 100])
@pytest.mark.parametrize(
    ("sort", "expected_prices"),
    [
        ("newest", [4, 2, 2, 9, 1, 2]),
        ("price_ascending", [1, 2, 2, 2, 4, 9]),
        ("price_descending", [9, 4, 2, 2, 2, 1]),
    ],
)
async def test_paging_returns_each_match_once_in_order(
    seller, clock, monkeypatch, window_row_count, sort, expected_prices
):
    monkeypatch.setattr(search, "WINDOW_ROW_COUNT", window_row_count)
    for price in [2, 1, 9, 2, 2, 4]:
        clock.advance(minutes=1)
        await create_product(seller, title="Arpa", priceUzs=price)
        await create_product(seller, title="Somon", priceUzs=price)

    assert await collect_prices(seller, search="arpa", sort=sort, limit=2) == expected_prices


@pytest.mark.parametrize(
    "params", [{"search": "a" * 101}, {"search": "arpa", "cursor": "x"}, {"region": "XX"}]
)
async def test_search_refuses_invalid_parameters(buyer, params):
    assert (await buyer.get("/products", params=params)).status_code == 422
