from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta

from yaylov.core.schemas import Language


@dataclass(frozen=True)
class MailText:
    subject: str
    # A `str.format` template.
    body: str


@dataclass(frozen=True, kw_only=True)
class MailTemplate:
    texts: Mapping[Language, MailText]
    # How long a failing delivery is retried.
    retry_period: timedelta = timedelta(days=7)


LETTER_LAYOUTS = {
    Language.UZ: "Assalomu alaykum!\n\n{body}\n\nYaylov jamoasi\n",
    Language.RU: "Здравствуйте!\n\n{body}\n\nКоманда Yaylov\n",
}
