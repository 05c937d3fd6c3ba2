from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.seeds.ids import get_profile_id, get_seed_id
from yaylov.auction.models import Lot, LotStatus
from yaylov.core.context import AppContext
from yaylov.moderation.models import Report, ReportReason, ReportTargetType


async def seed_reports(session: AsyncSession, context: AppContext) -> None:
    """One open report of each target type, for the admin console."""
    lot_seller_id = get_profile_id("breeder-1")
    live_lots = select(Lot).where(Lot.status == LotStatus.LIVE, Lot.seller_id == lot_seller_id)
    lot = (await session.exec(live_lots.order_by(col(Lot.id)).limit(1))).one()
    seller_id = get_profile_id("seller-3")
    # target type, target id, its owner's id, reason, comment
    reports = [
        (
            ReportTargetType.PRODUCT,
            get_seed_id("product", "Buzoq emizgichi"),
            get_profile_id("seller-4"),
            ReportReason.MISLEADING,
            "Qoʻngʻiroq qilsam, narxi ikki barobar qimmat ekan.",
        ),
        (
            ReportTargetType.LOT,
            lot.id,
            lot_seller_id,
            ReportReason.FRAUD,
            "Hayvonni koʻrsatmasdan oldindan pul soʻrayapti.",
        ),
        (
            ReportTargetType.USER,
            seller_id,
            seller_id,
            ReportReason.SPAM,
            "Каждый день присылает рекламу.",
        ),
    ]
    session.add_all(
        Report(
            id=get_seed_id("report", target_type),
            reporter_id=get_profile_id("farmer-2"),
            target_type=target_type,
            target_id=target_id,
            target_owner_id=owner_id,
            reason=reason,
            comment=comment,
            created_at=context.services.clock.now() - timedelta(hours=30 - 9 * index),
        )
        for index, (target_type, target_id, owner_id, reason, comment) in enumerate(reports)
    )
