from random import Random

from stdnum import luhn

from dev.gateways.base import StandIn
from kervan.common.crypto import generate_digits
from kervan.common.database.models import generate_id
from kervan.gateways.cards import CardIssueRequest, CardSecrets, IssuedCard

VALIDITY_YEARS = 5
TROY_PREFIX = "9792"


class CardStandIn(StandIn):
    def issue_card(self, request: CardIssueRequest) -> IssuedCard:
        now = self.clock.get_time()
        card = IssuedCard(
            card_token=generate_id(),
            last_six_digits=generate_digits(6),
            expiry_month=now.month,
            expiry_year=now.year + VALIDITY_YEARS,
        )
        stored = self.store.add_value(
            "cards", request.reference, {**request.model_dump(), **card.model_dump()}
        )
        issued = IssuedCard.model_validate(stored)
        self.store.save_value("card_tokens", issued.card_token, issued.model_dump())
        return issued

    def set_pin(self, card_token: str, pin: str) -> None:
        """Records only the time of the change, because a PIN must never reach a database."""
        change = {"changed_at": self.clock.get_time().isoformat()}
        self.store.save_value("pin_changes", card_token, change)

    def close_card(self, card_token: str) -> None:
        closure = {"closed_at": self.clock.get_time().isoformat()}
        self.store.save_value("card_closures", card_token, closure)

    def fetch_secrets(self, card_token: str) -> CardSecrets:
        """Derives the card number and security code from `card_token`, so neither is stored."""
        card = IssuedCard.model_validate(self.store.find_value("card_tokens", card_token))
        random = Random(card_token)
        prefix = f"{TROY_PREFIX}{random.randrange(10**5):05}"
        numbers = (f"{prefix}{digit}{card.last_six_digits}" for digit in range(10))
        return CardSecrets(
            card_number=next(filter(luhn.is_valid, numbers)),
            security_code=f"{random.randrange(1000):03}",
        )
