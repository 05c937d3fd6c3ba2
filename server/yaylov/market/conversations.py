"""A buyer and a seller share one conversation per product, reached from it or from an order."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.chat.service import open_conversation
from yaylov.core.errors import NotFoundError
from yaylov.market.errors import OwnProductError
from yaylov.market.order_queries import get_own_order
from yaylov.market.products import get_visible_product
from yaylov.market.schemas import MarketConversationResponse
from yaylov.notifications.kinds import SubjectType


async def open_product_conversation(
    session: AsyncSession, product_id: UUID, buyer_id: UUID, now: datetime
) -> MarketConversationResponse:
    product = await get_visible_product(session, product_id, buyer_id)
    if product.seller_id == buyer_id:
        raise OwnProductError
    conversation = await open_conversation(
        session,
        initiator_id=buyer_id,
        recipient_id=product.seller_id,
        subject_type=SubjectType.PRODUCT,
        subject_id=product.id,
        subject_title=product.title,
        now=now,
    )
    return MarketConversationResponse(id=conversation.id)


async def open_order_conversation(
    session: AsyncSession, order_id: UUID, party_id: UUID, now: datetime
) -> MarketConversationResponse:
    order = await get_own_order(session, order_id, party_id)
    counterparty_id = order.seller_id if party_id == order.buyer_id else order.buyer_id
    if counterparty_id is None or order.product_id is None:
        raise NotFoundError("The other party's account is erased.")
    conversation = await open_conversation(
        session,
        initiator_id=party_id,
        recipient_id=counterparty_id,
        subject_type=SubjectType.PRODUCT,
        subject_id=order.product_id,
        subject_title=order.title,
        now=now,
    )
    return MarketConversationResponse(id=conversation.id)
