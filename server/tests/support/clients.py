from uuid import UUID

import httpx

from yaylov.accounts.models import AuthSession, Profile
from yaylov.accounts.tokens import TokenType, decode_token, encode_token
from yaylov.core.schemas import Region


class CurrentTokenAuth(httpx.Auth):
    """Signs each request at the fake clock's time, so a client outlives `clock.advance`."""

    def __init__(self, context, auth_session):
        self.context = context
        self.auth_session = auth_session

    def create_access_token(self):
        secret, now = self.context.settings.jwt_secret, self.context.services.clock.now()
        return encode_token(TokenType.ACCESS, self.auth_session, secret, now)

    def auth_flow(self, request):
        request.headers["Authorization"] = f"Bearer {self.create_access_token()}"
        yield request


async def sign_in_client(client, context, subject, profile_fields):
    """Sign `client` in with a complete profile, and give it `profile_id` and `clock`."""
    response = await client.post("/auth/google", json={"idToken": f"dev:{subject}"})
    body = response.raise_for_status().json()
    clock = context.services.clock
    claims = decode_token(
        TokenType.ACCESS, body["accessToken"], context.settings.jwt_secret, clock.now()
    )
    client.profile_id = UUID(body["profile"]["id"])
    client.clock = clock
    defaults = {"name": subject.title(), "phone": "+998901234567", "region": Region.SAMARKAND}
    async with context.begin_session() as session:
        profile = await session.get_one(Profile, client.profile_id)
        profile.sqlmodel_update(({} if profile.is_complete else defaults) | profile_fields)
        auth_session = await session.get_one(AuthSession, claims.auth_session_id)
    client.auth = CurrentTokenAuth(context, auth_session)
    return client
