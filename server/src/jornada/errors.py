"""The error catalogue. The app maps each stable `code` to the user's words."""

from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import JsonValue

from jornada.schema_types import Schema


class ErrorCode(StrEnum):
    status: int

    def __new__(cls, code: str, status: int) -> Self:
        member = str.__new__(cls, code)
        member._value_ = code
        member.status = status
        return member

    # Requests
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    BODY_TOO_LARGE = "body_too_large", 413
    INVALID_INPUT = "invalid_input", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503

    # Sessions
    INVALID_CODE = "invalid_code", 400
    CODE_EXPIRED = "code_expired", 400
    TOO_MANY_ATTEMPTS = "too_many_attempts", 400
    INVALID_ACCESS_TOKEN = "invalid_access_token", 401
    INVALID_REFRESH_TOKEN = "invalid_refresh_token", 401

    # Access and teams
    NOT_A_MEMBER = "not_a_member", 403
    PERMISSION_DENIED = "permission_denied", 403
    NO_LOGBOOK_ACCESS = "no_logbook_access", 403
    OWNER_PROTECTED = "owner_protected", 403
    LAST_ADMIN = "last_admin", 403
    INVITATION_NOT_FOUND = "invitation_not_found", 404
    ALREADY_A_MEMBER = "already_a_member", 409
    INVITATION_EXPIRED = "invitation_expired", 410
    INVALID_TASK_RECIPIENT = "invalid_task_recipient", 422

    # Sync
    PARENT_DELETED = "parent_deleted", 403
    ENTRY_LOCKED = "entry_locked", 403
    LOGBOOK_NOT_EMPTY = "logbook_not_empty", 403
    EDIT_CONFLICT = "edit_conflict", 409
    ENTRY_DELETED = "entry_deleted", 409
    DEPENDENCY_HELD = "dependency_held", 424

    # Media
    UPLOAD_OFFSET_MISMATCH = "upload_offset_mismatch", 409
    MEDIA_NOT_UPLOADED = "media_not_uploaded", 409
    CHECKSUM_MISMATCH = "checksum_mismatch", 422
    MEDIA_BELONGS_TO_ANOTHER_RECORD = "media_belongs_to_another_record", 422
    INVALID_MEDIA = "invalid_media", 422

    # Tasks
    TASK_NOT_ASSIGNED = "task_not_assigned", 403
    TASK_NOT_FOUND = "task_not_found", 403
    ASSIGNEE_UNAVAILABLE = "assignee_unavailable", 403
    CHECKLIST_TOO_LONG = "checklist_too_long", 403

    # Signatures and transcription
    SIGNATURE_CLOSED = "signature_closed", 403
    SIGNER_UNAVAILABLE = "signer_unavailable", 403

    # Reports
    REPORT_EMPTY = "report_empty", 422
    REPORT_WITHOUT_PHOTOS = "report_without_photos", 422
    REPORT_TOO_MANY_ENTRIES = "report_too_many_entries", 422
    REPORT_TOO_MANY_PHOTOS = "report_too_many_photos", 422
    REPORT_TEMPLATE_MISSING = "report_template_missing", 422

    # Imports
    IMPORT_UNREADABLE = "import_unreadable", 422
    IMPORT_NOT_UTF8 = "import_not_utf8", 422
    IMPORT_UNCLOSED_QUOTE = "import_unclosed_quote", 422
    IMPORT_EMPTY = "import_empty", 422
    IMPORT_TOO_LARGE = "import_too_large", 422
    IMPORT_NOT_READY = "import_not_ready", 409

    # Plans
    LOGBOOK_LIMIT_REACHED = "logbook_limit_reached", 402
    MEMBER_LIMIT_REACHED = "member_limit_reached", 402
    STORAGE_LIMIT_REACHED = "storage_limit_reached", 402
    TRIAL_ALREADY_USED = "trial_already_used", 409
    PURCHASE_NOT_VERIFIED = "purchase_not_verified", 403
    PURCHASE_IN_USE = "purchase_in_use", 409
    PURCHASES_UNAVAILABLE = "purchases_unavailable", 403
    OWNS_SHARED_WORKSPACE = "owns_shared_workspace", 409


class ErrorBody(Schema):
    code: ErrorCode
    message: str
    details: dict[str, JsonValue]


class ApiError(Exception):
    """A refusal with a stable code. `details` holds the values that the app's message needs."""

    def __init__(self, code: ErrorCode, message: str, **details: JsonValue) -> None:
        super().__init__(message)
        self.code = code
        self.body = ErrorBody(code=code, message=message, details=details)


def build_membership_error(workspace_id: UUID) -> ApiError:
    """A workspace that does not exist gets the same answer, so its ID reveals nothing."""
    return ApiError(ErrorCode.NOT_A_MEMBER, f"The caller is not a member of workspace {workspace_id}.")
