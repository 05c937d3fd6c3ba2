import asyncio
import email
import email.policy
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP

from yaylov.integrations.mail import SmtpMailSender

ACCEPTED_REPLY = "250 OK"


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = ACCEPTED_REPLY

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.reply == ACCEPTED_REPLY:
            message = email.message_from_bytes(envelope.content, policy=email.policy.SMTP)
            self.messages.append(message)
        return self.reply


@asynccontextmanager
async def serve_smtp(handler, settings):
    """Run an SMTP server on the loopback address, and yield the production sender for it."""
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(handler, hostname="test"), "127.0.0.1"
    ) as smtp:
        mail_settings = {
            "mail_server": "127.0.0.1",
            "mail_port": smtp.sockets[0].getsockname()[1],
            "mail_from": "yaylov@example.com",
            "mail_starttls": False,
        }
        yield SmtpMailSender(settings.model_copy(update=mail_settings))
