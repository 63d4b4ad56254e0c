from datetime import datetime

from kervan.auth.models import Role
from kervan.common.calendar import ISTANBUL
from tests.support.bank import get_error
from tests.support.financing import create_loan, repay_loan, set_local_time


def test_list_shows_the_remaining_principal_and_the_next_installment(bank):
    customer = bank.create_individual("50000.00")
    loan = create_loan(bank, customer)
    set_local_time(bank, "2027-03-01 10:00")
    client = bank.sign_in(customer.user)
    repay_loan(client, loan, customer.account)

    [item] = client.get("/loans").json()["items"]

    assert item["remaining"] == "93785.15"
    assert (item["nextDue"], item["nextAmount"]) == ("2027-04-01", "11401.85")


def test_viewer_sees_the_companys_loans(bank):
    company = bank.create_company()
    create_loan(bank, company)

    [item] = bank.sign_in(company.users[Role.VIEWER]).get("/loans").json()["items"]

    assert item["companyId"] == company.customer.id


def test_another_customers_loan_is_not_found(bank):
    loan = create_loan(bank, bank.create_individual())
    client = bank.sign_in(bank.create_individual().user)

    assert client.get("/loans").json()["items"] == []
    assert get_error(client.get(f"/loans/{loan.id}")) == (404, "not_found")


def test_due_dates_keep_the_day_of_the_month_and_fall_on_business_days(bank):
    bank.clock.time = datetime(2027, 3, 31, 10, 0, tzinfo=ISTANBUL)
    customer = bank.create_individual()
    loan = create_loan(bank, customer, term_months=4)

    schedule = bank.sign_in(customer.user).get(f"/loans/{loan.id}").json()["schedule"]

    # 31 July is a Saturday.
    expected = ["2027-04-30", "2027-05-31", "2027-06-30", "2027-08-02"]
    assert [row["dueDate"] for row in schedule] == expected


def test_installment_is_overdue_from_the_day_after_its_due_date(bank):
    customer = bank.create_individual("50000.00")
    loan = create_loan(bank, customer, term_months=4)
    repay_loan(bank.sign_in(customer.user), loan, customer.account)
    bank.clock.time = datetime(2027, 4, 2, 0, 0, tzinfo=ISTANBUL)

    detail = bank.sign_in(customer.user).get(f"/loans/{loan.id}").json()

    assert detail["isOverdue"]
    assert [row["status"] for row in detail["schedule"][:3]] == ["paid", "overdue", "upcoming"]


def test_list_shows_all_arrears(bank):
    customer = bank.create_individual()
    create_loan(bank, customer)
    set_local_time(bank, "2027-05-03 10:00")

    [item] = bank.sign_in(customer.user).get("/loans").json()["items"]

    # The third installment is due today, so it is not overdue yet.
    assert (item["overdueInstallmentCount"], item["overdueAmount"]) == (2, "22803.70")
