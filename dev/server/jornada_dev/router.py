"""Routes that exist only on the development server: the mailbox and test logins."""

from uuid import UUID

from fastapi import APIRouter

from jornada.auth.models import User
from jornada.auth.schemas import SignInResult
from jornada.dependencies import CurrentRuntime
from jornada.schema_types import Email, Schema
from jornada.workspaces.permissions import Role
from jornada_dev import accounts
from jornada_dev.environment import create_mailbox, get_data_directory

router = APIRouter(prefix="/dev", include_in_schema=False)


class TestLogin(Schema):
    email: Email
    display_name: str = ""


class NewMember(Schema):
    user_id: UUID
    role: Role
    logbook_ids: list[UUID] | None = None


@router.get("/mailbox/{address}")
def list_messages(address: str) -> list[dict[str, str]]:
    return [
        {"subject": message["Subject"]}
        | {part.get_content_subtype(): part.get_content() for part in message.iter_parts()}
        for message in create_mailbox(get_data_directory()).list_messages(address)
    ]


@router.post("/sessions")
def sign_in_user(body: TestLogin, runtime: CurrentRuntime) -> SignInResult:
    return accounts.sign_in_user(runtime, body.email, body.display_name)


@router.post("/workspaces/{workspace_id}/members", status_code=204)
def add_member(workspace_id: UUID, body: NewMember, runtime: CurrentRuntime) -> None:
    accounts.add_member(runtime, workspace_id, body.user_id, body.role, body.logbook_ids)


@router.post("/workspaces/{workspace_id}/pro-plan", status_code=204)
def grant_pro_plan(workspace_id: UUID, runtime: CurrentRuntime) -> None:
    accounts.grant_pro_plan(runtime, workspace_id)


@router.post("/users/{user_id}/support-staff", status_code=204)
def mark_support_staff(user_id: UUID, runtime: CurrentRuntime) -> None:
    with runtime.begin_transaction() as transaction:
        transaction.session.get_one(User, user_id).is_support_staff = True
