"""The production entry point, started by `yaylov serve`."""

import gc

import uvicorn
from fastapi import FastAPI

from yaylov.app import create_app
from yaylov.core.commands import load_settings
from yaylov.core.request_logging import configure_logging
from yaylov.core.services import Services
from yaylov.core.settings import Settings
from yaylov.integrations.clock import SystemClock
from yaylov.integrations.google import GoogleAuthVerifier
from yaylov.integrations.mail import SmtpMailSender

MAX_WEBSOCKET_MESSAGE_BYTES = 16 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 10
GC_ALLOCATION_THRESHOLD = 50_000


def tune_garbage_collector() -> None:
    """Keep a sync batch's short-lived objects from triggering scans of all imported modules."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_production_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
        google_verifier=GoogleAuthVerifier(settings.google_client_ids),
        mail_sender=SmtpMailSender(settings),
    )


def create_production_app() -> FastAPI:
    configure_logging()
    tune_garbage_collector()
    settings = load_settings(Settings)
    return create_app(settings, create_production_services(settings))


def run_server(app_factory_path: str, *, host: str, port: int, worker_count: int) -> None:
    uvicorn.run(
        app_factory_path,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        # RequestLoggingMiddleware logs requests, without their query strings.
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Compression multiplies the memory of each connection.
        ws_per_message_deflate=False,
    )
