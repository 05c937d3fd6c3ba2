from uuid import UUID

from fastapi import APIRouter

from yaylov.accounts.dependencies import CurrentProfile
from yaylov.consultations import service
from yaylov.consultations.schemas import ConsultationCreate, ConsultationResponse
from yaylov.core.dependencies import ContextDep, NowDep, SessionDep
from yaylov.vets.schemas import AnimalSharing, SharedAnimalDetail
from yaylov.vets.sharing import describe_shared_animal

router = APIRouter(prefix="/consultations", tags=["consultations"])


@router.post("", status_code=201)
async def create_consultation(
    body: ConsultationCreate,
    profile: CurrentProfile,
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
) -> ConsultationResponse:
    """Listing, messages and closing are under /conversations, with the same id."""
    context.rate_limiter.record_hit(
        context.settings.rate_limit_chat_messages, "chat_message", str(profile.id)
    )
    await service.create_consultation(session, profile, body, now)
    return await service.describe_consultation(session, body.id, profile.id)


@router.get("/{id}")
async def get_consultation(
    id: UUID, profile: CurrentProfile, session: SessionDep
) -> ConsultationResponse:
    return await service.describe_consultation(session, id, profile.id)


@router.get("/{id}/animal")
async def get_consultation_animal(
    id: UUID, profile: CurrentProfile, session: SessionDep, now: NowDep
) -> SharedAnimalDetail:
    animal = await service.find_visible_animal(session, id, profile.id)
    return await describe_shared_animal(session, animal, now)


@router.put("/{id}/animal")
async def set_consultation_animal(
    id: UUID, body: AnimalSharing, profile: CurrentProfile, session: SessionDep
) -> ConsultationResponse:
    await service.set_shared_animal(session, id, profile.id, body.animal_id)
    return await service.describe_consultation(session, id, profile.id)
