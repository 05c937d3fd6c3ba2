from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.auction.models import Lot
from yaylov.auction.schemas import LotState, LotUpdatedEvent
from yaylov.realtime.publisher import publish_to_topic


def get_lot_topic(lot_id: UUID) -> str:
    return f"lot:{lot_id}"


def create_lot_event(lot: Lot) -> LotUpdatedEvent:
    return LotUpdatedEvent(lot_id=lot.id, **dict(LotState.model_validate(lot)))


async def publish_lot_change(session: AsyncSession, lot: Lot) -> None:
    """The caller holds the lot's row lock, so versions are published in order."""
    lot.version += 1
    await publish_to_topic(session, get_lot_topic(lot.id), create_lot_event(lot))
