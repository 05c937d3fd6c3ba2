"""The real google-auth verifier, against an RSA key generated here."""

import io
import json
import time

import jwt
import pytest
import requests
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from yaylov.core.errors import ServiceUnavailableError
from yaylov.core.services import GoogleIdentity
from yaylov.integrations.google import GoogleAuthVerifier

CLIENT_ID = "android.apps.googleusercontent.com"
GOOGLE_KEY = rsa.generate_private_key(65537, 2048)


class CertificateAdapter(requests.adapters.BaseAdapter):
    """Answers every request, without a network, with the public half of GOOGLE_KEY."""

    def __init__(self, status_code):
        self.status_code = status_code

    def send(self, request, **options):
        public_key = GOOGLE_KEY.public_key().public_bytes(
            serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
        )
        response = requests.Response()
        response.status_code = self.status_code
        response.raw = io.BytesIO(json.dumps({"key-1": public_key.decode()}).encode())
        return response

    def close(self):
        pass


def create_verifier(certificate_status=200):
    http_session = requests.Session()
    http_session.mount("https://", CertificateAdapter(certificate_status))
    return GoogleAuthVerifier(["ios.apps.googleusercontent.com", CLIENT_ID], http_session)


def build_id_token(private_key=GOOGLE_KEY, **overrides):
    claims = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": "1089",
        "email": "aziz@example.com",
        "email_verified": True,
        "iat": int(time.time()),
        "exp": int(time.time()) + 3600,
    }
    key = jwt.Key.load(private_key, "RS256")
    return jwt.encode(claims | overrides, key, "RS256", headers={"kid": "key-1"})


async def test_valid_token_gives_the_subject_and_email():
    identity = await create_verifier().verify_id_token(build_id_token())

    assert identity == GoogleIdentity("1089", "aziz@example.com")


async def test_unverified_email_is_dropped():
    identity = await create_verifier().verify_id_token(build_id_token(email_verified=False))

    assert identity == GoogleIdentity("1089", None)


async def test_small_clock_skew_is_tolerated():
    id_token = build_id_token(iat=int(time.time()) + 30)

    assert await create_verifier().verify_id_token(id_token) is not None


@pytest.mark.parametrize(
    "claims", [{"aud": "another-app"}, {"iss": "https://example.com"}, {"iat": 1, "exp": 2}]
)
async def test_token_with_a_wrong_claim_is_refused(claims):
    assert await create_verifier().verify_id_token(build_id_token(**claims)) is None


async def test_token_signed_by_another_key_is_refused():
    id_token = build_id_token(rsa.generate_private_key(65537, 2048))

    assert await create_verifier().verify_id_token(id_token) is None


@pytest.mark.parametrize("id_token", ["dev:admin", "a.b.c", "e30.e30.", "W10.W10.", "токен"])
async def test_test_login_and_malformed_tokens_are_refused(id_token):
    assert await create_verifier().verify_id_token(id_token) is None


async def test_certificate_outage_is_not_reported_as_an_invalid_token():
    with pytest.raises(ServiceUnavailableError):
        await create_verifier(certificate_status=500).verify_id_token(build_id_token())


def test_empty_client_id_list_is_refused():
    with pytest.raises(ValueError, match="GOOGLE_CLIENT_IDS"):
        GoogleAuthVerifier([])
