"""Labels that several kinds of request show."""

from kervan.common.text import LocalizedText

NAME = LocalizedText("Ad soyad", "Full name")
NATIONAL_ID = LocalizedText("T.C. kimlik no", "National ID")
PHONE = LocalizedText("Cep telefonu", "Mobile phone")
ADDRESS = LocalizedText("Adres", "Address")
EMAIL = LocalizedText("E-posta", "E-mail")
TRANSACTION_LIMIT = LocalizedText("İşlem limiti", "Limit per payment")
NO_VALUE = "–"
YES_OR_NO = {True: LocalizedText("Evet", "Yes"), False: LocalizedText("Hayır", "No")}
