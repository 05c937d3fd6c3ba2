"""Deterministic ids, so that one seed can name the rows of another."""

from uuid import NAMESPACE_URL, UUID, uuid5


def get_seed_id(*parts: str) -> UUID:
    return uuid5(NAMESPACE_URL, "/".join(["yaylov-seed", *parts]))


def get_profile_id(subject: str) -> UUID:
    return get_seed_id("profile", subject)


def get_group_id(subject: str, key: str) -> UUID:
    return get_seed_id("group", subject, key)


def get_animal_id(subject: str, tag: str) -> UUID:
    return get_seed_id("animal", subject, tag)
