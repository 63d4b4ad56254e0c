"""Error texts that every page shares. A page passes its own to `capture_errors`."""

from collections.abc import Mapping

from kervan.common.errors import ApiError
from kervan.common.text import LocalizedText
from kervan.staff.errors import ConsoleError
from kervan.staff_approvals.queue import ApprovalPendingError

REQUIRED_FIELD = LocalizedText("Bu alanı doldurun.", "Fill in this field.")
INVALID_FIELD = LocalizedText("Bu değer geçerli değil.", "This value is not valid.")
INVALID_FORM = LocalizedText("İşaretli alanları düzeltin.", "Correct the marked fields.")
ACTION_FAILED = LocalizedText(
    "İşlem yapılamadı. Kaydın güncel durumunu kontrol edin.",
    "That could not be done. Check the current state of the record.",
)
INVALID_AMOUNT = LocalizedText("Tutarı 1.250,75 biçiminde yazın.", "Enter the amount as 1,250.75.")
APPROVAL_REQUESTED = LocalizedText(
    "Talep oluşturuldu. İkinci bir çalışan onayladığında uygulanır.",
    "Request created. It takes effect when a second employee approves it.",
)
APPROVAL_PENDING = LocalizedText(
    "Bunun için zaten onay bekleyen bir talep var. Onaylar sayfasına bakın.",
    "A request for this already awaits approval. See the Approvals page.",
)
INVALID_CODE = LocalizedText("Kod 6 haneli olmalı.", "The code has 6 digits.")

# Error texts by field name. Any other field uses INVALID_FIELD.
INVALID_FIELD_TEXTS = {
    "national_id": LocalizedText(
        "T.C. kimlik numarası geçersiz.", "The national ID number is not valid."
    ),
    "id_card_serial": LocalizedText(
        "Seri numarasını A12B34567 biçiminde yazın.", "Enter the serial number as A12B34567."
    ),
    "phone": LocalizedText(
        "Cep telefonunu 05XX XXX XX XX biçiminde yazın.",
        "Enter the mobile number as 05XX XXX XX XX.",
    ),
    "monthly_percent": LocalizedText(
        "Oranı 3,49 biçiminde yazın. En fazla %20 olabilir.",
        "Enter the rate as 3.49. It can be at most 20%.",
    ),
    "tax_number": LocalizedText(
        "10 haneli vergi numarasını kontrol edin.", "Check the 10-digit tax number."
    ),
    "address": LocalizedText("Adresin tamamını yazın.", "Enter the whole address."),
    "email": LocalizedText(
        "E-postayı ad@ornek.com biçiminde yazın.", "Enter the e-mail as name@example.com."
    ),
    "amount": INVALID_AMOUNT,
    "otp_code": INVALID_CODE,
    "delivery_code": INVALID_CODE,
    "transaction_limit": INVALID_AMOUNT,
    "daily_limit": INVALID_AMOUNT,
    "limit": LocalizedText(
        "Sıfırdan büyük bir tutarı 1.250,75 biçiminde yazın.",
        "Enter an amount above zero, such as 1,250.75.",
    ),
}

# Error texts by error code.
ERROR_TEXTS = {
    "not_found": LocalizedText("Bu kayıt bulunamadı.", "This record was not found."),
    "forbidden": LocalizedText(
        "Bu işleme izin verilmedi. Sayfayı yenileyip tekrar deneyin.",
        "That was not allowed. Reload the page and try again.",
    ),
    "rate_limited": LocalizedText(
        "Çok sık denediniz. Biraz bekleyip tekrar deneyin.",
        "Too many attempts. Wait a little and try again.",
    ),
    "service_unavailable": LocalizedText(
        "Bağlı bir sistem yanıt vermedi. Kaydı kontrol edip tekrar deneyin.",
        "A connected system did not answer. Check the record and try again.",
    ),
}


def get_error_text(error: ApiError, page_texts: Mapping[str, LocalizedText] = {}) -> LocalizedText:
    if isinstance(error, ConsoleError):
        return error.text
    if isinstance(error, ApprovalPendingError):
        return APPROVAL_PENDING
    return {**ERROR_TEXTS, **page_texts}.get(error.code, ACTION_FAILED)
