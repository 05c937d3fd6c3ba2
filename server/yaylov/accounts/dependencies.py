from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from yaylov.accounts.models import Profile
from yaylov.accounts.service import authenticate_access_token, refuse_inactive_account
from yaylov.core.dependencies import SessionDep, get_context
from yaylov.core.errors import ForbiddenError, UnauthorizedError

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_signed_in_profile(
    request: Request, credentials: Credentials, session: SessionDep
) -> Profile:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a Bearer token.")
    context = await get_context(request)
    settings, now = context.settings, context.services.clock.now()
    authentication = await authenticate_access_token(
        session, credentials.credentials, settings, now
    )
    profile = authentication.profile
    context.rate_limiter.record_hit(settings.rate_limit_per_account, "account", str(profile.id))
    return profile


# Also admits an account that is suspended or awaits deletion.
SignedInProfile = Annotated[Profile, Depends(get_signed_in_profile)]


async def get_current_profile(
    request: Request, credentials: Credentials, session: SessionDep
) -> Profile:
    profile = await get_signed_in_profile(request, credentials, session)
    refuse_inactive_account(profile)
    return profile


CurrentProfile = Annotated[Profile, Depends(get_current_profile)]


async def get_current_admin(profile: CurrentProfile) -> Profile:
    if not profile.is_admin:
        raise ForbiddenError("This operation requires an admin account.")
    return profile


CurrentAdmin = Annotated[Profile, Depends(get_current_admin)]
