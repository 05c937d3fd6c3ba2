"""Encoding and decoding of the server's own JWTs."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from yaylov.accounts.models import AuthSession
from yaylov.core.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


class TokenType(StrEnum):
    """The `aud` claim, which keeps one type from being accepted as the other."""

    ACCESS = "yaylov:access"
    REFRESH = "yaylov:refresh"


@dataclass(frozen=True)
class TokenClaims:
    profile_id: UUID
    auth_session_id: UUID
    expires_at: datetime


@cache
def load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_token(
    token_type: TokenType,
    auth_session: AuthSession,
    secret: SecretStr,
    now: datetime,
) -> str:
    is_access_token = token_type is TokenType.ACCESS
    claims = {
        "aud": token_type,
        "sub": str(auth_session.profile_id),
        "sid": str(auth_session.id),
        "jti": secrets.token_urlsafe(16),
        "iat": now,
        "exp": now + ACCESS_TOKEN_LIFETIME if is_access_token else auth_session.expires_at,
    }
    return jwt.encode(claims, load_key(secret), ALGORITHM)


def decode_token(
    token_type: TokenType, token: str, secret: SecretStr, now: datetime
) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            load_key(secret),
            [ALGORITHM],
            audience=token_type,
            # PyJWT reads the system time; expiry is checked below against the injected clock.
            options={"verify_exp": False, "verify_iat": False, "require": ["exp", "sid"]},
        )
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError("The token is invalid.") from error
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    if expires_at <= now:
        raise UnauthorizedError("The token has expired.")
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), expires_at)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
