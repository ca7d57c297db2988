"""Distributes events to the sockets of one worker."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

from scrapline.auth.access import MANAGEMENT_ROLES
from scrapline.realtime.events import Audience, BusinessEvent, DashboardTickEvent, EventEnvelope

MAX_QUEUED_EVENTS = 1000
DASHBOARD_TICK_INTERVAL_SECONDS = 2
DASHBOARD_TICK = EventEnvelope(event=DashboardTickEvent(), audience=Audience(roles=MANAGEMENT_ROLES))


class Subscription:
    def __init__(self) -> None:
        self.queue = asyncio.Queue[EventEnvelope](MAX_QUEUED_EVENTS)
        self.has_lost_events = asyncio.Event()


class EventHub:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._subscriptions: set[Subscription] = set()
        self._is_dashboard_stale = asyncio.Event()
        self._overdue_count = 0

    @contextmanager
    def subscribe_to_events(self) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    def dispatch_event(self, envelope: EventEnvelope) -> None:
        """Queue the event for its audience without blocking, so that a slow client delays no other."""
        if isinstance(envelope.event, BusinessEvent):
            self._is_dashboard_stale.set()
        self._enqueue_event(envelope)

    def set_overdue_count(self, overdue_count: int) -> None:
        """Cause a dashboard tick if `overdue_count` differs from the previous value."""
        if overdue_count != self._overdue_count:
            self._overdue_count = overdue_count
            self._is_dashboard_stale.set()

    def interrupt_subscriptions(self) -> None:
        self.is_listening.clear()
        for subscription in self._subscriptions:
            subscription.has_lost_events.set()

    async def emit_dashboard_ticks(self) -> None:
        """Tick at the first change, then once per interval for as long as changes continue."""
        while True:
            await self._is_dashboard_stale.wait()
            self._is_dashboard_stale.clear()
            self._enqueue_event(DASHBOARD_TICK)
            await asyncio.sleep(DASHBOARD_TICK_INTERVAL_SECONDS)

    def _enqueue_event(self, envelope: EventEnvelope) -> None:
        for subscription in self._subscriptions:
            try:
                subscription.queue.put_nowait(envelope)
            except asyncio.QueueFull:
                subscription.has_lost_events.set()
