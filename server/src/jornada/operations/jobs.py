from datetime import timedelta

from sqlalchemy import delete

from jornada.auth.models import DeviceSession, RateLimitWindow, SignInCode
from jornada.database import get_current_time
from jornada.jobs.definitions import JobDefinition
from jornada.runtime import Runtime


def delete_expired_rows(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        for expiry in (SignInCode.expires_at, DeviceSession.expires_at, RateLimitWindow.ends_at):
            transaction.session.execute(delete(expiry.class_).where(expiry < get_current_time()))


JOBS = [JobDefinition("delete_expired_rows", delete_expired_rows, interval=timedelta(hours=1))]
