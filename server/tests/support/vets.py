"""Builds vets, slots, bookings and consultations through the API."""

from uuid import uuid4

from tests.support.responses import read_json
from yaylov.vet_lifecycle.service import verify_vet
from yaylov.vets.models import Vet

APPLICATION = {
    "clinic": "Zarafshon Vet",
    "licenceNumber": "VET-4101",
    "phone": "+998902220001",
    "lat": 39.6745,
    "lon": 66.9692,
}


def build_period(weekday, start_time="09:00", end_time="13:00", slot_minutes=60):
    return {
        "weekday": weekday,
        "startTime": start_time,
        "endTime": end_time,
        "slotMinutes": slot_minutes,
    }


async def put_application(client, **fields):
    return await client.put("/vet-profile", json=APPLICATION | fields)


async def approve_application(context, client):
    async with context.begin_session() as session:
        vet = await session.get_one(Vet, client.profile_id)
        await verify_vet(
            session, vet.profile_id, submitted_at=vet.submitted_at, now=client.clock.now()
        )


async def put_schedule(client, *periods):
    return await client.put("/vet-profile/schedule", json={"periods": periods})


async def create_vet(sign_in, context, subject):
    """A verified vet with four slots on Wednesdays. The fake clock starts on a Monday."""
    client = await sign_in(subject)
    (await put_application(client)).raise_for_status()
    await approve_application(context, client)
    (await put_schedule(client, build_period(3))).raise_for_status()
    return client


async def list_vet_ids(client):
    return [vet["profileId"] for vet in (await read_json(client, "/vets"))["items"]]


async def list_slots(client, vet):
    return (await read_json(client, f"/vets/{vet.profile_id}/slots"))["items"]


async def post_booking(client, slot, **fields):
    body = {"id": str(uuid4()), "slotId": slot["id"], "reason": "Cough"} | fields
    return await client.post("/bookings", json=body)


async def create_booking(farmer, vet, **fields):
    """Request the vet's first free slot and return the booking's path."""
    slot = next(slot for slot in await list_slots(farmer, vet) if not slot["taken"])
    response = await post_booking(farmer, slot, **fields)
    return f"/bookings/{response.raise_for_status().json()['id']}"


async def create_confirmed_booking(farmer, vet, **fields):
    path = await create_booking(farmer, vet, **fields)
    (await vet.post(f"{path}/confirm")).raise_for_status()
    return path


async def post_consultation(farmer, vet, **fields):
    body = {"id": str(uuid4()), "vetId": str(vet.profile_id), "text": "She does not eat"} | fields
    return await farmer.post("/consultations", json=body)


async def create_consultation(farmer, vet, **fields):
    """Return the consultation's path."""
    response = await post_consultation(farmer, vet, **fields)
    return f"/consultations/{response.raise_for_status().json()['id']}"


def get_conversation_path(consultation_path):
    return consultation_path.replace("consultations", "conversations")
