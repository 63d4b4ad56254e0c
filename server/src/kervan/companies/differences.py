"""Lists the field-level differences between a change's old and new values."""

from collections.abc import Mapping
from decimal import Decimal

from kervan.common.money import Currency
from kervan.companies.models import CompanyChange, CompanyChangeKind
from kervan.companies.schemas import ChangedField, Difference, PermissionGrant
from kervan.companies.states import SigningRuleState, UserState

UNLIMITED = "unlimited"

FieldValues = dict[ChangedField, str]


def list_differences(change: CompanyChange, currencies: Mapping[str, Currency]) -> list[Difference]:
    """Returns the fields that `change` modifies.

    `currencies` has a key for each account that the reader can see. Other accounts are omitted.
    """
    if change.kind is CompanyChangeKind.SIGNING_RULE:
        old_rule, new_rule = map(_get_rule_values, (change.old_values, change.new_values))
        currency = currencies.get(change.subject_id)
        return _compare_values(old_rule, new_rule, change.subject_id, currency) if currency else []

    old, new = map(UserState.model_validate, (change.old_values, change.new_values))
    if old.is_new:
        values: FieldValues = {ChangedField.ROLE: new.role}
        if new.can_view_salaries:
            values[ChangedField.CAN_VIEW_SALARIES] = _format_flag(True)
        differences = _compare_values({}, values)
    else:
        differences = _compare_values(_get_user_values(old), _get_user_values(new))
    for account_id, currency in currencies.items():
        before, after = old.grants.get(account_id), new.grants.get(account_id)
        differences += _compare_values(
            _get_grant_values(before), _get_grant_values(after), account_id, currency
        )
    return differences


def _compare_values(
    before: FieldValues,
    after: FieldValues,
    account_id: str | None = None,
    currency: Currency | None = None,
) -> list[Difference]:
    """Returns a Difference for each field of `after` whose value differs in `before`.

    A field that `after` lacks is ignored: a limit is absent only if `can_initiate` or `can_approve`
    is False.
    """
    return [
        Difference(
            field=field,
            account_id=account_id,
            currency=currency,
            before=before.get(field),
            after=value,
        )
        for field, value in after.items()
        if before.get(field) != value
    ]


def _get_user_values(state: UserState) -> FieldValues:
    values = {
        ChangedField.NAME: state.name,
        ChangedField.PHONE: state.phone,
        ChangedField.ROLE: state.role,
        ChangedField.IS_ACTIVE: _format_flag(state.is_active),
        ChangedField.IS_CONFIRMED: _format_flag(state.is_confirmed),
        ChangedField.CAN_VIEW_SALARIES: _format_flag(state.can_view_salaries),
    }
    if state.id_card_serial_hash is not None:
        values[ChangedField.ID_CARD_SERIAL] = _format_flag(True)
    return values


def _get_grant_values(grant: PermissionGrant | None) -> FieldValues:
    values = {ChangedField.CAN_VIEW: _format_flag(grant is not None)}
    values[ChangedField.CAN_INITIATE] = _format_flag(grant is not None and grant.can_initiate)
    if grant is not None and grant.can_initiate:
        values[ChangedField.TRANSACTION_LIMIT] = _format_limit(grant.transaction_limit)
        values[ChangedField.DAILY_LIMIT] = _format_limit(grant.daily_limit)
    values[ChangedField.CAN_APPROVE] = _format_flag(grant is not None and grant.can_approve)
    if grant is not None and grant.can_approve:
        values[ChangedField.APPROVAL_LIMIT] = _format_limit(grant.approval_limit)
    return values


def _get_rule_values(stored_state: object) -> FieldValues:
    threshold = SigningRuleState.model_validate(stored_state).dual_approval_threshold
    return {ChangedField.DUAL_APPROVAL_THRESHOLD: _format_limit(threshold)}


def _format_flag(is_on: bool) -> str:
    return "true" if is_on else "false"


def _format_limit(limit: Decimal | None) -> str:
    return UNLIMITED if limit is None else f"{limit:f}"
