from dataclasses import dataclass
from datetime import timedelta

from yaylov.accounts.models import Profile, UzbekScript
from yaylov.core.schemas import Language


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    uz: str
    uz_cyrillic: str
    ru: str

    def render(self, profile: Profile, **values: str) -> str:
        """Format the text of the profile's language and script with `values`."""
        if profile.language is Language.RU:
            return self.ru.format(**values)
        is_cyrillic = profile.uzbek_script is UzbekScript.CYRILLIC
        return (self.uz_cyrillic if is_cyrillic else self.uz).format(**values)


@dataclass(frozen=True, kw_only=True)
class MailTemplate:
    subject: LocalizedText
    body: LocalizedText
    # How long a failing delivery is retried.
    retry_period: timedelta = timedelta(days=7)


LETTER_LAYOUT = LocalizedText(
    uz="Assalomu alaykum!\n\n{body}\n\nYaylov jamoasi\n",
    uz_cyrillic="Ассалому алайкум!\n\n{body}\n\nYaylov жамоаси\n",
    ru="Здравствуйте!\n\n{body}\n\nКоманда Yaylov\n",
)
