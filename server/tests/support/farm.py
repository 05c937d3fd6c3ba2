"""Builds an animal's life events through /sync."""

from tests.support.factories import create_animal, save_record


async def create_weighing(client, animal_id, weight_kg, weighed_on, **fields):
    values = {"weightKg": weight_kg, "weighedOn": weighed_on, "recordedAtMs": 0} | fields
    return await save_record(client, "weighing", animalId=animal_id, **values)


async def create_flock(client, *head_count_changes):
    flock_id = await create_animal(client, tag=None, name="Hens", species="poultry", isFlock=True)
    for change in head_count_changes:
        fields = {"reason": "bought" if change > 0 else "died", "headCountChange": change}
        await save_record(client, "flockChange", animalId=flock_id, date="2027-01-05", **fields)
    return flock_id
