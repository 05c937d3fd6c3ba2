"""The weighings, breedings, yields and flock of farmer-1."""

from datetime import date, timedelta
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.seeds.ids import get_animal_id, get_profile_id, get_seed_id
from yaylov.core.context import AppContext
from yaylov.core.dates import get_local_date
from yaylov.farm.entities import ANIMAL
from yaylov.farm.events.entities import BREEDING, DAILY_YIELD, FLOCK_CHANGE, WEIGHING
from yaylov.sync.entity import SyncEntity
from yaylov.sync.service import ServerWrite, write_records

SUBJECT = "farmer-1"
FLOCK_ID = get_animal_id(SUBJECT, "hens")
CATTLE_GESTATION = timedelta(days=283)

# Weights in kg by days ago. Each animal's latest weight is on its own row.
WEIGHTS_KG = {
    "0042": {97: 402, 79: 405, 61: 404, 42: 412, 24: 415},
    "0017": {150: 405, 95: 452, 50: 484},
    "0063": {180: 52, 120: 86, 65: 117},
}
# Days ago, reason and change.
FLOCK_CHANGES = [(120, "initial", 25), (64, "bought", 10), (31, "died", -2), (11, "sold", -3)]
# Each list starts yesterday and goes back a day at a time.
MILK_LITRES: list[float] = [9.5, 11, 12.5, 13, 12.5, 14, 13.5, 13, 12, 13.5, 14, 13, 12.5]
EGG_COUNTS: list[float] = [19, 21, 18, 20, 22, 19, 17, 20, 21, 18, 22, 23, 20]


def create_write(entity: SyncEntity, key: str, **fields: Any) -> ServerWrite:
    return ServerWrite(entity, get_profile_id(SUBJECT), get_seed_id(entity.name, key), fields)


def list_weighing_writes(today: date) -> list[ServerWrite]:
    return [
        create_write(
            WEIGHING,
            f"{tag}/{days_ago}",
            animal_id=get_animal_id(SUBJECT, tag),
            weight_kg=weight_kg,
            weighed_on=today - timedelta(days=days_ago),
            recorded_at_ms=0,
        )
        for tag, weights in WEIGHTS_KG.items()
        for days_ago, weight_kg in weights.items()
    ]


def create_pregnancy_write(today: date) -> ServerWrite:
    expected_birth_on = today + timedelta(days=12)
    bred_on = expected_birth_on - CATTLE_GESTATION
    return create_write(
        BREEDING,
        "0051",
        animal_id=get_animal_id(SUBJECT, "0051"),
        method="mating",
        bred_on=bred_on,
        sire_id=get_animal_id(SUBJECT, "0017"),
        expected_birth_on=expected_birth_on,
        confirmed_on=bred_on + timedelta(days=70),
    )


def list_flock_writes(today: date) -> list[ServerWrite]:
    flock_fields = {
        "name": "Tovuqlar",
        "species": "poultry",
        "sex": "female",
        "is_flock": True,
        "weight_kg": 1.8,
        "weighed_on": today - timedelta(days=20),
        "registered_on": today - timedelta(days=FLOCK_CHANGES[0][0]),
    }
    change_writes = [
        create_write(
            FLOCK_CHANGE,
            reason,
            animal_id=FLOCK_ID,
            date=today - timedelta(days=days_ago),
            reason=reason,
            head_count_change=change,
        )
        for days_ago, reason, change in FLOCK_CHANGES
    ]
    return [ServerWrite(ANIMAL, get_profile_id(SUBJECT), FLOCK_ID, flock_fields), *change_writes]


def list_yield_writes(today: date) -> list[ServerWrite]:
    sources = [(get_animal_id(SUBJECT, "0042"), "milk", MILK_LITRES), (FLOCK_ID, "egg", EGG_COUNTS)]
    return [
        create_write(
            DAILY_YIELD,
            f"{product}/{days_ago}",
            target_type="animal",
            target_id=animal_id,
            product=product,
            date=today - timedelta(days=days_ago),
            quantity=quantity,
        )
        for animal_id, product, quantities in sources
        for days_ago, quantity in enumerate(quantities, start=1)
    ]


async def seed_life_events(session: AsyncSession, context: AppContext) -> None:
    now = context.services.clock.now()
    today = get_local_date(now)
    writes = [
        *list_weighing_writes(today),
        create_pregnancy_write(today),
        *list_flock_writes(today),
        *list_yield_writes(today),
    ]
    await write_records(session, writes, now - timedelta(days=1))
