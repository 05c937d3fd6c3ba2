import os
import secrets
import tempfile
from contextlib import suppress
from pathlib import Path

from dotenv import load_dotenv

DEV_DIRECTORY = Path(__file__).parents[1]
DATA_DIRECTORY = DEV_DIRECTORY / ".data"
LOOPBACK_ORIGIN_REGEX = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def load_env_file() -> None:
    """Set the variables of dev/.env that the environment does not define."""
    load_dotenv(DEV_DIRECTORY / ".env")


def load_jwt_secret() -> str:
    """Generate the secret once per checkout, so that no usable secret is committed."""
    path = DATA_DIRECTORY / "jwt-secret"
    DATA_DIRECTORY.mkdir(exist_ok=True)
    with tempfile.NamedTemporaryFile("w", dir=DATA_DIRECTORY) as file:
        file.write(secrets.token_hex(32))
        file.flush()
        # Linking is atomic, so servers that start together agree on one secret.
        with suppress(FileExistsError):
            path.hardlink_to(file.name)
    return path.read_text()


def load_dev_environment() -> None:
    load_env_file()
    os.environ.setdefault("JWT_SECRET", load_jwt_secret())
    os.environ.setdefault("PHOTO_DIRECTORY", str(DATA_DIRECTORY / "photos"))
    os.environ.setdefault("DELETION_JOURNAL_DIRECTORY", str(DATA_DIRECTORY / "deletions"))
    os.environ.setdefault("CORS_ORIGIN_REGEX", LOOPBACK_ORIGIN_REGEX)
