"""What a seller does before the first bid: listing a lot and withdrawing it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.auction import errors
from yaylov.auction.closing import close_unsold_lot
from yaylov.auction.models import Lot, LotStatus, UnsoldCause
from yaylov.auction.queries import lock_lot
from yaylov.auction.schemas import LotCreate
from yaylov.core.errors import NotFoundError
from yaylov.farm.models import Animal, AnimalStatus
from yaylov.sync.service import lock_owners

MIN_DURATION = timedelta(minutes=1)
MAX_DURATION = timedelta(days=14)
# `endsAt` is computed before the request travels, so exactly 1 minute arrives as slightly less.
TRANSIT_TOLERANCE = timedelta(seconds=5)


async def create_lot(
    session: AsyncSession, seller: Profile, content: LotCreate, now: datetime
) -> Lot:
    # Orders this request with its retries, and with a sync that removes the animal.
    await lock_owners(session, seller.id)
    if await session.get(Lot, content.id) is None:
        await validate_listing(session, seller.id, content, now)
        values = Lot(
            **content.model_dump(by_alias=False, exclude={"description"}),
            description=content.description or None,
            seller_id=seller.id,
            region=seller.region,
            current_price_uzs=content.start_price_uzs,
            created_at=now,
        ).model_dump()
        await session.exec(insert(Lot).values(values).on_conflict_do_nothing())
    lot = await session.get(Lot, content.id)
    if lot is None:
        raise errors.AnimalAlreadyListedError
    if lot.seller_id != seller.id:
        raise NotFoundError(f"Lot {content.id} belongs to another account.")
    return lot


async def validate_listing(
    session: AsyncSession, seller_id: UUID, content: LotCreate, now: datetime
) -> None:
    duration = content.ends_at - now
    if not MIN_DURATION - TRANSIT_TOLERANCE <= duration <= MAX_DURATION + TRANSIT_TOLERANCE:
        raise errors.InvalidLotDurationError
    animal = await session.get(Animal, content.animal_id)
    if animal is None or animal.owner_id != seller_id:
        raise NotFoundError(f"Animal {content.animal_id} does not exist.")
    if animal.is_deleted or animal.status is not AnimalStatus.ACTIVE:
        raise errors.AnimalNotListableError


async def withdraw_lot(session: AsyncSession, lot_id: UUID, seller_id: UUID, now: datetime) -> Lot:
    lot = await lock_lot(session, lot_id)
    if lot.seller_id != seller_id:
        raise NotFoundError
    if lot.bid_count > 0:
        raise errors.LotHasBidsError
    if lot.status is LotStatus.LIVE:
        await close_unsold_lot(session, lot, UnsoldCause.WITHDRAWN, now, actor_id=seller_id)
    return lot
