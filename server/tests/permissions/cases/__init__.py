"""The permission table. A new route needs a RouteCase in one of these modules."""

from tests.permissions.cases import (
    accounts,
    bills,
    cards,
    companies,
    financing,
    home,
    identity,
    markets,
    payments,
    profiles,
    saving_orders,
    support,
)

CASE_GROUPS = {
    "accounts": accounts.CASES,
    "bills": bills.CASES,
    "cards": cards.CASES,
    "companies": companies.CASES,
    "financing": financing.CASES,
    "home": home.CASES,
    "identity": identity.CASES,
    "markets": markets.CASES,
    "payments": payments.CASES,
    "profiles": profiles.CASES,
    "saving_orders": saving_orders.CASES,
    "support": support.CASES,
}
ROUTE_CASES = [case for cases in CASE_GROUPS.values() for case in cases]
