"""The app factory that each worker of the dev server calls."""

import logging
from datetime import datetime, timedelta
from pathlib import Path

from fastapi import APIRouter, FastAPI
from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

from dev.server.fakes import FakeGoogleVerifier, FileMailSender, OffsetClock
from dev.server.query_recorder import QueryRecorder, QueryRecording
from yaylov.app import create_app, run_all_jobs
from yaylov.core.commands import load_settings
from yaylov.core.dependencies import ContextDep
from yaylov.core.request_logging import configure_logging
from yaylov.core.schemas import ApiModel
from yaylov.core.services import Mail, Services
from yaylov.core.settings import Settings
from yaylov.main import tune_garbage_collector

MAX_ADVANCE_SECONDS = timedelta(days=3650).total_seconds()


class DevOptions(BaseSettings):
    """Passed from `python -m dev.server` to its workers through the environment."""

    model_config = SettingsConfigDict(env_prefix="DEV_")

    state_directory: Path
    is_exposed: bool


class ClockAdvance(ApiModel):
    advance_seconds: float = Field(default=0, ge=-MAX_ADVANCE_SECONDS, le=MAX_ADVANCE_SECONDS)


class ClockState(ApiModel):
    now: datetime


def create_dev_router(
    clock: OffsetClock, mail_sender: FileMailSender, recorder: QueryRecorder
) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/clock")
    async def advance_clock(body: ClockAdvance, context: ContextDep) -> ClockState:
        """Move the clock, then run every job once."""
        clock.advance(timedelta(seconds=body.advance_seconds))
        await run_all_jobs(context)
        return ClockState(now=clock.now())

    @router.get("/mail")
    async def list_mail() -> list[Mail]:
        return mail_sender.list_mail()

    @router.post("/query-recording")
    async def start_query_recording() -> None:
        recorder.start_recording()

    @router.delete("/query-recording")
    async def stop_query_recording() -> QueryRecording:
        return recorder.stop_recording()

    return router


def create_dev_app() -> FastAPI:
    configure_logging(logging.WARNING)
    options = DevOptions()
    clock = OffsetClock(options.state_directory)
    mail_sender = FileMailSender(options.state_directory)
    verifier = FakeGoogleVerifier(refused_subjects=["admin"] if options.is_exposed else [])
    app = create_app(load_settings(Settings), Services(clock, verifier, mail_sender))
    if not options.is_exposed:
        recorder = QueryRecorder(app.state.context.engine)
        app.include_router(create_dev_router(clock, mail_sender, recorder))
    tune_garbage_collector()
    return app
