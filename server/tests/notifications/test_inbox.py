from dataclasses import replace
from uuid import uuid4

import pytest
from sqlmodel import col, delete

from tests.support.responses import list_notifications
from yaylov.accounts.models import Profile
from yaylov.notifications.kinds import NotificationCategory, NotificationKind, SubjectType
from yaylov.notifications.service import create_notification

ORDER_PLACED = NotificationKind("market.placed", NotificationCategory.ORDERS, SubjectType.ORDER)


@pytest.fixture
def notify(context, clock):
    async def notify(client, kind=ORDER_PLACED, **options):
        clock.advance(seconds=1)
        async with context.begin_session() as session:
            options = {"subject_id": uuid4(), "now": clock.now()} | options
            await create_notification(session, client.profile_id, kind, **options)

    return notify


async def count_unread(client):
    return (await client.get("/notifications/unread-count")).json()["count"]


async def switch_category(client, category, *, is_enabled):
    path = f"/notification-settings/{category}"
    return (await client.put(path, json={"isEnabled": is_enabled})).raise_for_status().json()


async def test_entry_holds_its_kind_subject_and_parameters(notify, farmer):
    order_id = uuid4()

    await notify(farmer, subject_id=order_id, parameters={"totalUzs": 5000, "title": "0042"})

    [entry] = await list_notifications(farmer)
    assert (entry["kind"], entry["subjectType"]) == ("market.placed", "order")
    assert entry["subjectId"] == str(order_id)
    assert entry["parameters"] == {"totalUzs": 5000, "title": "0042"}


async def test_entry_is_sent_to_the_open_socket(notify, open_socket, farmer):
    socket = await open_socket(farmer)

    await notify(farmer)

    event = await socket.receive("notification.new")
    assert [event["notification"]] == await list_notifications(farmer)


async def test_inbox_is_paged_newest_first(notify, farmer):
    for number in range(3):
        await notify(farmer, parameters={"number": number})

    first = (await farmer.get("/notifications", params={"limit": 2})).json()
    second = (await farmer.get("/notifications", params={"cursor": first["nextCursor"]})).json()

    assert [item["parameters"]["number"] for item in first["items"] + second["items"]] == [2, 1, 0]


async def test_replacing_kind_keeps_the_latest_entry_of_each_subject(notify, farmer):
    kind, subject_id = replace(ORDER_PLACED, replaces_previous=True), uuid4()

    await notify(farmer, kind, parameters={"number": 1})
    await notify(farmer, kind, parameters={"number": 2}, subject_id=subject_id)
    await notify(farmer, kind, parameters={"number": 3}, subject_id=subject_id)

    assert [item["parameters"]["number"] for item in await list_notifications(farmer)] == [3, 1]


async def test_reading_an_entry_lowers_the_unread_count(notify, farmer):
    await notify(farmer)
    await notify(farmer)
    [entry, _] = await list_notifications(farmer)

    await farmer.post(f"/notifications/{entry['id']}/read")

    assert await count_unread(farmer) == 1


async def test_reading_all_leaves_another_users_entries_unread(notify, farmer, other_farmer):
    await notify(farmer)
    await notify(other_farmer)

    await farmer.post("/notifications/read")

    assert [await count_unread(farmer), await count_unread(other_farmer)] == [0, 1]


async def test_inbox_hides_another_users_entries(notify, farmer, other_farmer):
    await notify(farmer)

    assert await list_notifications(other_farmer) == []


async def test_another_user_cannot_mark_an_entry_read(notify, farmer, other_farmer):
    await notify(farmer)
    [entry] = await list_notifications(farmer)

    response = await other_farmer.post(f"/notifications/{entry['id']}/read")

    assert (response.status_code, await count_unread(farmer)) == (404, 1)


async def test_entry_of_a_disabled_category_is_stored_muted(notify, farmer):
    await switch_category(farmer, "orders", is_enabled=False)

    await notify(farmer)
    await notify(farmer, replace(ORDER_PLACED, category=NotificationCategory.AUCTION))

    assert [entry["isMuted"] for entry in await list_notifications(farmer)] == [False, True]


async def test_enabling_a_category_changes_only_that_user_and_category(farmer, other_farmer):
    await switch_category(farmer, "orders", is_enabled=False)
    await switch_category(farmer, "auction", is_enabled=False)
    await switch_category(other_farmer, "orders", is_enabled=False)

    settings = await switch_category(farmer, "orders", is_enabled=True)

    other_settings = (await other_farmer.get("/notification-settings")).json()
    assert settings == {"mutedCategories": ["auction"]}
    assert other_settings == {"mutedCategories": ["orders"]}


async def test_entry_is_deleted_with_its_actor(notify, context, farmer, other_farmer):
    await notify(farmer, actor_id=other_farmer.profile_id)

    async with context.begin_session() as session:
        await session.exec(delete(Profile).where(col(Profile.id) == other_farmer.profile_id))

    assert await list_notifications(farmer) == []


async def test_job_deletes_only_entries_past_the_retention_period(
    notify, farmer, sign_in, clock, run_jobs
):
    await notify(farmer, parameters={"number": 1})
    clock.advance(days=2)
    await notify(farmer, parameters={"number": 2})
    clock.advance(days=179)
    # The first sign-in has expired by now.
    farmer = await sign_in("farmer")

    await run_jobs()

    assert [item["parameters"]["number"] for item in await list_notifications(farmer)] == [2]
