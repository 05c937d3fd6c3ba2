"""Checks the content files that ship in the package."""

import re

import pytest

from yaylov.reference.dose_check import find_dose_mismatches
from yaylov.reference.loader import read_packaged_items
from yaylov.reference.models import ReferenceKind

ITEMS = read_packaged_items()
MEDICATIONS = {item.id: item.content for item in ITEMS if item.kind is ReferenceKind.MEDICATION}
GUIDES = [item.content for item in ITEMS if item.kind is ReferenceKind.GUIDE]


def iterate_translations(fields):
    """Yield the Uzbek and Russian value of every translated field, dosages included."""
    for name, value in fields.items():
        if name.endswith("Uz"):
            yield value, fields[name.removesuffix("Uz") + "Ru"]
    for dosage in fields.get("dosages", []):
        yield from iterate_translations(dosage)


TRANSLATIONS = [pair for item in ITEMS for pair in iterate_translations(item.content.model_dump())]


@pytest.mark.parametrize(
    ("kind", "minimum_count"),
    [("medication", 30), ("guide", 20), ("vaccine_template", 10), ("feed", 12)],
)
def test_each_kind_has_its_minimum_count(kind, minimum_count):
    assert [item.kind for item in ITEMS].count(kind) >= minimum_count


def test_ids_are_unique():
    assert len({item.id for item in ITEMS}) == len(ITEMS)


@pytest.mark.parametrize("medication", MEDICATIONS.values(), ids=lambda content: content.name_uz)
def test_doses_are_within_10_percent_of_mg_per_kg_and_strength(medication):
    assert find_dose_mismatches(medication) == []


def test_every_medication_states_its_strength():
    assert all(
        medication.strength_mg_per_ml or medication.strength_iu_per_ml
        for medication in MEDICATIONS.values()
    )


def test_every_text_exists_in_both_languages():
    assert [pair for pair in TRANSLATIONS if bool(pair[0]) != bool(pair[1])] == []


def test_uzbek_text_has_no_cyrillic_letters_or_typewriter_apostrophes():
    texts = [" ".join(text) if isinstance(text, list) else text or "" for text, _ in TRANSLATIONS]

    assert [text for text in texts if re.search("['‘’`а-яА-Я]", text)] == []


@pytest.mark.parametrize("guide", GUIDES, ids=lambda content: content.title_uz)
def test_guide_has_five_sections_in_each_language(guide):
    assert [body.count("\n## ") for body in (guide.body_uz, guide.body_ru)] == [5, 5]


@pytest.mark.parametrize("guide", GUIDES, ids=lambda content: content.title_uz)
def test_guide_links_only_medications_for_its_species(guide):
    for medication_id in guide.medication_ids:
        assert any(dosage.species in guide.species for dosage in MEDICATIONS[medication_id].dosages)


def test_dangerous_diseases_require_isolation():
    titles = {guide.title_ru for guide in GUIDES if guide.requires_isolation}

    assert titles >= {"Сибирская язва", "Бруцеллёз", "Бешенство", "Ящур"}
