from kervan.common.money import Currency
from tests.scaling.read_counts import COPY_COUNT, count_added_request_reads
from tests.support.corporate import sign_in_company
from tests.support.markets import confirm_quote, publish_prices, request_quote


def test_receipt_reads_no_posting_of_another_trade(bank):
    company = sign_in_company(bank, balance="1000.00")
    publish_prices(bank)
    dollars = company.company.accounts[Currency.USD]
    quote = request_quote(company.admin, company.account, dollars, fromAmount="100")
    path = f"/fx-trades/{confirm_quote(company.admin, quote).json()['id']}"

    assert count_added_request_reads(company.admin, path) < COPY_COUNT
