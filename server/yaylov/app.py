from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from functools import cache

from fastapi import FastAPI
from starlette.middleware import Middleware
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware

from yaylov.core.context import AppContext, create_context
from yaylov.core.error_handlers import install_error_handlers
from yaylov.core.jobs import Job, run_job, run_scheduler
from yaylov.core.rate_limits import AddressRateLimitMiddleware
from yaylov.core.request_body import RequestBodyMiddleware
from yaylov.core.request_logging import RequestLoggingMiddleware
from yaylov.core.services import Services
from yaylov.core.settings import Settings
from yaylov.openapi import build_openapi_document
from yaylov.registry import DOMAINS
from yaylov.routes import create_api_router, create_socket_protocol
from yaylov.sync.entity import SyncRegistry

GZIP_LEVEL = 4


def list_jobs() -> list[Job]:
    return [job for domain in DOMAINS for job in domain.jobs]


async def run_all_jobs(context: AppContext) -> None:
    """Run every job once, in registry order."""
    for job in list_jobs():
        await run_job(job, context)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with AsyncExitStack() as stack:
        stack.push_async_callback(context.engine.dispose)
        for domain in DOMAINS:
            for lifespan in domain.lifespans:
                await stack.enter_async_context(lifespan(app))
        if context.settings.is_scheduler_enabled:
            await stack.enter_async_context(run_scheduler(list_jobs(), context))
        yield


def list_middleware(context: AppContext) -> list[Middleware]:
    """Outermost first. CORS leads, so that a browser can read error responses too."""
    settings = context.settings
    return [
        Middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_origin_regex=settings.cors_origin_regex,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After", "X-Request-Id"],
        ),
        Middleware(RequestLoggingMiddleware),
        Middleware(
            AddressRateLimitMiddleware, context.rate_limiter, settings.rate_limit_per_address
        ),
        Middleware(GZipMiddleware, compresslevel=GZIP_LEVEL),
        Middleware(RequestBodyMiddleware),
    ]


def create_app(settings: Settings, services: Services) -> FastAPI:
    context = create_context(settings, services)
    app = FastAPI(lifespan=run_lifespan, middleware=list_middleware(context), docs=None)
    app.state.context = context
    app.state.photo_access_rules = [rule for d in DOMAINS for rule in d.photo_access_rules]
    app.state.report_targets = {target.type: target for d in DOMAINS for target in d.report_targets}
    app.state.socket_protocol = create_socket_protocol()
    app.state.sync_registry = SyncRegistry(
        entities={entity.name: entity for d in DOMAINS for entity in d.sync_entities},
        after_write_hooks=[hook for d in DOMAINS for hook in d.after_write_hooks],
    )
    app.include_router(create_api_router())
    app.openapi = cache(build_openapi_document)  # type: ignore[method-assign]
    install_error_handlers(app)
    return app
