import asyncio

import pytest

from tests.support.admin import (
    build_content,
    build_new_item,
    create_draft,
    create_published_item,
    list_admin_items,
    list_audit_actions,
    post_item_action,
    post_publication,
    put_draft,
)
from tests.support.responses import get_failure, read_json
from yaylov.reference.loader import read_packaged_items

CORRECTED_CONTENT = build_content(dose_per_kg_ml=0.03, dose_mg_per_kg=0.3)
MISTYPED_CONTENT = build_content(dose_per_kg_ml=0.2)
GUIDE_CONTENT = {
    "titleUz": "Gijja",
    "bodyUz": "Matn",
    "species": ["cattle"],
    "sourceName": "Manual",
    "sourceUrl": "https://example.com/manual",
}
PACKAGED_ITEM_BY_KIND = {item.kind: item for item in read_packaged_items()}


async def list_phone_medications(farmer):
    return (await read_json(farmer, "/reference"))["medications"]


async def list_phone_doses(farmer):
    return [item["dosages"][0]["dosePerKgMl"] for item in await list_phone_medications(farmer)]


async def test_phones_do_not_get_a_new_draft(admin, farmer):
    await create_draft(admin)

    assert await list_phone_medications(farmer) == []


async def test_phones_keep_the_published_dose_while_a_draft_changes_it(admin, farmer):
    item = await create_published_item(admin)

    (await put_draft(admin, item, CORRECTED_CONTENT)).raise_for_status()

    assert await list_phone_doses(farmer) == [0.02]


async def test_publishing_sends_the_corrected_dose_to_phones(admin, farmer):
    item = await create_published_item(admin)

    await post_publication(admin, item, CORRECTED_CONTENT)

    assert await list_phone_doses(farmer) == [0.03]


@pytest.mark.parametrize("kind", PACKAGED_ITEM_BY_KIND)
async def test_content_of_each_kind_is_returned_as_stored(admin, kind):
    content = PACKAGED_ITEM_BY_KIND[kind].content.model_dump(mode="json")
    if kind == "guide":
        content["medicationIds"] = []

    await post_publication(admin, build_new_item(), content, kind)

    [item] = await list_admin_items(admin, "reference", kind=kind)
    assert item["publishedContent"] == content


async def test_publishing_refuses_a_dose_far_from_its_strength(admin, farmer):
    item = await create_published_item(admin)

    response = await post_publication(admin, item, MISTYPED_CONTENT)

    assert get_failure(response) == (422, "dose_mismatch")
    assert await list_phone_doses(farmer) == [0.02]
    assert await list_audit_actions(admin) == ["publish_item"]


async def test_dose_check_gives_the_expected_dose(admin):
    response = await admin.post("/admin/reference/dose-check", json=MISTYPED_CONTENT)

    assert response.json()["mismatches"] == [
        {"dosageIndex": 0, "dosePerKgMl": 0.2, "expectedPerKgMl": 0.02}
    ]


async def test_rule_check_locates_each_violation_in_an_incomplete_form(admin):
    dosage = {"doseBasis": "per_kg", "doseMgPerKgUpper": 2, "meatWithdrawal": {"status": "period"}}
    body = {"kind": "medication", "content": {"nameRu": None, "dosages": [dosage]}}

    response = await admin.post("/admin/reference/rule-check", json=body)

    assert response.json()["violations"] == [
        {"path": "nameRu", "rule": "oneLanguage"},
        {"path": "dosages.0.dosePerKgMl", "rule": "required"},
        {"path": "dosages.0.doseMgPerKgUpper", "rule": "range"},
        {"path": "dosages.0.meatWithdrawal.days", "rule": "required"},
    ]


async def test_content_of_another_kind_is_refused(admin):
    response = await post_publication(admin, build_new_item(), GUIDE_CONTENT, "medication")

    assert get_failure(response) == (422, "invalid_request")


async def test_item_cannot_change_its_kind(admin):
    item = await create_published_item(admin)

    assert (await post_publication(admin, item, GUIDE_CONTENT, "guide")).status_code == 422


async def test_guide_cannot_link_an_unpublished_medication(admin):
    content = GUIDE_CONTENT | {"medicationIds": [(await create_draft(admin))["id"]]}

    assert (await post_publication(admin, build_new_item(), content, "guide")).status_code == 422


async def test_one_of_two_concurrent_edits_conflicts(admin, sign_in):
    other_admin = await sign_in("other-admin", is_admin=True)
    item = await create_published_item(admin)

    responses = await asyncio.gather(
        put_draft(admin, item, CORRECTED_CONTENT),
        put_draft(other_admin, item, build_content(name="Ivomek")),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_stale_publication_keeps_a_newer_draft(admin):
    item = await create_published_item(admin)
    await put_draft(admin, item, CORRECTED_CONTENT)

    response = await post_publication(admin, item, build_content(name="Ivomek"))

    assert get_failure(response) == (409, "conflict")


@pytest.mark.parametrize("action", ["retire", "discard-draft"])
async def test_action_on_a_stale_version_conflicts(admin, action):
    item = await create_published_item(admin)
    await put_draft(admin, item, CORRECTED_CONTENT)

    assert (await post_item_action(admin, item, action)).status_code == 409


@pytest.mark.parametrize("write", [put_draft, post_publication])
async def test_repeated_write_returns_the_first_result(admin, write):
    item = await create_published_item(admin)

    responses = [await write(admin, item, CORRECTED_CONTENT) for _ in range(2)]

    assert responses[0].raise_for_status().json() == responses[1].json()


async def test_retiring_marks_the_item_for_phones(admin, farmer):
    await post_item_action(admin, await create_published_item(admin), "retire")

    assert [item["isRetired"] for item in await list_phone_medications(farmer)] == [True]


async def test_publishing_restores_a_retired_item(admin, farmer):
    item = (await post_item_action(admin, await create_published_item(admin), "retire")).json()

    await post_publication(admin, item, item["publishedContent"])

    assert [item["isRetired"] for item in await list_phone_medications(farmer)] == [False]


async def test_discarding_a_draft_keeps_the_published_content(admin):
    item = (await put_draft(admin, await create_published_item(admin), CORRECTED_CONTENT)).json()

    await post_item_action(admin, item, "discard-draft")

    stored_item = await read_json(admin, f"/admin/reference/{item['id']}")
    assert (stored_item["publishedContent"], stored_item["draftContent"]) == (build_content(), None)


async def test_discarding_deletes_an_item_that_was_never_published(admin):
    await post_item_action(admin, await create_draft(admin), "discard-draft")

    assert await list_admin_items(admin, "reference", kind="medication") == []


async def test_audit_log_holds_the_content_before_and_after_publishing(admin):
    await post_publication(admin, await create_published_item(admin), CORRECTED_CONTENT)

    entry, _ = await list_admin_items(admin, "audit-log", isDescending=True)

    assert entry["actor"]["email"] == "admin@example.com"
    assert (entry["previousContent"], entry["content"]) == (build_content(), CORRECTED_CONTENT)


async def test_each_edit_is_audited(admin):
    item = await create_draft(admin)
    item = (await post_publication(admin, item, item["draftContent"])).json()
    item = (await post_item_action(admin, item, "retire")).json()
    item = (await put_draft(admin, item, CORRECTED_CONTENT)).json()
    await post_item_action(admin, item, "discard-draft")

    actions = await list_audit_actions(admin)

    assert actions == ["save_draft", "publish_item", "retire_item", "save_draft", "discard_draft"]
