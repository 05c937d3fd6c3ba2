from uuid import uuid4

import pytest
from sqlmodel import select, update

from yaylov.moderation.models import Report


async def post_report(client, target_id, **fields):
    body = {"id": str(uuid4()), "targetType": "user", "targetId": str(target_id), "reason": "spam"}
    return await client.post("/reports", json=body | fields)


async def list_reports(context):
    async with context.begin_session() as session:
        return list(await session.exec(select(Report)))


async def test_report_stores_its_reporter_target_and_comment(context, farmer, other_farmer):
    await post_report(farmer, other_farmer.profile_id, comment=" Asks for prepayment ")

    [report] = await list_reports(context)
    assert report.reporter_id == farmer.profile_id
    assert report.target_owner_id == other_farmer.profile_id
    assert report.comment == "Asks for prepayment"


async def test_second_report_of_an_unreviewed_target_adds_nothing(context, farmer, other_farmer):
    responses = [await post_report(farmer, other_farmer.profile_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert len(await list_reports(context)) == 1


async def test_target_can_be_reported_again_after_review(context, farmer, other_farmer, clock):
    await post_report(farmer, other_farmer.profile_id)
    async with context.begin_session() as session:
        await session.exec(update(Report).values(resolved_at=clock.now()))

    await post_report(farmer, other_farmer.profile_id)

    assert len(await list_reports(context)) == 2


@pytest.mark.parametrize("target_type", ["user", "product", "lot"])
async def test_unknown_target_is_refused(farmer, target_type):
    assert (await post_report(farmer, uuid4(), targetType=target_type)).status_code == 404


async def test_user_cannot_report_themselves(farmer):
    assert (await post_report(farmer, farmer.profile_id)).json()["reason"] == "own_report_target"


@pytest.mark.parametrize("settings_overrides", [{"rate_limit_reports": "1/hour"}])
async def test_report_past_the_rate_limit_is_refused(farmer, other_farmer):
    await post_report(farmer, other_farmer.profile_id)

    assert (await post_report(farmer, other_farmer.profile_id)).status_code == 429
