"""The customer's address and e-mail. A change needs confirmation, since cards are mailed there."""

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.models import Customer
from kervan.auth.schemas import ChallengeResponse
from kervan.auth.security_period import require_no_security_period
from kervan.common.database.transaction import Transaction
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_users
from kervan.profiles.schemas import (
    ContactDetails,
    ContactDetailsChangeRequest,
    ContactDetailsResponse,
)

CHALLENGE_PURPOSE = "contact_details"
CHANGE_ACTION = LocalizedText(
    tr="İletişim bilgilerinizi {details} yapmak", en="use {details} as your contact details"
)
CHANGED_NOTICE = Notice(
    title=LocalizedText(tr="İletişim bilgileriniz değişti", en="Your contact details changed"),
    body=LocalizedText(
        tr="Adresiniz veya e-postanız değiştirildi. Bu işlemi siz yapmadıysanız hemen bize ulaşın.",
        en="Your address or e-mail was changed. If this was not you, contact us at once.",
    ),
    target=NotificationTarget.HELP,
    target_id="security",
)


def get_contact_details(transaction: Transaction, actor: Actor) -> ContactDetailsResponse:
    customer = transaction.get_record(Customer, actor.customer_id)
    return ContactDetailsResponse.model_validate(customer)


def send_contact_challenge(
    transaction: Transaction, actor: Actor, details: ContactDetails
) -> ChallengeResponse:
    require_no_security_period(transaction, actor)
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=_build_subject(details),
        action=CHANGE_ACTION.fill_template(
            details=" / ".join(filter(None, [details.address, details.email]))
        ),
    )


def change_contact_details(
    transaction: Transaction, actor: Actor, request: ContactDetailsChangeRequest
) -> ContactDetailsResponse:
    """Store the confirmed details. A repeated request succeeds without changing anything."""
    customer = transaction.get_record(Customer, actor.customer_id, lock=True)
    if (customer.address, customer.email) != (request.address, request.email):
        require_no_security_period(transaction, actor)
        consume_challenge(
            transaction,
            request,
            purpose=CHALLENGE_PURPOSE,
            owner_id=actor.user_id,
            subject=_build_subject(request),
        )
        transaction.update_record(Customer, customer, address=request.address, email=request.email)
        record_user_action(transaction, actor, "contact_details.changed", customer.id)
        notify_users(transaction, [actor.user_id], CHANGED_NOTICE)
    return ContactDetailsResponse.model_validate(request)


def _build_subject(details: ContactDetails) -> str:
    return f"{details.address}\n{details.email or ''}"
