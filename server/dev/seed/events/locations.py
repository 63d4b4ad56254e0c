"""Fictional branches and ATMs, scattered around real city and district centres."""

from collections.abc import Iterator
from decimal import Decimal
from math import cos, sin
from random import Random

from sqlalchemy import update

from dev.seed.context import SeedContext, SeedEvent
from kervan.common.database.transaction import Transaction
from kervan.ledger.models import Account
from kervan.locations.cities import CITIES
from kervan.locations.models import Location, LocationKind

DISTRICTS = {
    "İstanbul": [
        ("Kadıköy", 40.9906, 29.0367),
        ("Üsküdar", 41.0227, 29.0295),
        ("Ümraniye", 41.0256, 29.0963),
        ("Ataşehir", 40.9923, 29.1244),
        ("Maltepe", 40.9357, 29.1410),
        ("Kartal", 40.9000, 29.1900),
        ("Pendik", 40.8850, 29.2400),
        ("Fatih", 41.0151, 28.9595),
        ("Beyoğlu", 41.0390, 28.9740),
        ("Beşiktaş", 41.0520, 29.0060),
        ("Şişli", 41.0632, 28.9877),
        ("Levent", 41.0820, 29.0120),
        ("Bakırköy", 40.9870, 28.8720),
        ("Bağcılar", 41.0390, 28.8567),
        ("Bayrampaşa", 41.0460, 28.9020),
        ("Başakşehir", 41.0930, 28.8020),
        ("Beylikdüzü", 41.0020, 28.6420),
    ],
    "Ankara": [
        ("Kızılay", 39.9208, 32.8541),
        ("Ulus", 39.9420, 32.8540),
        ("Balgat", 39.9030, 32.8180),
        ("Keçiören", 39.9800, 32.8650),
        ("Ostim", 39.9700, 32.7450),
        ("Çayyolu", 39.8830, 32.6900),
    ],
    "İzmir": [
        ("Konak", 38.4150, 27.1420),
        ("Bornova", 38.4620, 27.2170),
        ("Karşıyaka", 38.4680, 27.1120),
        ("Buca", 38.3880, 27.1700),
    ],
    "Bursa": [("Osmangazi", 40.1885, 29.0610), ("Nilüfer", 40.2140, 28.9850)],
    "Konya": [("Selçuklu", 37.8920, 32.4850), ("Meram", 37.8620, 32.4700)],
}
STREETS = ["Atatürk", "Cumhuriyet", "İstiklal", "İnönü", "Mevlana", "Gazi", "Fevzi Çakmak"]
ATM_SITES = ["Çarşı", "Meydan", "Otogar", "Hastane", "Belediye", "AVM", "Kampüs", "Sanayi", "Park"]
ATM_COUNT_PER_CITY = 7
# The branch of the seeded customers' accounts.
HOME_BRANCH_NAME = "Kadıköy Şubesi"
# The angle between consecutive locations, which spreads them evenly around the centre.
GOLDEN_ANGLE_RADIANS = 2.39996


def build_locations() -> list[Location]:
    random = Random(81)
    locations: list[Location] = []
    for city in CITIES:
        districts = DISTRICTS.get(city.name, [(city.name, city.latitude, city.longitude)])
        atm_sites = ATM_SITES if city.name in DISTRICTS else ATM_SITES[:ATM_COUNT_PER_CITY]
        for district, latitude, longitude in districts:
            names = [f"{district} Şubesi", f"{district} Merkez ATM"]
            names += [f"{district} {site} ATM" for site in atm_sites]
            for index, name in enumerate(names):
                is_branch = index == 0
                offset, angle = 0.0022 * (index + 0.2) ** 0.5, index * GOLDEN_ANGLE_RADIANS
                locations.append(
                    Location(
                        code=f"{len(locations) + 1:04}",
                        kind=LocationKind.BRANCH if is_branch else LocationKind.ATM,
                        name=name,
                        city=city.name,
                        address=_generate_address(random, city.name, district),
                        latitude=Decimal(f"{latitude + offset * sin(angle):.6f}"),
                        longitude=Decimal(f"{longitude + offset * cos(angle):.6f}"),
                        hours="09:00-17:00" if is_branch or "Belediye" in name else "24/7",
                        accepts_deposit=is_branch or random.random() < 0.55,
                    )
                )
    return locations


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    yield context.create_event(context.start_time, _insert_locations)


def _insert_locations(transaction: Transaction) -> None:
    locations = build_locations()
    transaction.insert_records(locations)
    home_branch = next(location for location in locations if location.name == HOME_BRANCH_NAME)
    transaction.execute(update(Account), branch_id=home_branch.id)


def _generate_address(random: Random, city: str, district: str) -> str:
    area = "Merkez" if district == city else district
    return f"{random.choice(STREETS)} Cad. No: {random.randrange(1, 180)}, {area}"
