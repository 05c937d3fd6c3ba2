from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, aliased
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.admin.audit import AdminContext
from yaylov.admin.errors import ReportResolvedError
from yaylov.admin.listing import ListParams, build_account_object, fetch_list
from yaylov.admin.models import AuditAction
from yaylov.admin.schemas import ReportAction, ReportResolution, ReportReviewPage
from yaylov.admin.suspension import suspend_account
from yaylov.auction.models import Lot
from yaylov.auction.takedown import hide_lot
from yaylov.core.errors import InvalidRequestError, NotFoundError
from yaylov.market import administration as market
from yaylov.market.models import Product
from yaylov.moderation.models import Report, ReportTargetType


def is_target(
    target_type: ReportTargetType, target_id: UUID | Mapped[UUID]
) -> sa.ColumnElement[bool]:
    """Clients choose ids, so a product, a lot and a user may share one."""
    return (col(Report.target_type) == target_type) & (col(Report.target_id) == target_id)


async def list_reports(
    session: AsyncSession, params: ListParams, *, is_resolved: bool
) -> ReportReviewPage:
    reporter = aliased(Profile)
    statement = (
        sa.select(
            Report.get_table(),
            build_account_object(reporter).label("reporter"),
            build_account_object().label("owner"),
            col(Product.title),
            func.coalesce(Product.description, Lot.description).label("description"),
            func.coalesce(Product.price_uzs, Lot.current_price_uzs).label("price_uzs"),
            col(Product.photo_id),
            func.coalesce(Product.is_hidden, Lot.is_hidden).label("is_hidden"),
        )
        .select_from(Report)
        .join(reporter, col(reporter.id) == Report.reporter_id)
        .join(Profile, col(Profile.id) == Report.target_owner_id)
        .outerjoin(Product, is_target(ReportTargetType.PRODUCT, col(Product.id)))
        .outerjoin(Lot, is_target(ReportTargetType.LOT, col(Lot.id)))
        .where(col(Report.resolved_at).is_not(None) == is_resolved)
    )
    return await fetch_list(
        session,
        ReportReviewPage,
        statement,
        params,
        search_columns=[Profile.name, Profile.email, reporter.name, Product.title, Report.comment],
        order_by=[Report.created_at, Report.id],
    )


async def set_product_hidden(
    context: AdminContext, product_id: UUID, *, is_hidden: bool, reason: str | None = None
) -> None:
    product = await market.set_product_hidden(
        context.session, product_id, is_hidden=is_hidden, now=context.now
    )
    await context.record_action(
        AuditAction.HIDE_PRODUCT if is_hidden else AuditAction.RESTORE_PRODUCT,
        account_id=product.seller_id,
        target_id=product_id,
        title=product.title,
        reason=reason,
    )


async def hide_target(context: AdminContext, report: Report, reason: str | None) -> None:
    if report.target_type is ReportTargetType.PRODUCT:
        await set_product_hidden(context, report.target_id, is_hidden=True, reason=reason)
    elif report.target_type is ReportTargetType.LOT:
        lot = await hide_lot(context.session, report.target_id, context.now)
        await context.record_action(
            AuditAction.HIDE_LOT, account_id=report.target_owner_id, target_id=lot.id, reason=reason
        )
    else:
        raise InvalidRequestError("action 'hide' requires a report of a product or a lot.")


async def lock_open_report(session: AsyncSession, report_id: UUID) -> Report:
    report = await session.get(Report, report_id)
    if report is None:
        raise NotFoundError(f"Report {report_id} does not exist.")
    # One decision may resolve several reports, so the lock covers all that concern the account.
    lock_key = func.hashtext(f"report:{report.target_owner_id}")
    await session.exec(select(func.pg_advisory_xact_lock(lock_key)))
    await session.refresh(report)
    if report.resolved_at is not None:
        raise ReportResolvedError
    return report


async def resolve_report(
    context: AdminContext, report_id: UUID, resolution: ReportResolution
) -> None:
    """Hiding and suspending also resolve the other open reports of the same target."""
    report = await lock_open_report(context.session, report_id)
    is_affected = is_target(report.target_type, report.target_id)
    match resolution.action:
        case ReportAction.HIDE:
            await hide_target(context, report, resolution.reason)
        case ReportAction.SUSPEND:
            await suspend_account(context, report.target_owner_id, resolution.reason)
        case ReportAction.DISMISS:
            is_affected = col(Report.id) == report_id
            await context.record_action(
                AuditAction.DISMISS_REPORT,
                account_id=report.target_owner_id,
                target_id=report.target_id,
                reason=resolution.reason,
            )
    is_open = col(Report.resolved_at).is_(None)
    await context.session.exec(
        update(Report).where(is_affected, is_open).values(resolved_at=context.now)
    )
