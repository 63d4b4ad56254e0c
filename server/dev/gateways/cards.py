from dev.gateways.base import StandIn
from kervan.common.crypto import generate_digits
from kervan.common.database.models import generate_id
from kervan.gateways.cards import CardIssueRequest, IssuedCard

VALIDITY_YEARS = 5


class CardStandIn(StandIn):
    def issue_card(self, request: CardIssueRequest) -> IssuedCard:
        now = self.clock.get_time()
        card = IssuedCard(
            card_token=generate_id(),
            last_six_digits=generate_digits(6),
            expiry_month=now.month,
            expiry_year=now.year + VALIDITY_YEARS,
        )
        stored = self.store.add_value("cards", request.reference, card.model_dump())
        return IssuedCard.model_validate(stored)

    def set_pin(self, card_token: str, pin: str) -> None:
        """Records when the PIN changed. The store is a database, so it does not get the PIN."""
        change = {"changed_at": self.clock.get_time().isoformat()}
        self.store.save_value("pin_changes", card_token, change)
