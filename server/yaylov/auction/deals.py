"""What the seller and the winner do after bidding has ended."""

from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.auction import notifications
from yaylov.auction.animals import describe_animal
from yaylov.auction.closing import close_lot, close_unsold_lot
from yaylov.auction.errors import DealAlreadyConfirmedError, DealClosedError
from yaylov.auction.events import publish_lot_change
from yaylov.auction.models import DealDecision, Lot, LotStatus, UnsoldCause
from yaylov.auction.notifications import notify_about_lot
from yaylov.auction.queries import get_visible_lot, lock_lot
from yaylov.auction.transfer import transfer_animal
from yaylov.chat.service import open_conversation
from yaylov.core.errors import NotFoundError
from yaylov.notifications.kinds import SubjectType
from yaylov.sync.service import lock_owners


async def get_deal(session: AsyncSession, lot_id: UUID, party_id: UUID) -> tuple[Lot, UUID]:
    """Return the lot and the other party's id."""
    lot = await get_visible_lot(session, lot_id, party_id)
    if party_id not in (lot.seller_id, lot.leader_id):
        raise NotFoundError("The caller is neither the seller nor the leader of the lot.")
    counterparty_id = lot.get_counterparty_id(party_id)
    if not lot.is_deal_party(party_id) or counterparty_id is None:
        raise DealClosedError
    return lot, counterparty_id


async def record_decision(
    session: AsyncSession, lot: Lot, *, is_seller: bool, is_confirmed: bool, now: datetime
) -> bool:
    """Return False if the request repeats the party's stored decision."""
    decision = await session.get(DealDecision, (lot.id, is_seller))
    if decision and decision.is_confirmed == is_confirmed:
        return False
    if lot.status is not LotStatus.ENDED or lot.confirm_by is None or now >= lot.confirm_by:
        raise DealClosedError
    if decision:
        raise DealAlreadyConfirmedError
    session.add(
        DealDecision(lot_id=lot.id, is_seller=is_seller, is_confirmed=is_confirmed, decided_at=now)
    )
    return True


async def complete_sale(
    session: AsyncSession, photo_directory: Path, lot: Lot, buyer_id: UUID, now: datetime
) -> None:
    await close_lot(session, lot, None)
    await transfer_animal(session, photo_directory, lot, buyer_id, now)
    listed_tag = (await describe_animal(session, lot)).tag
    explanation = {}
    if listed_tag and lot.buyer_tag and lot.buyer_tag != listed_tag:
        explanation = {"context": "retagged", "listedTag": listed_tag, "tag": lot.buyer_tag}
    await notify_about_lot(session, lot, notifications.SOLD, [lot.seller_id], now)
    await notify_about_lot(session, lot, notifications.BOUGHT, [buyer_id], now, **explanation)


async def confirm_deal(
    session: AsyncSession, photo_directory: Path, lot_id: UUID, party_id: UUID, now: datetime
) -> Lot:
    _, counterparty_id = await get_deal(session, lot_id, party_id)
    await lock_owners(session, party_id, counterparty_id)
    lot = await lock_lot(session, lot_id)
    is_seller = party_id == lot.seller_id
    if not await record_decision(session, lot, is_seller=is_seller, is_confirmed=True, now=now):
        return lot

    lot.seller_confirmed = lot.seller_confirmed or is_seller
    lot.buyer_confirmed = lot.buyer_confirmed or not is_seller
    if lot.seller_confirmed and lot.buyer_confirmed:
        buyer_id = counterparty_id if is_seller else party_id
        await complete_sale(session, photo_directory, lot, buyer_id, now)
    else:
        await publish_lot_change(session, lot)
        kind = notifications.COUNTERPARTY_CONFIRMED
        await notify_about_lot(session, lot, kind, [counterparty_id], now)
    return lot


async def decline_deal(session: AsyncSession, lot_id: UUID, party_id: UUID, now: datetime) -> Lot:
    await get_deal(session, lot_id, party_id)
    lot = await lock_lot(session, lot_id)
    is_seller = party_id == lot.seller_id
    if await record_decision(session, lot, is_seller=is_seller, is_confirmed=False, now=now):
        lot.is_abandoned_by_seller, lot.is_abandoned_by_buyer = is_seller, not is_seller
        cause = UnsoldCause.SELLER_DECLINED if is_seller else UnsoldCause.BUYER_DECLINED
        await close_unsold_lot(session, lot, cause, now, actor_id=party_id)
    return lot


async def open_deal_conversation(
    session: AsyncSession, lot_id: UUID, party_id: UUID, now: datetime
) -> UUID:
    lot, counterparty_id = await get_deal(session, lot_id, party_id)
    if lot.status is LotStatus.UNSOLD:
        raise DealClosedError
    animal = await describe_animal(session, lot)
    conversation = await open_conversation(
        session,
        initiator_id=party_id,
        recipient_id=counterparty_id,
        subject_type=SubjectType.LOT,
        subject_id=lot.id,
        subject_title=" · ".join(filter(None, [animal.tag, animal.name or animal.breed])),
        now=now,
    )
    return conversation.id
