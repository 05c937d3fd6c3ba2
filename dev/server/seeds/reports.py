from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.seeds.ids import get_profile_id, get_seed_id
from yaylov.auction.models import Lot, LotStatus
from yaylov.core.context import AppContext
from yaylov.moderation.models import Report, ReportReason, ReportTargetType


async def seed_reports(session: AsyncSession, context: AppContext) -> None:
    """One open report of each target type, for the admin console."""
    live_lots = select(Lot).where(Lot.status == LotStatus.LIVE).order_by(col(Lot.id))
    lot = (await session.exec(live_lots.limit(1))).one()
    reports = [
        Report(
            target_type=ReportTargetType.PRODUCT,
            target_id=get_seed_id("product", "Buzoq emizgichi"),
            target_owner_id=get_profile_id("seller-4"),
            reason=ReportReason.MISLEADING,
            comment="Qoʻngʻiroq qilsam, narxi ikki barobar qimmat ekan.",
        ),
        Report(
            target_type=ReportTargetType.LOT,
            target_id=lot.id,
            target_owner_id=lot.seller_id,
            reason=ReportReason.FRAUD,
            comment="Hayvonni koʻrsatmasdan oldindan pul soʻrayapti.",
        ),
        Report(
            target_type=ReportTargetType.USER,
            target_id=get_profile_id("seller-3"),
            target_owner_id=get_profile_id("seller-3"),
            reason=ReportReason.SPAM,
            comment="Каждый день присылает рекламу.",
        ),
    ]
    for index, report in enumerate(reports):
        report.id = get_seed_id("report", report.target_type)
        report.reporter_id = get_profile_id("farmer-2")
        report.created_at = context.services.clock.now() - timedelta(hours=30 - 9 * index)
    session.add_all(reports)
