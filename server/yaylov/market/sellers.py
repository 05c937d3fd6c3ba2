from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.market.errors import SellerProfileRequiredError
from yaylov.market.listings import refresh_seller_listings
from yaylov.market.models import LicenceStatus, Seller
from yaylov.market.schemas import SellerUpdate


async def lock_seller(session: AsyncSession, profile_id: UUID) -> Seller | None:
    return await session.get(
        Seller, profile_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def ensure_seller(session: AsyncSession, new_seller: Seller) -> Seller:
    """Insert `new_seller` unless the account has a seller row, and return the row locked."""
    await session.exec(insert(Seller).values(new_seller.model_dump()).on_conflict_do_nothing())
    return await session.get_one(
        Seller, new_seller.profile_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def save_seller(
    session: AsyncSession, profile: Profile, update: SellerUpdate, now: datetime
) -> Seller:
    details = update.model_dump(by_alias=False, exclude={"licence_number"})
    seller = await ensure_seller(session, Seller(**details, profile_id=profile.id, created_at=now))
    has_new_region = update.region != seller.region
    has_new_licence = update.licence_number != seller.licence_number
    seller.sqlmodel_update(details)
    if has_new_licence:
        submit_licence(seller, update.licence_number, now)
    profile.is_seller = True
    if has_new_region or has_new_licence:
        await refresh_seller_listings(session, seller)
    return seller


def submit_licence(seller: Seller, licence_number: str | None, now: datetime) -> None:
    """An approval holds for one number only."""
    seller.licence_number = licence_number
    seller.licence_status = LicenceStatus.PENDING if licence_number else LicenceStatus.NONE
    seller.licence_submitted_at = now if licence_number else None
    seller.licence_rejection_reason = None


async def require_seller(session: AsyncSession, profile: Profile, now: datetime) -> Seller:
    """Return the account's seller row, locked.

    An account that only set `isSeller` through PATCH /profile sells under its own contact details.
    """
    if not profile.is_seller:
        raise SellerProfileRequiredError
    if seller := await lock_seller(session, profile.id):
        return seller
    if profile.name is None or profile.phone is None or profile.region is None:
        raise SellerProfileRequiredError
    default_seller = Seller(
        profile_id=profile.id,
        shop_name=profile.name,
        phone=profile.phone,
        region=profile.region,
        created_at=now,
    )
    return await ensure_seller(session, default_seller)
