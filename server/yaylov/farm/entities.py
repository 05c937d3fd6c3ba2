from collections.abc import Collection

from yaylov.farm.models import Animal, Group
from yaylov.farm.schemas import AnimalFields, AnimalRecordFields, GroupFields
from yaylov.sync.entity import SyncEntity, UniqueField
from yaylov.sync.merge import RowValues
from yaylov.sync.schemas import SyncRejectionReason

DISPOSAL_FIELDS = (
    "status",
    "disposal_reason",
    "disposed_on",
    "disposal_price_uzs",
    "disposal_cause",
)


def validate_animal(animal: RowValues) -> None:
    if animal["tag"] is None and not animal["is_flock"]:
        raise ValueError("tag is required unless isFlock is true.")
    if animal["id"] in (animal["mother_id"], animal["father_id"]):
        raise ValueError("motherId and fatherId must differ from the animal's id.")


def get_read_only_animal_fields(animal: RowValues) -> Collection[str]:
    """An offline edit cannot undo a sale by auction."""
    return DISPOSAL_FIELDS if animal["sold_lot_id"] else ()


GROUP = SyncEntity(name="group", model=Group, fields_schema=GroupFields)

ANIMAL = SyncEntity(
    name="animal",
    model=Animal,
    fields_schema=AnimalFields,
    record_schema=AnimalRecordFields,
    validate_row=validate_animal,
    get_read_only_fields=get_read_only_animal_fields,
    photo_fields=["photo_id"],
    unique_field=UniqueField("tag", "tag_key", SyncRejectionReason.DUPLICATE_TAG),
)
