"""Writes what a vet did to an animal into its owner's records."""

from calendar import monthrange
from datetime import date, datetime, timedelta
from uuid import UUID, uuid5

from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.dates import get_local_date
from yaylov.core.errors import InvalidRequestError
from yaylov.farm.models import Animal
from yaylov.health.entities import HEALTH_RECORD, VACCINATION
from yaylov.health.history import list_vaccinations
from yaylov.health.models import HealthRecord, HealthRecordType, Vaccination
from yaylov.health.schemas import VetEntry, VetTreatment, VetVaccination
from yaylov.health.withdrawal import PRODUCTS, list_products
from yaylov.reference.schemas import UNKNOWN_WITHDRAWAL
from yaylov.sync.errors import RowIdTakenError
from yaylov.sync.merge import RowValues
from yaylov.sync.service import ServerWrite, lock_owners, write_records


async def record_vet_entry(
    session: AsyncSession,
    animal: Animal,
    entry: VetEntry,
    *,
    vet_id: UUID,
    vet_name: str | None,
    now: datetime,
) -> None:
    """The caller checks that the vet may treat `animal`. A repeated `entry.id` changes nothing."""
    await lock_owners(session, animal.owner_id)
    stored_record = await session.get(HealthRecord, entry.id)
    stored_vaccination = await session.get(Vaccination, entry.id)
    if stored := stored_record or stored_vaccination:
        if (stored.animal_id, stored.confirmed_by_vet_id) != (animal.id, vet_id):
            raise RowIdTakenError
        return

    signature = {"animal_id": animal.id, "vet_name": vet_name, "confirmed_by_vet_id": vet_id}
    writes = []
    if entry.treatment:
        validate_entry_date(entry.treatment.date, now)
        fields = {**build_treatment_fields(animal, entry.treatment), **signature}
        writes.append(ServerWrite(HEALTH_RECORD, animal.owner_id, entry.id, fields))
    if entry.vaccination:
        validate_entry_date(entry.vaccination.done_date, now)
        fields = {**dict(entry.vaccination), "due_date": entry.vaccination.done_date, **signature}
        writes.append(ServerWrite(VACCINATION, animal.owner_id, entry.id, fields))
        writes += await build_schedule_writes(session, animal, entry.id, entry.vaccination)
    await write_records(session, writes, now)


def validate_entry_date(entry_date: date, now: datetime) -> None:
    if entry_date > get_local_date(now):
        raise InvalidRequestError(f"The entry's date {entry_date} is later than today.")


def build_treatment_fields(animal: Animal, treatment: VetTreatment) -> RowValues:
    """A medicine's missing withdrawal period is stored as unknown, never as zero."""
    fields = {**dict(treatment), "type": HealthRecordType.TREATMENT}
    has_medicine = bool(treatment.medication_id or treatment.medication_name)
    for product in PRODUCTS:
        name = f"{product}_withdrawal"
        if product not in list_products(animal.species):
            fields[name] = None
        elif has_medicine and fields[name] is None:
            fields[name] = UNKNOWN_WITHDRAWAL
    return fields


def add_months(start_date: date, month_count: int) -> date:
    """Clamps to the last day of a shorter month, as the app does."""
    year_count, month_index = divmod(start_date.month - 1 + month_count, 12)
    year, month = start_date.year + year_count, month_index + 1
    return date(year, month, min(start_date.day, monthrange(year, month)[1]))


def get_next_due_date(
    done_date: date, booster_day_count: int | None, month_count: int | None
) -> date | None:
    if booster_day_count:
        return done_date + timedelta(days=booster_day_count)
    return add_months(done_date, month_count) if month_count else None


def is_same_vaccine(dose: Vaccination, given: VetVaccination) -> bool:
    if dose.template_id and given.template_id:
        return dose.template_id == given.template_id
    return dose.vaccine.casefold() == given.vaccine.casefold()


async def build_schedule_writes(
    session: AsyncSession, animal: Animal, given_id: UUID, given: VetVaccination
) -> list[ServerWrite]:
    """Replace the earliest open dose of the given vaccine with the next dose of its schedule."""
    open_doses = (
        dose
        for dose in await list_vaccinations(session, animal)
        if dose.done_date is None and is_same_vaccine(dose, given)
    )
    writes = []
    booster_day_count = given.booster_after_days
    month_count = given.repeat_interval_months
    if replaced := next(open_doses, None):
        writes.append(ServerWrite(VACCINATION, animal.owner_id, replaced.id, {"is_deleted": True}))
        booster_day_count = booster_day_count or replaced.booster_after_days
        month_count = month_count or replaced.repeat_interval_months
    if due_date := get_next_due_date(given.done_date, booster_day_count, month_count):
        fields = {
            "animal_id": animal.id,
            "vaccine": given.vaccine,
            "template_id": given.template_id,
            "repeat_interval_months": month_count,
            "due_date": due_date,
        }
        # Phones derive the id of a next dose in the same way.
        successor_id = uuid5(given_id, "successor")
        writes.append(ServerWrite(VACCINATION, animal.owner_id, successor_id, fields))
    return writes
