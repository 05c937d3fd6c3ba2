"""Compares each dose's volume with the volume that its mg/kg and the strength imply."""

from dataclasses import dataclass
from decimal import Decimal

from yaylov.reference.schemas import Dosage, MedicationContent

MAX_DEVIATION_PERCENT = 10


@dataclass(frozen=True)
class DoseMismatch:
    dosage_index: int
    dose_per_kg_ml: float
    expected_per_kg_ml: float


def list_dose_pairs(dosage: Dosage) -> list[tuple[float, float]]:
    """Return (ml/kg, mg/kg) for each end of the range. A single figure stands for both ends."""
    if dosage.dose_per_kg_ml is None or dosage.dose_mg_per_kg is None:
        return []
    lower_pair = (dosage.dose_per_kg_ml, dosage.dose_mg_per_kg)
    upper_pair = (
        dosage.dose_per_kg_ml_upper or dosage.dose_per_kg_ml,
        dosage.dose_mg_per_kg_upper or dosage.dose_mg_per_kg,
    )
    return [lower_pair] if upper_pair == lower_pair else [lower_pair, upper_pair]


def is_within_tolerance(ml_per_kg: float, mg_per_kg: float, strength_mg_per_ml: float) -> bool:
    # Decimal arithmetic keeps a deviation of exactly 10% inside the limit.
    delivered_mg = Decimal(str(ml_per_kg)) * Decimal(str(strength_mg_per_ml))
    expected_mg = Decimal(str(mg_per_kg))
    return abs(delivered_mg - expected_mg) * 100 <= expected_mg * MAX_DEVIATION_PERCENT


def find_dose_mismatches(medication: MedicationContent) -> list[DoseMismatch]:
    """Return the doses more than 10% off. A dose without mg/kg or strength cannot be checked."""
    strength = medication.strength_mg_per_ml
    if strength is None:
        return []
    return [
        DoseMismatch(index, ml_per_kg, mg_per_kg / strength)
        for index, dosage in enumerate(medication.dosages)
        for ml_per_kg, mg_per_kg in list_dose_pairs(dosage)
        if not is_within_tolerance(ml_per_kg, mg_per_kg, strength)
    ]
