from kervan.common.errors import ConflictError, InvalidRequestError


class OnboardingStepError(ConflictError):
    """The case is not at a step that allows the request."""

    code = "onboarding_step_mismatch"


class ApplicantUnderageError(InvalidRequestError):
    code = "applicant_underage"


class CallCenterClosedError(ConflictError):
    code = "call_center_closed"


class CallSlotUnavailableError(ConflictError):
    code = "call_slot_unavailable"


class ApplicationOpenError(ConflictError):
    """The national ID has another case with status `video_pending`."""

    code = "application_already_open"


class AlreadyCustomerError(ConflictError):
    code = "already_customer"
