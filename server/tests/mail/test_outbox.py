"""Mail travels through fastapi-mail to a local SMTP server."""

import asyncio

import pytest

from tests.support.active_user import dump_tables
from tests.support.deletion import erase_account, request_deletion
from tests.support.smtp import ACCEPTED_REPLY, RecordingHandler, serve_smtp
from tests.support.vets import approve_application, put_application
from yaylov.core.schemas import Language
from yaylov.vet_lifecycle.service import reject_vet, revoke_vet

REFUSAL_REPLY = "451 Try again later"


@pytest.fixture
def smtp():
    return RecordingHandler()


@pytest.fixture
async def mail_sender(smtp, settings):
    async with serve_smtp(smtp, settings) as sender:
        yield sender


def list_subjects(smtp):
    return [message["Subject"] for message in smtp.messages]


@pytest.mark.parametrize(
    ("language", "expected_subjects"),
    [
        (Language.UZ, ["Yaylov hisobingiz oʻchiriladi", "Yaylov hisobingiz oʻchirildi"]),
        (Language.RU, ["Ваш аккаунт Yaylov будет удалён", "Ваш аккаунт Yaylov удалён"]),
    ],
)
async def test_deletion_mail_is_in_the_users_language(
    sign_in, run_jobs, smtp, language, expected_subjects
):
    await erase_account(await sign_in("aziz", language=language), run_jobs)

    assert list_subjects(smtp) == expected_subjects


async def test_mail_is_in_the_users_script(farmer, run_jobs, smtp):
    await farmer.patch("/profile", json={"uzbekScript": "cyrillic"})

    await request_deletion(farmer)
    await run_jobs()

    assert list_subjects(smtp) == ["Yaylov ҳисобингиз ўчирилади"]
    assert "Ассалому алайкум!" in smtp.messages[0].get_body().get_content()


async def test_request_mail_tells_the_user_the_due_date(farmer, run_jobs, smtp):
    await request_deletion(farmer)
    await run_jobs()

    [message] = smtp.messages
    assert message["To"].addresses[0].addr_spec == "farmer@example.com"
    assert "25.01.2027" in message.get_body().get_content()


async def test_verified_vet_gets_mail(sign_in, context, run_jobs, smtp):
    applicant = await sign_in("applicant", language=Language.RU)
    await put_application(applicant)

    await approve_application(context, applicant)
    await run_jobs()

    assert list_subjects(smtp) == ["Ваш профиль ветврача подтверждён"]


async def test_rejection_mail_quotes_the_reason_as_typed(farmer, context, clock, run_jobs, smtp):
    await put_application(farmer)

    async with context.begin_session() as session:
        await reject_vet(session, farmer.profile_id, reason="{0} <b>eski</b>", now=clock.now())
    await run_jobs()

    assert "Sababi: {0} <b>eski</b>" in smtp.messages[0].get_body().get_content()


async def test_revoked_vet_gets_mail(vet, context, clock, run_jobs, smtp):
    async with context.begin_session() as session:
        await revoke_vet(session, vet.profile_id, reason="Muddati tugagan", now=clock.now())
    await run_jobs()

    assert "Veterinar profilingiz tasdigʻi bekor qilindi" in list_subjects(smtp)


async def test_refused_mail_is_delivered_by_a_later_run(farmer, clock, run_jobs, smtp):
    smtp.reply = REFUSAL_REPLY
    await request_deletion(farmer)
    await run_jobs()

    smtp.reply = ACCEPTED_REPLY
    clock.advance(minutes=1)
    await run_jobs()

    assert len(smtp.messages) == 1


async def test_refused_mail_is_not_retried_before_its_delay(farmer, run_jobs, smtp):
    smtp.reply = REFUSAL_REPLY
    await request_deletion(farmer)
    await run_jobs()

    smtp.reply = ACCEPTED_REPLY
    await run_jobs()

    assert smtp.messages == []


async def test_concurrent_workers_deliver_a_mail_once(farmer, run_jobs, smtp):
    await request_deletion(farmer)

    await asyncio.gather(run_jobs(), run_jobs(), run_jobs())

    assert len(smtp.messages) == 1


async def test_undeliverable_completion_mail_is_discarded_after_a_day(
    farmer, context, clock, run_jobs, smtp
):
    smtp.reply = REFUSAL_REPLY
    await erase_account(farmer, run_jobs)
    queued_text = (await dump_tables(context))["queued_mail"]

    clock.advance(days=1)
    await run_jobs()

    assert "farmer@example.com" in queued_text
    assert (await dump_tables(context))["queued_mail"] == ""


async def test_account_without_an_address_gets_no_mail(sign_in, run_jobs, smtp):
    await erase_account(await sign_in("aziz", email=None), run_jobs)

    assert smtp.messages == []
