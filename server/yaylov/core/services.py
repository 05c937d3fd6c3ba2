"""Interfaces to the outside world. An entry point passes implementations to `create_app`."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current instant, timezone-aware."""


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    verified_email: str | None


class GoogleVerifier(Protocol):
    async def verify_id_token(self, id_token: str) -> GoogleIdentity | None:
        """Return None for an invalid token. Raise `ServiceUnavailableError` if Google is down."""


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str


class MailDeliveryError(Exception):
    """The mail server did not accept the message."""


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail` or raise `MailDeliveryError`."""


@dataclass(frozen=True)
class Services:
    clock: Clock
    google_verifier: GoogleVerifier
    mail_sender: MailSender
