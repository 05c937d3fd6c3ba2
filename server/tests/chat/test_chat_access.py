from uuid import uuid4

import pytest

from tests.support.chat import create_conversation, post_message, send_message
from tests.support.factories import build_image, create_photo, put_photo


@pytest.mark.parametrize("is_admin", [False, True])
@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "", None),
        ("GET", "/messages", None),
        ("POST", "/messages", {"id": str(uuid4()), "text": "Salom"}),
        ("POST", "/read", {"sequence": 1}),
        ("POST", "/close", None),
    ],
)
async def test_route_refuses_a_third_user(sign_in, conversation_id, method, path, body, is_admin):
    third_user = await sign_in("third", is_admin=is_admin)

    response = await third_user.request(
        method, f"/conversations/{conversation_id}{path}", json=body
    )

    assert response.status_code == 404


async def test_third_user_sees_no_conversation_or_count(farmer, other_farmer, conversation_id):
    await send_message(farmer, conversation_id)

    assert (await other_farmer.get("/conversations")).json()["items"] == []
    assert (await other_farmer.get("/conversations/unread-count")).json() == {"count": 0}


async def test_only_participants_read_a_chat_photo(farmer, vet, other_farmer, conversation_id):
    photo_id = await create_photo(farmer)

    await send_message(farmer, conversation_id, text="", photoId=photo_id)

    viewers = (farmer, vet, other_farmer)
    responses = [await viewer.get(f"/photos/{photo_id}") for viewer in viewers]
    assert [response.status_code for response in responses] == [200, 200, 404]


async def test_another_users_photo_cannot_be_sent(farmer, other_farmer, conversation_id):
    photo_id = await create_photo(other_farmer)

    assert (await post_message(farmer, conversation_id, photoId=photo_id)).status_code == 404


async def test_naming_a_photo_before_its_upload_grants_no_access(
    context, farmer, vet, other_farmer
):
    photo_id = str(uuid4())
    conversation_id = await create_conversation(context, other_farmer, vet)
    await send_message(other_farmer, conversation_id, photoId=photo_id)

    await put_photo(farmer, photo_id, build_image())

    assert (await other_farmer.get(f"/photos/{photo_id}")).status_code == 404
