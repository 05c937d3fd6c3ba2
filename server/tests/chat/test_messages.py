import asyncio
from uuid import uuid4

import pytest

from tests.support.chat import create_conversation, list_messages, post_message, send_message
from tests.support.responses import list_notifications


async def test_message_new_reaches_both_participants(open_socket, farmer, vet, conversation_id):
    sockets = [await open_socket(farmer), await open_socket(vet)]

    message = await send_message(farmer, conversation_id)

    expected = {"type": "message.new", "consultationId": conversation_id, "message": message}
    assert [await socket.receive("message.new") for socket in sockets] == [expected] * 2


async def test_simultaneous_repeats_store_one_message(farmer, conversation_id):
    message_id = str(uuid4())

    responses = await asyncio.gather(
        *(send_message(farmer, conversation_id, id=message_id) for _ in range(5))
    )

    assert responses == await list_messages(farmer, conversation_id) * 5


async def test_repeat_after_closing_returns_the_stored_message(farmer, vet, conversation_id):
    message = await send_message(farmer, conversation_id)
    await vet.post(f"/conversations/{conversation_id}/close")

    assert await send_message(farmer, conversation_id, id=message["id"]) == message


async def test_concurrent_messages_arrive_in_gap_free_order(
    open_socket, farmer, vet, conversation_id
):
    socket = await open_socket(vet)

    await asyncio.gather(*(send_message(sender, conversation_id) for sender in [farmer, vet] * 10))

    events = [await socket.receive("message.new") for _ in range(20)]
    assert [event["message"]["sequence"] for event in events] == list(range(1, 21))


async def test_new_message_does_not_shift_the_next_history_page(farmer, conversation_id):
    path = f"/conversations/{conversation_id}/messages"
    for _ in range(3):
        await send_message(farmer, conversation_id)
    first = (await farmer.get(path, params={"limit": 2})).json()
    await send_message(farmer, conversation_id)

    second = (await farmer.get(path, params={"cursor": first["nextCursor"]})).json()

    assert [message["sequence"] for message in first["items"] + second["items"]] == [3, 2, 1]


@pytest.mark.parametrize("text", ["", " \n", "x" * 2001, "a\x00b"])
async def test_invalid_text_is_refused(farmer, conversation_id, text):
    assert (await post_message(farmer, conversation_id, text=text)).status_code == 422


async def test_id_of_another_users_message_is_refused(
    context, farmer, other_farmer, vet, conversation_id
):
    message = await send_message(farmer, conversation_id)
    other_conversation_id = await create_conversation(context, other_farmer, vet)

    response = await post_message(other_farmer, other_conversation_id, id=message["id"])

    assert response.status_code == 404


@pytest.mark.parametrize("settings_overrides", [{"rate_limit_chat_messages": "1/minute"}])
async def test_message_past_the_rate_limit_is_refused(farmer, conversation_id):
    await send_message(farmer, conversation_id)

    assert (await post_message(farmer, conversation_id)).status_code == 429


async def test_recipients_inbox_holds_only_the_latest_message(farmer, vet, conversation_id):
    await send_message(farmer, conversation_id, text="First")
    await send_message(farmer, conversation_id, text="Second")

    [entry] = await list_notifications(vet)

    assert entry["parameters"] == {"name": "Farmer", "text": "Second"}
    assert await list_notifications(farmer) == []
