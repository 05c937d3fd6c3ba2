"""Annotated FastAPI dependencies. They are coroutines so that none runs in the thread pool.

FastAPI walks a dependency's whole subtree at each use, also when its value is cached, so those
that every request uses call `get_context` instead of depending on it.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.context import AppContext
from yaylov.core.settings import Settings


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_settings(connection: HTTPConnection) -> Settings:
    return (await get_context(connection)).settings


async def get_now(connection: HTTPConnection) -> datetime:
    return (await get_context(connection)).services.clock.now()


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with (await get_context(connection)).begin_session() as session:
        yield session


ContextDep = Annotated[AppContext, Depends(get_context)]
SettingsDep = Annotated[Settings, Depends(get_settings)]
NowDep = Annotated[datetime, Depends(get_now)]
# scope="function" commits before the response is sent, so a success response means stored data.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
