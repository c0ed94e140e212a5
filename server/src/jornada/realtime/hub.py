"""Delivers the events of all processes to the WebSockets of this one."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import structlog
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis

from jornada.realtime.events import Event, EventMessage, get_channel_name
from jornada.runtime import REDIS_TIMEOUT_SECONDS
from jornada.settings import Settings

MAX_QUEUED_MESSAGE_COUNT = 100
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_SECONDS = 15
# Makes every device pull what it may have missed while this process had no subscription.
RESYNC_MESSAGE = EventMessage(name="workspace.changed", workspace_id=None, record_ids=[])

MessageQueue = asyncio.Queue[EventMessage]

logger = structlog.get_logger()


class EventHub:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.queues_by_user: dict[UUID, set[MessageQueue]] = defaultdict(set)
        self.has_tried_to_subscribe = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self.keep_subscription())
        try:
            await self.has_tried_to_subscribe.wait()
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def open_queue(self, user_id: UUID) -> Iterator[MessageQueue]:
        queue = MessageQueue(MAX_QUEUED_MESSAGE_COUNT)
        self.queues_by_user[user_id].add(queue)
        try:
            yield queue
        finally:
            self.queues_by_user[user_id].remove(queue)
            if not self.queues_by_user[user_id]:
                del self.queues_by_user[user_id]

    async def keep_subscription(self) -> None:
        while True:
            try:
                await self.receive_events()
            except (RedisError, OSError, ValidationError) as error:
                logger.warning("event_subscription_failed", error=str(error))
            self.has_tried_to_subscribe.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def receive_events(self) -> None:
        redis = Redis.from_url(
            self.settings.redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_keepalive=True,
            health_check_interval=HEALTH_CHECK_SECONDS,
        )
        async with redis, redis.pubsub() as subscription:
            await subscription.subscribe(get_channel_name(self.settings))
            while True:
                reply = await subscription.get_message(timeout=HEALTH_CHECK_SECONDS)
                if reply and reply["type"] == "subscribe":
                    self.deliver_message(RESYNC_MESSAGE, self.queues_by_user)
                    self.has_tried_to_subscribe.set()
                elif reply and reply["type"] == "message":
                    event = Event.model_validate_json(reply["data"])
                    self.deliver_message(event.message, event.user_ids)

    def deliver_message(self, message: EventMessage, user_ids: Iterable[UUID]) -> None:
        for user_id in user_ids:
            for queue in self.queues_by_user.get(user_id, ()):
                # The messages in a full queue already make its device pull.
                with suppress(asyncio.QueueFull):
                    queue.put_nowait(message)
