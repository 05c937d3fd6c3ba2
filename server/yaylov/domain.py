from collections.abc import Callable, Sequence
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass

from fastapi import APIRouter, FastAPI
from pydantic import BaseModel

from yaylov.core.jobs import Job
from yaylov.moderation.service import ReportTarget
from yaylov.photos.service import PhotoAccessRule
from yaylov.realtime.routing import SocketRouter
from yaylov.sync.entity import AfterWriteHook, SyncEntity


@dataclass(frozen=True, kw_only=True)
class Domain:
    """Everything that a domain package contributes to the server. Listed in `registry.DOMAINS`."""

    # Every route of these routers requires an access token.
    routers: Sequence[APIRouter] = ()
    public_routers: Sequence[APIRouter] = ()
    socket_routers: Sequence[SocketRouter] = ()
    jobs: Sequence[Job] = ()
    # Subcommands of `yaylov`, named after their functions.
    commands: Sequence[Callable[..., None]] = ()
    # Entered at startup and exited at shutdown, in each worker.
    lifespans: Sequence[Callable[[FastAPI], AbstractAsyncContextManager[None]]] = ()
    # Schemas that no route mentions but the generated client needs.
    openapi_schemas: Sequence[type[BaseModel]] = ()
    sync_entities: Sequence[SyncEntity] = ()
    after_write_hooks: Sequence[AfterWriteHook] = ()
    photo_access_rules: Sequence[PhotoAccessRule] = ()
    report_targets: Sequence[ReportTarget] = ()
