from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from yaylov.accounts.dependencies import CurrentProfile
from yaylov.core.dependencies import NowDep, SessionDep
from yaylov.core.errors import NotFoundError
from yaylov.core.pagination import PageParams
from yaylov.core.schemas import Instant
from yaylov.vets import directory, service
from yaylov.vets.models import Vet
from yaylov.vets.schemas import (
    EmergencyAvailability,
    ListedVet,
    OwnVetProfile,
    VetApplication,
    VetPage,
)

# A compressed page is about 30 KB, which a 2G connection loads within the app's timeout.
DIRECTORY_PAGE_SIZE = 500

directory_router = APIRouter(prefix="/vets", tags=["vets"])
own_profile_router = APIRouter(prefix="/vet-profile", tags=["vetProfile"])


@directory_router.get("")
async def list_vets(
    session: SessionDep,
    now: NowDep,
    since: Instant | None = None,
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=DIRECTORY_PAGE_SIZE)] = DIRECTORY_PAGE_SIZE,
) -> VetPage:
    """Verified vets in id order. It takes no position: the app sorts by distance."""
    return await directory.list_vets(session, PageParams(cursor, limit), since, now)


@directory_router.get("/{id}")
async def get_vet(id: UUID, session: SessionDep, now: NowDep) -> ListedVet:
    return await directory.get_listed_vet(session, id, now)


@own_profile_router.get("")
async def get_own_vet_profile(profile: CurrentProfile, session: SessionDep) -> OwnVetProfile:
    vet = await session.get(Vet, profile.id)
    if vet is None:
        raise NotFoundError("The caller has not applied as a vet.")
    return OwnVetProfile.model_validate(vet)


@own_profile_router.put("")
async def save_own_vet_profile(
    body: VetApplication, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> OwnVetProfile:
    """Also sets the profile's role to vet."""
    return OwnVetProfile.model_validate(await service.save_application(session, profile, body, now))


@own_profile_router.put("/emergency")
async def set_emergency_availability(
    body: EmergencyAvailability, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> OwnVetProfile:
    vet = await service.set_emergency_availability(session, profile.id, body.until, now)
    return OwnVetProfile.model_validate(vet)
