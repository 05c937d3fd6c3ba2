"""A user who has used every feature. A new table needs a row here, or the tests over it fail."""

from dataclasses import dataclass
from uuid import UUID, uuid4

import httpx
import sqlalchemy as sa
from sqlmodel import SQLModel

from tests.support import auction, chat, health, market, vets
from tests.support.factories import create_animal, create_photo, save_record
from tests.support.health import TODAY
from yaylov.admin.audit import AdminContext
from yaylov.admin.models import AuditAction

# Is part of every personal text that the user enters.
MARKER = "zulfiya"
PHONE = "+998935550177"
TABLES_WITHOUT_USER_ROWS = {"reference_item", "retired_profile_id", "sync_epoch"}


@dataclass(frozen=True)
class ActiveUser:
    client: httpx.AsyncClient
    # The other side of each of the user's dealings.
    peer: httpx.AsyncClient
    sold_order: dict
    sold_lot_id: str
    treated_animal_id: str


async def fill_farm(user):
    group_id = await save_record(user, "group", name=MARKER)
    animal_id = await create_animal(
        user, name=MARKER, notes=MARKER, groupId=group_id, photoId=await create_photo(user)
    )
    await health.create_treatment(user, animal_id, notes=MARKER)
    await health.create_vaccination(user, animal_id, notes=MARKER)
    target = {"targetType": "animal", "targetId": animal_id}
    feed_item = {"feed": MARKER, "kgPerDay": 2, "mealsPerDay": 1}
    await save_record(user, "feedingPlan", name=MARKER, items=[feed_item], **target)
    await save_record(user, "dailyYield", product="milk", date=TODAY, quantity=9, **target)
    await save_record(
        user, "weighing", animalId=animal_id, weightKg=90, weighedOn=TODAY, recordedAtMs=1
    )
    await save_record(user, "breeding", animalId=animal_id, method="mating", bredOn=TODAY)
    await save_record(user, "vetContact", name=MARKER, phone=PHONE)
    flock_id = await create_animal(user, tag=None, name=MARKER, isFlock=True, species="poultry")
    await save_record(
        user, "flockChange", animalId=flock_id, date=TODAY, reason="initial", headCountChange=20
    )
    return animal_id


async def trade_goods(user, peer):
    """Return the order that `peer` placed in the user's shop."""
    await market.save_seller(user, shopName=MARKER, phone=PHONE, pickupAddress=MARKER)
    await market.save_seller(peer)
    product = await market.create_product(
        user, description=MARKER, photoId=await create_photo(user)
    )
    peer_product = await market.create_product(peer)
    await market.place_order(user, peer_product, delivery="delivery", address=f"{MARKER} 12")
    order = await market.place_order(peer, product)
    for party, action in [(user, "accept"), (user, "ship"), (peer, "receive")]:
        (await market.post_action(party, order, action)).raise_for_status()
    return order


async def trade_animals(user, peer, run_jobs):
    """Return the id of the lot that `peer` bought from the user."""
    animal_id = await create_animal(user, notes=MARKER, photoId=await create_photo(user))
    sold_lot_id = await auction.create_deal(
        user, peer, run_jobs, animalId=animal_id, description=MARKER
    )
    await auction.confirm_deal(sold_lot_id, user, peer)
    await auction.confirm_deal(await auction.create_deal(peer, user, run_jobs), user, peer)
    return sold_lot_id


async def treat_animal(user, peer, context):
    """Act as the vet of `peer`, and return the id of the treated animal."""
    application = dict.fromkeys(["clinic", "address", "licenceNumber"], MARKER)
    (await vets.put_application(user, phone=PHONE, **application)).raise_for_status()
    await vets.approve_application(context, user)
    (await vets.put_schedule(user, vets.build_period(3))).raise_for_status()
    animal_id = await create_animal(peer)
    path = await vets.create_confirmed_booking(peer, user, animalId=animal_id)
    user.clock.advance(days=2)
    entries = [
        {"id": str(uuid4()), "treatment": {"date": TODAY, "diagnosis": "Cough"}},
        {"id": str(uuid4()), "vaccination": {"doneDate": TODAY, "vaccine": "Anthrax"}},
    ]
    completion = {"animalId": animal_id, "entries": entries}
    (await user.post(f"{path}/complete", json=completion)).raise_for_status()
    return animal_id


async def report_user(reporter, target, comment):
    report = {"id": str(uuid4()), "targetType": "user", "reason": "spam", "comment": comment}
    response = await reporter.post("/reports", json=report | {"targetId": str(target.profile_id)})
    response.raise_for_status()


async def communicate(user, peer, context):
    conversation_id = await chat.create_conversation(context, user, peer, subject_title=MARKER)
    await chat.send_message(user, conversation_id, text=MARKER, photoId=await create_photo(user))
    await report_user(user, peer, MARKER)
    await report_user(peer, user, f"{MARKER} is rude")
    (await user.put(f"/blocked-users/{peer.profile_id}")).raise_for_status()
    (await user.put("/notification-settings/orders", json={"isEnabled": False})).raise_for_status()


async def record_admin_action(user, context):
    """The user is both the acting admin and the account that the action concerns."""
    async with context.begin_session() as session:
        await AdminContext(session, user.profile_id, user.clock.now()).record_action(
            AuditAction.APPROVE_LICENCE, account_id=user.profile_id, title=MARKER
        )


async def create_active_user(sign_in, context, run_jobs):
    user = await sign_in(MARKER, phone=PHONE)
    peer = await sign_in("peer")
    animal_id = await fill_farm(user)
    sold_lot_id = await trade_animals(user, peer, run_jobs)
    sold_order = await trade_goods(user, peer)
    treated_animal_id = await treat_animal(user, peer, context)
    vet = await vets.create_vet(sign_in, context, "vet")
    await vets.create_booking(
        user, vet, animalId=animal_id, reason=MARKER, place="farm", address=f"{MARKER} 12"
    )
    await vets.create_consultation(user, vet, animalId=animal_id, text=MARKER)
    await communicate(user, peer, context)
    await record_admin_action(user, context)
    return ActiveUser(user, peer, sold_order, sold_lot_id, treated_animal_id)


async def dump_tables(context):
    """Return the rows of every table as lower-case text, by table name."""
    async with context.begin_session() as session:
        return {
            name: await session.scalar(
                sa.text(f"SELECT coalesce(lower(string_agg(t::text, ' ')), '') FROM \"{name}\" t")
            )
            for name in SQLModel.metadata.tables
        }


def find_traces(table_texts, profile_id: UUID):
    """Return the names of the tables that hold the active user's id, phone or texts."""
    traces = (str(profile_id), PHONE, MARKER)
    return {name for name, text in table_texts.items() if any(trace in text for trace in traces)}
