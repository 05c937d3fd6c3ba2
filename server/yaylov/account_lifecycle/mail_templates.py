from datetime import timedelta

from yaylov.mail.templates import LocalizedText, MailTemplate

DELETION_REQUESTED = MailTemplate(
    subject=LocalizedText(
        uz="Yaylov hisobingiz oʻchiriladi",
        uz_cyrillic="Yaylov ҳисобингиз ўчирилади",
        ru="Ваш аккаунт Yaylov будет удалён",
    ),
    body=LocalizedText(
        uz="Hisobingizni oʻchirish haqida soʻrov oldik. Profilingiz, ferma yozuvlaringiz va"
        " suratlaringiz {due_date} kuni oʻchiriladi.\n\n"
        "Fikringiz oʻzgargan yoki buni siz soʻramagan boʻlsangiz, shu kungacha ilovaga kirib,"
        " oʻchirishni bekor qiling.",
        uz_cyrillic="Ҳисобингизни ўчириш ҳақида сўров олдик. Профилингиз, ферма ёзувларингиз ва"
        " суратларингиз {due_date} куни ўчирилади.\n\n"
        "Фикрингиз ўзгарган ёки буни сиз сўрамаган бўлсангиз, шу кунгача иловага кириб,"
        " ўчиришни бекор қилинг.",
        ru="Мы получили запрос на удаление аккаунта. Ваш профиль, записи фермы и фотографии"
        " будут удалены {due_date}.\n\n"
        "Если вы передумали или не отправляли запрос, войдите в приложение до этого дня"
        " и отмените удаление.",
    ),
)

DELETION_COMPLETED = MailTemplate(
    subject=LocalizedText(
        uz="Yaylov hisobingiz oʻchirildi",
        uz_cyrillic="Yaylov ҳисобингиз ўчирилди",
        ru="Ваш аккаунт Yaylov удалён",
    ),
    body=LocalizedText(
        uz="Profilingiz, ferma yozuvlaringiz va suratlaringiz oʻchirildi. Zaxira nusxalardan"
        " ular 15 kun ichida yoʻqoladi.\n\nBu sizga soʻnggi xatimiz.",
        uz_cyrillic="Профилингиз, ферма ёзувларингиз ва суратларингиз ўчирилди. Захира нусхалардан"
        " улар 15 кун ичида йўқолади.\n\nБу сизга сўнгги хатимиз.",
        ru="Ваш профиль, записи фермы и фотографии удалены. Из резервных копий они исчезнут"
        " в течение 15 дней.\n\nЭто наше последнее письмо.",
    ),
    # The queued message holds the address, which has to leave the backups by day 30 as well.
    retry_period=timedelta(days=1),
)
