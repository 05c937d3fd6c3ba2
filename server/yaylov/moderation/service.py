from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.errors import NotFoundError
from yaylov.moderation.errors import OwnReportTargetError
from yaylov.moderation.models import Report, ReportTargetType
from yaylov.moderation.schemas import ReportCreate


@dataclass(frozen=True)
class ReportTarget:
    """A table whose rows can be reported. Its domain lists it in `Domain.report_targets`."""

    type: ReportTargetType
    id_column: Mapped[UUID]
    owner_id_column: Mapped[UUID] | Mapped[UUID | None]


async def get_target_owner_id(
    session: AsyncSession, target: ReportTarget | None, target_id: UUID
) -> UUID:
    if target is not None:
        statement = select(target.owner_id_column).where(target.id_column == target_id)
        if owner_id := (await session.exec(statement)).first():
            return owner_id
    raise NotFoundError(f"targetId {target_id} does not exist.")


async def create_report(
    session: AsyncSession,
    reporter_id: UUID,
    content: ReportCreate,
    targets: Mapping[ReportTargetType, ReportTarget],
    now: datetime,
) -> None:
    """A repeated request, or a second report of a target that awaits review, adds nothing."""
    owner_id = await get_target_owner_id(
        session, targets.get(content.target_type), content.target_id
    )
    if owner_id == reporter_id:
        raise OwnReportTargetError
    report = Report(
        **content.model_dump(by_alias=False),
        reporter_id=reporter_id,
        target_owner_id=owner_id,
        created_at=now,
    )
    await session.exec(insert(Report).values(report.model_dump()).on_conflict_do_nothing())
    stored_report = await session.get(Report, content.id)
    if stored_report is not None and stored_report.reporter_id != reporter_id:
        raise NotFoundError(f"Report {content.id} belongs to another account.")
