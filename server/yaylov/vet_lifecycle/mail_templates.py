from yaylov.mail.templates import LocalizedText, MailTemplate
from yaylov.vets.models import VetStatus

REVIEW_TEMPLATES = {
    VetStatus.VERIFIED: MailTemplate(
        subject=LocalizedText(
            uz="Veterinar profilingiz tasdiqlandi",
            uz_cyrillic="Ветеринар профилингиз тасдиқланди",
            ru="Ваш профиль ветврача подтверждён",
        ),
        body=LocalizedText(
            uz="Veterinar profilingizni tekshirib, tasdiqladik. Endi chorvadorlar sizni Yaylov"
            " ilovasida topa oladi.\n\nQabulga yozilishlari uchun ish vaqtingizni kiriting.",
            uz_cyrillic="Ветеринар профилингизни текшириб, тасдиқладик. Энди чорвадорлар сизни"
            " Yaylov иловасида топа олади.\n\nҚабулга ёзилишлари учун иш вақтингизни киритинг.",
            ru="Мы проверили и подтвердили ваш профиль ветврача. Теперь животноводы находят вас"
            " в приложении Yaylov.\n\nУкажите часы работы, чтобы к вам могли записаться.",
        ),
    ),
    VetStatus.REJECTED: MailTemplate(
        subject=LocalizedText(
            uz="Veterinar profilingiz tasdiqlanmadi",
            uz_cyrillic="Ветеринар профилингиз тасдиқланмади",
            ru="Ваш профиль ветврача не подтверждён",
        ),
        body=LocalizedText(
            uz="Veterinar profilingizni tasdiqlay olmadik.\n\nSababi: {reason}\n\n"
            "Ilovada maʼlumotlarni toʻgʻrilab, arizani qayta yuboring.",
            uz_cyrillic="Ветеринар профилингизни тасдиқлай олмадик.\n\nСабаби: {reason}\n\n"
            "Иловада маълумотларни тўғрилаб, аризани қайта юборинг.",
            ru="Мы не смогли подтвердить ваш профиль ветврача.\n\nПричина: {reason}\n\n"
            "Исправьте данные в приложении и отправьте заявку снова.",
        ),
    ),
    VetStatus.REVOKED: MailTemplate(
        subject=LocalizedText(
            uz="Veterinar profilingiz tasdigʻi bekor qilindi",
            uz_cyrillic="Ветеринар профилингиз тасдиғи бекор қилинди",
            ru="Подтверждение профиля ветврача отозвано",
        ),
        body=LocalizedText(
            uz="Profilingiz qidiruvdan olindi, kutilayotgan qabullar bekor qilindi.\n\n"
            "Sababi: {reason}\n\nIlovada maʼlumotlarni toʻgʻrilab, arizani qayta yuboring.",
            uz_cyrillic="Профилингиз қидирувдан олинди, кутилаётган қабуллар бекор қилинди.\n\n"
            "Сабаби: {reason}\n\nИловада маълумотларни тўғрилаб, аризани қайта юборинг.",
            ru="Ваш профиль убран из поиска, предстоящие приёмы отменены.\n\n"
            "Причина: {reason}\n\nИсправьте данные в приложении и отправьте заявку снова.",
        ),
    ),
}
