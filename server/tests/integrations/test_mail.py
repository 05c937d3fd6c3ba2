import pytest

from tests.support.smtp import RecordingHandler, serve_smtp
from yaylov.core.services import Mail, MailDeliveryError
from yaylov.integrations.mail import SmtpMailSender

MAIL = Mail("aziz@example.com", "Hisob oʻchirildi", "Аккаунт удалён")


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
async def sender(handler, settings):
    async with serve_smtp(handler, settings) as sender:
        yield sender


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
