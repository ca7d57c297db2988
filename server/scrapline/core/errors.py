"""The exception hierarchy. `message` is for developers; the app translates `code` for its users."""

from enum import StrEnum, auto
from typing import ClassVar
from uuid import UUID

from pydantic import Field

from scrapline.core.schemas import ApiModel, FieldCause
from scrapline.models import LeadStatus, Stage


class ErrorCode(StrEnum):
    # Any route
    APP_UPDATE_REQUIRED = auto()
    DATABASE_UNAVAILABLE = auto()
    DATE_IN_FUTURE = auto()
    FORBIDDEN = auto()
    ID_CONFLICT = auto()
    INTERNAL_ERROR = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    RECORD_BUSY = auto()
    REQUEST_TOO_LARGE = auto()
    UNAUTHORIZED = auto()
    VALIDATION_FAILED = auto()

    # Accounts
    DEPARTMENT_EXISTS = auto()
    EMAIL_IN_USE = auto()
    INACTIVE = auto()
    INVALID_CODE = auto()
    INVALID_CREDENTIALS = auto()
    LAST_ADMIN = auto()
    OPEN_PICKUPS_REMAIN = auto()
    UNKNOWN_DEPARTMENT = auto()
    USER_DEACTIVATED = auto()
    USER_UNAVAILABLE = auto()
    WRONG_PASSWORD = auto()

    # Leads
    CALLBACK_IN_PAST = auto()
    CUSTOMER_ERASED = auto()
    CUSTOMER_HAS_VEHICLE = auto()
    EDIT_WINDOW_EXPIRED = auto()
    IDENTITY_LOCKED = auto()
    INVALID_PHONE = auto()
    LEAD_CONVERTED = auto()
    LEAD_HAS_VEHICLE = auto()
    LEAD_LOST = auto()
    LEAD_STATUS_CONFLICT = auto()
    PHONE_IN_USE = auto()
    REGISTRATION_CHANGED = auto()
    REGISTRATION_CLOSED = auto()
    REGISTRATION_IN_PROCESS = auto()
    REGISTRATION_LOCKED = auto()
    REGISTRATION_REQUIRED = auto()

    # Lead import
    IMPORT_EMPTY = auto()
    IMPORT_MALFORMED_ROW = auto()
    IMPORT_PASSWORD_PROTECTED = auto()
    IMPORT_TOO_MANY_ROWS = auto()
    IMPORT_UNREADABLE = auto()
    IMPORT_UNSUPPORTED_FORMAT = auto()
    IMPORT_WORKBOOK_TOO_LARGE = auto()

    # Pickups
    PICKUP_ALREADY_BOOKED = auto()
    PICKUP_CHANGED = auto()
    PICKUP_FINISHED = auto()
    PICKUP_REASSIGNED = auto()
    SLOT_IN_PAST = auto()

    # Vehicles
    CERTIFICATE_IN_USE = auto()
    CORRECTION_CONFLICT = auto()
    DOCUMENTS_LOCKED = auto()
    EVIDENCE_STRUCK_OUT = auto()
    GAS_CYLINDER_UNANSWERED = auto()
    HOLD_CONFLICT = auto()
    INVALID_MEDIA_REFERENCE = auto()
    REASON_REQUIRED = auto()
    RECORD_NOT_MISSING = auto()
    RECORD_NOT_WAIVED = auto()
    REQUIREMENTS_NOT_MET = auto()
    SCRAPPING_CERTIFICATE_IN_USE = auto()
    STAGE_CONFLICT = auto()
    TOO_LATE_TO_CANCEL = auto()
    VEHICLE_CANCELLED = auto()
    VEHICLE_CLOSED = auto()
    VEHICLE_HELD = auto()

    # Materials
    ENTRY_VOIDED = auto()
    VEHICLE_NOT_AT_YARD = auto()

    # Payments
    AMOUNT_EXCEEDS_BALANCE = auto()
    PAYMENT_ALREADY_RECORDED = auto()
    PAYMENT_VOIDED = auto()
    PRICE_BELOW_PAID = auto()

    # Tasks
    DUE_TIME_IN_PAST = auto()
    TASK_AUTOMATIC = auto()
    TASK_FINISHED = auto()
    TASK_REASSIGNED = auto()
    TASK_REOPENED = auto()

    # Reports
    RANGE_TOO_LONG = auto()
    TOO_MANY_GROUPS = auto()
    UNKNOWN_FILTER_VALUE = auto()
    UNSUPPORTED_COMBINATION = auto()

    # Media
    MEDIA_STORAGE_FULL = auto()
    MEDIA_STORAGE_UNAVAILABLE = auto()
    MEDIA_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA = auto()
    VIDEO_TOO_LONG = auto()


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    invalid_fields: list[str] | None = None
    field_causes: dict[str, FieldCause] | None = Field(
        default=None, description="For those of `invalidFields` whose cause a user can correct."
    )
    retry_after_seconds: int | None = Field(default=None, description="Equals the Retry-After header.")
    row_number: int | None = None
    format_name: str | None = Field(default=None, description="The format of a file that is no spreadsheet.")
    unmet_requirements: list[str] | None = None
    current_stage: Stage | None = None
    moved_by_name: str | None = None
    registration_number: str | None = None
    current_lead_status: LeadStatus | None = None
    changed_by_name: str | None = Field(default=None, description="Who made the newer decision.")
    assignee_name: str | None = Field(default=None, description="Who has the pickup or task now.")
    vehicle_id: UUID | None = Field(default=None, description="The order that conflicts with the request.")


class ApiError(Exception):
    status_code: ClassVar[int]

    def __init__(self, code: ErrorCode, message: str, **details: object) -> None:
        """Build the error's `ErrorResponse`, with `details` as its optional fields."""
        super().__init__(message)
        self.response = ErrorResponse(code=code, message=message, **details)

    def __reduce__(self) -> tuple[object, ...]:
        """Unpickle without `__init__`, whose parameters differ from `args`."""
        return Exception.__new__, (type(self), *self.args), vars(self)


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """Also raised for a row that the user may not see, so that its existence is not disclosed."""

    status_code = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} id={resource_id} not found")


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class ServiceUnavailableError(ApiError):
    """A dependency of the server failed, so the same request can succeed later."""

    status_code = 503
