import pytest

from tests.support.chat import create_conversation
from yaylov.accounts.models import Role


@pytest.fixture
async def vet(sign_in):
    return await sign_in("vet", role=Role.VET)


@pytest.fixture
async def conversation_id(context, farmer, vet):
    return await create_conversation(context, farmer, vet)
