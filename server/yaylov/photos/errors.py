from yaylov.core.errors import ApiError, ConflictError, InvalidRequestError, PayloadTooLargeError


class InvalidPhotoError(InvalidRequestError):
    """file is not a complete JPEG, PNG or WebP image."""

    reason = "invalid_photo"


class PhotoTooLargeError(PayloadTooLargeError):
    """file exceeds 10 MB, or 50 megapixels as JPEG, or 12.5 megapixels as PNG or WebP."""

    reason = "photo_too_large"


class PhotoQuotaExceededError(ConflictError):
    """The account already stores its maximum number of photos."""

    reason = "photo_quota_exceeded"


class StorageFullError(ApiError):
    """The server has no disk space for the photo; retry later."""

    status_code = 507
    reason = "storage_full"
