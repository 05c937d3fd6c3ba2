from datetime import datetime, time, timedelta
from typing import NamedTuple

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.seeds.accounts import build_profile
from dev.server.seeds.ids import get_animal_id, get_profile_id, get_seed_id
from dev.server.seeds.market import FARMER_1_ADDRESS
from yaylov.accounts.models import Profile, Role
from yaylov.bookings.models import Booking, VisitPlace
from yaylov.bookings.schemas import BookingCreate, WeeklyPeriod
from yaylov.bookings.service import change_status, create_booking
from yaylov.bookings.slots import list_slots, replace_schedule
from yaylov.bookings.state_machine import BookingStatus, get_expiry_time
from yaylov.consultations.schemas import ConsultationCreate
from yaylov.consultations.service import create_consultation
from yaylov.core.context import AppContext
from yaylov.core.dates import TASHKENT, get_local_date
from yaylov.core.schemas import Region
from yaylov.vets.models import Vet, VetStatus

DUTY_DURATION = timedelta(hours=36)
UNVERIFIED_STATUSES = {"vet-2": VetStatus.PENDING, "vet-11": VetStatus.REJECTED}
REJECTION_REASON = "Litsenziya muddati tugagan"
SUBJECTS_ON_DUTY = {"vet-1", "vet-5", "vet-7"}
SUBJECTS_WITHOUT_SCHEDULE = {*UNVERIFIED_STATUSES, "vet-6"}


class SeedClinic(NamedTuple):
    name: str
    address: str
    lat: float
    lon: float


# subject, name, region; vet-1 and vet-2 are in the accounts seed.
OTHER_VETS = [
    ("vet-3", "Malika Rahimova", Region.SAMARKAND),
    ("vet-4", "Bahodir Saidov", Region.SAMARKAND),
    ("vet-5", "Елена Ким", Region.SAMARKAND),
    ("vet-6", "Abdurahmon Xudoyberganov", Region.SAMARKAND),
    ("vet-7", "Jasur Normatov", Region.JIZZAKH),
    ("vet-8", "Feruza Qodirova", Region.KASHKADARYA),
    ("vet-9", "Otabek Mirzayev", Region.TASHKENT_CITY),
    ("vet-10", "Gulbahor Allamuratova", Region.KARAKALPAKSTAN),
    ("vet-11", "Rustam Joʻrayev", Region.BUKHARA),
]

CLINICS = {
    "vet-1": SeedClinic("Zarafshon Vet", "Samarqand, Rudakiy koʻchasi, 14", 39.6745, 66.9692),
    "vet-2": SeedClinic("Sangzor Vet", "Jizzax, Mustaqillik koʻchasi, 8", 40.1213, 67.8301),
    "vet-3": SeedClinic("Tayloq veterinariya punkti", "Tayloq, bozor yonida", 39.6158, 67.0261),
    "vet-4": SeedClinic("Chorva Shifo", "Xishrav, Bogʻ koʻchasi, 3", 39.6331, 66.8702),
    "vet-5": SeedClinic("Ветклиника «Ургут»", "Ургут, улица Навои, 21", 39.4189, 67.2612),
    "vet-6": SeedClinic("Kattaqoʻrgʻon Vet", "Kattaqoʻrgʻon, Temiryoʻl, 5", 39.8989, 66.2561),
    "vet-7": SeedClinic("Gʻallaorol Vet", "Gʻallaorol, Doʻstlik koʻchasi, 2", 40.0214, 67.5975),
    "vet-8": SeedClinic("Nasaf Vet", "Qarshi, Nasaf koʻchasi, 40", 38.8512, 65.7961),
    "vet-9": SeedClinic("Sergeli Vet", "Toshkent, Sergeli, 6-mavze", 41.2209, 69.2231),
    "vet-10": SeedClinic("Amudaryo Vet", "Nukus, Doʻstlik guzari, 11", 42.4619, 59.6166),
    "vet-11": SeedClinic("Romitan Vet", "Romitan, Navroʻz koʻchasi, 7", 39.9312, 64.3803),
}

# The farmer, days before today, the hour, the reason, and the address of a farm visit.
VISITS = [
    ("breeder-2", 0, 17, "Sigirlarni boʻgʻozlikka tekshirish", "Urgut tumani, Gʻoʻs qishlogʻi"),
    ("farmer-1", 12, 11, "Otning tuyogʻi yorilgan", FARMER_1_ADDRESS),
    ("breeder-3", 5, 9, "Qulun uchun koʻrik", None),
]

WEEKLY_PERIODS = [
    WeeklyPeriod(weekday=weekday, start_time=time(start), end_time=time(end), slot_minutes=60)
    for weekday in range(1, 8)
    for start, end in [(9, 13), (14, 18)]
]


