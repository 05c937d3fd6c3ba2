from uuid import UUID

from fastapi import APIRouter

from yaylov.admin import editing
from yaylov.admin.audit import AdminContextDep
from yaylov.admin.schemas import (
    DoseCheck,
    EditableItem,
    EditableItemList,
    ItemVersion,
    ItemWrite,
    RuleCheck,
    RuleCheckRequest,
)
from yaylov.core.dependencies import SessionDep
from yaylov.reference.dose_check import find_dose_mismatches
from yaylov.reference.models import ReferenceKind
from yaylov.reference.rules import find_rule_violations
from yaylov.reference.schemas import CONTENT_SCHEMAS, MedicationContent

router = APIRouter(prefix="/reference")


@router.get("")
async def list_editable_items(kind: ReferenceKind, session: SessionDep) -> EditableItemList:
    """Every item of `kind`, unpaged: the reference is small enough for a phone to hold."""
    return EditableItemList.model_validate({"items": await editing.list_items(session, kind)})


@router.post("/rule-check")
async def check_content_rules(body: RuleCheckRequest) -> RuleCheck:
    """Returns the rules between fields that `content` violates. Stores nothing."""
    return RuleCheck(violations=find_rule_violations(CONTENT_SCHEMAS[body.kind], body.content))


@router.post("/dose-check")
async def check_doses(body: MedicationContent) -> DoseCheck:
    """Returns the doses that publishing would refuse. Stores nothing."""
    return DoseCheck.model_validate({"mismatches": find_dose_mismatches(body)})


@router.get("/{id}")
async def get_editable_item(id: UUID, session: SessionDep) -> EditableItem:
    return EditableItem.model_validate(await editing.get_item(session, id))


@router.put("/{id}/draft")
async def save_item_draft(id: UUID, body: ItemWrite, context: AdminContextDep) -> EditableItem:
    return EditableItem.model_validate(await editing.save_draft(context, id, body))


@router.post("/{id}/discard-draft", status_code=204)
async def discard_item_draft(id: UUID, body: ItemVersion, context: AdminContextDep) -> None:
    await editing.discard_draft(context, id, body.version)


@router.post("/{id}/publish")
async def publish_item(id: UUID, body: ItemWrite, context: AdminContextDep) -> EditableItem:
    return EditableItem.model_validate(await editing.publish_item(context, id, body))


@router.post("/{id}/retire")
async def retire_item(id: UUID, body: ItemVersion, context: AdminContextDep) -> EditableItem:
    return EditableItem.model_validate(await editing.retire_item(context, id, body.version))
