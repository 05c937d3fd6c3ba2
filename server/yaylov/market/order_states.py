"""The order state machine."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from yaylov.market.models import Order, OrderAction, OrderStatus

RESPONSE_TIMEOUT = timedelta(hours=72)
RECEIPT_TIMEOUT = timedelta(days=7)


class OrderRole(StrEnum):
    BUYER = "buyer"
    SELLER = "seller"


@dataclass(frozen=True)
class Transition:
    # None when only the server performs it.
    role: OrderRole | None
    sources: set[OrderStatus]
    target: OrderStatus


UNSHIPPED_STATUSES = {OrderStatus.PLACED, OrderStatus.ACCEPTED}

TRANSITIONS = {
    OrderAction.ACCEPT: Transition(OrderRole.SELLER, {OrderStatus.PLACED}, OrderStatus.ACCEPTED),
    OrderAction.SHIP: Transition(OrderRole.SELLER, {OrderStatus.ACCEPTED}, OrderStatus.SHIPPED),
    OrderAction.RECEIVE: Transition(OrderRole.BUYER, {OrderStatus.SHIPPED}, OrderStatus.RECEIVED),
    OrderAction.CANCEL: Transition(OrderRole.BUYER, {OrderStatus.PLACED}, OrderStatus.CANCELLED),
    OrderAction.DECLINE: Transition(OrderRole.SELLER, UNSHIPPED_STATUSES, OrderStatus.CANCELLED),
    OrderAction.EXPIRE: Transition(None, {OrderStatus.PLACED}, OrderStatus.CANCELLED),
    OrderAction.CLOSE: Transition(None, {OrderStatus.SHIPPED}, OrderStatus.RECEIVED),
    OrderAction.TERMINATE: Transition(None, UNSHIPPED_STATUSES, OrderStatus.CANCELLED),
}

# The column of `Order` that records when each status was entered.
TIMESTAMP_COLUMNS = {
    OrderStatus.PLACED: "created_at",
    OrderStatus.ACCEPTED: "accepted_at",
    OrderStatus.SHIPPED: "shipped_at",
    OrderStatus.RECEIVED: "received_at",
    OrderStatus.CANCELLED: "cancelled_at",
}


def get_response_deadline(order: Order) -> datetime | None:
    """Return when the server stops waiting for the seller's answer or the buyer's receipt."""
    if order.status is OrderStatus.PLACED:
        return order.created_at + RESPONSE_TIMEOUT
    if order.status is OrderStatus.SHIPPED and order.shipped_at is not None:
        return order.shipped_at + RECEIPT_TIMEOUT
    return None


def list_available_actions(order: Order, role: OrderRole, now: datetime) -> list[OrderAction]:
    """An order past its response deadline has none, even before a job has ended it."""
    deadline = get_response_deadline(order)
    if deadline is not None and now >= deadline:
        return []
    return [
        action
        for action, transition in TRANSITIONS.items()
        if transition.role is role and order.status in transition.sources
    ]
