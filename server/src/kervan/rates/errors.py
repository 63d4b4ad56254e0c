from kervan.common.errors import ConflictError, InvalidRequestError, ServiceUnavailableError


class RatesUnavailableError(ServiceUnavailableError):
    code = "rates_unavailable"


class RateAlertReachedError(InvalidRequestError):
    code = "rate_alert_already_reached"


class RateAlertLimitError(ConflictError):
    code = "rate_alert_limit_reached"
