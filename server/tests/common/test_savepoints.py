from threading import Barrier

from kervan.common.database.savepoints import roll_back_on_api_error
from kervan.ledger.accounts import lock_accounts
from tests.support.bank import run_in_parallel


def test_deadlock_inside_a_savepoint_is_retried(bank):
    account_ids = [bank.create_individual().account.id for _ in range(2)]
    barrier, attempts = Barrier(2), []

    def lock_in_order(transaction, ordered_ids):
        attempts.append(ordered_ids)
        with roll_back_on_api_error(transaction):
            lock_accounts(transaction, ordered_ids[:1])
            if attempts.count(ordered_ids) == 1:
                barrier.wait()
            lock_accounts(transaction, ordered_ids[1:])

    run_in_parallel(
        lambda ordered_ids: bank.run_function(lock_in_order, ordered_ids),
        [account_ids, account_ids[::-1]],
    )

    assert len(attempts) > 2
