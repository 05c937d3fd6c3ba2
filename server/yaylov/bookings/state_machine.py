"""The statuses of a booking, who may move it between them, and when an open one expires."""

from datetime import datetime, timedelta
from enum import StrEnum

ANSWER_TIMEOUT = timedelta(hours=24)
COMPLETION_TIMEOUT = timedelta(days=7)


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class Actor(StrEnum):
    FARMER = "farmer"
    VET = "vet"
    SYSTEM = "system"


class CancellationCause(StrEnum):
    FARMER = "farmer"
    VET = "vet"
    UNANSWERED = "unanswered"
    NOT_COMPLETED = "not_completed"
    ACCOUNT_UNAVAILABLE = "account_unavailable"


# (source, target) -> the actors who may make that transition.
TRANSITIONS = {
    (BookingStatus.REQUESTED, BookingStatus.CONFIRMED): {Actor.VET},
    (BookingStatus.REQUESTED, BookingStatus.DECLINED): {Actor.VET},
    (BookingStatus.REQUESTED, BookingStatus.CANCELLED): {Actor.FARMER, Actor.SYSTEM},
    (BookingStatus.CONFIRMED, BookingStatus.CANCELLED): {Actor.FARMER, Actor.VET, Actor.SYSTEM},
    (BookingStatus.CONFIRMED, BookingStatus.COMPLETED): {Actor.VET},
}

OPEN_STATUSES = (BookingStatus.REQUESTED, BookingStatus.CONFIRMED)
SLOT_HOLDING_STATUSES = (*OPEN_STATUSES, BookingStatus.COMPLETED)


def is_transition_allowed(source: BookingStatus, target: BookingStatus, actor: Actor) -> bool:
    return actor in TRANSITIONS.get((source, target), set())


def list_actors(target: BookingStatus) -> set[Actor]:
    """Return the actors who may reach `target` from some status."""
    return {actor for (_, to), actors in TRANSITIONS.items() if to == target for actor in actors}


def get_expiry_time(
    status: BookingStatus, *, start: datetime, end: datetime, now: datetime
) -> datetime | None:
    """Return when a booking that enters `status` at `now` expires; None for a final status."""
    if status == BookingStatus.REQUESTED:
        return min(now + ANSWER_TIMEOUT, start)
    if status == BookingStatus.CONFIRMED:
        return end + COMPLETION_TIMEOUT
    return None
