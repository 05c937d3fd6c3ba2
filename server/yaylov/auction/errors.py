from yaylov.core.errors import ConflictError, InvalidRequestError


class BidTooLowError(ConflictError):
    """The bid is below params.minimumBidUzs."""

    reason = "bid_too_low"


class LotClosedError(ConflictError):
    """The lot is no longer live."""

    reason = "lot_closed"


class OwnLotError(ConflictError):
    """The bidder is the lot's seller."""

    reason = "own_lot"


class LotHasBidsError(ConflictError):
    """A lot can be withdrawn only before its first bid."""

    reason = "lot_has_bids"


class AnimalNotListableError(ConflictError):
    """animalId names an animal that is deleted or no longer active."""

    reason = "animal_not_listable"


class AnimalAlreadyListedError(ConflictError):
    """animalId is already in an open lot."""

    reason = "animal_already_listed"


class InvalidLotDurationError(InvalidRequestError):
    """endsAt must be from 1 minute to 14 days ahead."""

    reason = "invalid_lot_duration"


class DealClosedError(ConflictError):
    """The lot is not awaiting confirmation."""

    reason = "deal_closed"


class DealAlreadyConfirmedError(ConflictError):
    """The caller has confirmed the handover, and a confirmation is final."""

    reason = "deal_already_confirmed"
