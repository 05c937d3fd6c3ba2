"""Phones key their databases by profile id.

An id is derived from the Google subject, so an account that a restored backup lacks gets the same
id again and its phone uploads its records. The id of an erased account is never issued again, so
no phone uploads erased records into a new account.
"""

from collections.abc import Sequence
from hashlib import sha256
from uuid import UUID, uuid5

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import RetiredProfileId

PROFILE_ID_NAMESPACE = UUID("5b0f0f0e-6a53-4c0b-9d0c-8f3f6f1b7a41")


def hash_profile_id(profile_id: UUID) -> str:
    return sha256(profile_id.bytes).hexdigest()


async def derive_profile_id(session: AsyncSession, auth_sub: str) -> UUID:
    erasure_count = 0
    while True:
        profile_id = uuid5(PROFILE_ID_NAMESPACE, f"{erasure_count}:{auth_sub}")
        if not await list_retired_ids(session, [profile_id]):
            return profile_id
        erasure_count += 1


def retire_profile_id(session: AsyncSession, profile_id: UUID) -> None:
    session.add(RetiredProfileId(id_hash=hash_profile_id(profile_id)))


async def list_retired_ids(session: AsyncSession, profile_ids: Sequence[UUID]) -> list[UUID]:
    ids_by_hash = {hash_profile_id(profile_id): profile_id for profile_id in profile_ids}
    id_hashes = await session.exec(
        select(RetiredProfileId.id_hash).where(col(RetiredProfileId.id_hash).in_(ids_by_hash))
    )
    return [ids_by_hash[id_hash] for id_hash in id_hashes]
