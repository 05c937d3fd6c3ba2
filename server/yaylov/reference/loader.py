"""Loads the content files that ship in this package: one TOML file per item."""

import tomllib
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from importlib.resources import files
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.reference.models import ReferenceItem, ReferenceKind, ReferenceStatus
from yaylov.reference.schemas import CONTENT_SCHEMAS, ReferenceContent
from yaylov.reference.service import lock_reference, publish_content, retire_item

CONTENT_DIRECTORY = files("yaylov.reference") / "content"


@dataclass(frozen=True)
class PackagedItem:
    id: UUID
    kind: ReferenceKind
    content: ReferenceContent


@dataclass
class LoadResult:
    published_count: int = 0
    retired_count: int = 0
    admin_edited_count: int = 0


def read_packaged_items() -> list[PackagedItem]:
    packaged_items = []
    for kind, schema in CONTENT_SCHEMAS.items():
        for path in sorted((CONTENT_DIRECTORY / f"{kind}s").iterdir(), key=lambda path: path.name):
            fields = tomllib.loads(path.read_text(encoding="utf-8"))
            item_id = UUID(fields.pop("id"))
            packaged_items.append(PackagedItem(item_id, kind, schema.model_validate(fields)))
    return packaged_items


def is_published_as(item: ReferenceItem, content: ReferenceContent) -> bool:
    is_published = item.status is ReferenceStatus.PUBLISHED
    return is_published and item.published_content == content.model_dump(mode="json")


async def load_items(
    session: AsyncSession, packaged_items: Sequence[PackagedItem], now: datetime
) -> LoadResult:
    """Publish new and changed `packaged_items`, and retire loaded items that are not among them.

    An item that an admin created, drafted, published or retired is never touched.
    """
    await lock_reference(session)
    stored_items = {item.id: item for item in await session.exec(select(ReferenceItem))}
    result = LoadResult()

    for packaged in packaged_items:
        item = stored_items.pop(packaged.id, None) or ReferenceItem(
            id=packaged.id, kind=packaged.kind, loaded_version=0, updated_at=now
        )
        if item.is_admin_edited:
            result.admin_edited_count += 1
        elif not is_published_as(item, packaged.content):
            await publish_content(session, item, packaged.content, now)
            item.loaded_version = item.version
            result.published_count += 1

    for item in stored_items.values():
        if item.status is ReferenceStatus.PUBLISHED and not item.is_admin_edited:
            await retire_item(session, item, now)
            item.loaded_version = item.version
            result.retired_count += 1
    return result
