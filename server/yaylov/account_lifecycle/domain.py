from datetime import timedelta

from yaylov.account_lifecycle.erasure import erase_due_accounts
from yaylov.account_lifecycle.router import router
from yaylov.core.jobs import Job
from yaylov.domain import Domain

# The routes authenticate by themselves, because `routers` refuses an account awaiting deletion.
DOMAIN = Domain(public_routers=[router], jobs=[Job(erase_due_accounts, timedelta(minutes=10))])
