from datetime import timedelta

from yaylov.account_lifecycle.commands import replay_deletions
from yaylov.account_lifecycle.erasure import erase_due_accounts
from yaylov.account_lifecycle.router import router
from yaylov.core.jobs import Job
from yaylov.domain import Domain

DOMAIN = Domain(
    # The routes authenticate by themselves, because `routers` admits only active accounts.
    public_routers=[router],
    jobs=[Job(erase_due_accounts, timedelta(minutes=10))],
    commands=[replay_deletions],
)
