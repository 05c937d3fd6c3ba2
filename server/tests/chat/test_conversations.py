import asyncio
from uuid import UUID, uuid4

import pytest

from tests.support.chat import create_conversation, get_conversation, post_message, send_message
from tests.support.responses import list_notifications
from yaylov.core.errors import NotFoundError
from yaylov.notifications.kinds import SubjectType


async def list_conversation_ids(client, **params):
    response = await client.get("/conversations", params=params)
    return [item["id"] for item in response.raise_for_status().json()["items"]]


async def mark_read(client, conversation_id, sequence):
    path = f"/conversations/{conversation_id}/read"
    (await client.post(path, json={"sequence": sequence})).raise_for_status()


async def count_unread(client):
    return (await client.get("/conversations/unread-count")).json()["count"]


async def test_both_users_opening_at_once_get_one_conversation(context, farmer, vet):
    subject = {"subject_type": SubjectType.LOT, "subject_id": uuid4()}

    first_id, second_id = await asyncio.gather(
        create_conversation(context, farmer, vet, **subject),
        create_conversation(context, vet, farmer, **subject),
    )

    assert first_id == second_id


async def test_id_of_other_users_conversation_is_refused(
    context, other_farmer, vet, conversation_id
):
    with pytest.raises(NotFoundError):
        await create_conversation(context, other_farmer, vet, conversation_id=UUID(conversation_id))


async def test_status_follows_who_wrote_last(farmer, vet, conversation_id):
    statuses = []

    for sender in (farmer, vet, farmer):
        await send_message(sender, conversation_id)
        statuses.append((await get_conversation(farmer, conversation_id))["status"])

    assert statuses == ["open", "answered", "open"]


async def test_closed_consultation_refuses_messages(farmer, vet, conversation_id):
    await vet.post(f"/conversations/{conversation_id}/close")

    response = await post_message(farmer, conversation_id)

    assert response.json()["reason"] == "conversation_closed"


async def test_closing_twice_notifies_the_peer_once(farmer, vet, conversation_id):
    for _ in range(2):
        await vet.post(f"/conversations/{conversation_id}/close")

    kinds = [entry["kind"] for entry in await list_notifications(farmer)]
    assert kinds == ["chat.consultationClosed"]


async def test_participant_cannot_close_a_product_conversation(context, farmer, vet):
    id = await create_conversation(context, farmer, vet, subject_type=SubjectType.PRODUCT)

    assert (await farmer.post(f"/conversations/{id}/close")).status_code == 409


async def test_only_the_peers_unread_messages_are_counted(farmer, vet, conversation_id):
    for _ in range(3):
        await send_message(farmer, conversation_id)

    await mark_read(vet, conversation_id, 1)

    assert [await count_unread(farmer), await count_unread(vet)] == [0, 2]
    assert (await get_conversation(vet, conversation_id))["unreadCount"] == 2


async def test_read_position_stays_within_the_messages_and_never_moves_back(
    farmer, vet, conversation_id
):
    await send_message(farmer, conversation_id)

    await mark_read(vet, conversation_id, 10**20)
    await mark_read(vet, conversation_id, 0)

    assert (await get_conversation(farmer, conversation_id))["peerReadSequence"] == 1


async def test_reading_is_announced_to_the_sender(open_socket, farmer, vet, conversation_id):
    await send_message(farmer, conversation_id)
    socket = await open_socket(farmer)

    await mark_read(vet, conversation_id, 1)

    assert (await socket.receive("conversation.updated"))["conversationId"] == conversation_id


async def test_reading_the_last_message_reads_its_inbox_entry(farmer, vet, conversation_id):
    await send_message(farmer, conversation_id)

    await mark_read(vet, conversation_id, 1)

    assert [entry["isRead"] for entry in await list_notifications(vet)] == [True]


async def test_list_is_paged_by_latest_activity(context, farmer, vet, conversation_id, clock):
    idle_id = await create_conversation(context, farmer, vet)
    clock.advance(minutes=1)
    await send_message(vet, conversation_id)

    first = (await farmer.get("/conversations", params={"limit": 1})).json()

    assert [item["id"] for item in first["items"]] == [conversation_id]
    assert await list_conversation_ids(farmer, cursor=first["nextCursor"]) == [idle_id]


async def test_list_omits_a_product_conversation_without_messages(context, farmer, vet):
    await create_conversation(context, farmer, vet, subject_type=SubjectType.PRODUCT)

    assert await list_conversation_ids(vet) == []


async def test_list_filters_a_vets_open_consultations(context, farmer, vet, conversation_id):
    closed_id = await create_conversation(context, farmer, vet)
    await vet.post(f"/conversations/{closed_id}/close")
    await create_conversation(context, vet, farmer)
    order_chat_id = await create_conversation(context, farmer, vet, subject_type=SubjectType.ORDER)
    await send_message(farmer, order_chat_id)

    ids = await list_conversation_ids(
        vet, subjectType="consultation", role="recipient", isClosed=False
    )

    assert ids == [conversation_id]
