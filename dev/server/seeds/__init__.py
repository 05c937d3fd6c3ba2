"""Seed data, one module per domain. Dates are relative to the day on which a seed runs."""

from collections.abc import Awaitable, Callable

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.seeds import (
    accounts,
    auction,
    chat,
    farm,
    health,
    life_events,
    market,
    reference,
    reports,
    vets,
)
from yaylov.core.context import AppContext

SEEDS: list[Callable[[AsyncSession, AppContext], Awaitable[None]]] = [
    accounts.seed_accounts,
    reference.seed_reference,
    farm.seed_farms,
    life_events.seed_life_events,
    health.seed_health,
    vets.seed_vets,
    vets.seed_vet_requests,
    chat.seed_chat,
    market.seed_market,
    auction.seed_auction,
    vets.seed_vet_visits,
    reports.seed_reports,
]

# The record of applied seeds has its own schema, which Alembic does not inspect.
CREATE_SEED_TABLE = text(
    "CREATE SCHEMA IF NOT EXISTS dev; CREATE TABLE IF NOT EXISTS dev.seed (name text PRIMARY KEY)"
)
CLAIM_SEED = text("INSERT INTO dev.seed VALUES (:name) ON CONFLICT DO NOTHING RETURNING name")


async def apply_seeds(context: AppContext) -> None:
    """Run each seed that this database has not had, then close the context's connections."""
    async with context.engine.begin() as connection:
        await connection.execute(CREATE_SEED_TABLE)
    for seed in SEEDS:
        async with context.begin_session() as session:
            connection = await session.connection()
            if (await connection.execute(CLAIM_SEED, {"name": seed.__name__})).first():
                await seed(session, context)
    await context.engine.dispose()
