from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.market.models import Order, OrderAction
from yaylov.notifications.kinds import NotificationCategory, NotificationKind, SubjectType
from yaylov.notifications.service import create_notification

LICENCE_APPROVED = NotificationKind(
    "market.licenceApproved", NotificationCategory.ACCOUNT, SubjectType.SELLER_PROFILE
)
LICENCE_REJECTED = NotificationKind(
    "market.licenceRejected", NotificationCategory.ACCOUNT, SubjectType.SELLER_PROFILE
)
PRODUCT_HIDDEN = NotificationKind(
    "market.productHidden", NotificationCategory.ACCOUNT, SubjectType.PRODUCT
)
ORDER_KIND_NAMES = {
    OrderAction.PLACE: "market.orderPlaced",
    OrderAction.ACCEPT: "market.orderAccepted",
    OrderAction.SHIP: "market.orderShipped",
    OrderAction.RECEIVE: "market.orderReceived",
    OrderAction.CANCEL: "market.orderCancelled",
    OrderAction.DECLINE: "market.orderDeclined",
    OrderAction.EXPIRE: "market.orderExpired",
    OrderAction.CLOSE: "market.orderClosed",
    OrderAction.TERMINATE: "market.orderTerminated",
}


async def notify_order_parties(
    session: AsyncSession, order: Order, actor_id: UUID | None, now: datetime
) -> None:
    """Announce `order.last_action` to each party other than `actor_id`."""
    kind = NotificationKind(
        ORDER_KIND_NAMES[order.last_action], NotificationCategory.ORDERS, SubjectType.ORDER
    )
    parameters: dict[str, int | str] = {"title": order.title, "totalUzs": order.total_uzs}
    if order.last_action is OrderAction.SHIP:
        parameters["context"] = order.delivery.value
    if order.decline_reason is not None:
        parameters["reason"] = order.decline_reason
    for party_id in (order.buyer_id, order.seller_id):
        if party_id is not None and party_id != actor_id:
            await create_notification(
                session,
                party_id,
                kind,
                subject_id=order.id,
                parameters=parameters,
                # Only the reason is a party's own text, to be erased with their account.
                actor_id=actor_id if order.decline_reason else None,
                now=now,
            )
