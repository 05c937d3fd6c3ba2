"""The listed animal as bidders see it."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.auction.models import OPEN_STATUSES, Lot, build_status_condition
from yaylov.farm.models import Animal
from yaylov.farm.profiles import get_animal_profiles
from yaylov.farm.schemas import AnimalProfile
from yaylov.photos.models import Photo


async def describe_animals(session: AsyncSession, lots: Sequence[Lot]) -> dict[UUID, AnimalProfile]:
    """Return each lot's animal by lot id: current while the lot is open, then as it was."""
    descriptions = {
        lot.id: AnimalProfile.model_validate(lot.animal_snapshot)
        for lot in lots
        if lot.animal_snapshot
    }
    lot_ids = {lot.animal_id: lot.id for lot in lots if lot.id not in descriptions}
    if lot_ids:
        statement = select(Animal).where(col(Animal.id).in_(lot_ids))
        profiles = await get_animal_profiles(session, (await session.exec(statement)).all())
        descriptions |= {lot_ids[animal_id]: profile for animal_id, profile in profiles.items()}
    return descriptions


async def describe_animal(session: AsyncSession, lot: Lot) -> AnimalProfile:
    return (await describe_animals(session, [lot]))[lot.id]


async def can_view_lot_photo(session: AsyncSession, photo: Photo, _viewer: Profile) -> bool:
    is_current = build_status_condition(*OPEN_STATUSES) & (col(Animal.photo_id) == photo.id)
    is_in_snapshot = Lot.get_table().c.animal_snapshot["photoId"].astext == str(photo.id)
    statement = (
        select(Lot.id)
        .join(Animal, col(Animal.id) == Lot.animal_id)
        .where(Lot.seller_id == photo.owner_id, ~col(Lot.is_hidden), ~col(Animal.is_deleted))
        .where(is_current | is_in_snapshot)
        .limit(1)
    )
    return (await session.exec(statement)).first() is not None
