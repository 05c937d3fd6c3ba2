from datetime import timedelta
from typing import Any

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.fakes import get_fake_email
from dev.server.seeds.ids import get_profile_id
from yaylov.accounts.models import Profile, Role
from yaylov.core.context import AppContext
from yaylov.core.schemas import Region

# subject, name, phone, region
ACCOUNTS = [
    ("farmer-1", "Aziz Karimov", "+998901110001", Region.SAMARKAND),
    ("farmer-2", "Gulnora Ergasheva", "+998901110002", Region.KASHKADARYA),
    ("seller-1", "Sardor Toshmatov", "+998901110003", Region.SAMARKAND),
    ("vet-1", "Dilshod Yusupov", "+998901110004", Region.SAMARKAND),
    ("vet-2", "Nodira Aliyeva", "+998901110005", Region.JIZZAKH),
    ("admin", "Kamola Nazarova", "+998901110006", Region.TASHKENT_CITY),
]


def build_profile(subject: str, **fields: Any) -> Profile:
    """Return the profile that the fake Google sign-in finds for `subject`."""
    return Profile(
        id=get_profile_id(subject), auth_sub=subject, email=get_fake_email(subject), **fields
    )


async def seed_accounts(session: AsyncSession, context: AppContext) -> None:
    subjects = [subject for subject, *_ in ACCOUNTS]
    if (await session.exec(select(Profile).where(col(Profile.auth_sub).in_(subjects)))).first():
        raise SystemExit(
            "A seed account signed in before seeding: pass --no-seed or use a new DATABASE_URL."
        )
    session.add_all(
        build_profile(
            subject,
            name=name,
            phone=phone,
            region=region,
            role=Role.VET if subject.startswith("vet") else Role.FARMER,
            is_seller=subject.startswith("seller"),
            is_admin=subject == "admin",
            created_at=context.services.clock.now() - timedelta(days=400),
        )
        for subject, name, phone, region in ACCOUNTS
    )
