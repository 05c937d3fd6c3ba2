"""An animal's current weight and head count, by the rules of the app's `animalColumns`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.farm.events.models import FlockChange, Weighing
from yaylov.farm.models import Animal
from yaylov.farm.schemas import AnimalProfile


async def find_latest_weighings(
    session: AsyncSession, animal_ids: Sequence[UUID]
) -> dict[UUID, Weighing]:
    statement = (
        select(Weighing)
        .where(col(Weighing.animal_id).in_(animal_ids), ~col(Weighing.is_deleted))
        .ext(distinct_on(col(Weighing.animal_id)))
        .order_by(
            col(Weighing.animal_id),
            col(Weighing.weighed_on).desc(),
            col(Weighing.recorded_at_ms).desc(),
            col(Weighing.id).desc(),
        )
    )
    return {weighing.animal_id: weighing for weighing in await session.exec(statement)}


async def sum_flock_changes(session: AsyncSession, animal_ids: Sequence[UUID]) -> dict[UUID, int]:
    statement = (
        select(FlockChange.animal_id, func.sum(FlockChange.head_count_change))
        .where(col(FlockChange.animal_id).in_(animal_ids), ~col(FlockChange.is_deleted))
        .group_by(col(FlockChange.animal_id))
    )
    return dict((await session.exec(statement)).all())


def build_profile(animal: Animal, weighing: Weighing | None, change_sum: int) -> AnimalProfile:
    # Two phones can each record the loss of the same heads, so the sum can be negative.
    values = animal.model_dump(include=set(AnimalProfile.model_fields)) | {
        "head_count": max(0, change_sum) if animal.is_flock else 1
    }
    if weighing and (animal.weighed_on is None or weighing.weighed_on >= animal.weighed_on):
        values |= {
            "weight_kg": weighing.weight_kg,
            "weighed_on": weighing.weighed_on,
            "is_weight_estimated": weighing.is_estimated,
        }
    return AnimalProfile.model_validate(values)


async def get_animal_profiles(
    session: AsyncSession, animals: Sequence[Animal]
) -> dict[UUID, AnimalProfile]:
    """Return each animal's profile by its id. The caller checks access."""
    animal_ids = [animal.id for animal in animals]
    weighings = await find_latest_weighings(session, animal_ids)
    change_sums = await sum_flock_changes(session, animal_ids)
    return {
        animal.id: build_profile(animal, weighings.get(animal.id), change_sums.get(animal.id, 0))
        for animal in animals
    }
