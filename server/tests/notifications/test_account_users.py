from sqlalchemy import delete

from kervan.auth.models import Permission, Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.text import LocalizedText
from kervan.ledger.accounts import lock_accounts
from kervan.notifications.models import Notification, NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users, notify_users

NOTICE = Notice(
    title=LocalizedText(tr="Hesabınıza para geldi", en="You received money"),
    body=LocalizedText(tr="Ayşe, 50,00 TL gönderdi.", en='Ayşe "O\'Neil" sent you 50.00 TRY.'),
    target=NotificationTarget.ACCOUNT,
    target_id="1",
)


def list_notified_roles(bank, company):
    bank.run_function(notify_account_users, company.account.id, NOTICE)
    return [role for role, user in company.users.items() for _ in bank.list_notifications(user)]


def test_each_user_of_a_company_account_is_notified_once(bank):
    company = bank.create_company()

    assert list_notified_roles(bank, company) == list(company.users)


def test_user_without_a_permission_is_not_notified(bank):
    company = bank.create_company()
    statement = delete(Permission).where(Permission.user_id == company.users[Role.VIEWER].id)
    bank.run_function(Transaction.execute, statement)

    assert set(list_notified_roles(bank, company)) == set(Role) - {Role.VIEWER}


def test_inactive_user_is_not_notified(bank):
    company = bank.create_company()
    bank.update_record(User, company.users[Role.MAKER], is_active=False)

    assert set(list_notified_roles(bank, company)) == set(Role) - {Role.MAKER}


def test_account_notification_has_the_values_of_a_direct_one(bank):
    individual = bank.create_individual()

    bank.run_function(notify_users, [individual.user.id], NOTICE)
    bank.run_function(notify_account_users, individual.account.id, NOTICE)

    direct, of_account = (row._asdict() | {"id": None} for row in bank.list_records(Notification))
    assert of_account == direct


def test_account_notification_sorts_by_its_creation_time(bank):
    individual = bank.create_individual()
    other_notice = Notice(NOTICE.title, NOTICE.body)

    bank.run_function(notify_users, [individual.user.id], other_notice)
    bank.run_function(notify_account_users, individual.account.id, NOTICE)
    bank.run_function(notify_users, [individual.user.id], other_notice)

    items = bank.sign_in(individual.user).get("/notifications").json()["items"]
    assert [item["targetId"] for item in items] == [None, "1", None]


def test_notifying_does_not_wait_for_the_lock_of_the_account(bank):
    individual = bank.create_individual()

    def notify_from_another_transaction(transaction):
        lock_accounts(transaction, [individual.account.id])
        bank.run_function(notify_account_users, individual.account.id, NOTICE)

    bank.run_function(notify_from_another_transaction)

    assert len(bank.list_notifications(individual.user)) == 1
