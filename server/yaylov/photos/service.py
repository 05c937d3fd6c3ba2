import asyncio
from collections.abc import Awaitable, Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.core.errors import NotFoundError
from yaylov.photos import storage
from yaylov.photos.errors import PhotoQuotaExceededError
from yaylov.photos.images import process_image
from yaylov.photos.models import Photo

PhotoAccessRule = Callable[[AsyncSession, Photo, Profile], Awaitable[bool]]
"""Whether a viewer who is not the owner may see the photo.

A rule must compare `photo.owner_id` with the owner of the row that names the photo: anyone can
write an id into their own row before the photo is uploaded.
"""

# Decoding is memory-intensive, so few images run at once.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


async def refuse_photo_past_quota(
    session: AsyncSession, photo_id: UUID, owner_id: UUID, max_photo_count: int
) -> None:
    """A repeated upload passes. Concurrent uploads can exceed the quota by their number."""
    statement = select(func.count()).where(Photo.owner_id == owner_id, Photo.id != photo_id)
    if (await session.exec(statement)).one() >= max_photo_count:
        raise PhotoQuotaExceededError(params={"maxPhotoCount": max_photo_count})


async def store_photo(
    session: AsyncSession,
    photo_directory: Path,
    *,
    photo_id: UUID,
    owner_id: UUID,
    content: bytes,
    now: datetime,
) -> Photo:
    """Store an upload. Repeating it keeps the first image, or restores its missing files."""
    loop = asyncio.get_running_loop()
    image = await loop.run_in_executor(image_executor, process_image, content)
    new_photo = Photo(
        id=photo_id, owner_id=owner_id, width=image.width, height=image.height, created_at=now
    )
    # The row is claimed and locked first, so only its owner ever writes the files.
    result = await session.exec(
        insert(Photo).values(new_photo.model_dump()).on_conflict_do_nothing().returning(Photo)
    )
    is_new = result.first() is not None
    photo = await session.get_one(Photo, photo_id, with_for_update=True)
    if photo.owner_id != owner_id:
        raise NotFoundError
    if is_new or not await storage.has_photo_files(photo_directory, photo_id):
        await storage.write_photo_files(photo_directory, photo_id, image.jpeg_by_size)
    return photo


async def get_visible_photo(
    session: AsyncSession, photo_id: UUID, viewer: Profile, rules: Iterable[PhotoAccessRule]
) -> Photo:
    photo = await session.get(Photo, photo_id)
    if photo is None:
        raise NotFoundError
    if photo.owner_id == viewer.id:
        return photo
    for rule in rules:
        if await rule(session, photo, viewer):
            return photo
    raise NotFoundError


async def refuse_foreign_photo(session: AsyncSession, photo_id: UUID, owner_id: UUID) -> None:
    """Call before storing a client's `photo_id`. A photo that is not uploaded yet passes."""
    photo = await session.get(Photo, photo_id)
    if photo is not None and photo.owner_id != owner_id:
        raise NotFoundError(f"Photo {photo_id} does not exist.")


async def copy_photo(
    session: AsyncSession,
    photo_directory: Path,
    *,
    photo_id: UUID,
    source_owner_id: UUID,
    target_owner_id: UUID,
    now: datetime,
) -> UUID | None:
    """Return the id of the target's copy, or None if the source owner has no such photo."""
    photo = await session.get(Photo, photo_id)
    if photo is None or photo.owner_id != source_owner_id:
        return None
    if not await storage.has_photo_files(photo_directory, photo_id):
        return None
    copy = Photo(
        id=uuid4(), owner_id=target_owner_id, width=photo.width, height=photo.height, created_at=now
    )
    jpeg_by_size = await storage.read_photo_files(photo_directory, photo_id)
    await storage.write_photo_files(photo_directory, copy.id, jpeg_by_size)
    session.add(copy)
    return copy.id


async def delete_owner_photos(session: AsyncSession, photo_directory: Path, owner_id: UUID) -> None:
    """Delete the rows and the files. A rollback does not restore the files, so call it last."""
    result = await session.exec(
        delete(Photo).where(col(Photo.owner_id) == owner_id).returning(col(Photo.id))
    )
    for photo_id in result.scalars().all():
        await storage.delete_photo_files(photo_directory, photo_id)
