from fastapi import APIRouter

from yaylov.account_lifecycle import service
from yaylov.account_lifecycle.schemas import ErasureCheckRequest, ErasureCheckResponse
from yaylov.accounts.dependencies import SignedInProfile
from yaylov.accounts.profile_ids import list_retired_ids
from yaylov.accounts.schemas import ProfileResponse
from yaylov.core.dependencies import NowDep, SessionDep, SettingsDep

router = APIRouter(prefix="/account", tags=["account"])


@router.post("/deletion")
async def request_account_deletion(
    profile: SignedInProfile, session: SessionDep, settings: SettingsDep, now: NowDep
) -> ProfileResponse:
    """Signs the account out everywhere and schedules its erasure for `deletionDueAt`."""
    journal_directory = settings.deletion_journal_directory
    profile = await service.request_deletion(session, profile.id, journal_directory, now)
    return ProfileResponse.model_validate(profile)


@router.delete("/deletion")
async def cancel_account_deletion(
    profile: SignedInProfile, session: SessionDep, settings: SettingsDep, now: NowDep
) -> ProfileResponse:
    journal_directory = settings.deletion_journal_directory
    profile = await service.cancel_deletion(session, profile.id, journal_directory, now)
    return ProfileResponse.model_validate(profile)


@router.post("/erasure-check")
async def check_account_erasure(
    body: ErasureCheckRequest, session: SessionDep
) -> ErasureCheckResponse:
    """Tells a phone which of its databases to delete. An erased account has no token to send."""
    erased_ids = await list_retired_ids(session, body.profile_ids)
    return ErasureCheckResponse(erased_profile_ids=erased_ids)
