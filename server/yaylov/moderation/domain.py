from sqlmodel import col

from yaylov.accounts.models import Profile
from yaylov.domain import Domain
from yaylov.moderation.models import ReportTargetType
from yaylov.moderation.router import router
from yaylov.moderation.service import ReportTarget

DOMAIN = Domain(
    routers=[router],
    report_targets=[ReportTarget(ReportTargetType.USER, col(Profile.id), col(Profile.id))],
)
