from datetime import timedelta

from yaylov.core.jobs import Job
from yaylov.domain import Domain
from yaylov.mail.service import send_queued_mail

DOMAIN = Domain(jobs=[Job(send_queued_mail, timedelta(seconds=10))])
