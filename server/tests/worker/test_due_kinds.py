from sqlalchemy import literal, select

from kervan.payment_controls.automatic_payments import AutomaticPayments, create_collection_job


def test_account_is_collected_only_for_the_kinds_that_select_it(bank):
    collections = {"a": [], "b": []}

    def create_kind(name, due_account_id):
        return AutomaticPayments(
            lambda _: select(literal(due_account_id).label("account_id")),
            lambda _, account_id, *__: collections[account_id].append(name),
        )

    kinds = [create_kind("loan", "a"), create_kind("card", "b"), create_kind("bill", "a")]

    create_collection_job(kinds).run_to_completion(bank.services)

    assert collections == {"a": ["loan", "bill"], "b": ["card"]}
