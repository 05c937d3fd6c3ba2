"""The only way to grant or revoke the admin right."""

from datetime import UTC, datetime

import typer
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.admin.audit import AdminContext
from yaylov.admin.models import AuditAction
from yaylov.core.commands import run_in_transaction


async def set_admin_right(session: AsyncSession, email: str, *, is_admin: bool) -> None:
    statement = select(Profile).where(func.lower(Profile.email) == email.strip().lower())
    profiles = (await session.exec(statement.with_for_update())).all()
    if not profiles:
        raise SystemExit(f"No account has the email {email}. Its owner must sign in once first.")
    # A reassigned address belongs to several Google accounts, of which only one is meant.
    if is_admin and len(profiles) > 1:
        raise SystemExit(f"{len(profiles)} accounts have the email {email}; none was changed.")
    context = AdminContext(session, None, datetime.now(UTC))
    for profile in profiles:
        if profile.is_admin != is_admin:
            profile.is_admin = is_admin
            action = AuditAction.GRANT_ADMIN if is_admin else AuditAction.REVOKE_ADMIN
            await context.record_action(action, account_id=profile.id)


def grant_admin(email: str) -> None:
    """Let the account with this Google email use the admin console."""
    run_in_transaction(lambda session: set_admin_right(session, email, is_admin=True))
    typer.echo(f"{email} is an admin.")


def revoke_admin(email: str) -> None:
    """Refuse the account's admin requests from now on."""
    run_in_transaction(lambda session: set_admin_right(session, email, is_admin=False))
    typer.echo(f"{email} is not an admin.")
