import pytest

from tests.support.responses import list_notification_kinds, read_json
from tests.support.vets import (
    approve_application,
    create_booking,
    create_confirmed_booking,
    create_consultation,
    create_vet,
    list_vet_ids,
    put_application,
)
from yaylov.vet_lifecycle.service import reject_vet, revoke_vet, settle_vet_care, verify_vet
from yaylov.vets.errors import VetStatusChangedError


@pytest.fixture
def run_on_account(context, clock):
    async def run_on_account(function, client, **arguments):
        async with context.begin_session() as session:
            await function(session, client.profile_id, now=clock.now(), **arguments)

    return run_on_account


@pytest.fixture
async def applicant(sign_in):
    client = await sign_in("applicant")
    await put_application(client)
    return client


async def read_statuses(client, *paths):
    return [(await read_json(client, path))["status"] for path in paths]


async def test_verification_lists_and_notifies_the_vet(context, applicant, farmer):
    await approve_application(context, applicant)

    assert await list_vet_ids(farmer) == [str(applicant.profile_id)]
    assert await list_notification_kinds(applicant) == ["vets.verified"]


async def test_verification_refuses_an_application_edited_since(run_on_account, applicant, clock):
    submitted_at = clock.now()
    clock.advance(minutes=1)
    await put_application(applicant, licenceNumber="OTHER-1")

    with pytest.raises(VetStatusChangedError):
        await run_on_account(verify_vet, applicant, submitted_at=submitted_at)


async def test_rejection_shows_its_reason_to_the_applicant(run_on_account, applicant):
    await run_on_account(reject_vet, applicant, reason="Licence expired")

    profile = await read_json(applicant, "/vet-profile")
    assert (profile["status"], profile["statusReason"]) == ("rejected", "Licence expired")


async def test_rejected_applicant_can_apply_again(run_on_account, applicant):
    await run_on_account(reject_vet, applicant, reason="Licence expired")

    profile = (await put_application(applicant)).json()

    assert (profile["status"], profile["statusReason"]) == ("pending", None)


async def test_verified_vet_cannot_be_rejected(run_on_account, vet):
    with pytest.raises(VetStatusChangedError):
        await run_on_account(reject_vet, vet, reason="Licence expired")


async def test_revocation_removes_the_vet_from_the_list(run_on_account, vet, farmer):
    await run_on_account(revoke_vet, vet, reason="Licence withdrawn")

    assert await list_vet_ids(farmer) == []


async def test_revocation_ends_open_bookings_and_consultations(run_on_account, vet, farmer):
    paths = [
        await create_booking(farmer, vet),
        await create_confirmed_booking(farmer, vet),
        await create_consultation(farmer, vet),
    ]

    await run_on_account(revoke_vet, vet, reason="Licence withdrawn")

    assert await read_statuses(farmer, *paths) == ["cancelled", "cancelled", "closed"]


async def test_revocation_keeps_the_vets_own_booking_as_a_farmer(
    run_on_account, sign_in, context, vet
):
    path = await create_booking(vet, await create_vet(sign_in, context, "other-vet"))

    await run_on_account(revoke_vet, vet, reason="Licence withdrawn")

    assert await read_statuses(vet, path) == ["requested"]


async def test_settling_a_farmer_ends_their_open_subjects(run_on_account, vet, farmer):
    paths = [await create_confirmed_booking(farmer, vet), await create_consultation(farmer, vet)]

    await run_on_account(settle_vet_care, farmer)

    assert await read_statuses(vet, *paths) == ["cancelled", "closed"]


async def test_settling_a_vet_notifies_the_farmer(run_on_account, vet, farmer):
    await create_booking(farmer, vet)

    await run_on_account(settle_vet_care, vet)

    assert await list_notification_kinds(farmer) == ["vets.bookingCancelled"]


async def test_settling_keeps_completed_and_unrelated_bookings(
    run_on_account, vet, farmer, other_farmer
):
    completed_path = await create_confirmed_booking(farmer, vet)
    await vet.post(f"{completed_path}/complete")
    unrelated_path = await create_booking(other_farmer, vet)

    await run_on_account(settle_vet_care, farmer)

    assert await read_statuses(vet, completed_path, unrelated_path) == ["completed", "requested"]
