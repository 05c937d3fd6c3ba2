from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.errors import AccountSuspendedError, DeletionPendingError
from yaylov.accounts.models import AuthSession, Profile, RefreshToken
from yaylov.accounts.profile_ids import derive_profile_id
from yaylov.accounts.schemas import AuthResponse, ProfileResponse, ProfileUpdate
from yaylov.accounts.tokens import TokenType, decode_token, encode_token, hash_token
from yaylov.core.errors import UnauthorizedError
from yaylov.core.services import GoogleIdentity
from yaylov.core.settings import Settings

# NOTIFY channel whose payload is the id of a revoked AuthSession, so that its sockets can close.
SESSION_REVOKED_CHANNEL = "auth_session_revoked"
# Built once, because every request runs it.
SELECT_SESSION_PROFILE = (
    select(Profile).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))
)


@dataclass(frozen=True)
class Authentication:
    profile: Profile
    auth_session_id: UUID
    expires_at: datetime


async def get_or_create_profile(session: AsyncSession, auth_sub: str, now: datetime) -> Profile:
    # The lock waits for a running erasure, so that the id which it retires is not derived again.
    statement = select(Profile).where(Profile.auth_sub == auth_sub).with_for_update(key_share=True)
    if profile := (await session.exec(statement)).first():
        return profile
    profile_id = await derive_profile_id(session, auth_sub)
    new_profile = Profile(id=profile_id, auth_sub=auth_sub, created_at=now)
    await session.exec(insert(Profile).values(new_profile.model_dump()).on_conflict_do_nothing())
    return (await session.exec(statement)).one()


async def sign_in(
    session: AsyncSession, identity: GoogleIdentity, settings: Settings, now: datetime
) -> AuthResponse:
    profile = await get_or_create_profile(session, identity.subject, now)
    profile.email = identity.verified_email
    auth_session = AuthSession(profile_id=profile.id, expires_at=now)
    return await issue_tokens(session, auth_session, settings, now, generation=0)


async def issue_tokens(
    session: AsyncSession,
    auth_session: AuthSession,
    settings: Settings,
    now: datetime,
    *,
    generation: int,
) -> AuthResponse:
    auth_session.expires_at = now + timedelta(days=settings.refresh_token_lifetime_days)
    session.add(auth_session)
    await session.flush()
    refresh_token = encode_token(TokenType.REFRESH, auth_session, settings.jwt_secret, now)
    session.add(
        RefreshToken(
            token_hash=hash_token(refresh_token),
            auth_session_id=auth_session.id,
            generation=generation,
        )
    )
    profile = await session.get_one(Profile, auth_session.profile_id)
    return AuthResponse(
        access_token=encode_token(TokenType.ACCESS, auth_session, settings.jwt_secret, now),
        refresh_token=refresh_token,
        profile=ProfileResponse.model_validate(profile),
    )


async def rotate_refresh_token(
    session: AsyncSession, refresh_token: str, settings: Settings, now: datetime
) -> AuthResponse | None:
    """Exchange `refresh_token` for a new pair.

    A token stays valid until a successor is used, so a lost response can be retried. Using it
    after that means that it was copied: the session is revoked and None is returned.
    """
    claims = decode_token(TokenType.REFRESH, refresh_token, settings.jwt_secret, now)
    auth_session = await session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session is None:
        raise UnauthorizedError("The token is revoked.")
    stored_token = await session.get(RefreshToken, hash_token(refresh_token))
    if stored_token is None:
        await revoke_sessions(session, col(AuthSession.id) == auth_session.id)
        return None
    await session.exec(
        delete(RefreshToken).where(
            col(RefreshToken.auth_session_id) == auth_session.id,
            col(RefreshToken.generation) < stored_token.generation,
        )
    )
    return await issue_tokens(
        session, auth_session, settings, now, generation=stored_token.generation + 1
    )


async def sign_out(
    session: AsyncSession, refresh_token: str, settings: Settings, now: datetime
) -> None:
    with suppress(UnauthorizedError):
        claims = decode_token(TokenType.REFRESH, refresh_token, settings.jwt_secret, now)
        await revoke_sessions(session, col(AuthSession.id) == claims.auth_session_id)


async def authenticate_access_token(
    session: AsyncSession, access_token: str, settings: Settings, now: datetime
) -> Authentication:
    claims = decode_token(TokenType.ACCESS, access_token, settings.jwt_secret, now)
    parameters = {"auth_session_id": claims.auth_session_id}
    profile = (await session.exec(SELECT_SESSION_PROFILE, params=parameters)).first()
    if profile is None:
        raise UnauthorizedError("The token is revoked.")
    return Authentication(profile, claims.auth_session_id, claims.expires_at)


def refuse_inactive_account(profile: Profile) -> None:
    if profile.suspended_at is not None:
        raise AccountSuspendedError
    if profile.deletion_due_at is not None:
        raise DeletionPendingError


async def revoke_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    result = await session.exec(delete(AuthSession).where(condition).returning(col(AuthSession.id)))
    for auth_session_id in result.scalars().all():
        await session.exec(select(func.pg_notify(SESSION_REVOKED_CHANNEL, str(auth_session_id))))


async def revoke_access(session: AsyncSession, profile_id: UUID) -> None:
    """Sign the account out on every device at once. It can sign in again."""
    await revoke_sessions(session, col(AuthSession.profile_id) == profile_id)


async def suspend_account(session: AsyncSession, profile: Profile, now: datetime) -> None:
    """Sign the account out everywhere and limit it to the deletion routes."""
    profile.suspended_at = now
    await revoke_access(session, profile.id)


def update_profile(profile: Profile, update: ProfileUpdate) -> None:
    profile.sqlmodel_update(update.model_dump(exclude_none=True, by_alias=False))
