"""Routes published envelopes to the sockets of this worker."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

from geolda.realtime.publisher import EventEnvelope, RevocationEnvelope, get_user_topic

SEND_QUEUE_SIZE = 256


class CloseCode(IntEnum):
    # Events were or may have been missed: the client reconnects and refetches.
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401


@dataclass(eq=False)
class Subscriber:
    """One socket. `user_id` and `refresh_token_id` are None for a guest."""

    user_id: UUID | None = None
    refresh_token_id: UUID | None = None
    topics: set[str] = field(default_factory=set)
    send_queue: asyncio.Queue[str] = field(default_factory=lambda: asyncio.Queue(SEND_QUEUE_SIZE))
    close_code: asyncio.Future[CloseCode] = field(default_factory=asyncio.Future)

    def queue_frame(self, frame: str) -> None:
        if self.send_queue.full():
            self.request_close(CloseCode.TRY_AGAIN_LATER)
        else:
            self.send_queue.put_nowait(frame)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class EventHub:
    def __init__(self) -> None:
        self._subscribers: set[Subscriber] = set()
        self._subscribers_by_topic: dict[str, set[Subscriber]] = {}

    @property
    def subscriber_count(self) -> int:
        return len(self._subscribers)

    @contextmanager
    def register_subscriber(self) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        self._subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            self._subscribers.remove(subscriber)
            for topic in list(subscriber.topics):
                self.remove_subscription(subscriber, topic)

    def assign_user(self, subscriber: Subscriber, user_id: UUID, refresh_token_id: UUID) -> None:
        subscriber.user_id = user_id
        subscriber.refresh_token_id = refresh_token_id
        self.add_subscription(subscriber, get_user_topic(user_id))

    def add_subscription(self, subscriber: Subscriber, topic: str) -> None:
        subscriber.topics.add(topic)
        self._subscribers_by_topic.setdefault(topic, set()).add(subscriber)

    def remove_subscription(self, subscriber: Subscriber, topic: str) -> None:
        if topic not in subscriber.topics:
            return
        subscriber.topics.remove(topic)
        self._subscribers_by_topic[topic].remove(subscriber)
        if not self._subscribers_by_topic[topic]:
            del self._subscribers_by_topic[topic]

    def deliver_event(self, envelope: EventEnvelope) -> None:
        for subscriber in self._subscribers_by_topic.get(envelope.topic, ()):
            if subscriber.user_id is None or subscriber.user_id != envelope.excluded_user_id:
                subscriber.queue_frame(envelope.frame)

    def close_revoked_subscribers(self, envelope: RevocationEnvelope) -> None:
        for subscriber in self._subscribers_by_topic.get(get_user_topic(envelope.user_id), ()):
            if subscriber.refresh_token_id == envelope.refresh_token_id:
                subscriber.request_close(CloseCode.UNAUTHENTICATED)

    def close_all_subscribers(self) -> None:
        for subscriber in self._subscribers:
            subscriber.request_close(CloseCode.TRY_AGAIN_LATER)
