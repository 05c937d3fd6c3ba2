"""An animal's history as vets and bidders see it."""

from collections.abc import Sequence
from datetime import date

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.farm.models import Animal
from yaylov.health.models import HealthRecord, Vaccination
from yaylov.health.schemas import AnimalHistory, SharedHealthRecord, SharedVaccination
from yaylov.health.withdrawal import calculate_withdrawal


async def list_records(session: AsyncSession, animal: Animal) -> Sequence[HealthRecord]:
    statement = (
        select(HealthRecord)
        .where(HealthRecord.animal_id == animal.id, ~col(HealthRecord.is_deleted))
        .order_by(col(HealthRecord.date).desc(), col(HealthRecord.version).desc())
    )
    return (await session.exec(statement)).all()


async def list_vaccinations(session: AsyncSession, animal: Animal) -> Sequence[Vaccination]:
    """Return the open vaccinations by due date, then the given ones, newest first."""
    statement = (
        select(Vaccination)
        .where(Vaccination.animal_id == animal.id, ~col(Vaccination.is_deleted))
        .order_by(col(Vaccination.done_date).desc().nulls_first(), col(Vaccination.due_date))
    )
    return (await session.exec(statement)).all()


async def get_animal_history(session: AsyncSession, animal: Animal, today: date) -> AnimalHistory:
    """The caller checks that its user may see `animal`."""
    records = await list_records(session, animal)
    vaccinations = await list_vaccinations(session, animal)
    return AnimalHistory(
        records=[SharedHealthRecord.model_validate(record) for record in records],
        vaccinations=[SharedVaccination.model_validate(row) for row in vaccinations],
        withdrawal=calculate_withdrawal(records, animal.species, animal.sex, today),
    )
