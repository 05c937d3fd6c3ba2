import pytest

from yaylov.reference.loader import load_items


@pytest.fixture
def load(context, clock):
    async def load(*packaged_items):
        async with context.begin_session() as session:
            return await load_items(session, packaged_items, clock.now())

    return load


@pytest.fixture
def fetch_reference(farmer):
    async def fetch_reference(**params):
        return (await farmer.get("/reference", params=params)).raise_for_status().json()

    return fetch_reference
