"""Fictional merchants for the seed and the simulator."""

from dataclasses import dataclass
from decimal import Decimal

from kervan.common.database.models import JsonObject, generate_id
from kervan.common.money import round_amount


@dataclass(frozen=True, slots=True)
class Merchant:
    name: str
    category_code: str
    channel: str = "contactless"
    country_code: str = "TR"
    # A foreign merchant has a `currency`, and `rate` is the TRY price of one unit of it.
    currency: str | None = None
    rate: Decimal = Decimal(1)


MERCHANTS = {
    "market": Merchant("Bereket Market", "5411"),
    "greengrocer": Merchant("Yeşil Bahçe Manavı", "5499"),
    "cafe": Merchant("Közde Kahve", "5814"),
    "restaurant": Merchant("Hünkâr Sofrası", "5812", "chip"),
    "fuel": Merchant("Yolcu Petrol", "5541", "chip"),
    "transit": Merchant("Şehir Ulaşım", "4111"),
    "phone": Merchant("Marmara Telekom", "4814", "online"),
    "energy": Merchant("Boğaz Enerji", "4900", "online"),
    "pharmacy": Merchant("Şifa Eczanesi", "5912"),
    "clothes": Merchant("İpekyolu Giyim", "5651", "chip"),
    "books": Merchant("Sahaf Kitabevi", "5942", "online"),
    "electronics": Merchant("Ufuk Elektronik", "5732", "chip"),
    "furniture": Merchant("Ceviz Mobilya", "5712", "chip"),
    "airline": Merchant("Turna Havayolları", "4511", "online"),
    "stationery": Merchant("Divit Ofis", "5943", "online"),
    "hotel_abroad": Merchant("Hotel Baščaršija", "7011", "chip", "BA", "BAM", Decimal("28.40")),
    "hotel": Merchant("Kapadokya Taş Konak", "7011", "chip"),
    "atm": Merchant("Moda ATM", "6011", "atm"),
    "betting": Merchant("Altılı Bayi", "7995", "online"),
}


def build_authorization(
    card_token: str, merchant: Merchant, amount: Decimal, installment_count: int = 1
) -> JsonObject:
    """Builds the body of the core service's card authorisation callback."""
    foreign_fields = {
        "originalAmount": str(round_amount(amount / merchant.rate)),
        "originalCurrency": merchant.currency,
    }
    return {
        **(foreign_fields if merchant.currency else {}),
        "reference": generate_id(),
        "cardToken": card_token,
        "amount": str(amount),
        "merchantName": merchant.name,
        "merchantCategoryCode": merchant.category_code,
        "countryCode": merchant.country_code,
        "channel": merchant.channel,
        "installmentCount": installment_count,
    }
