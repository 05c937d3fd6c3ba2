"""Photo files on the server's disk."""

import asyncio
import errno
import os
from collections.abc import Mapping
from contextlib import suppress
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from yaylov.photos.errors import StorageFullError
from yaylov.photos.models import PhotoSize


def get_photo_path(photo_directory: Path, photo_id: UUID, size: PhotoSize) -> Path:
    return photo_directory / photo_id.hex[-2:] / f"{photo_id}.{size}.jpg"


async def write_photo_files(
    photo_directory: Path, photo_id: UUID, jpeg_by_size: Mapping[PhotoSize, bytes]
) -> None:
    """Write every size, or none."""
    writes = [
        write_file_atomically(get_photo_path(photo_directory, photo_id, size), content)
        for size, content in jpeg_by_size.items()
    ]
    # Concurrent writes share the wait for the disk. All of them end before any cleanup.
    for error in filter(None, await asyncio.gather(*writes, return_exceptions=True)):
        await delete_photo_files(photo_directory, photo_id)
        if isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise StorageFullError from error
        raise error


async def read_photo_file(photo_directory: Path, photo_id: UUID, size: PhotoSize) -> bytes:
    return await asyncio.to_thread(get_photo_path(photo_directory, photo_id, size).read_bytes)


async def read_photo_files(photo_directory: Path, photo_id: UUID) -> dict[PhotoSize, bytes]:
    return {size: await read_photo_file(photo_directory, photo_id, size) for size in PhotoSize}


async def has_photo_files(photo_directory: Path, photo_id: UUID) -> bool:
    paths = [get_photo_path(photo_directory, photo_id, size) for size in PhotoSize]
    return all([await aiofiles.os.path.isfile(path) for path in paths])


async def delete_photo_files(photo_directory: Path, photo_id: UUID) -> None:
    for size in PhotoSize:
        await delete_file(get_photo_path(photo_directory, photo_id, size))


async def write_file_atomically(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, path)
    except BaseException:
        await delete_file(temporary_path)
        raise


async def delete_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)
