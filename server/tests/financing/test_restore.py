from kervan.auth.actor import load_actor
from kervan.financing.offers import execute_offer
from kervan.financing.schemas import CollectionChoice
from kervan.loans.models import Loan
from tests.support.financing import accept_offer, create_offer
from tests.support.transfers import list_core_payments


def accept_and_roll_back(transaction, user, offer):
    """Accepts the offer, rolls back as a database restore would, and returns the reference."""
    actor = load_actor(transaction, user.id)
    accepted = execute_offer(transaction, actor, offer, CollectionChoice())
    reference = transaction.get_record(Loan, accepted.loan_id).reference
    transaction.connection.rollback()
    return reference


def test_offer_accepted_again_after_a_restore_keeps_its_reference(bank):
    customer = bank.create_individual()
    offer = create_offer(bank, customer)
    lost_reference = bank.run_function(accept_and_roll_back, customer.user, offer)
    bank.clock.advance_time(days=1)

    accept_offer(bank.sign_in(customer.user), offer)
    bank.run_worker()

    assert [payment["reference"] for payment in list_core_payments(bank)] == [lost_reference]
