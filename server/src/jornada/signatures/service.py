"""Applies signature changes."""

from uuid import UUID

from sqlalchemy import select

from jornada.entries.models import Entry, EntryVersion
from jornada.errors import ApiError, ErrorCode
from jornada.media.registration import register_media
from jornada.signatures.models import Signature
from jornada.signatures.notifications import report_answer, report_request
from jornada.signatures.schemas import (
    CancelSignatureRequest,
    DeclineSignatureRequest,
    RequestSignature,
    SignatureChange,
    SignatureState,
    SignEntry,
)
from jornada.signatures.validity import compute_snapshot_sha256, is_signature_current
from jornada.sync.missing_records import build_missing_record_error
from jornada.workspaces.access import WriteContext, load_team_access


def apply_signature_change(context: WriteContext, change: SignatureChange) -> None:
    context.access.require_permission("sign")
    match change:
        case RequestSignature():
            request_signature(context, change)
        case SignEntry():
            sign_entry(context, change)
        case DeclineSignatureRequest():
            decline_request(context, change)
        case CancelSignatureRequest():
            cancel_request(context, change)


def request_signature(context: WriteContext, change: RequestSignature) -> None:
    entry = load_entry(context, change.fields.entry_id)
    signer_id = change.fields.signer_id
    if find_signature(context, change.entity_id) is not None:
        return
    require_signer(context, entry, signer_id)
    # Two offline devices can ask the same member. The first request stays the only open one.
    is_duplicate = bool(list_open_requests(context, entry, signer_id))
    request = add_signature(context, change, entry, signer_id)
    request.requester_id = context.access.user_id
    if is_duplicate:
        set_state(context, request, "cancelled")
    else:
        report_request(context, entry, request)


def sign_entry(context: WriteContext, change: SignEntry) -> None:
    """Store the signature and lock the entry.

    A signature of a version that is no longer current is stored too, and reads as outdated. So is one
    whose request was cancelled meanwhile, because a member needs no request to sign.
    """
    fields = change.fields
    entry = load_entry(context, fields.entry_id)
    signature = find_signature(context, change.entity_id)
    if signature is None:
        signature = add_signature(context, change, entry, context.access.user_id)
    elif signature.entry_id != entry.id or signature.signer_id != context.access.user_id or fields.is_guest:
        raise ApiError(ErrorCode.PERMISSION_DENIED, f"Request {signature.id} names another signer or entry.")
    require_unanswered(signature)

    register_media(
        context,
        fields.image,
        "signature",
        owner_id=signature.id,
        logbook_id=entry.logbook_id,
        entry_id=entry.id,
    )
    signature.is_guest = fields.is_guest
    signature.typed_name = fields.typed_name
    signature.signed_at = change.client_created_at
    signature.image = fields.image.model_dump(mode="json")
    signature.version_id = fields.version_id
    signature.entry_version = find_version_number(context, entry, fields.version_id) or fields.entry_version
    signature.snapshot = fields.snapshot.model_dump(mode="json")
    signature.snapshot_sha256 = compute_snapshot_sha256(signature.snapshot)
    set_state(context, signature, "signed")

    if not signature.is_guest and is_signature_current(signature, entry):
        # A request that had not reached the signer's device needs no second signature.
        for request in list_open_requests(context, entry, signature.signer_id):
            set_state(context, request, "cancelled")
    if not entry.is_locked:
        entry.is_locked = True
        entry.changed_at = context.clock.next_timestamp()
    report_answer(context, "signature_signed", entry, signature)


def decline_request(context: WriteContext, change: DeclineSignatureRequest) -> None:
    request = load_request(context, change.entity_id)
    if request.signer_id != context.access.user_id:
        raise ApiError(ErrorCode.PERMISSION_DENIED, f"Only its signer may decline request {request.id}.")
    require_unanswered(request)
    entry = load_entry(context, request.entry_id)
    request.decline_reason = change.fields.reason
    set_state(context, request, "declined")
    report_answer(context, "signature_declined", entry, request)


def cancel_request(context: WriteContext, change: CancelSignatureRequest) -> None:
    """An answer that arrived first stands, and leaves nothing to cancel."""
    request = load_request(context, change.entity_id)
    if request.requester_id != context.access.user_id:
        context.access.require_permission("edit_any_entry")
    if request.state == "requested":
        set_state(context, request, "cancelled")


def add_signature(
    context: WriteContext, change: RequestSignature | SignEntry, entry: Entry, signer_id: UUID
) -> Signature:
    signature = Signature(
        workspace_id=entry.workspace_id,
        id=change.entity_id,
        changed_at=context.clock.next_timestamp(),
        entry_id=entry.id,
        logbook_id=entry.logbook_id,
        state="requested",
        signer_id=signer_id,
        created_at=change.client_created_at,
    )
    context.session.add(signature)
    return signature


def set_state(context: WriteContext, signature: Signature, state: SignatureState) -> None:
    signature.state = state
    signature.changed_at = context.clock.next_timestamp()


def require_unanswered(signature: Signature) -> None:
    if signature.state in ("signed", "declined"):
        raise ApiError(ErrorCode.SIGNATURE_CLOSED, f"Request {signature.id} is already {signature.state}.")


def require_signer(context: WriteContext, entry: Entry, signer_id: UUID) -> None:
    can_sign = any(
        access.user_id == signer_id
        and access.has_permission("sign")
        and access.can_read_logbook(entry.logbook_id)
        for access in load_team_access(context.session, entry.workspace_id)
    )
    if not can_sign:
        raise ApiError(
            ErrorCode.SIGNER_UNAVAILABLE, f"User {signer_id} may not sign in logbook {entry.logbook_id}."
        )


def load_entry(context: WriteContext, entry_id: UUID) -> Entry:
    entry = context.session.get(Entry, (context.access.workspace_id, entry_id))
    if entry is None:
        raise build_missing_record_error(context, entry_id)
    context.access.require_logbook(entry.logbook_id)
    if entry.deleted_at is not None:
        raise ApiError(ErrorCode.PARENT_DELETED, f"Entry {entry_id} is deleted.")
    return entry


def find_signature(context: WriteContext, signature_id: UUID) -> Signature | None:
    return context.session.get(Signature, (context.access.workspace_id, signature_id))


def load_request(context: WriteContext, request_id: UUID) -> Signature:
    request = find_signature(context, request_id)
    if request is None:
        raise ApiError(ErrorCode.PARENT_DELETED, f"Signature request {request_id} does not exist.")
    context.access.require_logbook(request.logbook_id)
    return request


def list_open_requests(context: WriteContext, entry: Entry, signer_id: UUID) -> list[Signature]:
    query = select(Signature).filter_by(
        workspace_id=entry.workspace_id, entry_id=entry.id, signer_id=signer_id, state="requested"
    )
    return list(context.session.scalars(query))


def find_version_number(context: WriteContext, entry: Entry, version_id: UUID) -> int | None:
    """Return the server's number of `version_id`. A device's own number can collide with another's."""
    query = select(EntryVersion.version).filter_by(
        workspace_id=entry.workspace_id, id=version_id, entry_id=entry.id
    )
    return context.session.scalar(query)
