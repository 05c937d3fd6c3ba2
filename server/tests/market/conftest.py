import pytest

from tests.support.market import create_product, place_order, review_seller_licence, save_seller


@pytest.fixture
async def seller(sign_in):
    client = await sign_in("seller")
    await save_seller(client)
    return client


@pytest.fixture
async def licensed_seller(seller, context):
    await save_seller(seller, licenceNumber="L-1")
    await review_seller_licence(context, seller)
    return seller


@pytest.fixture
def buyer(farmer):
    return farmer


@pytest.fixture
async def product(seller):
    """Has a stock of 10."""
    return await create_product(seller)


@pytest.fixture
async def order(buyer, product):
    """A placed order for 2 units of `product`."""
    return await place_order(buyer, product)
