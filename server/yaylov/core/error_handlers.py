"""Converts every failure into the `ErrorResponse` body."""

from collections.abc import Iterable, Mapping
from typing import Any

import psycopg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from yaylov.core import errors
from yaylov.core.schemas import ApiModel

MAX_DETAIL_LENGTH = 500
ERROR_CLASS_BY_STATUS: dict[int, type[errors.ApiError]] = {
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    413: errors.PayloadTooLargeError,
}

logger = structlog.get_logger()


class ErrorResponse(ApiModel):
    reason: str
    detail: str
    params: dict[str, int | str] | None = None


def create_error_response(error: errors.ApiError) -> JSONResponse:
    body = ErrorResponse(reason=error.reason, detail=error.detail, params=error.params)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def describe_validation_errors(validation_errors: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field and its cause, without echoing the value."""
    description = "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}" for error in validation_errors
    )
    # An unknown field's name can hold a lone surrogate, which UTF-8 cannot encode.
    return description[:MAX_DETAIL_LENGTH].encode(errors="replace").decode()


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.ApiError)
    async def handle_api_error(_request: Request, error: errors.ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        detail = describe_validation_errors(error.errors())
        return create_error_response(errors.InvalidRequestError(detail))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        error_class = ERROR_CLASS_BY_STATUS.get(error.status_code, errors.InvalidRequestError)
        api_error = error_class(error.detail)
        api_error.headers.update(error.headers or {})
        return create_error_response(api_error)

    @app.exception_handler(OperationalError)
    @app.exception_handler(psycopg.OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return create_error_response(errors.ServiceUnavailableError("The database is unavailable."))
