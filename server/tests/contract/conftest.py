from contextlib import asynccontextmanager

import pytest
import sqlalchemy as sa
from sqlmodel.ext.asyncio.session import AsyncSession

from tests.contract.community import create_communities
from yaylov.core.context import AppContext
from yaylov.core.settings import Settings


@pytest.fixture
def settings_overrides():
    names = [name for name in Settings.model_fields if name.startswith("rate_limit_")]
    return dict.fromkeys(names, "1000000/minute")


@pytest.fixture
async def community(sign_in, context, run_jobs):
    [community] = await create_communities(["first"], sign_in, context, run_jobs)
    return community


@pytest.fixture
async def roll_back_afterwards(context, monkeypatch):
    """Requests inside `async with roll_back_afterwards()` see each other's writes and keep none."""
    async with context.engine.connect() as connection:

        @asynccontextmanager
        async def begin_savepoint_session(_context):
            session = AsyncSession(
                connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
            )
            async with session, session.begin():
                yield session

        @asynccontextmanager
        async def roll_back_afterwards():
            transaction = await connection.begin()
            with monkeypatch.context() as patch:
                patch.setattr(AppContext, "begin_session", begin_savepoint_session)
                yield
            # Runs the checks that a commit would run.
            await connection.execute(sa.text("SET CONSTRAINTS ALL IMMEDIATE"))
            await transaction.rollback()

        yield roll_back_afterwards
