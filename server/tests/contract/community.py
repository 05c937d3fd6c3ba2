"""Users who deal with each other, with a resource in each state that a route needs."""

from dataclasses import dataclass, field
from datetime import timedelta
from uuid import uuid4

import httpx

from tests.support import admin as admin_support
from tests.support import auction, health, market, vets
from tests.support.factories import create_animal, create_photo, save_record
from tests.support.responses import list_notifications

# The first stage's booking has started, and its lot has ended, after this time.
STAGE_INTERVAL = timedelta(days=2)


@dataclass
class Community:
    # Is part of every text that only these users may read.
    secret: str
    farmer: httpx.AsyncClient
    seller: httpx.AsyncClient
    vet: httpx.AsyncClient
    # Awaits verification as a vet and a licence as a seller.
    applicant: httpx.AsyncClient
    suspended_user: httpx.AsyncClient
    admin: httpx.AsyncClient
    ids: dict[str, str] = field(default_factory=dict)
    refresh_token: str = ""

    @property
    def profile_ids(self):
        users = [self.farmer, self.seller, self.vet, self.applicant, self.suspended_user]
        return [str(user.profile_id) for user in users]


def get_last_segment(path):
    return path.rpartition("/")[2]


async def sign_in_community(name, sign_in, context):
    secret = f"{name}-secret"
    community = Community(
        secret,
        farmer=await sign_in(f"{name}-farmer"),
        seller=await sign_in(f"{name}-seller"),
        vet=await vets.create_vet(sign_in, context, f"{name}-vet"),
        applicant=await sign_in(f"{name}-applicant"),
        suspended_user=await sign_in(f"{name}-suspended"),
        admin=await sign_in(f"{name}-admin", is_admin=True),
    )
    response = await community.farmer.post("/auth/google", json={"idToken": f"dev:{name}-farmer"})
    community.refresh_token = response.json()["refreshToken"]
    return community


async def add_farm(community):
    farmer, secret, ids = community.farmer, community.secret, community.ids
    ids["photo"] = await create_photo(farmer)
    ids["seller_photo"] = await create_photo(community.seller)
    ids["group"] = await save_record(farmer, "group", name=secret)
    ids["animal"] = await create_animal(farmer, name=secret, photoId=ids["photo"])
    ids["bull"] = await create_animal(farmer, name=secret, sex="male")
    ids["flock"] = await create_animal(
        farmer, tag=None, name=secret, isFlock=True, species="poultry"
    )
    await health.create_treatment(farmer, ids["animal"], diagnosis=secret)


async def create_booking(community, create=vets.create_booking):
    fields = {"animalId": community.ids["animal"], "reason": community.secret}
    return get_last_segment(await create(community.farmer, community.vet, **fields))


async def start_slow_dealings(community):
    ids = community.ids
    ids["started_booking"] = await create_booking(community, vets.create_confirmed_booking)
    ids["won_lot"] = await auction.create_lot(community.seller, duration=STAGE_INTERVAL)
    await auction.place_bid(community.farmer, ids["won_lot"], auction.START_PRICE_UZS)


async def add_vet_care(community):
    farmer, vet, ids = community.farmer, community.vet, community.ids
    ids["booking"] = await create_booking(community)
    ids["slot"] = (await vets.list_slots(farmer, vet))[-1]["id"]
    path = await vets.create_consultation(
        farmer, vet, animalId=ids["animal"], text=community.secret
    )
    ids["consultation"] = get_last_segment(path)
    ids["notification"] = (await list_notifications(farmer))[0]["id"]
    (await vets.put_application(community.applicant)).raise_for_status()


async def add_market(community):
    farmer, seller, ids = community.farmer, community.seller, community.ids
    await market.save_seller(seller)
    await market.save_seller(community.applicant, licenceNumber="L-1")
    product = await market.create_product(seller, stock=100, hasDelivery=True)
    ids["product"] = product["id"]
    ids["inactive_product"] = (
        await market.create_product(seller, title=community.secret, active=False)
    )["id"]
    actions_by_name = {
        "order": [],
        "accepted_order": ["accept"],
        "shipped_order": ["accept", "ship"],
    }
    for name, actions in actions_by_name.items():
        order = await market.place_order(
            farmer, product, delivery="delivery", address=community.secret
        )
        ids[name] = order["id"]
        for action in actions:
            (await market.post_action(seller, order, action)).raise_for_status()
    ids["lot"] = await auction.create_lot(seller)


async def add_administration(community):
    farmer, admin, ids = community.farmer, community.admin, community.ids
    ids["report"] = await admin_support.create_report(farmer, "product", ids["product"])
    await admin_support.suspend_user(admin, farmer, community.suspended_user)
    item = await admin_support.create_published_item(admin)
    draft_content = admin_support.build_content(name=str(uuid4()))
    item = (await admin_support.put_draft(admin, item, draft_content)).raise_for_status().json()
    ids["item"], ids["item_version"] = item["id"], item["version"]


async def create_communities(names, sign_in, context, run_jobs):
    """The communities share no user and no dealing."""
    communities = [await sign_in_community(name, sign_in, context) for name in names]
    for community in communities:
        await add_farm(community)
        await start_slow_dealings(community)
    context.services.clock.advance(seconds=STAGE_INTERVAL.total_seconds())
    await run_jobs()
    for community in communities:
        await add_vet_care(community)
        await add_market(community)
        await add_administration(community)
    return communities
