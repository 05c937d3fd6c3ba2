from uuid import uuid4

from tests.support.chat import list_messages, send_message
from tests.support.factories import create_animal
from tests.support.responses import get_failure, read_json
from tests.support.vets import (
    create_consultation,
    post_consultation,
    put_application,
)
from yaylov.consultations.service import MAX_OPEN_CONSULTATIONS_PER_VET


def get_id(path):
    return path.removeprefix("/consultations/")


async def test_question_reaches_the_vet_as_the_first_message(farmer, vet):
    path = await create_consultation(farmer, vet, text="She coughs")

    assert [message["text"] for message in await list_messages(vet, get_id(path))] == ["She coughs"]


async def test_consultation_starts_open(farmer, vet):
    assert (await post_consultation(farmer, vet)).json()["status"] == "open"


async def test_vets_reply_marks_the_consultation_answered(farmer, vet):
    path = await create_consultation(farmer, vet)

    await send_message(vet, get_id(path))

    assert (await read_json(farmer, path))["status"] == "answered"


async def test_long_question_is_shortened_in_the_title(farmer, vet):
    response = await post_consultation(farmer, vet, text="a" * 200)

    assert response.json()["title"] == "a" * 79 + "…"


async def test_repeated_request_sends_the_question_once(farmer, vet):
    consultation_id = str(uuid4())
    await create_consultation(farmer, vet, id=consultation_id)

    path = await create_consultation(farmer, vet, id=consultation_id)

    assert len(await list_messages(vet, get_id(path))) == 1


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
    await send_message(farmer, get_id(path))

    clock.advance(days=10)
    await run_jobs()

    assert (await read_json(farmer, path))["status"] == "open"


async def test_attaching_an_animal_is_announced_to_the_vet(open_socket, farmer, vet):
    path = await create_consultation(farmer, vet)
    socket = await open_socket(vet)

    await farmer.put(f"{path}/animal", json={"animalId": await create_animal(farmer)})

    assert (await socket.receive("conversation.updated"))["conversationId"] == get_id(path)
