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
# About the objects of one sync batch. A higher value makes each pause longer.
GC_ALLOCATION_THRESHOLD = 10_000


def tune_garbage_collector() -> None:
    """Call it after `create_app`, so that no collection scans the modules and routes again."""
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
    settings = load_settings(Settings)
    app = create_app(settings, create_production_services(settings))
    tune_garbage_collector()
    return app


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
