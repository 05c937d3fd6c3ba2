import pytest

from tests.support.chat import create_conversation, get_conversation, post_message
from yaylov.chat.errors import BlockedError


@pytest.fixture
async def blocked_conversation_id(farmer, vet, conversation_id):
    (await vet.put(f"/blocked-users/{farmer.profile_id}")).raise_for_status()
    return conversation_id


async def list_blocked_names(client):
    return [user["name"] for user in (await client.get("/blocked-users")).json()["items"]]


async def test_block_stops_messages_in_both_directions(farmer, vet, blocked_conversation_id):
    responses = [await post_message(sender, blocked_conversation_id) for sender in (farmer, vet)]

    assert [response.json()["reason"] for response in responses] == ["blocked", "blocked"]


async def test_conversation_tells_who_blocked(farmer, vet, blocked_conversation_id):
    views = [await get_conversation(viewer, blocked_conversation_id) for viewer in (farmer, vet)]

    flags = [(view["isPeerBlocked"], view["isBlockedByPeer"]) for view in views]
    assert flags == [(False, True), (True, False)]


@pytest.mark.usefixtures("blocked_conversation_id")
async def test_blocked_user_cannot_open_a_new_conversation(context, farmer, vet):
    with pytest.raises(BlockedError):
        await create_conversation(context, farmer, vet)


async def test_unblocking_allows_messages_again(farmer, vet, blocked_conversation_id):
    await vet.delete(f"/blocked-users/{farmer.profile_id}")

    assert (await post_message(farmer, blocked_conversation_id)).status_code == 200


@pytest.mark.usefixtures("blocked_conversation_id")
async def test_only_the_blocker_can_unblock(farmer, vet, other_farmer):
    await farmer.delete(f"/blocked-users/{vet.profile_id}")
    await other_farmer.delete(f"/blocked-users/{farmer.profile_id}")

    assert await list_blocked_names(vet) == ["Farmer"]


@pytest.mark.usefixtures("blocked_conversation_id")
async def test_repeated_block_is_listed_once_and_only_for_the_blocker(farmer, vet):
    (await vet.put(f"/blocked-users/{farmer.profile_id}")).raise_for_status()

    assert [await list_blocked_names(vet), await list_blocked_names(farmer)] == [["Farmer"], []]


@pytest.mark.usefixtures("conversation_id")
async def test_only_a_peer_can_be_blocked(farmer, other_farmer):
    for user in (farmer, other_farmer):
        assert (await farmer.put(f"/blocked-users/{user.profile_id}")).status_code == 404
