from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.auction.models import Lot
from yaylov.notifications.kinds import NotificationCategory, NotificationKind, SubjectType
from yaylov.notifications.service import create_notification


def create_kind(name: str, *, replaces_previous: bool = False) -> NotificationKind:
    return NotificationKind(
        f"auction.{name}", NotificationCategory.AUCTION, SubjectType.LOT, replaces_previous
    )


FIRST_BID = create_kind("firstBid")
OUTBID = create_kind("outbid", replaces_previous=True)
WON = create_kind("won")
LOST = create_kind("lost")
BUYER_FOUND = create_kind("buyerFound")
COUNTERPARTY_CONFIRMED = create_kind("counterpartyConfirmed")
CONFIRMATION_DUE = create_kind("confirmationDue")
SOLD = create_kind("sold")
BOUGHT = create_kind("bought")
UNSOLD = create_kind("unsold")


async def notify_about_lot(
    session: AsyncSession,
    lot: Lot,
    kind: NotificationKind,
    recipient_ids: Iterable[UUID | None],
    now: datetime,
    **extra_parameters: str,
) -> None:
    """A None in `recipient_ids` is a deleted account and is skipped."""
    parameters: dict[str, int | str] = {"priceUzs": lot.current_price_uzs, **extra_parameters}
    if lot.confirm_by:
        parameters["deadlineAt"] = lot.confirm_by.isoformat()
    for recipient_id in filter(None, recipient_ids):
        await create_notification(
            session, recipient_id, kind, subject_id=lot.id, parameters=parameters, now=now
        )
