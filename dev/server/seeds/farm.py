from datetime import date, timedelta
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.seeds.ids import get_animal_id, get_group_id, get_profile_id
from yaylov.core.context import AppContext
from yaylov.core.dates import get_local_date
from yaylov.farm.entities import ANIMAL, GROUP
from yaylov.farm.models import Sex, Species
from yaylov.sync.service import ServerWrite, write_records

DAYS_PER_MONTH = 30.44
DAYS_SINCE_WEIGHING = 6
DAYS_SINCE_REGISTRATION = 400


class SeedAnimal(NamedTuple):
    tag: str
    name: str | None
    species: Species
    breed: str
    sex: Sex
    age_months: int
    weight_kg: float
    group_key: str | None = None
    mother_tag: str | None = None


GROUP_NAMES = {
    "farmer-1": {"dairy": "Sogʻin sigirlar", "sheep": "Qoʻylar"},
    "farmer-2": {"sheep": "Hisori qoʻylar"},
}

EWE_WEIGHTS_KG = [64, 71, 68, 59, 73, 66, 62, 70, 57, 65, 69, 61, 67]

ANIMALS = {
    "farmer-1": [
        SeedAnimal("0042", "Targʻil", Species.CATTLE, "Qora-ola", Sex.FEMALE, 52, 420, "dairy"),
        SeedAnimal("0017", None, Species.CATTLE, "Simmental", Sex.MALE, 27, 510),
        SeedAnimal("0051", "Olacha", Species.CATTLE, "Qora-ola", Sex.FEMALE, 63, 465, "dairy"),
        SeedAnimal("0058", "Malla", Species.CATTLE, "Qizil choʻl", Sex.FEMALE, 41, 395, "dairy"),
        SeedAnimal("0063", None, Species.CATTLE, "Qora-ola", Sex.FEMALE, 7, 148, None, "0042"),
        *(
            SeedAnimal(f"{101 + index:04}", None, Species.SHEEP, "Jaydari", Sex.FEMALE,
                       28 + 5 * (index % 7), weight_kg, "sheep")
            for index, weight_kg in enumerate(EWE_WEIGHTS_KG)
        ),
        SeedAnimal("0114", "Polvon", Species.SHEEP, "Hisori", Sex.MALE, 26, 96, "sheep"),
        SeedAnimal("0115", None, Species.SHEEP, "Jaydari", Sex.FEMALE, 9, 36, "sheep", "0103"),
        SeedAnimal("0116", None, Species.SHEEP, "Jaydari", Sex.MALE, 9, 41, "sheep", "0103"),
        SeedAnimal("0201", None, Species.GOAT, "Mahalliy", Sex.FEMALE, 29, 41),
        SeedAnimal("0202", "Oqtoy", Species.GOAT, "Zaanen", Sex.FEMALE, 38, 52),
        SeedAnimal("0301", "Boychibor", Species.HORSE, "Qorabayir", Sex.MALE, 88, 400),
    ],
    "farmer-2": [
        SeedAnimal("1001", None, Species.SHEEP, "Hisori", Sex.MALE, 25, 96, "sheep"),
        SeedAnimal("1002", None, Species.SHEEP, "Hisori", Sex.FEMALE, 37, 78, "sheep"),
        SeedAnimal("1003", None, Species.SHEEP, "Hisori", Sex.FEMALE, 14, 58, "sheep"),
        SeedAnimal("2001", "Qashqa", Species.CATTLE, "Shvits", Sex.FEMALE, 46, 480),
        SeedAnimal("2002", None, Species.CATTLE, "Simmental", Sex.MALE, 18, 390),
        SeedAnimal("3001", "Saman", Species.HORSE, "Qorabayir", Sex.FEMALE, 60, 380),
    ],
}  # fmt: skip


def create_animal_write(subject: str, animal: SeedAnimal, today: date) -> ServerWrite:
    birth_date = today - timedelta(days=round(animal.age_months * DAYS_PER_MONTH))
    fields = {
        "tag": animal.tag,
        "name": animal.name,
        "species": animal.species,
        "breed": animal.breed,
        "sex": animal.sex,
        "birth_date": birth_date,
        "weight_kg": animal.weight_kg,
        "weighed_on": today - timedelta(days=DAYS_SINCE_WEIGHING),
        "group_id": get_group_id(subject, animal.group_key) if animal.group_key else None,
        "mother_id": get_animal_id(subject, animal.mother_tag) if animal.mother_tag else None,
        "registered_on": max(birth_date, today - timedelta(days=DAYS_SINCE_REGISTRATION)),
    }
    return ServerWrite(ANIMAL, get_profile_id(subject), get_animal_id(subject, animal.tag), fields)


async def seed_farms(session: AsyncSession, context: AppContext) -> None:
    now = context.services.clock.now()
    group_writes = [
        ServerWrite(GROUP, get_profile_id(subject), get_group_id(subject, key), {"name": name})
        for subject, names in GROUP_NAMES.items()
        for key, name in names.items()
    ]
    animal_writes = [
        create_animal_write(subject, animal, get_local_date(now))
        for subject, animals in ANIMALS.items()
        for animal in animals
    ]
    await write_records(session, group_writes + animal_writes, now - timedelta(days=1))
