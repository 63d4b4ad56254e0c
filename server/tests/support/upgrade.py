"""Finds the users and records of the upgraded database."""

from kervan.auth.models import User
from kervan.common.money import Currency
from kervan.ledger.models import Account, AccountType


def find_record(bank, model, *conditions):
    [record] = bank.list_records(model, *conditions)
    return record


def sign_in_by_name(bank, name):
    return bank.sign_in(find_record(bank, User, User.name == name))


def sign_in_by_role(bank, role):
    return bank.sign_in(find_record(bank, User, User.role == role))


def find_current_account(client, currency=Currency.TRY):
    return find_record(
        client.bank,
        Account,
        Account.customer_id == client.user.customer_id,
        Account.type.not_in([AccountType.PARTICIPATION, AccountType.CREDIT_CARD]),
        Account.currency == currency,
    )


def get_balance_and_blocked(client, currency=Currency.TRY):
    account = find_current_account(client, currency)
    return str(account.balance), str(account.blocked)
