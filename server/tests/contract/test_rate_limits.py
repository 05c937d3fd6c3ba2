"""Sign-in, uploads, messages and bids each have a rate limit of their own."""

import pytest

from tests.contract.examples import build_creation, list_examples
from tests.support.auction import START_PRICE_UZS, post_bid
from yaylov.core.errors import RateLimitedError

LIMITED_OPERATIONS = [
    ("rate_limit_sign_ins_per_account", "signInWithGoogle"),
    ("rate_limit_sign_ins_per_address", "signInWithGoogle"),
    ("rate_limit_uploads", "uploadPhoto"),
    ("rate_limit_chat_messages", "sendMessage"),
    ("rate_limit_chat_messages", "createConsultation"),
    ("rate_limit_bids", "placeBid"),
]


async def post_id_token(client, id_token):
    return await client.post("/auth/google", json={"idToken": id_token})


async def test_request_past_its_limit_is_refused(community, settings):
    examples = {example.operation.id: example for example in list_examples(community)}
    statuses = {}
    # Each window has another length, and therefore a counter of its own.
    for hours, (setting_name, operation_id) in enumerate(LIMITED_OPERATIONS, start=1):
        with pytest.MonkeyPatch.context() as patch:
            patch.setattr(settings, setting_name, f"1 per {hours} hours")
            first, second = [await examples[operation_id].send() for _ in range(2)]
        statuses[setting_name, operation_id] = (first.is_success, second.status_code)

    assert statuses == dict.fromkeys(LIMITED_OPERATIONS, (True, 429))


async def test_socket_bid_shares_the_limit_with_http(community, settings, open_socket):
    farmer, lot_id = community.farmer, community.ids["lot"]
    settings.rate_limit_bids = "1/hour"
    await post_bid(farmer, lot_id, START_PRICE_UZS)
    socket = await open_socket(farmer)

    reply = await socket.request("bid", **build_creation(lotId=lot_id, maxBidUzs=10**9))

    assert reply["error"]["reason"] == RateLimitedError.reason


@pytest.mark.parametrize("settings_overrides", [{"rate_limit_sign_ins_per_address": "1/hour"}])
async def test_failed_sign_in_counts_against_the_address(client):
    await post_id_token(client, "invalid")

    assert (await post_id_token(client, "invalid")).status_code == 429


@pytest.mark.parametrize("settings_overrides", [{"rate_limit_sign_ins_per_account": "1/hour"}])
async def test_sign_in_limit_spares_another_account(client):
    await post_id_token(client, "dev:first")

    assert (await post_id_token(client, "dev:second")).status_code == 200
