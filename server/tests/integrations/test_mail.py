import asyncio
import email
import email.policy

import pytest
from aiosmtpd.smtp import SMTP

from yaylov.core.services import Mail, MailDeliveryError
from yaylov.integrations.mail import SmtpMailSender

MAIL = Mail("aziz@example.com", "Hisob oʻchirildi", "Аккаунт удалён")


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return self.reply


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
async def sender(handler, settings):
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


async def test_mail_reaches_an_smtp_server_with_its_text_intact(sender, handler):
    await sender.send_mail(MAIL)

    [message] = handler.messages
    assert message["To"].addresses[0].addr_spec == MAIL.recipient
    assert (message["Subject"], message.get_body().get_content()) == (MAIL.subject, MAIL.text)


async def test_refused_mail_raises_a_delivery_error(sender, handler):
    handler.reply = "451 Try again later"

    with pytest.raises(MailDeliveryError):
        await sender.send_mail(MAIL)


async def test_missing_mail_settings_raise_a_delivery_error(settings):
    with pytest.raises(MailDeliveryError, match="MAIL_SERVER"):
        await SmtpMailSender(settings.model_copy(update={"mail_server": None})).send_mail(MAIL)
