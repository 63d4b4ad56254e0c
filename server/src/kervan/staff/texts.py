"""Error texts that every page shares. A page passes its own to `capture_errors`."""

from kervan.common.text import LocalizedText

REQUIRED_FIELD = LocalizedText("Bu alanı doldurun.", "Fill in this field.")
INVALID_FIELD = LocalizedText("Bu değer geçerli değil.", "This value is not valid.")
INVALID_FORM = LocalizedText("İşaretli alanları düzeltin.", "Correct the marked fields.")
REFUSED_ACTION = LocalizedText(
    "İşlem yapılamadı. Kaydın güncel durumunu kontrol edin.",
    "That could not be done. Check the current state of the record.",
)

# By error code.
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
