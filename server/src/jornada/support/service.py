"""Each user has one conversation with the support staff. A training request is a message in it."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlalchemy.orm import Session, aliased

from jornada.auth.models import User
from jornada.errors import ApiError, ErrorCode
from jornada.mail.messages import enqueue_email
from jornada.realtime.publishing import publish_to_users
from jornada.runtime import Transaction
from jornada.support.emails import build_operator_email, build_reply_email, build_training_confirmation
from jornada.support.models import SupportMessage
from jornada.support.schemas import (
    NewSupportMessage,
    NewTrainingRequest,
    SupportConversation,
    SupportConversationSummary,
    SupportMessageView,
)

MAX_LISTED_CONVERSATION_COUNT = 500


def require_staff(session: Session, user_id: UUID) -> None:
    if not session.get_one(User, user_id).is_support_staff:
        raise ApiError(ErrorCode.PERMISSION_DENIED, "The caller is not support staff.")


def load_customer(session: Session, caller_id: UUID, customer_id: UUID) -> User:
    """Return the user `customer_id`, whose conversation only they and the staff may use."""
    if customer_id != caller_id:
        require_staff(session, caller_id)
    customer = session.get(User, customer_id)
    if customer is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {customer_id} does not exist.")
    return customer


def load_conversation(session: Session, caller_id: UUID, customer_id: UUID) -> SupportConversation:
    customer = load_customer(session, caller_id, customer_id)
    messages = select(SupportMessage).where(SupportMessage.user_id == customer_id)
    return SupportConversation(
        customer=customer, messages=session.scalars(messages.order_by(SupportMessage.created_at)).all()
    )


def list_conversations(session: Session, caller_id: UUID) -> list[SupportConversationSummary]:
    """Return the conversations that wait for a reply, then the answered ones, each newest first."""
    require_staff(session, caller_id)
    last_message = aliased(
        SupportMessage,
        select(SupportMessage)
        .ext(distinct_on(SupportMessage.user_id))
        .order_by(SupportMessage.user_id, SupportMessage.created_at.desc())
        .subquery(),
    )
    rows = session.execute(
        select(User, last_message)
        .join(last_message, last_message.user_id == User.id)
        .order_by(last_message.is_reply, last_message.created_at.desc())
        .limit(MAX_LISTED_CONVERSATION_COUNT)
    )
    return [SupportConversationSummary(customer=user, last_message=message) for user, message in rows]


def send_message(
    transaction: Transaction,
    caller_id: UUID,
    customer_id: UUID,
    request: NewSupportMessage | NewTrainingRequest,
) -> None:
    """Store the message and tell the other side. A repeated `request.id` does nothing."""
    session = transaction.session
    customer = load_customer(session, caller_id, customer_id)
    author = session.get_one(User, caller_id)
    row = session.scalar(
        insert(SupportMessage)
        .values(
            user_id=customer_id,
            is_reply=caller_id != customer_id,
            author_name=author.display_name or author.email,
            **request.model_dump(mode="json"),
        )
        .on_conflict_do_nothing()
        .returning(SupportMessage)
    )
    if row is not None:
        announce_message(transaction, customer, SupportMessageView.model_validate(row))


def announce_message(transaction: Transaction, customer: User, message: SupportMessageView) -> None:
    settings = transaction.settings
    if not message.is_reply:
        enqueue_email(transaction, build_operator_email(settings, customer, message))
    elif customer.receives_email_notifications:
        enqueue_email(transaction, build_reply_email(settings, customer, message))
    if message.training is not None:
        enqueue_email(transaction, build_training_confirmation(settings, customer, message.training))
    staff_ids = transaction.session.scalars(select(User.id).where(User.is_support_staff))
    publish_to_users(
        transaction, "support.replied", {customer.id, *staff_ids}, workspace_id=None, record_ids=[message.id]
    )


def mark_conversation_read(session: Session, caller_id: UUID, customer_id: UUID) -> None:
    """Mark the other side's messages as read."""
    load_customer(session, caller_id, customer_id)
    is_customer = caller_id == customer_id
    session.execute(
        update(SupportMessage)
        .where(SupportMessage.user_id == customer_id, SupportMessage.is_reply == is_customer)
        .values(is_read=True)
    )
