"""Notifies an applicant, who has no inbox, by SMS and by push to the case's `push_device`."""

from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import Queue, Topic, enqueue_message
from kervan.common.text import LocalizedText
from kervan.notifications.sending import enqueue_sms
from kervan.onboarding.models import OnboardingCase

PUSH_TOPIC = Topic("onboarding.push", Queue.PUSH)

CALL_READY = LocalizedText(
    tr="Sıra sizde. Görüntülü görüşmeye uygulamadan katılın.",
    en="It is your turn. Join the video call in the app.",
)
CALL_MISSED = LocalizedText(
    tr="Görüşmeniz tamamlanamadı. Uygulamadan yeni bir zaman seçin.",
    en="Your call could not be completed. Choose a new time in the app.",
)
APPROVED = LocalizedText(tr="Başvurunuz onaylandı.", en="Your application is approved.")
REJECTED = LocalizedText(
    tr="Başvurunuz sonuçlandı. Ayrıntılar uygulamada.",
    en="Your application has been decided. The details are in the app.",
)


def enqueue_push(transaction: Transaction, case: OnboardingCase, text: LocalizedText) -> None:
    if case.push_device is not None:
        enqueue_message(
            transaction,
            PUSH_TOPIC,
            **case.push_device,
            title=text.get_text(case.language),
            notification_id=f"onboarding-{generate_id()}",
        )


def notify_applicant(transaction: Transaction, case: OnboardingCase, text: LocalizedText) -> None:
    enqueue_push(transaction, case, text)
    if case.phone is not None:
        enqueue_sms(transaction, case.phone, f"Kervan: {text.get_text(case.language)}")
