from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from jornada.schema_types import Email, Language, Name, Schema

Token = Annotated[str, StringConstraints(max_length=1000)]


class CodeRequest(Schema):
    email: Email
    language: Language


class CodeVerification(Schema):
    email: Email
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
    language: Language
    device_name: Name


class RefreshRequest(Schema):
    refresh_token: Token


class UserProfile(Schema):
    id: UUID
    email: str
    display_name: str
    language: Language
    receives_email_notifications: bool
    is_support_staff: bool


class ProfileUpdate(Schema):
    display_name: Name | None = None
    language: Language | None = None
    receives_email_notifications: bool | None = None


class AccessToken(Schema):
    access_token: Token


class SignInResult(Schema):
    access_token: str
    refresh_token: str
    user: UserProfile
