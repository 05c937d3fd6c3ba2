from datetime import UTC, datetime, timedelta

from yaylov.core.services import MailDeliveryError


class FakeClock:
    """Stands still at 10:00 in Tashkent until a test moves it."""

    def __init__(self):
        self.current_time = datetime(2027, 1, 11, 5, 0, tzinfo=UTC)

    def now(self):
        return self.current_time

    def advance(self, **duration):
        self.current_time += timedelta(**duration)


class FakeMailSender:
    def __init__(self):
        self.sent_mail = []
        self.is_failing = False

    async def send_mail(self, mail):
        if self.is_failing:
            raise MailDeliveryError("FakeMailSender.is_failing is set.")
        self.sent_mail.append(mail)
