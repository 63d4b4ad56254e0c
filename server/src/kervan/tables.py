"""Imports every module that declares a table. The schema drift test fails if one is missing."""

from sqlalchemy import MetaData

import kervan.auth.access_blocks
import kervan.auth.models
import kervan.bills.models
import kervan.branch_cash.models
import kervan.bulk_payments.models
import kervan.cards.lifecycle_models
import kervan.cards.models
import kervan.cards.statement_models
import kervan.common.audit
import kervan.common.business_days
import kervan.common.files.storage
import kervan.common.idempotency
import kervan.common.jobs.outbox
import kervan.common.rate_limits
import kervan.companies.models
import kervan.financing.models
import kervan.gold_orders.models
import kervan.ledger.models
import kervan.loans.models
import kervan.loans.published_rates
import kervan.locations.models
import kervan.login.models
import kervan.notifications.models
import kervan.onboarding.models
import kervan.participation.models
import kervan.password_reset.models
import kervan.payment_controls.models
import kervan.payment_controls.outflows
import kervan.qr.models
import kervan.rates.models
import kervan.saved_transactions.models
import kervan.saving_orders.models
import kervan.scheduled_transfers.models
import kervan.staff.models
import kervan.staff_approvals.models
import kervan.support_cases.models
import kervan.trading.models
import kervan.transfers.models
import kervan.trial_balance.models
import kervan.upcoming_payments.models
from kervan.common.database.models import Base


def load_metadata() -> MetaData:
    return Base.metadata
