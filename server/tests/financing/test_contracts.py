import pytest
from sqlalchemy import delete

from kervan.common.database.transaction import Transaction
from kervan.financing.contracts import find_contract
from kervan.financing.models import FinancingContract
from tests.support.bank import get_error
from tests.support.financing import accept_offer, create_application, create_offer, get_signatory

TEMPLATE = """
[tr]
title = "Sözleşme"
sections = [{ heading = "Bedel", text = "${sale_price}" }]
[en]
title = "Contract"
sections = [{ heading = "Price", text = "${seller} is paid ${cost}" }]
"""


@pytest.fixture
def customer(bank):
    return bank.create_individual()


@pytest.fixture
def replace_template(bank, tmp_path, monkeypatch):
    path = tmp_path / "contract.toml"
    path.write_text(TEMPLATE, encoding="utf-8")
    return lambda: monkeypatch.setattr(
        bank.services.settings, "financing_contract_template_path", path
    )


def get_contract(bank, owner, offer):
    return bank.sign_in(get_signatory(owner)).get(f"/financing/{offer.id}/contract", language="en")


def test_contract_states_the_cost_the_profit_and_the_price(bank, customer):
    offer = create_offer(bank, customer, term_months=1)

    facts = {
        item["label"]: item["value"] for item in get_contract(bank, customer, offer).json()["facts"]
    }

    assert [facts["Bank's cost"], facts["Bank's profit"], facts["Deferred sale price"]] == [
        "100,000.00 TRY",
        "3,990.00 TRY",
        "103,990.00 TRY",
    ]


def test_contract_has_a_row_for_each_installment(bank, customer):
    contract = get_contract(bank, customer, create_offer(bank, customer)).json()

    assert len(contract["table"]["rows"]) == 12


def test_companys_contract_has_no_right_of_withdrawal(bank):
    company = bank.create_company()

    assert (
        "Right of withdrawal" not in get_contract(bank, company, create_offer(bank, company)).text
    )


def test_undecided_application_has_no_contract(bank, customer):
    response = get_contract(bank, customer, create_application(bank, customer))

    assert get_error(response) == (404, "not_found")


def test_bank_can_replace_the_template(bank, customer, replace_template):
    replace_template()

    contract = get_contract(bank, customer, create_offer(bank, customer, seller_name="${cost}"))

    assert contract.json()["sections"] == [
        {"heading": "Price", "text": "${cost} is paid 100,000.00 TRY"}
    ]


def test_new_template_leaves_an_offers_contract_unchanged(bank, customer, replace_template):
    offer = create_offer(bank, customer)

    replace_template()

    assert get_contract(bank, customer, offer).json()["title"] == "Murabaha sale contract"


def test_confirmation_is_bound_to_the_contracts_text(bank, customer):
    offer, client = create_offer(bank, customer), bank.sign_in(customer.user)
    proof = client.request_proof(f"/financing/{offer.id}/challenge")
    contract = bank.run_function(find_contract, offer.id)
    bank.update_record(FinancingContract, contract, content_hash="0" * 64)

    response = client.post(f"/financing/{offer.id}/accept", proof)

    assert get_error(response) == (422, "otp_expired")


def test_offer_that_predates_contracts_gets_one_and_keeps_it(bank, customer):
    offer = create_offer(bank, customer)
    bank.run_function(Transaction.execute, delete(FinancingContract))

    accept_offer(bank.sign_in(customer.user), offer)

    assert get_contract(bank, customer, offer).json()["acceptedAt"] == "2027-02-01T07:00:00Z"
