from collections.abc import Collection

from yaylov.farm.models import Animal, Group
from yaylov.health.models import FeedingPlan, HealthRecord, Vaccination
from yaylov.health.schemas import (
    FeedingPlanFields,
    HealthRecordFields,
    HealthRecordRecordFields,
    VaccinationFields,
    VaccinationRecordFields,
)
from yaylov.sync.entity import SyncEntity
from yaylov.sync.merge import RowValues


def get_confirmed_fields(row: RowValues) -> Collection[str]:
    """The owner can delete and restore what a vet confirmed, but cannot change it."""
    return row.keys() - {"is_deleted"} if row["confirmed_by_vet_id"] else ()


HEALTH_RECORD = SyncEntity(
    name="healthRecord",
    model=HealthRecord,
    fields_schema=HealthRecordFields,
    record_schema=HealthRecordRecordFields,
    get_read_only_fields=get_confirmed_fields,
)

VACCINATION = SyncEntity(
    name="vaccination",
    model=Vaccination,
    fields_schema=VaccinationFields,
    record_schema=VaccinationRecordFields,
    get_read_only_fields=get_confirmed_fields,
)

FEEDING_PLAN = SyncEntity(
    name="feedingPlan",
    model=FeedingPlan,
    fields_schema=FeedingPlanFields,
    references={"target_id": [Animal, Group]},
)
