from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlmodel import Field

from yaylov.core.database import (
    TableModel,
    create_enum_type,
    create_modification_time_field,
    create_sparse_index,
)
from yaylov.core.schemas import Language, Region


class Role(StrEnum):
    FARMER = "farmer"
    VET = "vet"


class UzbekScript(StrEnum):
    LATIN = "latin"
    CYRILLIC = "cyrillic"


class Profile(TableModel, table=True):
    __tablename__ = "profile"
    __table_args__ = (
        create_sparse_index("suspended_at"),
        sa.Index(None, "region"),
        sa.Index(None, "created_at"),
        sa.Index(None, "modified_at"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    auth_sub: str = Field(unique=True)
    email: str | None = None
    name: str | None = None
    phone: str | None = None
    region: Region | None = Field(default=None, sa_type=create_enum_type(Region))
    role: Role = Field(default=Role.FARMER, sa_type=create_enum_type(Role))
    language: Language = Field(default=Language.UZ, sa_type=create_enum_type(Language))
    uzbek_script: UzbekScript = Field(
        default=UzbekScript.LATIN,
        sa_type=create_enum_type(UzbekScript),
        sa_column_kwargs={"server_default": UzbekScript.LATIN},
    )
    is_seller: bool = False
    is_admin: bool = False
    suspended_at: datetime | None = None
    # Both are set while the account awaits erasure.
    deletion_requested_at: datetime | None = None
    deletion_due_at: datetime | None = Field(default=None, index=True)
    created_at: datetime
    modified_at: datetime | None = create_modification_time_field()

    @property
    def is_active(self) -> bool:
        return self.suspended_at is None and self.deletion_due_at is None

    @property
    def is_complete(self) -> bool:
        """Whether the first-run form has been submitted."""
        return None not in (self.name, self.phone, self.region)


class RetiredProfileId(TableModel, table=True):
    """All that remains of an erased account; see `profile_ids`."""

    __tablename__ = "retired_profile_id"

    id_hash: str = Field(primary_key=True)


class AuthSession(TableModel, table=True):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    profile_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)


class RefreshToken(TableModel, table=True):
    __tablename__ = "refresh_token"

    token_hash: str = Field(primary_key=True)
    auth_session_id: UUID = Field(foreign_key="auth_session.id", ondelete="CASCADE", index=True)
    # The number of rotations since sign-in.
    generation: int
