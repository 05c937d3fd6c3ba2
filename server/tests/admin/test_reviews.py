import pytest

from tests.support.admin import list_admin_items, list_audit_actions
from tests.support.market import save_seller
from tests.support.responses import get_failure, read_json
from tests.support.vets import list_vet_ids, put_application


@pytest.fixture
async def applicant(sign_in):
    client = await sign_in("applicant", name="Yoʻldosh Gʻaniyev")
    (await put_application(client)).raise_for_status()
    return client


async def post_verification(admin, application):
    body = {"submittedAt": application["submittedAt"]}
    return await admin.post(f"/admin/vets/{application['profileId']}/verify", json=body)


async def post_licence_decision(admin, seller, rejection_reason=None):
    body = {"licenceNumber": "L-1", "rejectionReason": rejection_reason}
    return await admin.post(f"/admin/licences/{seller.profile_id}/decision", json=body)


async def test_verified_vet_appears_in_search(admin, farmer, applicant):
    [application] = await list_admin_items(admin, "vets", status="pending")

    await post_verification(admin, application)

    assert await list_vet_ids(farmer) == [str(applicant.profile_id)]
    assert await list_audit_actions(admin) == ["verify_vet"]


async def test_application_edited_after_reading_is_not_verified(admin, applicant, clock):
    [application] = await list_admin_items(admin, "vets", status="pending")
    clock.advance(minutes=1)
    await put_application(applicant, licenceNumber="VET-9999")

    response = await post_verification(admin, application)

    assert get_failure(response) == (409, "vet_status_changed")
    assert await list_audit_actions(admin) == []


async def test_rejected_applicant_sees_the_reason(admin, applicant):
    await admin.post(f"/admin/vets/{applicant.profile_id}/reject", json={"reason": "Expired"})

    assert (await read_json(applicant, "/vet-profile"))["statusReason"] == "Expired"
    assert await list_audit_actions(admin) == ["reject_vet"]


async def test_revoked_vet_leaves_search(admin, farmer, vet):
    await admin.post(f"/admin/vets/{vet.profile_id}/revoke", json={"reason": "Expired"})

    assert await list_vet_ids(farmer) == []
    assert await list_audit_actions(admin) == ["revoke_vet"]


@pytest.mark.parametrize(
    ("search", "expected_count"),
    [
        ("yo'ldosh", 1),
        ("ganiyev vet-41", 1),
        ("Ғаниев", 1),
        ("Karimov", 0),
        ("%", 0),
        (".*", 0),
        ("(\\", 0),
        ("ш" * 100, 0),
    ],
)
@pytest.mark.usefixtures("applicant")
async def test_search_ignores_apostrophes_and_script(admin, search, expected_count):
    applications = await list_admin_items(admin, "vets", status="pending", search=search)

    assert len(applications) == expected_count


@pytest.mark.parametrize(
    ("name", "search"),
    [
        ("Йўлдош Ғаниев", "yo'ldosh ganiyev"),
        ("Елена Цой", "yelena tsoy"),
        ("Юлия Чориева", "yuliya choriyeva"),
        ("Маъмур Исҳоқов", "ma'mur is'hoqov"),
        ("Ольга Фёдорова", "olga федорова"),
    ],
)
async def test_search_finds_a_name_in_cyrillic(admin, sign_in, name, search):
    await put_application(await sign_in("applicant", name=name))

    applications = await list_admin_items(admin, "vets", status="pending", search=search)

    assert [application["account"]["name"] for application in applications] == [name]


async def test_queue_pages_from_the_oldest_application(admin, applicant, farmer, clock):
    clock.advance(hours=1)
    await put_application(farmer)

    page = await read_json(admin, "/admin/vets", status="pending", limit=1)
    next_items = await list_admin_items(admin, "vets", status="pending", cursor=page["nextCursor"])

    profile_ids = [item["profileId"] for item in page["items"] + next_items]
    assert profile_ids == [str(applicant.profile_id), str(farmer.profile_id)]


@pytest.mark.parametrize(
    ("reason", "status", "action"),
    [(None, "approved", "approve_licence"), ("Expired", "rejected", "reject_licence")],
)
async def test_licence_decision_moves_it_out_of_the_queue(admin, farmer, reason, status, action):
    await save_seller(farmer, licenceNumber="L-1")

    await post_licence_decision(admin, farmer, reason)

    assert await list_admin_items(admin, "licences", status="pending") == []
    assert len(await list_admin_items(admin, "licences", status=status)) == 1
    assert await list_audit_actions(admin) == [action]


async def test_licence_changed_after_reading_is_not_approved(admin, farmer):
    await save_seller(farmer, licenceNumber="L-2")

    assert get_failure(await post_licence_decision(admin, farmer)) == (409, "licence_changed")
