from yaylov.core.errors import ConflictError


class OwnReportTargetError(ConflictError):
    """Users cannot report themselves or their own product or lot."""

    reason = "own_report_target"
