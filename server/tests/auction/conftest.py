import pytest

from tests.support.auction import create_deal, create_lot


@pytest.fixture
async def seller(sign_in):
    return await sign_in("seller", phone="+998901000001")


@pytest.fixture
async def buyer(sign_in):
    return await sign_in("buyer", phone="+998901000002")


@pytest.fixture
async def rival(sign_in):
    return await sign_in("rival", phone="+998901000003")


@pytest.fixture
async def lot_id(seller):
    return await create_lot(seller)


@pytest.fixture
async def deal_id(seller, buyer, run_jobs):
    return await create_deal(seller, buyer, run_jobs)
