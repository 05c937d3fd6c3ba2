"""What suspension and deletion both do to an account's dealings with other users."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.auction.takedown import settle_auctions
from yaylov.market.administration import resume_market_activity, suspend_market_activity
from yaylov.vet_lifecycle.service import settle_vet_care


async def settle_open_business(session: AsyncSession, profile_id: UUID, now: datetime) -> None:
    """Unlist products and end open bookings, consultations, orders and lots, with notice."""
    await settle_vet_care(session, profile_id, now)
    await suspend_market_activity(session, profile_id, now)
    await settle_auctions(session, profile_id, now)


async def resume_listings(session: AsyncSession, profile: Profile) -> None:
    """List the products again, unless the account is still suspended or awaiting deletion."""
    if profile.is_active:
        await resume_market_activity(session, profile.id)
