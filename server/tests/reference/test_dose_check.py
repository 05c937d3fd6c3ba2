import pytest

from tests.reference.factories import build_medication
from yaylov.reference.dose_check import DoseMismatch, find_dose_mismatches


@pytest.mark.parametrize("dose_per_kg_ml", [0.018, 0.02, 0.022])
def test_dose_within_10_percent_passes(dose_per_kg_ml):
    assert find_dose_mismatches(build_medication(dose_per_kg_ml=dose_per_kg_ml)) == []


@pytest.mark.parametrize("dose_per_kg_ml", [0.0179, 0.0221, 0.2])
def test_dose_beyond_10_percent_is_reported(dose_per_kg_ml):
    mismatches = find_dose_mismatches(build_medication(dose_per_kg_ml=dose_per_kg_ml))

    assert mismatches == [DoseMismatch(0, dose_per_kg_ml, 0.02)]


def test_upper_end_of_range_is_checked():
    medication = build_medication(dose_per_kg_ml_upper=0.4, dose_mg_per_kg_upper=0.4)

    assert find_dose_mismatches(medication) == [DoseMismatch(0, 0.4, 0.04)]


def test_volume_range_is_checked_against_single_mg_per_kg():
    assert find_dose_mismatches(build_medication(dose_per_kg_ml_upper=0.2)) != []


@pytest.mark.parametrize("unknown_field", ["strength", "dose_mg_per_kg"])
def test_dose_with_unknown_figure_is_not_checked(unknown_field):
    assert find_dose_mismatches(build_medication(dose_per_kg_ml=5, **{unknown_field: None})) == []
