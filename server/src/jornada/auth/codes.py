"""Sign-in by an emailed single-use code."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from jornada.auth.emails import build_code_email
from jornada.auth.models import SignInCode, User
from jornada.auth.schemas import CodeRequest, CodeVerification, SignInResult
from jornada.auth.sessions import create_session
from jornada.database import get_current_time
from jornada.errors import ApiError, ErrorCode
from jornada.mail.messages import build_message
from jornada.runtime import Runtime, Transaction
from jornada.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def hash_code(settings: Settings, email: str, code: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()


def send_code(runtime: Runtime, request: CodeRequest) -> None:
    """Replace the address's code. The email is sent here, not queued, so the code is never stored."""
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": hash_code(runtime.settings, request.email, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            insert(SignInCode)
            .values(email=request.email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )
    runtime.services.mailer.send_message(build_message(runtime.settings, build_code_email(request, code)))


def verify_code(runtime: Runtime, verification: CodeVerification) -> SignInResult:
    with runtime.begin_transaction() as transaction:
        stored_code = transaction.session.get(SignInCode, verification.email, with_for_update=True)
        if stored_code is None or stored_code.expires_at <= get_current_time():
            raise ApiError(ErrorCode.CODE_EXPIRED, "The address has no unexpired sign-in code.")
        if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
            raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, f"The code failed {MAX_ATTEMPT_COUNT} attempts.")
        code_hash = hash_code(runtime.settings, verification.email, verification.code)
        if hmac.compare_digest(stored_code.code_hash, code_hash):
            transaction.session.delete(stored_code)
            user = get_or_create_user(transaction, verification)
            return create_session(transaction, user, verification.device_name)
        stored_code.attempt_count += 1
    # Raised after the commit, so that the failed attempt is counted.
    raise ApiError(ErrorCode.INVALID_CODE, "The code does not match.")


def get_or_create_user(transaction: Transaction, verification: CodeVerification) -> User:
    user = transaction.session.scalar(select(User).where(User.email == verification.email))
    if user is None:
        user = User(email=verification.email, language=verification.language)
        transaction.session.add(user)
        transaction.session.flush()
    return user
