"""Writes signature events to the activity feed, to inboxes and to email."""

from typing import Literal

from jornada.activity.service import Topic, notify_users, record_activity
from jornada.auth.models import User
from jornada.entries.models import Entry
from jornada.mail.messages import enqueue_email
from jornada.signatures.emails import build_request_email
from jornada.signatures.models import Signature
from jornada.workspaces.access import WriteContext, load_team_access


def build_entry_topic(entry: Entry) -> Topic:
    return Topic(subject=entry.content["title"], logbook_id=entry.logbook_id, entry_id=entry.id)


def report_request(context: WriteContext, entry: Entry, request: Signature) -> None:
    topic = build_entry_topic(entry)
    record_activity(context, "signature_requested", topic, request.signer_id)
    notify_users(context, "signature_requested", topic, [request.signer_id])
    signer = context.session.get_one(User, request.signer_id)
    requester = context.session.get_one(User, context.access.user_id)
    if signer.id != requester.id and signer.receives_email_notifications:
        email = build_request_email(context.transaction.settings, entry, requester=requester, signer=signer)
        enqueue_email(context.transaction, email)


def report_answer(
    context: WriteContext,
    kind: Literal["signature_signed", "signature_declined"],
    entry: Entry,
    signature: Signature,
) -> None:
    """Notify the author of `entry` and the requester of `signature`, if they may still read the entry."""
    topic = build_entry_topic(entry)
    record_activity(context, kind, topic)
    user_ids = [
        access.user_id
        for access in load_team_access(context.session, entry.workspace_id)
        if access.user_id in (entry.author_id, signature.requester_id)
        and access.can_read_logbook(entry.logbook_id)
    ]
    notify_users(context, kind, topic, user_ids)
