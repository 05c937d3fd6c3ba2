"""Shared functions of the `yaylov` subcommands."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from pydantic import ValidationError
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.database import create_engine
from yaylov.core.settings import DatabaseSettings

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)
ResultT = TypeVar("ResultT")


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        causes = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid environment. {'; '.join(causes)}") from None


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` against DATABASE_URL and commit."""

    async def run_operation() -> ResultT:
        engine = create_engine(load_settings(DatabaseSettings))
        try:
            async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
                return await operation(session)
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())
