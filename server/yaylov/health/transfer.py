"""Passes an animal's history to its buyer."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid5

from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.farm.models import Animal
from yaylov.health.entities import HEALTH_RECORD, VACCINATION
from yaylov.health.history import list_records, list_vaccinations
from yaylov.sync.entity import SyncEntity
from yaylov.sync.models import SyncedModel
from yaylov.sync.service import ServerWrite, write_records

# The next dose of a given vaccination is a row of its own, so its copy must not schedule another.
NO_REPETITION = {"booster_after_days": None, "repeat_interval_months": None}


async def copy_animal_history(
    session: AsyncSession,
    source_animal: Animal,
    *,
    target_animal_id: UUID,
    target_owner_id: UUID,
    now: datetime,
) -> None:
    """Copy the records and vaccinations without their notes. A repeated call adds no rows."""

    def copy_row(entity: SyncEntity, row: SyncedModel, **overrides: Any) -> ServerWrite:
        fields = {name: getattr(row, name) for name in entity.default_values}
        fields |= {"animal_id": target_animal_id, "notes": None, **overrides}
        return ServerWrite(entity, target_owner_id, uuid5(target_animal_id, str(row.id)), fields)

    records = await list_records(session, source_animal)
    vaccinations = await list_vaccinations(session, source_animal)
    writes = [
        *(copy_row(HEALTH_RECORD, record) for record in reversed(records)),
        *(
            copy_row(VACCINATION, row, **(NO_REPETITION if row.done_date else {}))
            for row in vaccinations
        ),
    ]
    await write_records(session, writes, now)
