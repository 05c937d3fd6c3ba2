from tests.support.factories import create_animal, pull_records


async def test_created_animal_reaches_a_second_phone(farmer, sign_in):
    animal_id = await create_animal(farmer, tag="0042", weightKg=420.5)

    animals = await pull_records(await sign_in("farmer"))

    assert animals[animal_id]["tag"] == "0042"
