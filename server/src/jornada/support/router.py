from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Depends

from jornada.dependencies import CurrentCaller, CurrentRuntime
from jornada.rate_limits import RateLimit, enforce_rate_limit
from jornada.support import service
from jornada.support.schemas import (
    NewSupportMessage,
    NewTrainingRequest,
    SupportConversation,
    SupportConversationSummary,
)

MESSAGES_PER_USER = RateLimit("support_messages_per_user", 120, timedelta(hours=1))

router = APIRouter(tags=["support"])


def limit_messages(caller: CurrentCaller, runtime: CurrentRuntime) -> None:
    enforce_rate_limit(runtime, MESSAGES_PER_USER, str(caller.user_id))


@router.get("/support/conversations")
def list_support_conversations(
    caller: CurrentCaller, runtime: CurrentRuntime
) -> list[SupportConversationSummary]:
    with runtime.begin_snapshot() as session:
        return service.list_conversations(session, caller.user_id)


@router.get("/support/conversations/{customer_id}")
def get_support_conversation(
    customer_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime
) -> SupportConversation:
    with runtime.begin_snapshot() as session:
        return service.load_conversation(session, caller.user_id, customer_id)


@router.post(
    "/support/conversations/{customer_id}/messages", status_code=204, dependencies=[Depends(limit_messages)]
)
def send_support_message(
    customer_id: UUID, body: NewSupportMessage, caller: CurrentCaller, runtime: CurrentRuntime
) -> None:
    with runtime.begin_transaction() as transaction:
        service.send_message(transaction, caller.user_id, customer_id, body)


@router.post("/support/conversations/{customer_id}/read", status_code=204)
def mark_support_conversation_read(customer_id: UUID, caller: CurrentCaller, runtime: CurrentRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        service.mark_conversation_read(transaction.session, caller.user_id, customer_id)


@router.post("/support/training-requests", status_code=204, dependencies=[Depends(limit_messages)])
def request_training(body: NewTrainingRequest, caller: CurrentCaller, runtime: CurrentRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        service.send_message(transaction, caller.user_id, caller.user_id, body)
