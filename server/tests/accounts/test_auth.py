import asyncio
from uuid import UUID

import pytest
from sqlmodel import select

from yaylov.accounts.models import AuthSession, Profile, RefreshToken
from yaylov.accounts.service import revoke_access, suspend_account


async def post_sign_in(client):
    return await client.post("/auth/google", json={"idToken": "dev:aziz"})


async def post_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def get_profile_status(client, token):
    response = await client.get("/profile", headers={"Authorization": f"Bearer {token}"})
    return response.status_code


@pytest.fixture
async def tokens(client):
    return (await post_sign_in(client)).json()


async def test_first_sign_in_creates_an_incomplete_profile(tokens):
    profile = tokens["profile"]

    assert (profile["email"], profile["isComplete"]) == ("aziz@example.com", False)


async def test_concurrent_first_sign_ins_share_one_profile(client):
    responses = await asyncio.gather(*(post_sign_in(client) for _ in range(5)))

    assert len({response.json()["profile"]["id"] for response in responses}) == 1


async def test_invalid_id_token_is_refused(client):
    response = await client.post("/auth/google", json={"idToken": "forged"})

    assert (response.status_code, response.json()["reason"]) == (401, "invalid_id_token")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_access_token_lasts_15_minutes(client, tokens, clock, age_seconds, expected_status):
    clock.advance(seconds=age_seconds)

    assert await get_profile_status(client, tokens["accessToken"]) == expected_status


async def test_refresh_token_is_not_an_access_token(client, tokens):
    assert await get_profile_status(client, tokens["refreshToken"]) == 401


async def test_access_token_with_a_wrong_signature_is_refused(client, tokens):
    unsigned_part = tokens["accessToken"].rpartition(".")[0]

    assert await get_profile_status(client, f"{unsigned_part}.{'A' * 43}") == 401


async def test_refresh_returns_a_new_working_pair(client, tokens, clock):
    clock.advance(days=30)

    new_tokens = (await post_refresh(client, tokens)).json()

    assert new_tokens["refreshToken"] != tokens["refreshToken"]
    assert await get_profile_status(client, new_tokens["accessToken"]) == 200


async def test_refresh_token_is_stored_hashed(tokens, context):
    async with context.begin_session() as session:
        stored_token = (await session.exec(select(RefreshToken))).one()

    assert tokens["refreshToken"] not in stored_token.model_dump_json()


async def test_refresh_survives_lost_responses(client, tokens, clock):
    await post_refresh(client, tokens)
    clock.advance(days=3)
    await post_refresh(client, tokens)

    received_tokens = (await post_refresh(client, tokens)).json()

    assert (await post_refresh(client, received_tokens)).status_code == 200


async def test_delayed_duplicate_refresh_leaves_the_received_token_valid(client, tokens):
    received_tokens = (await post_refresh(client, tokens)).json()

    await post_refresh(client, tokens)

    assert (await post_refresh(client, received_tokens)).status_code == 200


async def test_reuse_after_a_successor_was_used_revokes_the_session(client, tokens):
    second_tokens = (await post_refresh(client, tokens)).json()
    third_tokens = (await post_refresh(client, second_tokens)).json()

    response = await post_refresh(client, tokens)

    assert response.status_code == 401
    assert (await post_refresh(client, third_tokens)).status_code == 401


async def test_expired_refresh_token_is_refused(client, tokens, clock, settings):
    clock.advance(days=settings.refresh_token_lifetime_days)

    assert (await post_refresh(client, tokens)).status_code == 401


async def test_sign_out_revokes_both_tokens(client, tokens):
    await client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert (await post_refresh(client, tokens)).status_code == 401
    assert await get_profile_status(client, tokens["accessToken"]) == 401


async def test_sign_out_leaves_another_device_signed_in(client, tokens):
    other_tokens = (await post_sign_in(client)).json()

    await client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert await get_profile_status(client, other_tokens["accessToken"]) == 200


async def test_sign_out_with_an_invalid_token_succeeds(client):
    response = await client.post("/auth/sign-out", json={"refreshToken": "expired"})

    assert response.status_code == 204


async def test_revoke_access_ends_an_unexpired_access_token(client, tokens, context):
    async with context.begin_session() as session:
        await revoke_access(session, UUID(tokens["profile"]["id"]))

    assert await get_profile_status(client, tokens["accessToken"]) == 401


async def test_sign_in_reports_a_suspension(client, tokens, context, clock):
    async with context.begin_session() as session:
        profile = await session.get_one(Profile, UUID(tokens["profile"]["id"]))
        await suspend_account(session, profile, clock.now())

    response = await post_sign_in(client)

    assert response.json()["profile"]["suspendedAt"] == "2027-01-11T05:00:00Z"


async def test_job_deletes_only_expired_sessions(client, tokens, clock, context, run_jobs):
    clock.advance(days=context.settings.refresh_token_lifetime_days)
    await post_sign_in(client)

    await run_jobs()

    async with context.begin_session() as session:
        assert len((await session.exec(select(AuthSession))).all()) == 1
