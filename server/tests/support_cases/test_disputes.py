"""Behaviour common to all disputes, tested with a DisputeKind that records its calls."""

import pytest

from kervan.auth.actor import load_actor
from kervan.staff.support.dispute_kind import DisputeKind
from kervan.staff_approvals.models import StaffApproval
from kervan.support_cases.models import CaseTopic, SupportCase
from kervan.support_cases.service import open_case
from tests.support.staff import decide_as_second_employee, sign_in_staff
from tests.support.support_cases import reply_as_staff


@pytest.fixture
def calls(monkeypatch):
    calls = []
    kind = DisputeKind(
        topic=CaseTopic.CARD_DISPUTE,
        list_rows=lambda transaction, case: [],
        uphold=lambda transaction, case: calls.append("uphold"),
        decline=lambda transaction, case: calls.append("decline"),
    )
    monkeypatch.setattr("kervan.staff.support.disputes.DISPUTE_KINDS", [kind])
    return calls


@pytest.fixture
def case_id(bank, calls):
    actor = bank.run_function(load_actor, bank.create_individual().user.id)
    return bank.run_function(open_case, actor, topic=CaseTopic.CARD_DISPUTE, message="İtiraz").id


def test_one_employee_cannot_uphold(bank, case_id, calls):
    reply_as_staff(sign_in_staff(bank), case_id, "uphold")

    assert calls == []


def test_second_employee_upholds(bank, case_id, calls):
    reply_as_staff(sign_in_staff(bank), case_id, "uphold")

    decide_as_second_employee(bank)

    assert (calls, bank.list_records(SupportCase)[0].outcome) == (["uphold"], "upheld")


def test_declining_withdraws_a_pending_uphold_request(bank, case_id, calls):
    staff = sign_in_staff(bank)
    reply_as_staff(staff, case_id, "uphold")

    reply_as_staff(staff, case_id, "decline")

    assert (calls, bank.list_records(StaffApproval)[0].status) == (["decline"], "withdrawn")


def test_dispute_does_not_close_without_a_decision(bank, case_id):
    assert reply_as_staff(sign_in_staff(bank), case_id, "answer").status_code == 409


def test_decided_dispute_is_not_decided_again(bank, case_id):
    staff = sign_in_staff(bank)
    reply_as_staff(staff, case_id, "decline")

    assert reply_as_staff(staff, case_id, "uphold", message_count=2).status_code == 409
