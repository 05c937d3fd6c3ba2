"""Edits reference items under optimistic concurrency control.

A write names the version that its author loaded. One that would change nothing succeeds at any
version, so a request whose response was lost can be repeated.
"""

from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.admin.audit import AdminContext
from yaylov.admin.errors import VersionConflictError
from yaylov.admin.models import AuditAction
from yaylov.admin.schemas import ItemWrite
from yaylov.core.errors import ConflictError, InvalidRequestError, NotFoundError
from yaylov.reference import service as reference
from yaylov.reference.models import ReferenceItem, ReferenceKind, ReferenceStatus
from yaylov.reference.schemas import GuideContent

TITLE_FIELDS = ("nameUz", "titleUz", "nameRu", "titleRu")


async def list_items(session: AsyncSession, kind: ReferenceKind) -> list[ReferenceItem]:
    return list(await session.exec(select(ReferenceItem).where(ReferenceItem.kind == kind)))


async def get_item(session: AsyncSession, item_id: UUID) -> ReferenceItem:
    item = await session.get(ReferenceItem, item_id)
    if item is None:
        raise NotFoundError(f"Reference item {item_id} does not exist.")
    return item


async def lock_or_create_item(
    context: AdminContext, item_id: UUID, write: ItemWrite
) -> ReferenceItem:
    await reference.lock_reference(context.session)
    if write.version == 0 and await context.session.get(ReferenceItem, item_id) is None:
        return ReferenceItem(id=item_id, kind=write.kind, updated_at=context.now)
    item = await get_item(context.session, item_id)
    if item.kind is not write.kind:
        raise InvalidRequestError(f"kind is '{write.kind}', but the item is a {item.kind}.")
    return item


def validate_version(item: ReferenceItem, version: int) -> None:
    if item.version != version:
        raise VersionConflictError(version, item.version)


async def validate_linked_medications(session: AsyncSession, guide: GuideContent) -> None:
    statement = select(ReferenceItem.id).where(
        col(ReferenceItem.id).in_(guide.medication_ids),
        ReferenceItem.kind == ReferenceKind.MEDICATION,
        ReferenceItem.status != ReferenceStatus.DRAFT,
    )
    if unknown_ids := set(guide.medication_ids) - set(await session.exec(statement)):
        raise InvalidRequestError(f"medicationIds names {min(unknown_ids)}, which phones lack.")


async def record_edit(
    context: AdminContext,
    action: AuditAction,
    item_id: UUID,
    previous_content: dict[str, Any] | None,
    content: dict[str, Any] | None,
) -> None:
    named_content = content or previous_content or {}
    await context.record_action(
        action,
        target_id=item_id,
        title=next(filter(None, map(named_content.get, TITLE_FIELDS)), None),
        previous_content=previous_content,
        content=content,
    )


async def save_draft(context: AdminContext, item_id: UUID, write: ItemWrite) -> ReferenceItem:
    item = await lock_or_create_item(context, item_id, write)
    previous_content = item.draft_content or item.published_content
    content = write.content.model_dump(mode="json")
    if content != previous_content:
        validate_version(item, write.version)
        item.draft_content = None if content == item.published_content else content
        reference.record_write(context.session, item, context.now)
        await record_edit(context, AuditAction.SAVE_DRAFT, item_id, previous_content, content)
    return item


async def publish_item(context: AdminContext, item_id: UUID, write: ItemWrite) -> ReferenceItem:
    item = await lock_or_create_item(context, item_id, write)
    previous_content = item.published_content
    content = write.content.model_dump(mode="json")
    is_current = item.status is ReferenceStatus.PUBLISHED and item.draft_content is None
    if is_current and content == previous_content:
        return item
    validate_version(item, write.version)
    if isinstance(write.content, GuideContent):
        await validate_linked_medications(context.session, write.content)
    await reference.publish_content(context.session, item, write.content, context.now)
    await record_edit(context, AuditAction.PUBLISH_ITEM, item_id, previous_content, content)
    return item


async def retire_item(context: AdminContext, item_id: UUID, version: int) -> ReferenceItem:
    await reference.lock_reference(context.session)
    item = await get_item(context.session, item_id)
    if item.status is ReferenceStatus.DRAFT:
        raise ConflictError("An item that was never published cannot be retired.")
    if item.status is ReferenceStatus.PUBLISHED:
        validate_version(item, version)
        await reference.retire_item(context.session, item, context.now)
        content = item.published_content
        await record_edit(context, AuditAction.RETIRE_ITEM, item_id, content, content)
    return item


async def discard_draft(context: AdminContext, item_id: UUID, version: int) -> None:
    """Drop the draft, and with it an item that was never published."""
    await reference.lock_reference(context.session)
    item = await context.session.get(ReferenceItem, item_id)
    if item is None or item.draft_content is None:
        return
    validate_version(item, version)
    await record_edit(
        context, AuditAction.DISCARD_DRAFT, item_id, item.draft_content, item.published_content
    )
    if item.status is ReferenceStatus.DRAFT:
        await context.session.delete(item)
    else:
        item.draft_content = None
        reference.record_write(context.session, item, context.now)
