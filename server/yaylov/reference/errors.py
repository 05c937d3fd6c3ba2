from yaylov.core.errors import InvalidRequestError
from yaylov.reference.dose_check import MAX_DEVIATION_PERCENT, DoseMismatch


class DoseMismatchError(InvalidRequestError):
    reason = "dose_mismatch"

    def __init__(self, mismatch: DoseMismatch) -> None:
        super().__init__(
            f"dosages[{mismatch.dosage_index}] gives {mismatch.dose_per_kg_ml:g} ml/kg, more than "
            f"{MAX_DEVIATION_PERCENT}% from the {mismatch.expected_per_kg_ml:.4g} ml/kg that "
            "doseMgPerKg and strengthMgPerMl imply.",
            params={"dosageIndex": mismatch.dosage_index},
        )
