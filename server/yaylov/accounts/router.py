from fastapi import APIRouter, Request, Response

from yaylov.accounts import service
from yaylov.accounts.dependencies import CurrentProfile
from yaylov.accounts.errors import InvalidIdTokenError
from yaylov.accounts.schemas import (
    AuthResponse,
    GoogleSignInRequest,
    ProfileResponse,
    ProfileUpdate,
    RefreshTokenRequest,
)
from yaylov.core.dependencies import ContextDep, NowDep, SessionDep, SettingsDep
from yaylov.core.error_handlers import create_error_response
from yaylov.core.errors import UnauthorizedError

auth_router = APIRouter(prefix="/auth", tags=["auth"])
profile_router = APIRouter(prefix="/profile", tags=["profile"])


@auth_router.post("/google")
async def sign_in_with_google(
    body: GoogleSignInRequest,
    request: Request,
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
) -> AuthResponse:
    settings, record_hit = context.settings, context.rate_limiter.record_hit
    if request.client:
        record_hit(settings.rate_limit_sign_ins_per_address, "sign-in address", request.client.host)
    identity = await context.services.google_verifier.verify_id_token(body.id_token)
    if identity is None:
        raise InvalidIdTokenError
    record_hit(settings.rate_limit_sign_ins_per_account, "sign-in", identity.subject)
    return await service.sign_in(session, identity, settings, now)


@auth_router.post("/refresh", response_model=AuthResponse)
async def refresh_session(
    body: RefreshTokenRequest, session: SessionDep, settings: SettingsDep, now: NowDep
) -> AuthResponse | Response:
    tokens = await service.rotate_refresh_token(session, body.refresh_token, settings, now)
    # The error is returned, not raised, so that the session's revocation commits.
    return tokens or create_error_response(UnauthorizedError("refreshToken was already rotated."))


@auth_router.post("/sign-out", status_code=204)
async def sign_out(
    body: RefreshTokenRequest, session: SessionDep, settings: SettingsDep, now: NowDep
) -> None:
    """Revokes this device's tokens. Succeeds also when they are already invalid."""
    await service.sign_out(session, body.refresh_token, settings, now)


@profile_router.get("")
async def get_profile(profile: CurrentProfile) -> ProfileResponse:
    return ProfileResponse.model_validate(profile)


@profile_router.patch("")
async def update_profile(body: ProfileUpdate, profile: CurrentProfile) -> ProfileResponse:
    service.update_profile(profile, body)
    return ProfileResponse.model_validate(profile)
