from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.core.context import AppContext
from yaylov.reference.loader import load_items, read_packaged_items


async def seed_reference(session: AsyncSession, context: AppContext) -> None:
    await load_items(session, read_packaged_items(), context.services.clock.now())
