from datetime import datetime, timedelta
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.seeds.accounts import build_profile
from dev.server.seeds.daytime import add_daytime
from dev.server.seeds.farm import SeedAnimal, create_animal_write
from dev.server.seeds.health import ANTHRAX, FOOT_AND_MOUTH, OXYTETRACYCLINE, list_course_writes
from dev.server.seeds.ids import get_animal_id, get_profile_id, get_seed_id
from yaylov.accounts.models import Profile
from yaylov.auction import bidding, deals, jobs, listing
from yaylov.auction.models import Lot
from yaylov.auction.schemas import BidCreate, LotCreate
from yaylov.core.context import AppContext
from yaylov.core.dates import get_local_date
from yaylov.core.schemas import Region
from yaylov.farm.models import Sex, Species
from yaylov.health.entities import HEALTH_RECORD
from yaylov.sync.service import ServerWrite, write_records

# Durations count daytime only.
LISTING_AGE = timedelta(hours=9)
BID_DELAYS = [timedelta(minutes=minutes) for minutes in (47, 138, 163, 331, 342, 496)]

# subject, name, phone, region
BREEDERS = [
    ("breeder-1", "Bahodir Normatov", "+998901110021", Region.SURKHANDARYA),
    ("breeder-2", "Shahnoza Qodirova", "+998901110022", Region.SAMARKAND),
    ("breeder-3", "Ulugʻbek Rasulov", "+998901110023", Region.JIZZAKH),
]


class SeedLot(NamedTuple):
    seller: str
    animal: SeedAnimal
    start_price_uzs: int
    step_uzs: int
    remaining_daytime_hours: int
    # Each bids the minimum, in this order.
    bidders: list[str]
    description: str | None = None


LIVE_LOTS = [
    SeedLot(
        "breeder-1", SeedAnimal("7014", None, Species.SHEEP, "Hisori", Sex.MALE, 26, 96),
        4_500_000, 100_000, 4, ["breeder-2", "breeder-3"] * 3,
        "Nasldor qoʻchqor, Boysun yaylovida boqilgan. Kelib koʻrishingiz mumkin.",
    ),
    SeedLot(
        "breeder-2", SeedAnimal("5208", "Zebo", Species.CATTLE, "Golshtin", Sex.FEMALE, 44, 540),
        18_000_000, 500_000, 11, ["breeder-1", "breeder-3", "breeder-1"],
        "Kuniga 22 litr sut beradi. Ikkinchi tugʻishi, yuvosh.",
    ),
    SeedLot(
        "breeder-3", SeedAnimal("3105", "Lochin", Species.HORSE, "Qorabayir", Sex.MALE, 62, 420),
        32_000_000, 1_000_000, 27, ["breeder-1", "breeder-2"], "Koʻpkariga oʻrgatilgan.",
    ),
    SeedLot(
        "breeder-2", SeedAnimal("5311", None, Species.GOAT, "Zaanen", Sex.FEMALE, 25, 48),
        2_400_000, 50_000, 38, [], "Kuniga 3 litr sut beradi. Ikkita uloq tuqqan.",
    ),
    SeedLot(
        "breeder-3", SeedAnimal("3220", None, Species.CATTLE, "Simmental", Sex.MALE, 19, 470),
        21_000_000, 500_000, 69, ["breeder-2"], "Olti oy boʻrdoqida turgan.",
    ),
]  # fmt: skip
SOLD_LOT = SeedLot(
    "breeder-1", SeedAnimal("7002", None, Species.SHEEP, "Hisori", Sex.FEMALE, 30, 74),
    3_200_000, 100_000, 0, ["breeder-3", "breeder-2", "breeder-3", "breeder-2"],
)  # fmt: skip
TREATED_ANIMAL = ("breeder-3", "3220")


async def write_animal(session: AsyncSession, seed: SeedLot, now: datetime) -> None:
    today, tags = get_local_date(now), [seed.animal.tag]
    writes = [
        create_animal_write(seed.seller, seed.animal, today),
        *list_course_writes(seed.seller, tags, ANTHRAX, today + timedelta(days=120)),
    ]
    if seed.animal.species is not Species.HORSE:
        writes += list_course_writes(seed.seller, tags, FOOT_AND_MOUTH, today + timedelta(days=70))
    if (seed.seller, seed.animal.tag) == TREATED_ANIMAL:
        treatment = {
            **OXYTETRACYCLINE,
            "animal_id": get_animal_id(*TREATED_ANIMAL),
            "type": "treatment",
            "date": today - timedelta(days=9),
            "dose_ml": 47,
            "milk_withdrawal": None,
        }
        record_id = get_seed_id("health-record", *TREATED_ANIMAL)
        writes.append(ServerWrite(HEALTH_RECORD, get_profile_id(seed.seller), record_id, treatment))
    await write_records(session, writes, now)


async def create_lot_with_bids(session: AsyncSession, seed: SeedLot, now: datetime) -> Lot:
    listed_at = add_daytime(now, -LISTING_AGE)
    ends_at = add_daytime(now, timedelta(hours=seed.remaining_daytime_hours))
    await write_animal(session, seed, listed_at)
    content = LotCreate(
        id=get_seed_id("lot", seed.seller, seed.animal.tag),
        animal_id=get_animal_id(seed.seller, seed.animal.tag),
        start_price_uzs=seed.start_price_uzs,
        step_uzs=seed.step_uzs,
        ends_at=ends_at.replace(minute=0, second=0, microsecond=0),
        description=seed.description,
    )
    seller = await session.get_one(Profile, get_profile_id(seed.seller))
    lot = await listing.create_lot(session, seller, content, listed_at)
    for index, bidder in enumerate(seed.bidders):
        bid = BidCreate(id=get_seed_id("bid", str(index)), amount_uzs=lot.minimum_bid_uzs)
        placed_at = add_daytime(listed_at, BID_DELAYS[index])
        request = bidding.create_bid_request(lot.id, get_profile_id(bidder), bid, placed_at)
        await bidding.place_bids(session, lot.id, [request])
    return lot


async def seed_auction(session: AsyncSession, context: AppContext) -> None:
    now = context.services.clock.now()
    session.add_all(
        build_profile(
            subject,
            name=name,
            phone=phone,
            region=region,
            created_at=now - timedelta(days=12 + 4 * index),
        )
        for index, (subject, name, phone, region) in enumerate(BREEDERS)
    )
    await session.flush()
    for seed in LIVE_LOTS:
        await create_lot_with_bids(session, seed, now)

    lot = await create_lot_with_bids(session, SOLD_LOT, now - timedelta(days=6))
    await jobs.start_deal(session, lot, lot.ends_at)
    for subject in (SOLD_LOT.seller, SOLD_LOT.bidders[-1]):
        await deals.confirm_deal(
            session,
            context.settings.photo_directory,
            lot.id,
            get_profile_id(subject),
            lot.ends_at + timedelta(days=1),
        )
