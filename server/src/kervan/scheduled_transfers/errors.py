from kervan.common.errors import ConflictError, InvalidRequestError


class ScheduleDateError(InvalidRequestError):
    code = "schedule_date_invalid"


class ScheduleChangedError(ConflictError):
    code = "schedule_changed"


class TooManySchedulesError(ConflictError):
    code = "too_many_schedules"
