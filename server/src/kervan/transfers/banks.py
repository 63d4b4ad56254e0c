"""Bank names by IBAN bank code, from the registry of the schwifty project (MIT licence)."""

from kervan.common.identifiers import get_bank_code
from kervan.common.settings import Settings

OWN_BANK_NAME = "Kervan Katılım"
BANK_NAMES = {
    "00004": "İller Bankası",
    "00010": "Ziraat Bankası",
    "00012": "Türkiye Halk Bankası",
    "00014": "Türkiye Sınai Kalkınma Bankası",
    "00015": "Türkiye Vakıflar Bankası",
    "00016": "Türk Eximbank",
    "00017": "Türkiye Kalkınma ve Yatırım Bankası",
    "00029": "Birleşik Fon Bankası",
    "00032": "Türk Ekonomi Bankası",
    "00046": "Akbank",
    "00059": "Şekerbank",
    "00060": "Türk Ticaret Bankası",
    "00062": "Türkiye Garanti Bankası",
    "00064": "Türkiye İş Bankası",
    "00067": "Yapı ve Kredi Bankası",
    "00091": "Arap Türk Bankası",
    "00092": "Citibank",
    "00094": "Bank Mellat",
    "00096": "Turkish Bank",
    "00097": "Habib Bank",
    "00098": "JPMorgan Chase Bank",
    "00099": "ING Bank",
    "00103": "Fibabanka",
    "00108": "Turkland Bank",
    "00109": "ICBC Turkey Bank",
    "00111": "QNB Finansbank",
    "00115": "Deutsche Bank",
    "00116": "Pasha Yatırım Bankası",
    "00121": "Standard Chartered Yatırım Bankası Türk",
    "00122": "Société Générale",
    "00123": "HSBC Bank",
    "00124": "Alternatifbank",
    "00125": "Burgan Bank",
    "00129": "Bank of America Yatırım Bank",
    "00132": "İstanbul Takas ve Saklama Bankası",
    "00134": "Denizbank",
    "00135": "Anadolubank",
    "00137": "Rabobank",
    "00138": "Diler Yatırım Bankası",
    "00139": "GSD Yatırım Bankası",
    "00141": "Nurol Yatırım Bankası",
    "00142": "BankPozitif Kredi ve Kalkınma Bankası",
    "00143": "Aktif Yatırım Bankası",
    "00146": "Odea Bank",
    "00147": "MUFG Bank Turkey",
    "00148": "Intesa Sanpaolo",
    "00149": "Bank of China Turkey",
    "00150": "Golden Global Yatırım Bankası",
    "00151": "D Yatırım Bankası",
    "00152": "Destek Yatırım Bankası",
    "00153": "Misyon Yatırım Bankası",
    "00154": "Tera Yatırım Bankası",
    "00157": "Enpara Bank",
    "00158": "Colendi Bank",
    "00159": "Fups Bank",
    "00160": "Ziraat Dinamik Banka",
    "00161": "Aytemiz Yatırım Bankası",
    "00203": "Albaraka Türk Katılım",
    "00205": "Kuveyt Türk Katılım",
    "00206": "Türkiye Finans Katılım",
    "00209": "Ziraat Katılım",
    "00210": "Vakıf Katılım",
    "00211": "Türkiye Emlak Katılım",
    "00212": "Hayat Finans Katılım",
    "00213": "T.O.M. Katılım",
    "00214": "Dünya Katılım",
}


def is_own_bank(settings: Settings, iban: str) -> bool:
    return get_bank_code(iban) == settings.bank_code


def get_bank_name(settings: Settings, iban: str) -> str | None:
    return OWN_BANK_NAME if is_own_bank(settings, iban) else BANK_NAMES.get(get_bank_code(iban))
