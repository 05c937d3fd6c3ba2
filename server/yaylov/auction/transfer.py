"""Moves a sold animal to the buyer's farm."""

from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.auction.models import Lot
from yaylov.core.dates import get_local_date
from yaylov.farm.entities import ANIMAL
from yaylov.farm.models import Animal, AnimalStatus, DisposalReason
from yaylov.farm.schemas import MAX_TAG_LENGTH, AnimalProfile
from yaylov.farm.transfer import copy_measurements
from yaylov.health.transfer import copy_animal_history
from yaylov.photos.service import copy_photo
from yaylov.realtime.publisher import request_sync
from yaylov.sync.service import ServerWrite, write_records


async def find_free_tag(session: AsyncSession, owner_id: UUID, tag: str) -> str:
    """Return `tag`, or the first of `tag-2`, `tag-3`, ... that the owner does not use."""
    candidate, number = tag, 1
    owner_animals = select(Animal.id).where(Animal.owner_id == owner_id)
    while (
        await session.exec(owner_animals.where(col(Animal.tag_key) == candidate.lower()))
    ).first():
        number += 1
        suffix = f"-{number}"
        candidate = tag[: MAX_TAG_LENGTH - len(suffix)] + suffix
    return candidate


async def transfer_animal(
    session: AsyncSession, photo_directory: Path, lot: Lot, buyer_id: UUID, now: datetime
) -> None:
    """The buyer gets what the sold `lot` showed. The caller holds both owners' sync locks."""
    animal = await session.get_one(Animal, lot.animal_id)
    listing = AnimalProfile.model_validate(lot.animal_snapshot)
    today = get_local_date(now)
    copy_id = uuid4()
    tag = listing.tag and await find_free_tag(session, buyer_id, listing.tag)
    photo_id = listing.photo_id and await copy_photo(
        session,
        photo_directory,
        photo_id=listing.photo_id,
        source_owner_id=animal.owner_id,
        target_owner_id=buyer_id,
        now=now,
    )
    seller_fields = {
        "status": AnimalStatus.SOLD,
        "disposal_reason": DisposalReason.SOLD,
        "disposed_on": today,
        "disposal_price_uzs": lot.current_price_uzs,
        "disposal_cause": None,
        "sold_lot_id": lot.id,
    }
    buyer_fields = listing.model_dump(by_alias=False, exclude={"head_count"}) | {
        "tag": tag,
        "photo_id": photo_id,
        "acquired_on": today,
        "registered_on": today,
    }
    writes = [
        ServerWrite(ANIMAL, animal.owner_id, animal.id, seller_fields),
        ServerWrite(ANIMAL, buyer_id, copy_id, buyer_fields),
    ]
    await write_records(session, writes, now)
    await copy_measurements(
        session, animal, listing, target_animal_id=copy_id, target_owner_id=buyer_id, now=now
    )
    await copy_animal_history(
        session, animal, target_animal_id=copy_id, target_owner_id=buyer_id, now=now
    )
    lot.buyer_animal_id, lot.buyer_tag = copy_id, tag
    await request_sync(session, animal.owner_id)
    await request_sync(session, buyer_id)
