from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from yaylov.accounts.models import Profile
from yaylov.accounts.service import authenticate_access_token, refuse_pending_deletion
from yaylov.core.dependencies import ContextDep, NowDep, SessionDep
from yaylov.core.errors import ForbiddenError, UnauthorizedError

bearer_scheme = HTTPBearer(auto_error=False)


async def get_signed_in_profile(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
) -> Profile:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a Bearer token.")
    settings = context.settings
    authentication = await authenticate_access_token(
        session, credentials.credentials, settings, now
    )
    profile = authentication.profile
    context.rate_limiter.record_hit(settings.rate_limit_per_account, "account", str(profile.id))
    return profile


# Also admits an account that awaits deletion.
SignedInProfile = Annotated[Profile, Depends(get_signed_in_profile)]


async def get_current_profile(profile: SignedInProfile) -> Profile:
    refuse_pending_deletion(profile)
    return profile


CurrentProfile = Annotated[Profile, Depends(get_current_profile)]


async def get_current_admin(profile: CurrentProfile) -> Profile:
    if not profile.is_admin:
        raise ForbiddenError("This operation requires an admin account.")
    return profile


CurrentAdmin = Annotated[Profile, Depends(get_current_admin)]
