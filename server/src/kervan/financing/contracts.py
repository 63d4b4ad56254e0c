"""Stores an offer's contract once, so that a template change does not alter existing contracts."""

import hashlib
import json

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.models import Customer
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.text import Language
from kervan.financing.contract_text import render_contract
from kervan.financing.models import FinancingApplication, FinancingContract, FinancingStatus
from kervan.financing.schemas import ContractResponse
from kervan.financing.service import lock_own_application


def find_contract(transaction: Transaction, application_id: str) -> FinancingContract | None:
    statement = select(FinancingContract).where(FinancingContract.id == application_id)
    return transaction.fetch_one(statement)


def get_or_create_contract(
    transaction: Transaction, offer: FinancingApplication
) -> FinancingContract:
    """Returns the contract of the locked `offer`, and renders it first if none is stored."""
    if contract := find_contract(transaction, offer.id):
        return contract
    customer = transaction.get_record(Customer, offer.customer_id)
    documents = {
        language.value: document.model_dump()
        for language, document in render_contract(
            transaction.settings, offer, customer.name
        ).items()
    }
    content_hash = hashlib.sha256(json.dumps(documents, sort_keys=True).encode()).hexdigest()
    return transaction.insert_record(
        FinancingContract(
            id=offer.id, documents=documents, content_hash=content_hash, created_at=transaction.now
        )
    )


def get_contract(
    transaction: Transaction, actor: Actor, application_id: str, language: Language
) -> ContractResponse:
    application = lock_own_application(transaction, actor, application_id)
    if application.status is FinancingStatus.APPROVED:
        get_or_create_contract(transaction, application)
    contract = find_contract(transaction, application.id)
    if contract is None:
        raise NotFoundError("FinancingContract", application_id)
    return ContractResponse(
        **contract.documents[language],
        content_hash=contract.content_hash,
        accepted_at=application.accepted_at,
    )
