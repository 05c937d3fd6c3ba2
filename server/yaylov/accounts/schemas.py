from datetime import datetime
from typing import Annotated
from uuid import UUID

from yaylov.accounts.models import Role, UzbekScript
from yaylov.core.schemas import ApiModel, Language, PhoneNumber, Region, constrain_text

Token = Annotated[str, constrain_text(8192)]


class GoogleSignInRequest(ApiModel):
    id_token: Token


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class ProfileUpdate(ApiModel):
    """An absent or null field keeps its value."""

    name: Annotated[str, constrain_text(80)] | None = None
    phone: PhoneNumber | None = None
    region: Region | None = None
    role: Role | None = None
    language: Language | None = None
    uzbek_script: UzbekScript | None = None
    is_seller: bool | None = None


class ProfileResponse(ApiModel):
    id: UUID
    email: str | None
    name: str | None
    phone: str | None
    region: Region | None
    role: Role
    language: Language
    uzbek_script: UzbekScript
    is_seller: bool
    is_admin: bool
    is_complete: bool
    created_at: datetime
    suspended_at: datetime | None = None
    # Set while the account awaits erasure.
    deletion_due_at: datetime | None = None


class AuthResponse(ApiModel):
    access_token: str
    refresh_token: str
    profile: ProfileResponse
