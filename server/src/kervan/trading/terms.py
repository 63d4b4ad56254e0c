from kervan.rates.prices import calculate_mid
from kervan.trading.models import FxTrade
from kervan.trading.schemas import TradeTerms


def build_trade_terms(trade: FxTrade) -> TradeTerms:
    is_selling_base = trade.from_currency is trade.base_currency
    counter_currency = trade.to_currency if is_selling_base else trade.from_currency
    return TradeTerms(
        pair=f"{trade.base_currency}/{counter_currency}",
        buy=trade.buy,
        sell=trade.sell,
        mid=calculate_mid(trade.buy, trade.sell, trade.base_currency),
        quoted_at=trade.quoted_at,
        quote_id=trade.id,
        expires_at=trade.expires_at,
        from_account_id=trade.from_account_id,
        to_account_id=trade.to_account_id,
        from_currency=trade.from_currency,
        to_currency=trade.to_currency,
        base_currency=trade.base_currency,
        counter_currency=counter_currency,
        price=trade.buy if is_selling_base else trade.sell,
        from_amount=trade.from_amount,
        to_amount=trade.to_amount,
        tax=trade.tax,
        tax_rate=trade.tax_rate,
        total=trade.from_amount + trade.tax,
    )
