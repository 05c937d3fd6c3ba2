import asyncio
from collections.abc import Sequence
from functools import partial

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from yaylov.core.errors import ServiceUnavailableError
from yaylov.core.services import GoogleIdentity

CLOCK_SKEW_SECONDS = 60
CERTIFICATE_TIMEOUT_SECONDS = 5


class GoogleAuthVerifier:
    """Verifies ID tokens with google-auth, caching certificates as their HTTP headers allow."""

    def __init__(
        self, client_ids: Sequence[str], http_session: requests.Session | None = None
    ) -> None:
        if not client_ids:
            raise ValueError("GOOGLE_CLIENT_IDS must list at least one OAuth client id.")
        self._client_ids = list(client_ids)
        transport = Request(http_session or CacheControl(requests.Session()))
        self._request = partial(transport, timeout=CERTIFICATE_TIMEOUT_SECONDS)

    async def verify_id_token(self, id_token: str) -> GoogleIdentity | None:
        try:
            claims = await asyncio.to_thread(
                verify_oauth2_token, id_token, self._request, self._client_ids, CLOCK_SKEW_SECONDS
            )
        except TransportError as error:
            raise ServiceUnavailableError("Google's certificates are unreachable.") from error
        # google-auth raises TypeError for a token whose header has a non-string key id.
        except (GoogleAuthError, ValueError, TypeError):
            return None
        is_email_verified = claims.get("email_verified") is True
        return GoogleIdentity(claims["sub"], claims.get("email") if is_email_verified else None)
