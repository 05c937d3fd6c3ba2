from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from yaylov.core.services import Mail, MailDeliveryError
from yaylov.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


def create_mail_client(settings: Settings) -> FastMail | None:
    if settings.mail_server is None or settings.mail_from is None:
        return None
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.mail_server,
            MAIL_PORT=settings.mail_port,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Yaylov",
            MAIL_USERNAME=settings.mail_username,
            MAIL_PASSWORD=settings.mail_password,
            MAIL_STARTTLS=settings.mail_starttls and not settings.mail_ssl_tls,
            MAIL_SSL_TLS=settings.mail_ssl_tls,
            USE_CREDENTIALS=bool(settings.mail_username),
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._client = create_mail_client(settings)

    async def send_mail(self, mail: Mail) -> None:
        if self._client is None:
            raise MailDeliveryError("MAIL_SERVER and MAIL_FROM are not set.")
        message = MessageSchema(
            recipients=[NameEmail("", mail.recipient)],
            subject=mail.subject,
            body=mail.text,
            subtype=MessageType.plain,
        )
        try:
            await self._client.send_message(message)
        except (ConnectionErrors, SMTPException, OSError) as error:
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from error
