"""Annotated FastAPI dependencies. They are coroutines so that none runs in the thread pool."""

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


ContextDep = Annotated[AppContext, Depends(get_context)]


async def get_settings(context: ContextDep) -> Settings:
    return context.settings


async def get_now(context: ContextDep) -> datetime:
    return context.services.clock.now()


async def get_session(context: ContextDep) -> AsyncIterator[AsyncSession]:
    async with context.begin_session() as session:
        yield session


SettingsDep = Annotated[Settings, Depends(get_settings)]
NowDep = Annotated[datetime, Depends(get_now)]
# scope="function" commits before the response is sent, so a success response means stored data.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
