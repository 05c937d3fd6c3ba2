from uuid import uuid4

from tests.support.factories import (
    build_animal_change,
    build_change,
    create_animal,
    create_photo,
    list_rejection_reasons,
    pull_records,
    push_changes,
    save_record,
)


async def test_duplicate_tag_is_rejected_and_the_other_rows_sync(farmer):
    first_id = await create_animal(farmer, tag="0042")
    duplicate, other = build_animal_change(farmer, tag="0042"), build_animal_change(farmer)

    response = await push_changes(farmer, duplicate, other)

    assert [(r["id"], r["reason"]) for r in response["rejections"]] == [
        (duplicate["id"], "duplicate_tag")
    ]
    assert set(await pull_records(farmer)) == {first_id, other["id"]}


async def test_tags_are_compared_without_case_and_outer_spaces(farmer):
    await create_animal(farmer, tag="Қўй-1")

    reasons = await list_rejection_reasons(farmer, build_animal_change(farmer, tag=" қўй-1 "))

    assert reasons == ["duplicate_tag"]


async def test_first_of_two_equal_tags_in_a_batch_wins(farmer):
    first, second = build_animal_change(farmer, tag="7"), build_animal_change(farmer, tag="7")

    await push_changes(farmer, first, second)

    assert list(await pull_records(farmer)) == [first["id"]]


async def test_two_owners_can_use_one_tag(farmer, other_farmer):
    await create_animal(other_farmer, tag="0042")

    assert await list_rejection_reasons(farmer, build_animal_change(farmer, tag="0042")) == []


async def test_duplicate_is_accepted_once_renamed(farmer):
    await create_animal(farmer, tag="0042")
    duplicate = build_animal_change(farmer, tag="0042")
    rename = build_change(farmer, "animal", duplicate["id"], tag="0043")

    assert await list_rejection_reasons(farmer, duplicate, rename) == []


async def test_two_animals_can_swap_tags_in_one_batch(farmer):
    first_id, second_id = await create_animal(farmer, tag="A"), await create_animal(farmer, tag="B")

    await push_changes(
        farmer,
        build_change(farmer, "animal", first_id, tag="B"),
        build_change(farmer, "animal", second_id, tag="A"),
    )

    animals = await pull_records(farmer)
    assert (animals[first_id]["tag"], animals[second_id]["tag"]) == ("B", "A")


async def test_rejected_rename_keeps_its_old_tag_from_the_next_claimant(farmer):
    await create_animal(farmer, tag="A")
    animal_id = await create_animal(farmer, tag="B")

    reasons = await list_rejection_reasons(
        farmer,
        build_animal_change(farmer, tag="B"),
        build_change(farmer, "animal", animal_id, tag="A"),
    )

    assert reasons == ["duplicate_tag", "duplicate_tag"]


async def test_deleted_animal_frees_its_tag(farmer):
    await create_animal(farmer, tag="0042", isDeleted=True)

    assert await list_rejection_reasons(farmer, build_animal_change(farmer, tag="0042")) == []


async def test_undo_of_a_delete_is_rejected_once_the_tag_is_reused(farmer):
    deleted_id = await create_animal(farmer, tag="0042", isDeleted=True)
    await create_animal(farmer, tag="0042")
    undo = build_change(farmer, "animal", deleted_id, isDeleted=False)

    assert await list_rejection_reasons(farmer, undo) == ["duplicate_tag"]


async def test_child_may_precede_its_parents_in_a_batch(farmer):
    group, mother = build_change(farmer, "group", name="Dairy"), build_animal_change(farmer)
    calf = build_animal_change(farmer, groupId=group["id"], motherId=mother["id"])

    assert await list_rejection_reasons(farmer, calf, mother, group) == []


async def test_child_of_a_rejected_parent_is_rejected(farmer):
    await create_animal(farmer, tag="0042")
    mother = build_animal_change(farmer, tag="0042")
    calf = build_animal_change(farmer, motherId=mother["id"])

    reasons = await list_rejection_reasons(farmer, mother, calf)

    assert reasons == ["duplicate_tag", "invalid_reference"]


async def test_animal_added_to_a_deleted_group_is_kept(farmer):
    group_id = await save_record(farmer, "group", name="Dairy", isDeleted=True)

    animal_id = await create_animal(farmer, groupId=group_id)

    assert (await pull_records(farmer))[animal_id]["isDeleted"] is False


async def test_unknown_parent_is_rejected(farmer):
    change = build_animal_change(farmer, groupId=str(uuid4()))

    assert await list_rejection_reasons(farmer, change) == ["invalid_reference"]


async def test_another_owners_parent_is_rejected(farmer, other_farmer):
    group_id = await save_record(other_farmer, "group", name="Theirs")
    change = build_animal_change(farmer, groupId=group_id)

    assert await list_rejection_reasons(farmer, change) == ["invalid_reference"]


async def test_another_owners_photo_is_rejected(farmer, other_farmer):
    change = build_animal_change(farmer, photoId=await create_photo(other_farmer))

    assert await list_rejection_reasons(farmer, change) == ["invalid_reference"]


async def test_photo_that_is_not_uploaded_yet_is_accepted(farmer):
    change = build_animal_change(farmer, photoId=str(uuid4()))

    assert await list_rejection_reasons(farmer, change) == []
