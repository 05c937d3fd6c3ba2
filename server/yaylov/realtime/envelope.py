"""The format in which events travel between workers through LISTEN/NOTIFY."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import uuid4

CHANNEL = "realtime"

# NOTIFY refuses 8,000 bytes, and a character takes up to 4.
CHUNK_LENGTH = 1900


class Audience(StrEnum):
    USER = "user"
    TOPIC = "topic"


@dataclass(frozen=True, slots=True)
class Envelope:
    audience: Audience
    # A profile id or a topic name.
    target: str
    # The event's JSON, which is written to every socket as it is.
    payload: str = ""


def encode_envelope(envelope: Envelope) -> list[str]:
    """Split `envelope` into NOTIFY payloads of the form `<id> <remaining count> <text>`.

    The id keeps PostgreSQL from folding equal payloads of one transaction into one.
    """
    text = f"{envelope.audience}\n{envelope.target}\n{envelope.payload}"
    envelope_id = uuid4().hex
    chunks = [text[start : start + CHUNK_LENGTH] for start in range(0, len(text), CHUNK_LENGTH)]
    return [
        f"{envelope_id} {len(chunks) - number} {chunk}"
        for number, chunk in enumerate(chunks, start=1)
    ]


class EnvelopeDecoder:
    """Joins chunks. PostgreSQL delivers the payloads of a transaction together and in order."""

    def __init__(self) -> None:
        self._chunks: list[str] = []

    def add_chunk(self, notify_payload: str) -> Envelope | None:
        """Return the envelope that `notify_payload` completes, if any."""
        _, remaining_count, chunk = notify_payload.split(" ", 2)
        self._chunks.append(chunk)
        if remaining_count != "0":
            return None
        audience, target, payload = "".join(self._chunks).split("\n", 2)
        self._chunks.clear()
        return Envelope(Audience(audience), target, payload)
