"""Reads bookings as one of their two parties may see them."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.bookings.models import Booking
from yaylov.bookings.schemas import BookingPage, BookingResponse
from yaylov.bookings.state_machine import OPEN_STATUSES, SLOT_HOLDING_STATUSES
from yaylov.core.errors import NotFoundError
from yaylov.core.pagination import PageParams, fetch_page
from yaylov.farm.models import Animal
from yaylov.photos.models import Photo
from yaylov.vets.models import Vet, VetStatus
from yaylov.vets.schemas import Party, SharedAnimal
from yaylov.vets.sharing import get_shared_animals, is_photo_of_animals

VetProfile = aliased(Profile, name="vet_profile")
FarmerProfile = aliased(Profile, name="farmer_profile")

# Requires a join of Booking and Vet.
IS_SHARING = sa.and_(col(Booking.status).in_(OPEN_STATUSES), col(Vet.status) == VetStatus.VERIFIED)


@dataclass(frozen=True)
class BookingView:
    booking: Booking
    vet: Vet
    vet_profile: Profile
    farmer_profile: Profile
    # None unless the viewer may see the attached animal.
    animal: Animal | None

    def to_response(self, shared_animals: dict[UUID, SharedAnimal]) -> BookingResponse:
        is_phone_shared = self.booking.status in SLOT_HOLDING_STATUSES
        return BookingResponse(
            **self.booking.model_dump(exclude={"animal_id", "entry_ids", "created_at"}),
            vet_name=self.vet_profile.name,
            vet_phone=self.vet.phone,
            clinic=self.vet.clinic,
            clinic_address=self.vet.address,
            farmer_name=self.farmer_profile.name,
            farmer_phone=self.farmer_profile.phone if is_phone_shared else None,
            animal_id=self.animal.id if self.animal else None,
            animal=shared_animals[self.animal.id] if self.animal else None,
        )


def has_party(profile_id: UUID) -> sa.ColumnElement[bool]:
    return sa.or_(col(Booking.farmer_id) == profile_id, col(Booking.vet_id) == profile_id)


def select_views(viewer_id: UUID, now: datetime) -> Any:
    is_animal_visible = sa.and_(
        col(Animal.id) == Booking.animal_id,
        sa.not_(col(Animal.is_deleted)),
        sa.or_(
            col(Booking.farmer_id) == viewer_id, sa.and_(IS_SHARING, col(Booking.expires_at) > now)
        ),
    )
    return (
        sa.select(Booking, Vet, VetProfile, FarmerProfile, Animal)
        .join_from(Booking, Vet)
        .join(VetProfile, col(VetProfile.id) == Booking.vet_id)
        .join(FarmerProfile, col(FarmerProfile.id) == Booking.farmer_id)
        .outerjoin(Animal, is_animal_visible)
        .where(has_party(viewer_id))
    )


async def get_booking_view(
    session: AsyncSession, booking_id: UUID, viewer_id: UUID, now: datetime
) -> BookingView:
    row = (await session.exec(select_views(viewer_id, now).where(Booking.id == booking_id))).first()
    if row is None:
        raise NotFoundError
    return BookingView(*row)


async def describe_views(session: AsyncSession, views: list[BookingView]) -> list[BookingResponse]:
    animals = await get_shared_animals(session, [view.animal for view in views if view.animal])
    return [view.to_response(animals) for view in views]


async def list_bookings(
    session: AsyncSession,
    viewer_id: UUID,
    params: PageParams,
    *,
    party: Party | None,
    is_open: bool | None,
    now: datetime,
) -> BookingPage:
    """Open bookings are listed soonest first, any other selection latest first."""
    statement = select_views(viewer_id, now)
    if party is not None:
        party_id = Booking.vet_id if party == Party.VET else Booking.farmer_id
        statement = statement.where(party_id == viewer_id)
    if is_open is not None:
        has_open_status = col(Booking.status).in_(OPEN_STATUSES)
        statement = statement.where(has_open_status if is_open else ~has_open_status)
    rows, next_cursor = await fetch_page(
        session,
        statement,
        params,
        order_by=[Booking.start, Booking.id],
        is_descending=not is_open,
        get_key=lambda row: [row.Booking.start, row.Booking.id],
    )
    items = await describe_views(session, [BookingView(*row) for row in rows])
    return BookingPage(items=items, next_cursor=next_cursor)


async def can_vet_see_photo(session: AsyncSession, photo: Photo, viewer: Profile) -> bool:
    animal_ids = select(Booking.animal_id).join(Vet).where(Booking.vet_id == viewer.id, IS_SHARING)
    return await is_photo_of_animals(session, photo, animal_ids)
