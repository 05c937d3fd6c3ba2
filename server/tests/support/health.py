"""Builds health rows through the API, and calls the health domain's functions."""

from uuid import UUID, uuid4

from tests.support.factories import save_record
from yaylov.core.dates import get_local_date
from yaylov.farm.models import Animal
from yaylov.health.history import get_animal_history
from yaylov.health.schemas import VetEntry
from yaylov.health.vet_entries import record_vet_entry

VET_ID = uuid4()
TODAY = "2027-01-11"


def build_period(days):
    return {"status": "period", "days": days}


async def create_treatment(client, animal_id, **fields):
    defaults = {"type": "treatment", "date": TODAY, "medicationName": "Oxytetracycline"}
    return await save_record(client, "healthRecord", animalId=animal_id, **defaults | fields)


async def create_vaccination(client, animal_id, **fields):
    defaults = {"vaccine": "Anthrax", "dueDate": TODAY}
    return await save_record(client, "vaccination", animalId=animal_id, **defaults | fields)


async def read_history(context, animal_id):
    """Return the history as JSON."""
    async with context.begin_session() as session:
        animal = await session.get_one(Animal, UUID(animal_id))
        today = get_local_date(context.services.clock.now())
        return (await get_animal_history(session, animal, today)).model_dump(mode="json")


async def add_vet_entry(context, animal_id, **entry_fields):
    """Record a `VetEntry` given as JSON, and return its id."""
    entry = VetEntry.model_validate({"id": uuid4()} | entry_fields)
    async with context.begin_session() as session:
        animal = await session.get_one(Animal, UUID(animal_id))
        now = context.services.clock.now()
        await record_vet_entry(session, animal, entry, vet_id=VET_ID, vet_name="Dilshod", now=now)
    return str(entry.id)
