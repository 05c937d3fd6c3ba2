"""The animal that a farmer attaches to a booking or consultation."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from yaylov.core.dates import get_local_date
from yaylov.core.errors import NotFoundError
from yaylov.farm.models import Animal
from yaylov.farm.profiles import get_animal_profiles
from yaylov.health.history import get_animal_history
from yaylov.photos.models import Photo
from yaylov.vets.errors import AnimalNotShareableError
from yaylov.vets.schemas import SharedAnimal, SharedAnimalDetail


async def require_own_animal(session: AsyncSession, animal_id: UUID | None, owner_id: UUID) -> None:
    if animal_id is None:
        return
    animal = await session.get(Animal, animal_id)
    if animal is None or animal.owner_id != owner_id or animal.is_deleted:
        raise AnimalNotShareableError


async def get_shared_animals(
    session: AsyncSession, animals: Sequence[Animal]
) -> dict[UUID, SharedAnimal]:
    """Return the profile of each animal by its id. The caller checks access."""
    profiles = await get_animal_profiles(session, animals) if animals else {}
    return {id: SharedAnimal(id=id, **dict(profile)) for id, profile in profiles.items()}


async def describe_shared_animal(
    session: AsyncSession, animal: Animal | None, now: datetime
) -> SharedAnimalDetail:
    if animal is None:
        raise NotFoundError("No animal is shared with the caller.")
    history = await get_animal_history(session, animal, get_local_date(now))
    shared_animals = await get_shared_animals(session, [animal])
    return SharedAnimalDetail(animal=shared_animals[animal.id], history=history)


async def is_photo_of_animals(
    session: AsyncSession, photo: Photo, animal_ids: SelectOfScalar[Any]
) -> bool:
    statement = select(Animal.id).where(
        col(Animal.id).in_(animal_ids),
        Animal.photo_id == photo.id,
        Animal.owner_id == photo.owner_id,
        sa.not_(col(Animal.is_deleted)),
    )
    return (await session.exec(statement)).first() is not None
