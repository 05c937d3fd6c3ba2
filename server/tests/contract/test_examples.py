from tests.contract.examples import is_accepted, list_examples, list_sync_examples
from tests.support.operations import OPERATIONS_BY_ID, SCHEMAS


async def test_every_operation_has_an_example(community):
    operation_ids = {example.operation.id for example in list_examples(community)}

    assert operation_ids == set(OPERATIONS_BY_ID)


async def test_every_entity_type_has_an_example(community):
    location = ("body", "changes", 0, "entityType")

    entity_types = {example.get_value(location) for example in list_sync_examples(community)}

    assert entity_types == set(SCHEMAS["EntityType"]["enum"])


async def test_every_example_is_accepted(community, roll_back_afterwards):
    refusals = []
    for example in list_examples(community):
        async with roll_back_afterwards():
            response = await example.send()
        if not is_accepted(response):
            refusals.append(f"{example.operation.id} {response.text:.300}")

    assert refusals == []
