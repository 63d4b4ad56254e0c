from decimal import Decimal

from kervan.rates.current import get_valuation_rates
from tests.support import markets


def open_account(company, currency):
    return company.admin.post("/accounts", {"currency": currency}).json()


def get_admin_grant(company, account):
    permissions = company.admin.get(f"/company/users/{company.admin.user.id}").json()["permissions"]
    return next(item for item in permissions if item["accountId"] == account["id"])


def test_admins_gold_limit_is_worth_their_lira_limit(bank, company):
    markets.publish_prices(bank)
    gram_price = bank.run_function(get_valuation_rates)["XAU"]

    limit = Decimal(open_account(company, "XAU")["perTxLimit"])

    assert limit * gram_price <= 1_000_000 < (limit + Decimal("0.01")) * gram_price


def test_limit_is_zero_in_a_currency_without_a_rate(company):
    assert open_account(company, "XAG")["perTxLimit"] == "0.00"


def test_new_account_inherits_the_daily_and_approval_limits(company):
    company.update_permission(company.admin, daily_limit=Decimal(70), approval_limit=Decimal(90))

    grant = get_admin_grant(company, open_account(company, "TRY"))

    assert (grant["dailyLimit"], grant["approvalLimit"]) == ("70.00", "90.00")


def test_new_account_inherits_the_signing_rule(company):
    company.set_dual_approval("25000.00")
    account = open_account(company, "TRY")

    rules = company.admin.get("/company/signing-rules").json()["items"]

    (rule,) = (item for item in rules if item["accountId"] == account["id"])
    assert rule["dualApprovalThreshold"] == "25000.00"
