from uuid import uuid4

from tests.support.responses import get_failure, read_json
from tests.support.vets import (
    create_consultation,
    get_conversation_path,
    post_consultation,
    put_application,
)
from yaylov.consultations.service import MAX_OPEN_CONSULTATIONS_PER_VET


async def post_message(client, path):
    body = {"id": str(uuid4()), "text": "Take her temperature"}
    await client.post(f"{get_conversation_path(path)}/messages", json=body)


async def list_message_texts(client, path):
    page = await read_json(client, f"{get_conversation_path(path)}/messages")
    return [message["text"] for message in page["items"]]


async def test_question_reaches_the_vet_as_the_first_message(farmer, vet):
    path = await create_consultation(farmer, vet, text="She coughs")

    assert await list_message_texts(vet, path) == ["She coughs"]


async def test_consultation_starts_open(farmer, vet):
    assert (await post_consultation(farmer, vet)).json()["status"] == "open"


async def test_vets_reply_marks_the_consultation_answered(farmer, vet):
    path = await create_consultation(farmer, vet)

    await post_message(vet, path)

    assert (await read_json(farmer, path))["status"] == "answered"


async def test_long_question_is_shortened_in_the_title(farmer, vet):
    response = await post_consultation(farmer, vet, text="a" * 200)

    assert response.json()["title"] == "a" * 79 + "…"


async def test_repeated_request_sends_the_question_once(farmer, vet):
    consultation_id = str(uuid4())
    await create_consultation(farmer, vet, id=consultation_id)

    path = await create_consultation(farmer, vet, id=consultation_id)

    assert len(await list_message_texts(vet, path)) == 1


async def test_another_users_consultation_id_is_not_found(farmer, other_farmer, vet):
    consultation_id = (await post_consultation(farmer, vet)).json()["id"]

    response = await post_consultation(other_farmer, vet, id=consultation_id)

    assert get_failure(response) == (404, "not_found")


async def test_unverified_vet_cannot_be_consulted(farmer, other_farmer):
    await put_application(other_farmer)

    assert get_failure(await post_consultation(farmer, other_farmer)) == (409, "vet_unavailable")


async def test_open_consultations_with_one_vet_are_limited(farmer, vet):
    for _ in range(MAX_OPEN_CONSULTATIONS_PER_VET):
        await create_consultation(farmer, vet)

    assert get_failure(await post_consultation(farmer, vet)) == (409, "too_many_requests_to_vet")


async def test_message_postpones_the_idle_timeout(farmer, vet, clock, run_jobs):
    path = await create_consultation(farmer, vet)
    clock.advance(days=10)
    await post_message(farmer, path)

    clock.advance(days=10)
    await run_jobs()

    assert (await read_json(farmer, path))["status"] == "open"
