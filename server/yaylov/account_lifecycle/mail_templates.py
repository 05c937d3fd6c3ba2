from datetime import timedelta

from yaylov.core.schemas import Language
from yaylov.mail.templates import MailTemplate, MailText

DELETION_REQUESTED = MailTemplate(
    texts={
        Language.UZ: MailText(
            "Yaylov hisobingiz oʻchiriladi",
            "Hisobingizni oʻchirish haqida soʻrov oldik. Profilingiz, ferma yozuvlaringiz va"
            " suratlaringiz {due_date} kuni oʻchiriladi.\n\n"
            "Fikringiz oʻzgargan yoki buni siz soʻramagan boʻlsangiz, shu kungacha ilovaga kirib,"
            " oʻchirishni bekor qiling.",
        ),
        Language.RU: MailText(
            "Ваш аккаунт Yaylov будет удалён",
            "Мы получили запрос на удаление аккаунта. Ваш профиль, записи фермы и фотографии"
            " будут удалены {due_date}.\n\n"
            "Если вы передумали или не отправляли запрос, войдите в приложение до этого дня"
            " и отмените удаление.",
        ),
    }
)

DELETION_COMPLETED = MailTemplate(
    texts={
        Language.UZ: MailText(
            "Yaylov hisobingiz oʻchirildi",
            "Profilingiz, ferma yozuvlaringiz va suratlaringiz oʻchirildi. Zaxira nusxalardan"
            " ular 15 kun ichida yoʻqoladi.\n\nBu sizga soʻnggi xatimiz.",
        ),
        Language.RU: MailText(
            "Ваш аккаунт Yaylov удалён",
            "Ваш профиль, записи фермы и фотографии удалены. Из резервных копий они исчезнут"
            " в течение 15 дней.\n\nЭто наше последнее письмо.",
        ),
    },
    # The queued message holds the address, which has to leave the backups by day 30 as well.
    retry_period=timedelta(days=1),
)
