from yaylov.core.errors import ConflictError, ForbiddenError


class VetNotVerifiedError(ForbiddenError):
    """The operation requires a vet profile with status verified."""

    reason = "vet_not_verified"


class VetUnavailableError(ConflictError):
    """The vet is not listed, so takes no new bookings or consultations."""

    reason = "vet_unavailable"


class OwnVetProfileError(ConflictError):
    """The vet is the caller."""

    reason = "own_vet_profile"


class VetStatusChangedError(ConflictError):
    """The vet's current status does not permit this review decision."""

    reason = "vet_status_changed"


class TooManyRequestsToVetError(ConflictError):
    """The caller has reached the limit of open requests to this vet."""

    reason = "too_many_requests_to_vet"


class AnimalNotShareableError(ConflictError):
    """animalId is not an undeleted, synced animal of the caller."""

    reason = "animal_not_shareable"
