from yaylov.core.errors import ConflictError


class SlotTakenError(ConflictError):
    """Another booking holds the slot."""

    reason = "slot_taken"


class SlotUnavailableError(ConflictError):
    """The slot has started, is blocked, or is no longer in the vet's schedule."""

    reason = "slot_unavailable"


class SlotOverlapError(ConflictError):
    """Two working periods on the same weekday overlap."""

    reason = "slot_overlap"


class BookingStatusChangedError(ConflictError):
    """The booking's current status does not permit this operation."""

    reason = "booking_status_changed"


class AnimalNotSharedError(ConflictError):
    """entries require that animalId is the animal currently shared through the booking."""

    reason = "animal_not_shared"
