from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from yaylov.core.dependencies import SessionDep
from yaylov.core.schemas import ApiModel

router = APIRouter(tags=["status"])


class HealthCheckResponse(ApiModel):
    status: Literal["ok"]
    database: Literal["ok"]


@router.get("/healthz")
async def check_health(session: SessionDep) -> HealthCheckResponse:
    """Answers 503 `service_unavailable` while the database is unreachable."""
    await session.exec(select(literal(1)))
    return HealthCheckResponse(status="ok", database="ok")
