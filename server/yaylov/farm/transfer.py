"""Passes an animal's weight history and head count to its buyer."""

from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid5

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.dates import get_local_date
from yaylov.farm.events.entities import FLOCK_CHANGE, WEIGHING
from yaylov.farm.events.models import FlockChangeReason, Weighing
from yaylov.farm.models import Animal
from yaylov.farm.schemas import AnimalProfile
from yaylov.sync.entity import SyncEntity
from yaylov.sync.service import ServerWrite, write_records

COPIED_WEIGHING_FIELDS = {"weight_kg", "weighed_on", "is_estimated", "recorded_at_ms"}


async def list_weights_before(
    session: AsyncSession, animal: Animal, end_date: date
) -> list[dict[str, Any]]:
    """Return the weighing fields of each weight, the one at registration included."""
    statement = (
        select(Weighing)
        .where(Weighing.animal_id == animal.id, Weighing.weighed_on < end_date)
        .where(~col(Weighing.is_deleted))
        .order_by(col(Weighing.id))
    )
    weights = [
        row.model_dump(include=COPIED_WEIGHING_FIELDS) for row in await session.exec(statement)
    ]
    if animal.weight_kg and animal.weighed_on and animal.weighed_on < end_date:
        weights.append(
            {
                "weight_kg": animal.weight_kg,
                "weighed_on": animal.weighed_on,
                "is_estimated": animal.is_weight_estimated,
                "recorded_at_ms": 0,
            }
        )
    return weights


async def copy_measurements(
    session: AsyncSession,
    source_animal: Animal,
    listing: AnimalProfile,
    *,
    target_animal_id: UUID,
    target_owner_id: UUID,
    now: datetime,
) -> None:
    """Complete the buyer's animal, whose own row already holds the weight of `listing`.

    Breedings, yields and the flock's past changes stay private to the seller.
    """

    def create_write(entity: SyncEntity, key: str, fields: dict[str, Any]) -> ServerWrite:
        row_id = uuid5(target_animal_id, f"{entity.name}/{key}")
        return ServerWrite(
            entity, target_owner_id, row_id, fields | {"animal_id": target_animal_id}
        )

    writes = []
    if listing.weighed_on:
        weights = await list_weights_before(session, source_animal, listing.weighed_on)
        writes += [create_write(WEIGHING, str(index), row) for index, row in enumerate(weights)]
    if listing.is_flock and listing.head_count > 0:
        purchase = {
            "date": get_local_date(now),
            "reason": FlockChangeReason.BOUGHT,
            "head_count_change": listing.head_count,
        }
        writes.append(create_write(FLOCK_CHANGE, "purchase", purchase))
    await write_records(session, writes, now)
