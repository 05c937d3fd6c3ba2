import pytest
from pydantic import ValidationError

from tests.reference.factories import build_medication


def test_omitted_withdrawal_is_unknown():
    withdrawal = build_medication().dosages[0].milk_withdrawal

    assert withdrawal.model_dump(mode="json") == {"status": "unknown", "days": None}


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"name": None}, "nameUz or nameRu"),
        ({"dose_per_kg_ml": None}, "requires dosePerKgMl"),
        ({"dose_ml": 5}, "no doseMl"),
        ({"dose_basis": "per_head"}, "requires doseMl"),
        ({"dose_per_kg_ml_upper": 0.01}, "requires a smaller dosePerKgMl"),
        ({"min_weight_kg": 100, "max_weight_kg": 50}, "must exceed minWeightKg"),
        ({"milk_withdrawal": {"status": "period"}}, "days must be set"),
    ],
)
def test_inconsistent_medication_is_refused(fields, message):
    with pytest.raises(ValidationError, match=message):
        build_medication(**fields)
