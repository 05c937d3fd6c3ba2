import secrets

import pytest

from yaylov.core.commands import load_settings
from yaylov.core.settings import Settings
from yaylov.integrations.google import GoogleAuthVerifier
from yaylov.main import create_production_services


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch, tmp_path, postgres_url):
    monkeypatch.setenv("JWT_SECRET", secrets.token_hex(32))
    monkeypatch.setenv("PHOTO_DIRECTORY", str(tmp_path))
    monkeypatch.setenv("DELETION_JOURNAL_DIRECTORY", str(tmp_path))
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "android-id, ios-id")


def test_lists_are_comma_separated():
    assert load_settings(Settings).google_client_ids == ["android-id", "ios-id"]


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "JWT_SECRET", "PHOTO_DIRECTORY", "DELETION_JOURNAL_DIRECTORY"]
)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)


@pytest.mark.parametrize("secret", ["k3y", "x" * 64, "please-change-this-before-you-deploy-it"])
def test_placeholder_secret_is_refused_without_being_printed(monkeypatch, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(SystemExit, match="JWT_SECRET") as exit_info:
        load_settings(Settings)

    assert secret not in str(exit_info.value)


def test_production_verifies_sign_ins_with_google_auth():
    services = create_production_services(load_settings(Settings))

    assert isinstance(services.google_verifier, GoogleAuthVerifier)
