from yaylov.farm.events.models import Breeding, DailyYield, FlockChange, FlockChangeReason, Weighing
from yaylov.farm.events.schemas import (
    BreedingFields,
    DailyYieldFields,
    FlockChangeFields,
    WeighingFields,
)
from yaylov.farm.models import Animal, Group
from yaylov.sync.entity import SyncEntity
from yaylov.sync.merge import RowValues

ADDITION_REASONS = (FlockChangeReason.INITIAL, FlockChangeReason.BORN, FlockChangeReason.BOUGHT)


def validate_flock_change(change: RowValues) -> None:
    reason, head_count_change = change["reason"], change["head_count_change"]
    if reason in ADDITION_REASONS and head_count_change <= 0:
        raise ValueError(f"headCountChange must be positive when reason is {reason}.")
    if reason not in ADDITION_REASONS and head_count_change >= 0:
        raise ValueError(f"headCountChange must be negative when reason is {reason}.")


def validate_breeding(breeding: RowValues) -> None:
    if breeding["sire_id"] == breeding["animal_id"]:
        raise ValueError("sireId must differ from animalId.")
    if (breeding["outcome"] is None) != (breeding["ended_on"] is None):
        raise ValueError("outcome and endedOn must both be set or both be null.")


WEIGHING = SyncEntity(name="weighing", model=Weighing, fields_schema=WeighingFields)

FLOCK_CHANGE = SyncEntity(
    name="flockChange",
    model=FlockChange,
    fields_schema=FlockChangeFields,
    validate_row=validate_flock_change,
)

BREEDING = SyncEntity(
    name="breeding", model=Breeding, fields_schema=BreedingFields, validate_row=validate_breeding
)

DAILY_YIELD = SyncEntity(
    name="dailyYield",
    model=DailyYield,
    fields_schema=DailyYieldFields,
    references={"target_id": [Animal, Group]},
)
