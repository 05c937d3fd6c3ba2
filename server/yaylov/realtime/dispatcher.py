"""Answers the messages of an authenticated socket."""

from dataclasses import dataclass

import structlog
from pydantic import ValidationError
from pydantic_core import from_json
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from yaylov.accounts.service import authenticate_access_token
from yaylov.core import errors
from yaylov.core.context import AppContext
from yaylov.core.error_handlers import ErrorResponse, describe_validation_errors
from yaylov.realtime.connection import CloseCode, Connection
from yaylov.realtime.hub import Hub
from yaylov.realtime.routing import SocketContext, SocketProtocol
from yaylov.realtime.schemas import AckEvent, AuthMessage, ClientMessage, RejectionEvent

DATABASE_ERRORS = (OperationalError, PoolTimeoutError)

logger = structlog.get_logger()


def find_request_id(text: str) -> str | None:
    """Read `requestId` alone, so that an invalid message is answered under its id too."""
    try:
        return ClientMessage(request_id=from_json(text)["requestId"]).request_id
    except (ValueError, LookupError, TypeError):
        return None


def convert_to_api_error(error: Exception) -> errors.ApiError:
    if isinstance(error, errors.ApiError):
        return error
    logger.error("socket_message_failed", exc_info=error)
    if isinstance(error, DATABASE_ERRORS):
        return errors.ServiceUnavailableError("The database is unavailable.")
    return errors.InternalError("The server failed to handle the message.")


@dataclass(frozen=True, slots=True)
class Dispatcher:
    context: AppContext
    protocol: SocketProtocol
    hub: Hub
    connection: Connection

    async def authenticate(self, access_token: str) -> None:
        """Keep the connection open until `access_token` expires."""
        now = self.context.services.clock.now()
        async with self.context.begin_session() as session:
            authentication = await authenticate_access_token(
                session, access_token, self.context.settings, now
            )
        if authentication.auth_session_id != self.connection.auth_session_id:
            raise errors.UnauthorizedError("accessToken belongs to another sign-in.")
        if not authentication.profile.is_active:
            raise errors.UnauthorizedError("The account is suspended or awaits deletion.")
        self.connection.close_after((authentication.expires_at - now).total_seconds())

    def record_hit(self) -> None:
        self.context.rate_limiter.record_hit(
            self.context.settings.rate_limit_per_account, "socket", str(self.connection.profile_id)
        )

    async def answer_message(self, text: str) -> None:
        try:
            self.record_hit()
            message = self._parse_message(text)
            await self._handle_message(message)
        except errors.UnauthorizedError:
            self.connection.close(CloseCode.UNAUTHORIZED)
        except Exception as exception:
            error = convert_to_api_error(exception)
            body = ErrorResponse(reason=error.reason, detail=error.detail, params=error.params)
            rejection = RejectionEvent(request_id=find_request_id(text), error=body)
            self.connection.send(rejection.model_dump_json())
        else:
            self.connection.send(AckEvent(request_id=message.request_id).model_dump_json())

    def _parse_message(self, text: str) -> ClientMessage:
        try:
            message: ClientMessage = self.protocol.message_model.model_validate_json(text).root
        except ValidationError as error:
            raise errors.InvalidRequestError(describe_validation_errors(error.errors())) from error
        return message

    async def _handle_message(self, message: ClientMessage) -> None:
        if isinstance(message, AuthMessage):
            await self.authenticate(message.access_token)
        elif handler := self.protocol.handlers.get(type(message)):
            now = self.context.services.clock.now()
            async with self.context.begin_session() as session:
                socket_context = SocketContext(
                    self.context, session, now, self.hub, self.connection
                )
                event = await handler(socket_context, message)
            if event is not None:
                self.connection.send(event.model_dump_json())
