from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from yaylov.core.database import TableModel, create_enum_type
from yaylov.core.search_text import APOSTROPHE_PATTERN


class AuditAction(StrEnum):
    GRANT_ADMIN = "grant_admin"
    REVOKE_ADMIN = "revoke_admin"
    SAVE_DRAFT = "save_draft"
    DISCARD_DRAFT = "discard_draft"
    PUBLISH_ITEM = "publish_item"
    RETIRE_ITEM = "retire_item"
    VERIFY_VET = "verify_vet"
    REJECT_VET = "reject_vet"
    REVOKE_VET = "revoke_vet"
    APPROVE_LICENCE = "approve_licence"
    REJECT_LICENCE = "reject_licence"
    DISMISS_REPORT = "dismiss_report"
    HIDE_PRODUCT = "hide_product"
    RESTORE_PRODUCT = "restore_product"
    HIDE_LOT = "hide_lot"
    SUSPEND_ACCOUNT = "suspend_account"
    REINSTATE_ACCOUNT = "reinstate_account"


class AuditEntry(TableModel, table=True):
    """One admin action. It holds no personal data, so it outlives every account."""

    __tablename__ = "audit_entry"

    # Assigned by the database at the flush.
    id: int = Field(default=None, primary_key=True, sa_type=sa.BigInteger)
    action: AuditAction = Field(sa_type=create_enum_type(AuditAction))
    # Null for a server command, and once the admin's account is erased.
    actor_id: UUID | None = Field(foreign_key="profile.id", ondelete="SET NULL", index=True)
    created_at: datetime


def build_search_text() -> sa.Computed:
    """Omits apostrophes: a pattern that allows them anywhere cannot use a trigram index."""
    values = ["account_text", "title", "reason", "content->>'nameRu'", "content->>'titleRu'"]
    text = " || ' ' || ".join(f"coalesce({value}, '')" for value in values)
    expression = sa.func.regexp_replace(sa.text(text), APOSTROPHE_PATTERN.pattern, "", "g")
    return sa.Computed(expression, persisted=True)


class AuditDetail(TableModel, table=True):
    """What an action applied to. The row is erased with the account that it concerns."""

    __tablename__ = "audit_detail"
    __table_args__ = (
        sa.Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        ),
    )

    entry_id: int = Field(
        primary_key=True, foreign_key="audit_entry.id", ondelete="CASCADE", sa_type=sa.BigInteger
    )
    account_id: UUID | None = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    # The reference item, product or lot.
    target_id: UUID | None
    # Its name at the time, or a licence number.
    title: str | None
    reason: str | None
    previous_content: dict[str, Any] | None = Field(sa_type=JSONB(none_as_null=True))
    content: dict[str, Any] | None = Field(sa_type=JSONB(none_as_null=True))
    # The account's name and email. The trigger `copy_account_text` on `profile` keeps it current.
    account_text: str | None
    search_text: str = Field(default=None, sa_column_args=[build_search_text()])
