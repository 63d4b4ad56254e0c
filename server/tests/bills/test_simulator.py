from tests.support.bills import BILLER_ID, SUBSCRIBER_NUMBER, create_bill, look_up_bills
from tests.support.simulator import submit_simulator_form

SUBSCRIBER = {"biller_id": BILLER_ID, "subscriber_number": SUBSCRIBER_NUMBER}


def test_panel_lists_the_bill_that_it_issued(bank):
    fields = SUBSCRIBER | {"amount": "640.00", "due_date": "2027-02-10"}

    page = submit_simulator_form(bank, "billers/bills", **fields)

    assert "640.00 TRY, due 2027-02-10" in page.text


def test_panel_pays_a_bill_elsewhere(bank, client):
    bill_number = create_bill(bank).bill_number

    submit_simulator_form(bank, "billers/settlements", **SUBSCRIBER, bill_number=bill_number)

    assert look_up_bills(client).json()["bills"] == []


def test_outage_makes_a_lookup_unavailable(bank, client):
    submit_simulator_form(bank, "billers/outages", **SUBSCRIBER, is_down="True")

    assert look_up_bills(client).status_code == 503
