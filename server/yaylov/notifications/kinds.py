from dataclasses import dataclass
from enum import StrEnum


class NotificationCategory(StrEnum):
    """Each has a switch in the app's settings."""

    BOOKINGS = "bookings"
    MESSAGES = "messages"
    ORDERS = "orders"
    AUCTION = "auction"
    ACCOUNT = "account"


class SubjectType(StrEnum):
    """What a notification or a conversation is about."""

    ANIMAL = "animal"
    BOOKING = "booking"
    CONSULTATION = "consultation"
    CONVERSATION = "conversation"
    LOT = "lot"
    ORDER = "order"
    PRODUCT = "product"
    SELLER_PROFILE = "seller_profile"
    VET_PROFILE = "vet_profile"


@dataclass(frozen=True)
class NotificationKind:
    """Declared by the domain that sends it.

    `name` is `<catalogue>.<key>`: "market.orderPlaced" is worded by `notifications.orderPlaced`
    in the app's `market` catalogue.
    """

    name: str
    category: NotificationCategory
    subject_type: SubjectType
    # Whether it deletes the recipient's earlier entry of this kind and subject.
    replaces_previous: bool = False
