from uuid import uuid4

from yaylov.reference.loader import PackagedItem
from yaylov.reference.models import ReferenceKind
from yaylov.reference.schemas import MedicationContent


def build_medication(*, name="Ivermektin", strength=10, **dosage_fields):
    dosage = {
        "species": "cattle",
        "routes": ["subcutaneous"],
        "dose_basis": "per_kg",
        "dose_per_kg_ml": 0.02,
        "dose_mg_per_kg": 0.2,
    }
    return MedicationContent(
        name_uz=name,
        category="antiparasitic",
        form="injection",
        strength_mg_per_ml=strength,
        source_name="Label",
        source_url="https://example.com/label",
        dosages=[dosage | dosage_fields],
    )


def build_packaged_item(item_id=None, **medication_fields):
    content = build_medication(**medication_fields)
    return PackagedItem(item_id or uuid4(), ReferenceKind.MEDICATION, content)
