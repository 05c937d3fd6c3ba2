from datetime import date, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.seeds.farm import ANIMALS
from dev.server.seeds.ids import get_animal_id, get_group_id, get_profile_id, get_seed_id
from yaylov.core.context import AppContext
from yaylov.core.dates import get_local_date
from yaylov.health.entities import FEEDING_PLAN, HEALTH_RECORD, VACCINATION
from yaylov.health.schemas import FeedItem
from yaylov.health.vet_entries import add_months
from yaylov.reference.schemas import WithdrawalPeriod, WithdrawalStatus
from yaylov.sync.merge import RowValues
from yaylov.sync.service import ServerWrite, write_records

# The ids and figures are those of the packaged reference content.
ANTHRAX = {
    "vaccine": "Kuydirgi",
    "template_id": UUID("77c2ad6e-5671-50b4-bc32-4f5cc12a8be0"),
    "repeat_interval_months": 12,
}
FOOT_AND_MOUTH = {
    "vaccine": "Oqsil",
    "template_id": UUID("f31ba19e-6995-59f2-962c-707c287540d5"),
    "repeat_interval_months": 6,
}
OXYTETRACYCLINE = {
    "medication_id": UUID("efedee39-c5f4-5409-8ce1-08b2f73b6ae9"),
    "medication_name": "Oksitetratsiklin LA 20%",
    "meat_withdrawal": WithdrawalPeriod(status=WithdrawalStatus.PERIOD, days=28),
    "milk_withdrawal": WithdrawalPeriod(status=WithdrawalStatus.PERIOD, days=7),
}
FEED_IDS = {
    "Beda pichani": UUID("d39af282-a028-585d-b806-94302022bcaa"),
    "Bugʻdoy kepagi": UUID("766dbe69-7562-5a41-94f7-9f93b34097d8"),
    "Makkajoʻxori silosi": UUID("b0fd662f-be3f-5138-8280-2f20d749c511"),
    "Arpa yormasi": UUID("6c99c63f-3fc7-50b7-8637-c1d1c0519ca3"),
}
# Feed, kg per day, meals per day and price per kg, by group.
RATIONS: dict[str, list[tuple[str, float, int, int]]] = {
    "dairy": [
        ("Beda pichani", 6, 2, 2200),
        ("Makkajoʻxori silosi", 15, 2, 600),
        ("Bugʻdoy kepagi", 3, 3, 2800),
    ],
    "sheep": [("Beda pichani", 1.5, 2, 2200), ("Arpa yormasi", 0.3, 1, 3800)],
}
CONFIRMATION = {"vet_name": "Dilshod Yusupov", "confirmed_by_vet_id": get_profile_id("vet-1")}


def list_tags(subject: str, group_key: str) -> list[str]:
    return [animal.tag for animal in ANIMALS[subject] if animal.group_key == group_key]


def create_dose_write(subject: str, tag: str, due_date: date, fields: RowValues) -> ServerWrite:
    id = get_seed_id("vaccination", subject, tag, fields["vaccine"], str(due_date))
    values = {**fields, "animal_id": get_animal_id(subject, tag), "due_date": due_date}
    return ServerWrite(VACCINATION, get_profile_id(subject), id, values)


def list_course_writes(
    subject: str, tags: list[str], vaccine: RowValues, next_date: date
) -> list[ServerWrite]:
    """A dose that the vet gave one interval before `next_date`, and the open one that follows."""
    done_date = add_months(next_date, -vaccine["repeat_interval_months"])
    given_fields = {**vaccine, **CONFIRMATION, "done_date": done_date}
    return [
        write
        for tag in tags
        for write in (
            create_dose_write(subject, tag, done_date, given_fields),
            create_dose_write(subject, tag, next_date, vaccine),
        )
    ]


def list_vaccination_writes(today: date) -> list[ServerWrite]:
    courses = [
        ("farmer-1", ["0017"], ANTHRAX, -1),
        ("farmer-1", list_tags("farmer-1", "sheep"), FOOT_AND_MOUTH, 1),
        ("farmer-1", list_tags("farmer-1", "dairy"), FOOT_AND_MOUTH, 81),
        ("farmer-2", list_tags("farmer-2", "sheep"), FOOT_AND_MOUTH, 64),
        ("farmer-2", list_tags("farmer-2", "sheep"), ANTHRAX, 102),
        ("farmer-2", ["2001", "2002"], ANTHRAX, 102),
    ]
    return [
        write
        for subject, tags, vaccine, day_count in courses
        for write in list_course_writes(subject, tags, vaccine, today + timedelta(days=day_count))
    ]


def list_record_writes(today: date) -> list[ServerWrite]:
    records: list[tuple[str, int, RowValues]] = [
        ("0042", 1, {"type": "illness", "diagnosis": "Yoʻtal, isitma", "notes": "Kechqurun 40,2°"}),
        ("0042", 0, {"type": "treatment", "dose_ml": 42, **OXYTETRACYCLINE}),
        ("0051", 35, {"type": "checkup", "diagnosis": "Sogʻlom", **CONFIRMATION}),
    ]
    return [
        ServerWrite(
            HEALTH_RECORD,
            get_profile_id("farmer-1"),
            get_seed_id("health-record", tag, str(days_ago)),
            {
                **fields,
                "animal_id": get_animal_id("farmer-1", tag),
                "date": today - timedelta(days=days_ago),
            },
        )
        for tag, days_ago, fields in records
    ]


def create_plan_write(group_key: str) -> ServerWrite:
    items = [
        FeedItem(
            feed=feed,
            feed_id=FEED_IDS[feed],
            kg_per_day=kg_per_day,
            meals_per_day=meals_per_day,
            price_per_kg_uzs=price_uzs,
        )
        for feed, kg_per_day, meals_per_day, price_uzs in RATIONS[group_key]
    ]
    fields = {
        "name": "Qishki ratsion",
        "target_type": "group",
        "target_id": get_group_id("farmer-1", group_key),
        "items": items,
    }
    id = get_seed_id("feeding-plan", group_key)
    return ServerWrite(FEEDING_PLAN, get_profile_id("farmer-1"), id, fields)


async def seed_health(session: AsyncSession, context: AppContext) -> None:
    now = context.services.clock.now()
    today = get_local_date(now)
    writes = [
        *list_vaccination_writes(today),
        *list_record_writes(today),
        *map(create_plan_write, RATIONS),
    ]
    await write_records(session, writes, now - timedelta(hours=1))
