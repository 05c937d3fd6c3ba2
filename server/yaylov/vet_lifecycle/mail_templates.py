from yaylov.core.schemas import Language
from yaylov.mail.templates import MailTemplate, MailText
from yaylov.vets.models import VetStatus

REVIEW_TEMPLATES = {
    VetStatus.VERIFIED: MailTemplate(
        texts={
            Language.UZ: MailText(
                "Veterinar profilingiz tasdiqlandi",
                "Veterinar profilingizni tekshirib, tasdiqladik. Endi chorvadorlar sizni Yaylov"
                " ilovasida topa oladi.\n\nQabulga yozilishlari uchun ish vaqtingizni kiriting.",
            ),
            Language.RU: MailText(
                "Ваш профиль ветврача подтверждён",
                "Мы проверили и подтвердили ваш профиль ветврача. Теперь животноводы находят вас"
                " в приложении Yaylov.\n\nУкажите часы работы, чтобы к вам могли записаться.",
            ),
        }
    ),
    VetStatus.REJECTED: MailTemplate(
        texts={
            Language.UZ: MailText(
                "Veterinar profilingiz tasdiqlanmadi",
                "Veterinar profilingizni tasdiqlay olmadik.\n\nSababi: {reason}\n\n"
                "Ilovada maʼlumotlarni toʻgʻrilab, arizani qayta yuboring.",
            ),
            Language.RU: MailText(
                "Ваш профиль ветврача не подтверждён",
                "Мы не смогли подтвердить ваш профиль ветврача.\n\nПричина: {reason}\n\n"
                "Исправьте данные в приложении и отправьте заявку снова.",
            ),
        }
    ),
    VetStatus.REVOKED: MailTemplate(
        texts={
            Language.UZ: MailText(
                "Veterinar profilingiz tasdigʻi bekor qilindi",
                "Profilingiz qidiruvdan olindi, kutilayotgan qabullar bekor qilindi.\n\n"
                "Sababi: {reason}\n\nIlovada maʼlumotlarni toʻgʻrilab, arizani qayta yuboring.",
            ),
            Language.RU: MailText(
                "Подтверждение профиля ветврача отозвано",
                "Ваш профиль убран из поиска, предстоящие приёмы отменены.\n\n"
                "Причина: {reason}\n\nИсправьте данные в приложении и отправьте заявку снова.",
            ),
        }
    ),
}
