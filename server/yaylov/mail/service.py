"""A transactional outbox: a request only stores its mail, and a job delivers it."""

from datetime import datetime, timedelta

import structlog
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.core.context import AppContext
from yaylov.core.services import Mail
from yaylov.mail.models import QueuedMail
from yaylov.mail.templates import LETTER_LAYOUT, MailTemplate

BATCH_SIZE = 20
FIRST_RETRY_DELAY = timedelta(minutes=1)
# Caps the retry delay at 64 minutes.
MAX_BACKOFF_EXPONENT = 6

logger = structlog.get_logger()


def build_mail(
    profile: Profile, template: MailTemplate, now: datetime, **values: str
) -> QueuedMail | None:
    """Render `template` in the profile's language. Return None when it has no verified address."""
    if profile.email is None:
        return None
    return QueuedMail(
        profile_id=profile.id,
        recipient=profile.email,
        subject=template.subject.render(profile),
        text=LETTER_LAYOUT.render(profile, body=template.body.render(profile, **values)),
        next_attempt_at=now,
        expires_at=now + template.retry_period,
    )


def queue_mail(
    session: AsyncSession, profile: Profile, template: MailTemplate, now: datetime, **values: str
) -> None:
    if mail := build_mail(profile, template, now, **values):
        session.add(mail)


async def send_queued_mail(session: AsyncSession, context: AppContext) -> None:
    due_mail = await session.exec(
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= context.services.clock.now())
        .order_by(col(QueuedMail.next_attempt_at))
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for mail in due_mail.all():
        try:
            await context.services.mail_sender.send_mail(
                Mail(mail.recipient, mail.subject, mail.text)
            )
        # Any escaping error would roll the batch back and resend its delivered messages.
        except Exception as error:
            # The error's text is not logged, because it can quote the recipient's address.
            logger.warning("mail_failed", mail_id=str(mail.id), error_type=type(error).__name__)
            await schedule_retry(session, mail, context.services.clock.now())
        else:
            await session.delete(mail)


async def schedule_retry(session: AsyncSession, mail: QueuedMail, now: datetime) -> None:
    """Back off exponentially, or discard `mail` when the next attempt would follow its expiry."""
    exponent = min(mail.failure_count, MAX_BACKOFF_EXPONENT)
    mail.failure_count += 1
    mail.next_attempt_at = now + FIRST_RETRY_DELAY * 2**exponent
    if mail.next_attempt_at > mail.expires_at:
        logger.error("mail_discarded", mail_id=str(mail.id), failure_count=mail.failure_count)
        await session.delete(mail)
