from collections.abc import Iterator
from decimal import Decimal

from dev.seed.context import SeedContext, SeedEvent
from kervan.common.database import Transaction
from kervan.locations.models import Location, LocationKind

BRANCHES = [
    ("Kadıköy Şubesi", "İstanbul", "Bahariye Cad. No: 41, Kadıköy", "40.987600", "29.029700"),
    ("Kızılay Şubesi", "Ankara", "Atatürk Bulvarı No: 96, Çankaya", "39.919400", "32.854100"),
    ("Alsancak Şubesi", "İzmir", "Kıbrıs Şehitleri Cad. No: 18, Konak", "38.435700", "27.143200"),
]


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    branches = [
        Location(
            code=f"B{index:04}",
            kind=LocationKind.BRANCH,
            name=name,
            city=city,
            address=address,
            latitude=Decimal(latitude),
            longitude=Decimal(longitude),
            hours="09:00-17:00",
            accepts_deposit=True,
        )
        for index, (name, city, address, latitude, longitude) in enumerate(BRANCHES)
    ]
    yield context.create_event(context.start_time, Transaction.insert_records, branches)