def build_vet(subject: str, index: int, now: datetime) -> Vet:
    clinic = CLINICS[subject]
    status = UNVERIFIED_STATUSES.get(subject, VetStatus.VERIFIED)
    is_pending = status == VetStatus.PENDING
    submitted_at = now - timedelta(days=1 if is_pending else 200)
    duty_end = now.replace(minute=0, second=0, microsecond=0) + DUTY_DURATION
    return Vet(
        profile_id=get_profile_id(subject),
        clinic=clinic.name,
        address=clinic.address,
        licence_number=f"VET-{4101 + index}",
        phone=f"+9989022200{index + 1:02}",
        lat=clinic.lat,
        lon=clinic.lon,
        status=status,
        status_reason=REJECTION_REASON if status == VetStatus.REJECTED else None,
        submitted_at=submitted_at,
        reviewed_at=None if is_pending else submitted_at + timedelta(days=1),
        emergency_until=duty_end if subject in SUBJECTS_ON_DUTY else None,
    )


async def seed_vets(session: AsyncSession, context: AppContext) -> None:
    now = context.services.clock.now()
    session.add_all(
        build_profile(
            subject,
            name=name,
            phone=f"+9989033300{index:02}",
            region=region,
            role=Role.VET,
            created_at=now - timedelta(days=210),
        )
        for index, (subject, name, region) in enumerate(OTHER_VETS)
    )
    await session.flush()
    session.add_all(build_vet(subject, index, now) for index, subject in enumerate(CLINICS))
    await session.flush()
    for subject in CLINICS.keys() - SUBJECTS_WITHOUT_SCHEDULE:
        await replace_schedule(session, get_profile_id(subject), WEEKLY_PERIODS, now)


async def seed_vet_requests(session: AsyncSession, context: AppContext) -> None:
    """vet-1 has a confirmed visit with farmer-1, and a request and a question from farmer-2."""
    now = context.services.clock.now()
    vet_id = get_profile_id("vet-1")
    slot_ids = {slot.start: slot.id for slot in await list_slots(session, vet_id, now)}
    today_at_ten = datetime.combine(get_local_date(now), time(10), TASHKENT)

    visit = BookingCreate(
        id=get_seed_id("booking", "farmer-1"),
        slot_id=slot_ids[today_at_ten + timedelta(days=3)],
        animal_id=get_animal_id("farmer-1", "0042"),
        reason="Davolashdan keyin qayta koʻrik",
        place=VisitPlace.FARM,
        address=FARMER_1_ADDRESS,
    )
    await create_booking(session, get_profile_id("farmer-1"), visit, now)
    await change_status(session, visit.id, vet_id, BookingStatus.CONFIRMED, now)

    farmer = await session.get_one(Profile, get_profile_id("farmer-2"))
    request = BookingCreate(
        id=get_seed_id("booking", "farmer-2"),
        slot_id=slot_ids[today_at_ten + timedelta(days=2, hours=5)],
        animal_id=get_animal_id("farmer-2", "1001"),
        reason="Qoʻchqor old oyogʻiga oqsayapti",
    )
    await create_booking(session, farmer.id, request, now)
    question = ConsultationCreate(
        id=get_seed_id("consultation", "farmer-2"),
        vet_id=vet_id,
        animal_id=get_animal_id("farmer-2", "2001"),
        text="Sigirning suti ikki kundan beri kamaydi. Nima qilay?",
    )
    await create_consultation(session, farmer, question, now)


async def seed_vet_visits(session: AsyncSession, context: AppContext) -> None:
    """vet-1 has a visit today and completed ones, which no request could book any more."""
    now = context.services.clock.now()
    vet_id = get_profile_id("vet-1")
    slot_ids = {slot.start: slot.id for slot in await list_slots(session, vet_id, now)}
    for subject, days_ago, hour, reason, address in VISITS:
        day = get_local_date(now) - timedelta(days=days_ago)
        start = datetime.combine(day, time(hour), TASHKENT)
        end = start + timedelta(hours=1)
        status = BookingStatus.COMPLETED if days_ago else BookingStatus.CONFIRMED
        booking = Booking(
            id=get_seed_id("visit", subject),
            slot_id=slot_ids.get(start),
            start=start,
            end=end,
            vet_id=vet_id,
            farmer_id=get_profile_id(subject),
            animal_id=None,
            reason=reason,
            place=VisitPlace.FARM if address else VisitPlace.CLINIC,
            address=address,
            status=status,
            expires_at=get_expiry_time(status, start=start, end=end, now=now),
            created_at=start - timedelta(days=2),
        )
        session.add(booking)
