"""Fake services. Their state is in files, so that every worker process shares it."""

import json
import re
from collections.abc import Collection
from dataclasses import asdict
from datetime import UTC, datetime, timedelta
from pathlib import Path

from yaylov.core.services import GoogleIdentity, Mail

DEV_TOKEN_PATTERN = re.compile(r"dev:(\S{1,255})")


class FakeGoogleVerifier:
    """Accepts `dev:<subject>` as the ID token of any subject but the refused ones."""

    def __init__(self, refused_subjects: Collection[str] = ()) -> None:
        self._refused_subjects = refused_subjects

    async def verify_id_token(self, id_token: str) -> GoogleIdentity | None:
        match = DEV_TOKEN_PATTERN.fullmatch(id_token)
        if match is None or match[1] in self._refused_subjects:
            return None
        return GoogleIdentity(match[1], get_fake_email(match[1]))


def get_fake_email(subject: str) -> str:
    return f"{subject}@example.com"


class OffsetClock:
    """The system time plus an adjustable offset."""

    def __init__(self, state_directory: Path) -> None:
        self._path = state_directory / "clock-offset-seconds"

    def get_offset(self) -> timedelta:
        return timedelta(seconds=float(self._path.read_text()) if self._path.exists() else 0)

    def advance(self, duration: timedelta) -> None:
        temporary_path = self._path.with_suffix(".tmp")
        temporary_path.write_text(str((self.get_offset() + duration).total_seconds()))
        temporary_path.replace(self._path)

    def now(self) -> datetime:
        return datetime.now(UTC) + self.get_offset()


class FileMailSender:
    """Appends each message to a JSON Lines file."""

    def __init__(self, state_directory: Path) -> None:
        self._path = state_directory / "mail.jsonl"

    async def send_mail(self, mail: Mail) -> None:
        with self._path.open("a") as file:
            file.write(json.dumps(asdict(mail)) + "\n")

    def list_mail(self) -> list[Mail]:
        lines = self._path.read_text().splitlines() if self._path.exists() else []
        return [Mail(**json.loads(line)) for line in lines]
