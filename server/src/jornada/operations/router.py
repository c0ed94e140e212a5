from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from jornada.dependencies import CurrentRuntime
from jornada.jobs.models import Job
from jornada.schema_types import Schema

router = APIRouter(tags=["operations"])


class HealthStatus(Schema):
    status: Literal["ok", "degraded"]


@router.get("/health")
async def get_health() -> HealthStatus:
    """Answers while the process is alive."""
    return HealthStatus(status="ok")


@router.get("/ready")
def get_readiness(runtime: CurrentRuntime) -> HealthStatus:
    """Fails without a migrated database. Without Redis devices still sync, so the status is `degraded`."""
    with runtime.autocommit_engine.connect() as connection:
        connection.execute(select(Job.id).limit(1))
    try:
        runtime.redis.ping()
    except RedisError:
        return HealthStatus(status="degraded")
    return HealthStatus(status="ok")
